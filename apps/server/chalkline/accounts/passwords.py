from flask import Flask
from flask_bcrypt import Bcrypt
from sqlalchemy import delete, select

from chalkline.accounts.models import ResetCodeModel, TeacherModel
from chalkline.accounts.tokens import lock_teacher, revoke_all_tokens
from chalkline.database import db
from chalkline.errors import ApiError

bcrypt = Bcrypt()


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_credentials", "The e-mail address or password is wrong.")


def init_passwords(app: Flask, log_rounds: int) -> None:
    app.config.update(BCRYPT_LOG_ROUNDS=log_rounds, BCRYPT_HANDLE_LONG_PASSWORDS=True)
    bcrypt.init_app(app)


def hash_password(password: str) -> str:
    password_hash: bytes = bcrypt.generate_password_hash(password)
    return password_hash.decode()


def find_teacher(email: str) -> TeacherModel | None:
    return db.session.scalar(select(TeacherModel).filter_by(email=email))


def authenticate_teacher(email: str, password: str) -> TeacherModel:
    """Return the teacher with these credentials, locked until the transaction ends."""
    teacher = find_teacher(email)
    if teacher is None:
        hash_password("an unknown address takes as long as a wrong password")
        raise InvalidCredentialsError
    checked_hash = teacher.password_hash
    if not bcrypt.check_password_hash(checked_hash, password):
        raise InvalidCredentialsError
    # The slow check runs without the lock, so the password may have changed meanwhile.
    if lock_teacher(teacher.id).password_hash != checked_hash:
        raise InvalidCredentialsError
    return teacher


def replace_password(
    teacher: TeacherModel, new_password: str, except_token_id: str | None = None
) -> None:
    """Set the password, and revoke the reset code and every token but `except_token_id`."""
    teacher.password_hash = hash_password(new_password)
    revoke_all_tokens(teacher.id, except_token_id)
    db.session.execute(delete(ResetCodeModel).filter_by(teacher_id=teacher.id))

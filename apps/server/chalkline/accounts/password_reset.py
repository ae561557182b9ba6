"""Single-use reset codes, sent by e-mail."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app

from chalkline.accounts.models import ResetCodeModel, TeacherModel
from chalkline.accounts.passwords import find_teacher
from chalkline.accounts.schemas import Language
from chalkline.accounts.tokens import lock_teacher
from chalkline.database import db, get_utc_now
from chalkline.errors import ApiError
from chalkline.services import get_mailer

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5

SUBJECTS: dict[Language, str] = {
    "en": "Reset your Chalkline password",
    "fr": "Réinitialisez votre mot de passe Chalkline",
}
BODY_TEMPLATES: dict[Language, str] = {
    "en": (
        "Enter this code in Chalkline to choose a new password:\n\n{code}\n\n"
        "It works once, for {minutes} minutes. If you did not ask for it, ignore this message: "
        "your password stays the same.\n"
    ),
    "fr": (
        "Saisissez ce code dans Chalkline pour choisir un nouveau mot de passe :\n\n{code}\n\n"
        "Il est valable une seule fois, pendant {minutes} minutes. Si vous n'avez rien demandé, "
        "ignorez ce message : votre mot de passe reste le même.\n"
    ),
}


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(400, "invalid_code", "The reset code is wrong, expired or already used.")


def compute_code_digest(code: str) -> str:
    secret_key: str = current_app.config["SECRET_KEY"]
    return hmac.new(secret_key.encode(), code.encode(), "sha256").hexdigest()


def send_reset_code(teacher_id: str | None, language: Language) -> None:
    """Replace the teacher's reset code and mail it. `teacher_id` is None for an unknown address."""
    if teacher_id is None:
        return
    teacher = lock_teacher(teacher_id)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    db.session.merge(
        ResetCodeModel(
            teacher_id=teacher_id,
            code_digest=compute_code_digest(code),
            expires_at=get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            attempt_count=0,
        )
    )
    db.session.commit()
    body = BODY_TEMPLATES[language].format(code=code, minutes=CODE_LIFETIME_MINUTES)
    get_mailer().send_message(teacher.email, SUBJECTS[language], body)


def verify_reset_code(email: str, code: str) -> TeacherModel:
    """Return the teacher, locked until the transaction ends. A wrong `code` uses one attempt."""
    teacher = find_teacher(email)
    if teacher is None:
        raise InvalidCodeError
    lock_teacher(teacher.id)
    reset_code = db.session.get(ResetCodeModel, teacher.id)
    if (
        reset_code is None
        or reset_code.expires_at < get_utc_now()
        or reset_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise InvalidCodeError
    if not hmac.compare_digest(reset_code.code_digest, compute_code_digest(code.strip())):
        reset_code.attempt_count += 1
        db.session.commit()
        raise InvalidCodeError
    return teacher

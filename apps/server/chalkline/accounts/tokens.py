"""Access tokens: JWTs that are checked against the token table on every call."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from flask import Flask, Response
from flask_jwt_extended import JWTManager, create_access_token, get_current_user
from jwt import Key
from sqlalchemy import delete

from chalkline.accounts.models import AccessTokenModel, TeacherModel
from chalkline.database import db, get_utc_now
from chalkline.errors import ApiError

IDLE_LIFETIME = timedelta(days=180)
# `last_used_at` is rewritten at most this often, so that most calls write nothing.
LAST_USE_RESOLUTION = timedelta(days=1)


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_token", "The access token is missing, invalid or revoked.")


def issue_token(teacher_id: str) -> str:
    token_id = str(uuid4())
    db.session.add(AccessTokenModel(id=token_id, teacher_id=teacher_id))
    claims = {"jti": token_id}
    token: str = create_access_token(teacher_id, expires_delta=False, additional_claims=claims)
    return token


def load_token(token_id: str) -> AccessTokenModel | None:
    """Return the token and record its use, or return None if it is revoked or expired."""
    token = db.session.get(AccessTokenModel, token_id)
    if token is None:
        return None
    idle_duration = get_utc_now() - token.last_used_at
    if idle_duration > IDLE_LIFETIME:
        return None
    if idle_duration > LAST_USE_RESOLUTION:
        token.last_used_at = get_utc_now()
        db.session.commit()
    return token


def get_current_token() -> AccessTokenModel:
    token: AccessTokenModel = get_current_user()
    return token


def get_current_teacher() -> TeacherModel:
    return get_current_token().teacher


def lock_teacher(teacher_id: str) -> TeacherModel:
    """Reload the teacher and lock its row until the transaction ends."""
    teacher = db.session.get(TeacherModel, teacher_id, with_for_update=True, populate_existing=True)
    if teacher is None:
        raise InvalidTokenError
    return teacher


def revoke_token(token_id: str) -> None:
    db.session.execute(delete(AccessTokenModel).filter_by(id=token_id))


def revoke_all_tokens(teacher_id: str, except_token_id: str | None = None) -> None:
    db.session.execute(
        delete(AccessTokenModel).where(
            AccessTokenModel.teacher_id == teacher_id, AccessTokenModel.id != except_token_id
        )
    )


def delete_expired_tokens() -> None:
    is_expired = AccessTokenModel.last_used_at < get_utc_now() - IDLE_LIFETIME
    db.session.execute(delete(AccessTokenModel).where(is_expired))
    db.session.commit()


def init_tokens(app: Flask) -> None:
    app.config["JWT_SECRET_KEY"] = Key.from_secret(app.config["SECRET_KEY"], "HS256")
    manager = JWTManager(app)

    @manager.user_lookup_loader
    def load_claimed_token(_header: Any, claims: dict[str, Any]) -> AccessTokenModel | None:
        return load_token(claims["jti"])

    def refuse_token(*_details: Any) -> Response:
        return InvalidTokenError().to_response()

    manager.unauthorized_loader(refuse_token)
    manager.invalid_token_loader(refuse_token)
    manager.expired_token_loader(refuse_token)
    manager.user_lookup_error_loader(refuse_token)

"""Rate limits: tight for one account, wide for one IP address, which a whole school may share."""

import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from flask import Flask, Response, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from chalkline.accounts.tokens import get_current_teacher
from chalkline.settings import Settings

REDIS_TIMEOUT_S = 0.1


def get_email_key() -> str:
    body = request.get_json(silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return hashlib.sha256(ascii(str(email).strip().lower()).encode()).hexdigest()


def get_email_and_address_key() -> str:
    return f"{get_email_key()}:{get_remote_address()}"


def get_teacher_key() -> str:
    return get_current_teacher().id


def is_refused(response: Response) -> bool:
    return response.status_code == 401


def is_accepted(response: Response) -> bool:
    return response.status_code == 202


@dataclass(frozen=True)
class RateLimit:
    """With `counts_response`, only the requests whose response satisfies it are counted."""

    rate: str
    get_key: Callable[[], str]
    counts_response: Callable[[Response], bool] | None = None


LIMITS_BY_ENDPOINT = {
    "auth.sign_up": [RateLimit("300/hour", get_remote_address)],
    "auth.sign_in": [
        RateLimit("300/minute", get_remote_address),
        RateLimit("10/15 minutes", get_email_and_address_key, is_refused),
        RateLimit("100/hour", get_email_key, is_refused),
    ],
    "auth.request_password_reset": [
        RateLimit("200/hour", get_remote_address),
        RateLimit("5/hour", get_email_key, is_accepted),
    ],
    "auth.confirm_password_reset": [RateLimit("600/hour", get_remote_address)],
    "account.change_password": [RateLimit("10/15 minutes", get_teacher_key)],
    "account.delete_account": [RateLimit("10/15 minutes", get_teacher_key)],
    "exports.create_export": [RateLimit("10/day", get_teacher_key, is_accepted)],
}


def init_rate_limits(app: Flask, settings: Settings) -> None:
    limiter = Limiter(
        get_remote_address,
        app=app,
        storage_uri=settings.redis_url,
        storage_options={
            "socket_timeout": REDIS_TIMEOUT_S,  # type: ignore[dict-item]
            "socket_connect_timeout": REDIS_TIMEOUT_S,  # type: ignore[dict-item]
            "key_prefix": f"{settings.redis_key_prefix}:limits",
        },
        # Without Redis, each process counts in its own memory.
        in_memory_fallback_enabled=True,
        swallow_errors=True,
    )
    for endpoint, limits in LIMITS_BY_ENDPOINT.items():
        view: Any = app.view_functions[endpoint]
        for limit in limits:
            apply_limit = limiter.limit(
                limit.rate, key_func=limit.get_key, deduct_when=limit.counts_response
            )
            view = apply_limit(view)
        app.view_functions[endpoint] = view

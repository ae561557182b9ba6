"""The socket side: authenticates connections and closes those whose token is revoked."""

from typing import Any, Literal

from flask import Flask, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, disconnect, join_room
from jwt import PyJWTError
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from chalkline.accounts.models import AccessTokenModel
from chalkline.accounts.tokens import load_token
from chalkline.database import db
from chalkline.live_updates.publisher import get_channel_name
from chalkline.logs import log_exception
from chalkline.settings import Settings

REVOCATION_CHECK_INTERVAL_S = 1
MAX_MESSAGE_BYTES = 4096


def authenticate_socket(auth: Any) -> str:
    """Return the id of the token in the handshake's `auth` object."""
    encoded_token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(encoded_token, str) or not encoded_token.isascii():
        raise ConnectionRefusedError("invalid_token")
    try:
        token = load_token(decode_token(encoded_token)["jti"])
    except (PyJWTError, JWTExtendedException):
        token = None
    except SQLAlchemyError as error:
        log_exception("socket authentication", error)
        raise ConnectionRefusedError("unavailable") from None
    if token is None:
        raise ConnectionRefusedError("invalid_token")
    return token.id


def close_revoked_sockets(token_id_by_sid: dict[str, str]) -> None:
    is_connected = AccessTokenModel.id.in_(token_id_by_sid.values())
    valid_token_ids = set(db.session.scalars(select(AccessTokenModel.id).where(is_connected)))
    for sid, token_id in token_id_by_sid.items():
        if token_id not in valid_token_ids:
            disconnect(sid, namespace="/")


def get_request_sid() -> str:
    sid: str = request.sid  # type: ignore[attr-defined]
    return sid


def init_sockets(
    app: Flask, settings: Settings, async_mode: Literal["gevent", "threading"]
) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode=async_mode,
        message_queue=settings.redis_url,
        channel=get_channel_name(settings),
        transports=["websocket"],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # The token is the only credential, so the origin grants nothing.
        cors_allowed_origins="*",
    )
    token_id_by_sid: dict[str, str] = {}

    @socketio.on("connect")
    def handle_connect(auth: Any = None) -> None:
        token_id = authenticate_socket(auth)
        join_room(token_id)
        token_id_by_sid[get_request_sid()] = token_id

    @socketio.on("disconnect")
    def handle_disconnect(_reason: str) -> None:
        token_id_by_sid.pop(get_request_sid(), None)

    def poll_revocations() -> None:
        # Polling the token table needs no Redis, and covers every cause of revocation.
        while True:
            socketio.sleep(REVOCATION_CHECK_INTERVAL_S)
            if not token_id_by_sid:
                continue
            try:
                with app.app_context():
                    close_revoked_sockets(token_id_by_sid.copy())
            except Exception as error:
                log_exception("revocation check", error)

    socketio.start_background_task(poll_revocations)

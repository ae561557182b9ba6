"""The API side: publishes events to Redis without ever delaying a request."""

from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore

from flask import Flask, current_app
from socketio import RedisManager
from sqlalchemy import select

from chalkline.accounts.models import AccessTokenModel
from chalkline.database import db
from chalkline.settings import Settings

CHANGED_EVENT = "changed"
MAX_PENDING_EVENTS = 100
REDIS_TIMEOUT_S = 1


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:live-updates"


class Publisher:
    """Publishes from a background thread, and drops events while Redis does not keep up."""

    def __init__(self, settings: Settings) -> None:
        self._manager = RedisManager(
            settings.redis_url,
            channel=get_channel_name(settings),
            write_only=True,
            redis_options={
                "socket_timeout": REDIS_TIMEOUT_S,
                "socket_connect_timeout": REDIS_TIMEOUT_S,
            },
        )
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._capacity = BoundedSemaphore(MAX_PENDING_EVENTS)

    def publish_change(self, rooms: list[str]) -> None:
        if self._capacity.acquire(blocking=False):
            future = self._executor.submit(self._manager.emit, CHANGED_EVENT, (), to=rooms)
            future.add_done_callback(lambda _: self._capacity.release())


def init_publisher(app: Flask, settings: Settings) -> None:
    app.extensions["publisher"] = Publisher(settings)


def notify_other_devices(token: AccessTokenModel) -> None:
    """Tell the sockets of the teacher's other tokens to pull. Each token id names a room."""
    other_token_ids = db.session.scalars(
        select(AccessTokenModel.id).where(
            AccessTokenModel.teacher_id == token.teacher_id, AccessTokenModel.id != token.id
        )
    ).all()
    if other_token_ids:
        publisher: Publisher = current_app.extensions["publisher"]
        publisher.publish_change(list(other_token_ids))

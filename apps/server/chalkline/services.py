"""Interfaces of the external services that an entry point passes to `create_app`.

Every method raises UnavailableError when its service cannot be reached.
"""

from dataclasses import dataclass
from datetime import timedelta
from typing import IO, Protocol

from flask import current_app

from chalkline.errors import UnavailableError


class Mailer(Protocol):
    def check_connection(self) -> None: ...

    def send_message(self, recipient: str, subject: str, body: str) -> None: ...


class ObjectStore(Protocol):
    def check_connection(self) -> None: ...

    def put_object(self, key: str, content: IO[bytes]) -> None: ...

    def delete_object(self, key: str) -> None:
        """Delete the object at `key`, if there is one."""

    def create_download_url(self, key: str, filename: str, lifetime: timedelta) -> str: ...


@dataclass(frozen=True)
class Services:
    """A service that is None is not configured, and its feature answers 503."""

    mailer: Mailer | None = None
    object_store: ObjectStore | None = None


def get_mailer() -> Mailer:
    services: Services = current_app.extensions["services"]
    if services.mailer is None:
        raise UnavailableError("mail server")
    return services.mailer


def get_object_store() -> ObjectStore:
    services: Services = current_app.extensions["services"]
    if services.object_store is None:
        raise UnavailableError("object store")
    return services.object_store

"""The settings and the application that the dev server and the dev worker share."""

import os
import secrets
from contextlib import suppress
from pathlib import Path
from tempfile import NamedTemporaryFile

from flask import Flask
from flask_cors import CORS
from pydantic import SecretStr

from chalkline.app import create_app
from chalkline.database import parse_database_url
from chalkline.services import Services
from chalkline.settings import Settings
from dev.directory_object_store import DirectoryObjectStore
from dev.printing_mailer import PrintingMailer

DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/chalkline_dev"
DATA_DIRECTORY = Path(__file__).parent / ".data"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def load_secret_key(data_directory: Path) -> str:
    """Return a random key that persists in `data_directory`, so that tokens survive a restart."""
    data_directory.mkdir(exist_ok=True)
    path = data_directory / "secret-key"
    # The server and the worker start together: a hard link lets only one key win, fully written.
    with NamedTemporaryFile("w", dir=data_directory) as candidate, suppress(FileExistsError):
        candidate.write(secrets.token_hex())
        candidate.flush()
        path.hardlink_to(candidate.name)
    return path.read_text()


def create_dev_settings(database_url: str, data_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr(load_secret_key(data_directory)),
        redis_key_prefix=parse_database_url(database_url).database or "chalkline_dev",
    )


def create_dev_app(settings: Settings, mailer: PrintingMailer, data_directory: Path) -> Flask:
    object_store = DirectoryObjectStore(data_directory / "objects")
    app = create_app(settings, Services(mailer, object_store))
    object_store.register_download_route(app)
    # The browser preview is served from another port.
    CORS(app, max_age=600)
    return app

"""The SQLAlchemy extension and the column types shared by every table."""

from datetime import UTC, date, datetime
from pathlib import Path
from typing import Any

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from pydantic_core import from_json, to_json
from sqlalchemy import URL, Date, Dialect, TypeDecorator, make_url
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import DeclarativeBase

from chalkline.wire import format_timestamp

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
# Binary collation, because the default ones make "rené@" equal to "rene@".
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}

UUID_STRING = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
UTC_DATETIME = mysql.DATETIME(fsp=6)


class Base(DeclarativeBase):
    __table_args__: Any = TABLE_OPTIONS


db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})


class TimestampString(TypeDecorator[str]):
    """A DATETIME in UTC whose Python value is a normalized wire timestamp."""

    impl = UTC_DATETIME
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else value.removesuffix("Z")

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> str | None:
        return None if value is None else format_timestamp(value)


class DateString(TypeDecorator[str]):
    """A DATE whose Python value is an ISO 8601 string."""

    impl = Date
    cache_ok = True

    def process_result_value(self, value: date | None, dialect: Dialect) -> str | None:
        return None if value is None else value.isoformat()


class JsonText(TypeDecorator[Any]):
    """JSON stored as text, so that MySQL and MariaDB both return it exactly as written."""

    impl = mysql.MEDIUMTEXT
    cache_ok = True

    def process_bind_param(self, value: Any, dialect: Dialect) -> str:
        return to_json(value, inf_nan_mode="null").decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> Any:
        return None if value is None else from_json(value)


def get_utc_now() -> datetime:
    """Return the current time as a naive UTC datetime, the form that DATETIME columns hold."""
    return datetime.now(UTC).replace(tzinfo=None)


def parse_database_url(database_url: str) -> URL:
    """Parse `database_url` and select PyMySQL, which sends a bulk upsert as one statement."""
    return make_url(database_url).set(drivername="mysql+pymysql")


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Under REPEATABLE READ, the token lookup would fix a snapshot before a push takes its lock.
        "isolation_level": "READ COMMITTED",
        "pool_pre_ping": True,
        "hide_parameters": True,
        "connect_args": {"connect_timeout": 5},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))

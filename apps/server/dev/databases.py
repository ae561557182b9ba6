"""Creation and deletion of development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

from flask import Flask
from flask_migrate import upgrade
from redis import Redis, RedisError
from sqlalchemy import URL, NullPool, create_engine

from chalkline.database import parse_database_url


def execute_on_server(database_url: str, statement_prefix: str) -> None:
    """Run `statement_prefix` followed by the quoted name of the database in `database_url`."""
    url = parse_database_url(database_url)
    server_url = URL.create(
        url.drivername, url.username, url.password, url.host, url.port, query=url.query
    )
    engine = create_engine(server_url, poolclass=NullPool, connect_args={"connect_timeout": 5})
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.connect() as connection:
        connection.exec_driver_sql(f"{statement_prefix} {quoted_name}")


def create_database(database_url: str) -> None:
    execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS")


def migrate_database(app: Flask) -> None:
    with app.app_context():
        upgrade()


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, uniquely named database on the server of `server_url`."""
    url = parse_database_url(server_url).set(database=f"chalkline_temporary_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    try:
        yield database_url
    finally:
        execute_on_server(database_url, "DROP DATABASE")


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with suppress(RedisError), Redis.from_url(redis_url, socket_timeout=1) as client:
        for key in client.scan_iter(f"{key_prefix}:*", count=1000):
            client.delete(key)

"""The server or the database is killed while a push is half written."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from types import SimpleNamespace

import pytest
from requests import RequestException
from sqlalchemy import NullPool, create_engine, text

from chalkline.app import create_app
from chalkline.database import parse_database_url
from chalkline.services import Services
from dev.databases import create_database, migrate_database
from tests.support.device import build_item, sign_up
from tests.support.network import wait_until
from tests.support.private_mysql import PrivateMysql
from tests.support.processes import Gunicorn
from tests.support.rows import build_class, build_result, build_student, edit_row


@pytest.fixture(scope="module")
def processes(build_settings, tmp_path_factory):
    with PrivateMysql(tmp_path_factory.mktemp("mysql")) as database:
        settings = build_settings(database_url=database.database_url)
        create_database(database.database_url)
        migrate_database(create_app(settings, Services()))
        with Gunicorn(settings) as server:
            yield SimpleNamespace(database=database, server=server)


@contextmanager
def lock_result(database_url, result):
    """Lock `result`, and yield a function that tells whether a push has written rows and waits."""
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    connection = engine.connect()
    connection.execute(
        text("SELECT 1 FROM results WHERE id = :id FOR UPDATE"), {"id": result["id"]}
    )
    blocked_upserts = text(
        "SELECT COUNT(*) FROM information_schema.processlist WHERE info LIKE 'INSERT INTO results%'"
    )
    try:
        yield lambda: connection.scalar(blocked_upserts) > 0
    finally:
        connection.invalidate()


def list_row_ids(changes):
    return sorted(change["row"]["id"] for change in changes)


@pytest.mark.parametrize("process_name", ["server", "database"])
def test_a_kill_in_mid_push_loses_nothing(processes, process_name):
    device = sign_up(processes.server.client)
    school_class = build_class()
    student = build_student(school_class)
    result = build_result(student)
    acknowledged_items = [
        build_item("class", school_class),
        build_item("student", student),
        build_item("result", result),
    ]
    device.push(acknowledged_items)
    page_before = device.pull_page()
    # Students are written before Results, so they are in the transaction when it blocks.
    interrupted_items = [build_item("student", build_student(school_class)) for _ in range(100)]
    interrupted_items.append(build_item("result", edit_row(result, 11)))

    process = getattr(processes, process_name)
    with ThreadPoolExecutor() as executor:
        with lock_result(processes.database.database_url, result) as is_push_blocked:
            push = executor.submit(device.send_push, interrupted_items)
            wait_until(is_push_blocked)
            process.kill()
        assert isinstance(push.exception(), RequestException) or push.result().status_code == 503
    process.start()

    assert wait_until(device.is_signed_in)
    assert device.pull_page() == page_before
    assert {each["status"] for each in device.push(interrupted_items)} == {"applied"}
    retried_changes = device.pull_changes(since=page_before["cursor"])
    assert list_row_ids(retried_changes) == list_row_ids(interrupted_items)

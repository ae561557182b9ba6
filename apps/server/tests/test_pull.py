import gzip
import json
import re

import pytest
from sqlalchemy import update

from chalkline.accounts.models import TeacherModel
from tests.support.device import build_item
from tests.support.rows import build_class, build_result, build_row_of_each_table, edit_row


def test_a_new_account_has_no_changes(phone):
    page = phone.pull_page()
    assert (page["changes"], page["hasMore"]) == ([], False)


def test_the_cursor_is_an_iso_time_with_microseconds(phone, school_class):
    assert re.fullmatch(r"20\d\d-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{6}Z", phone.pull_page()["cursor"])


def test_nothing_follows_the_last_cursor(phone, student):
    cursor = phone.pull_page()["cursor"]
    assert phone.pull_page(since=cursor) == {"changes": [], "cursor": cursor, "hasMore": False}


def test_a_row_with_an_old_updated_at_still_follows_the_cursor(phone, school_class):
    cursor = phone.pull_page()["cursor"]
    phone.upsert("class", build_class(updatedAt="2001-01-01T00:00:00.000Z"))
    assert len(phone.pull_changes(since=cursor)) == 1


def test_a_row_follows_the_cursor_after_the_server_clock_steps_back(engine, phone):
    year_2100 = 4_102_444_800_000_000
    with engine.begin() as connection:
        connection.execute(
            update(TeacherModel).filter_by(id=phone.teacher["id"]).values(last_changed_at=year_2100)
        )
    cursor = phone.pull_page()["cursor"]
    phone.upsert("class", build_class())
    assert len(phone.pull_changes(since=cursor)) == 1


@pytest.mark.parametrize("limit", [1, 3, 7, 14])
def test_pages_of_any_size_add_up_to_the_whole(phone, limit):
    phone.push([build_item(*entry) for entry in build_row_of_each_table().items()])
    assert phone.pull_changes(limit=limit) == phone.pull_changes()


def test_a_last_page_that_is_full_has_no_more(phone, student):
    assert phone.pull_page(limit=2)["hasMore"] is False


def test_a_row_edited_between_pages_returns_again(phone, school_class, student):
    first_page = phone.pull_page(limit=1)
    phone.upsert("class", edit_row(school_class, 11))
    changes = phone.pull_changes(since=first_page["cursor"])
    assert [change["table"] for change in changes] == ["student", "class"]


def test_a_page_holds_at_most_2000_rows(phone, student):
    for _ in range(2):
        phone.push([build_item("result", build_result(student)) for _ in range(1000)])
    page = phone.pull_page(limit=5000)
    assert (len(page["changes"]), page["hasMore"]) == (2000, True)


def test_a_class_names_its_teacher(phone, school_class):
    assert phone.pull_row("class", school_class)["teacherId"] == phone.teacher["id"]


@pytest.mark.parametrize("query", ["since=yesterday", "since=2027-01-11T09:00:00", "limit=0"])
def test_an_invalid_query_gets_422(phone, query):
    assert phone.send("GET", f"/sync/pull?{query}").status_code == 422


def test_a_page_is_compressed_on_request(phone, student):
    response = phone.send("GET", "/sync/pull", headers={"Accept-Encoding": "gzip"})
    assert json.loads(gzip.decompress(response.data)) == phone.pull_page()

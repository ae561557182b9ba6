import pytest

from tests.support.device import build_item
from tests.support.rows import (
    build_class,
    build_result,
    build_row_of_each_table,
    build_student,
    edit_row,
)

SESSION_TABLES = {"toolInstance", "observationGrid", "team", "tournament", "match"}
DELETED_TABLES_BY_ROOT = {
    "class": set(build_row_of_each_table()) - {"timerPreset"},
    "student": {"student", "exemption", "result", "swimStep"},
    "session": {"session", "orienteeringControl", "punch", *SESSION_TABLES},
    "tournament": {"tournament", "match"},
    "orienteeringControl": {"orienteeringControl", "punch"},
    "team": {"team"},
}


@pytest.mark.parametrize(("root", "expected_tables"), DELETED_TABLES_BY_ROOT.items())
def test_a_deletion_reaches_exactly_the_descendants(phone, tablet, root, expected_tables):
    rows = build_row_of_each_table()
    phone.push([build_item(*entry) for entry in rows.items()])
    cursor = tablet.pull_page()["cursor"]
    phone.push([build_item(root, edit_row(rows[root], 11), op="delete")])
    changes = tablet.pull_changes(since=cursor, limit=1)
    assert {change["table"] for change in changes} == expected_tables
    assert all(change["row"]["deleted"] for change in changes)


def test_each_deleted_descendant_has_its_own_cursor(phone, school_class):
    phone.push([build_item("student", build_student(school_class)) for _ in range(5)])
    cursor = phone.pull_page()["cursor"]
    phone.delete("class", school_class)
    assert len(phone.pull_page(since=cursor, limit=3)["changes"]) == 3
    assert len(phone.pull_changes(since=cursor, limit=3)) == 6


def test_a_deletion_keeps_the_students_of_another_class(phone, student):
    other_class = build_class()
    phone.upsert("class", other_class)
    phone.delete("class", other_class)
    assert not phone.pull_row("student", student)["deleted"]


def test_the_deletion_of_a_parent_wins_with_an_earlier_timestamp(tablet, school_class):
    assert tablet.delete("class", edit_row(school_class, 1))["status"] == "applied"
    assert tablet.pull_row("class", school_class)["deleted"]


def test_a_later_edit_does_not_revive_a_parent(phone, tablet, school_class):
    phone.delete("class", school_class)
    result = tablet.upsert("class", edit_row(school_class, 59))
    assert (result["status"], result["row"]["deleted"]) == ("superseded", True)


def test_a_new_row_under_a_deleted_parent_is_stored_as_deleted(phone, tablet, student):
    phone.delete("student", student)
    result = tablet.upsert("result", build_result(student))
    assert (result["status"], result["row"]["deleted"]) == ("applied", True)


def test_an_edit_under_a_deleted_parent_is_superseded(phone, tablet, student):
    row = build_result(student)
    phone.upsert("result", row)
    phone.delete("student", student)
    assert tablet.upsert("result", edit_row(row, 59), row)["status"] == "superseded"


def test_a_deletion_covers_the_items_before_and_after_it(phone, school_class, student):
    before, after = build_result(student), build_result(student)
    results = phone.push(
        [
            build_item("result", before),
            build_item("class", school_class, op="delete"),
            build_item("result", after),
            build_item("result", edit_row(before, 59)),
        ]
    )
    assert [result["row"]["deleted"] for result in results[2:]] == [True, True]
    assert all(change["row"]["deleted"] for change in phone.pull_changes())


def test_the_deletion_of_a_result_can_be_undone(phone, student):
    row = build_result(student)
    phone.upsert("result", row)
    phone.delete("result", edit_row(row, 11))
    phone.upsert("result", edit_row(row, 12))
    assert not phone.pull_row("result", row)["deleted"]

from uuid import uuid4

import pytest

from chalkline.sync.tables import TABLES
from tests.support.device import build_item, sign_up
from tests.support.rows import (
    build_class,
    build_result,
    build_row_of_each_table,
    build_student,
    edit_row,
)


@pytest.mark.parametrize("table", TABLES)
def test_a_row_returns_as_it_was_sent(phone, tablet, table):
    rows = build_row_of_each_table()
    phone.push([build_item(*entry) for entry in rows.items()])
    [stored] = tablet.pull_rows(table)
    assert {name: stored[name] for name in rows[table]} == rows[table]


def test_a_new_row_is_applied_with_no_row_in_the_result(phone):
    item = build_item("class", build_class())
    assert phone.push([item]) == [{"id": item["id"], "status": "applied"}]


@pytest.mark.parametrize("name", ["Zoé 🏃 班", "'; DROP TABLE classes; -- %s \\", "a\x00b "])
def test_text_is_stored_unchanged(phone, name):
    phone.upsert("class", build_class(name=name))
    assert phone.pull_rows("class")[0]["name"] == name


@pytest.mark.parametrize(
    ("sent", "expected"),
    [
        ("2027-01-11T09:00:00.000Z", "2027-01-11T09:00:00.000Z"),
        ("2027-01-11T10:00:00+01:00", "2027-01-11T09:00:00.000Z"),
        ("2027-01-11T09:00:00.123456Z", "2027-01-11T09:00:00.123Z"),
    ],
)
def test_timestamps_return_in_utc_with_milliseconds(phone, sent, expected):
    phone.upsert("class", build_class(updatedAt=sent))
    assert phone.pull_rows("class")[0]["updatedAt"] == expected


def test_a_payload_number_keeps_every_digit(phone, student):
    phone.upsert("result", build_result(student, mas_kmh=9088544342.690001))
    assert phone.pull_rows("result")[0]["payload"]["masKmh"] == 9088544342.690001


def test_the_later_edit_wins(phone, tablet, school_class):
    assert tablet.upsert("class", edit_row(school_class, 11, name="New"))["status"] == "applied"
    assert phone.pull_row("class", school_class)["name"] == "New"


@pytest.mark.parametrize("minute", [9, 10], ids=["earlier", "tie"])
def test_an_edit_that_is_not_later_is_superseded(tablet, school_class, minute):
    result = tablet.upsert("class", edit_row(school_class, minute, name="Lost"))
    assert (result["status"], result["row"]["name"]) == ("superseded", school_class["name"])


@pytest.mark.parametrize("device_id", ["phone", None])
def test_a_replay_is_applied_and_writes_nothing(phone, device_id):
    phone.device_id = device_id
    items = [build_item(*entry) for entry in build_row_of_each_table().items()]
    phone.push(items)
    cursor = phone.pull_page()["cursor"]
    assert {result["status"] for result in phone.push(items)} == {"applied"}
    assert phone.pull_changes(since=cursor) == []


def test_items_apply_in_the_order_sent(phone):
    school_class = build_class()
    student_item = build_item("student", build_student(school_class))
    results = phone.push([student_item, build_item("class", school_class), student_item])
    assert [result["status"] for result in results] == ["rejected", "applied", "applied"]


def test_server_owned_fields_are_ignored(phone, school_class):
    row = build_student(school_class, teacherId="other", syncState="pending", latestMas=19)
    assert phone.upsert("student", row)["status"] == "applied"
    assert phone.pull_row("student", row)["latestMas"] is None


def test_deleted_defaults_to_false(phone):
    row = build_class()
    del row["deleted"]
    phone.upsert("class", row)
    assert phone.pull_row("class", row)["deleted"] is False


def test_a_swim_step_with_no_id_is_identified_by_student_and_step(phone, student):
    step = {"studentId": student["id"], "stepNo": 1}
    phone.upsert("swimStep", edit_row(step, 10))
    phone.upsert("swimStep", edit_row(step, 11, validatedAt="2027-01-11"))
    assert [row["validatedAt"] for row in phone.pull_rows("swimStep")] == ["2027-01-11"]


@pytest.mark.parametrize(
    "item_fields",
    [
        {"table": "teacher"},
        {"table": ["class"]},
        {"op": "merge"},
        {"row": None},
        {"baseUpdatedAt": "yesterday"},
        {"row": build_class(id="1")},
        {"row": build_class(name="")},
        {"row": build_class(name="x" * 41)},
        {"row": build_class(name="lone surrogate \ud800")},
        {"row": build_class(unknownField=1)},
        {"row": build_class(updatedAt="2027-01-11T09:00:00")},
        {"row": build_class(updatedAt="2027-02-30T09:00:00.000Z")},
        {"row": build_class(updatedAt="0001-01-01T00:00:00+01:00")},
    ],
)
def test_an_invalid_item_is_rejected_and_the_rest_continue(phone, item_fields):
    invalid_item = build_item("class", build_class()) | item_fields
    rejected, applied = phone.push([invalid_item, build_item("class", build_class())])
    assert (rejected["status"], rejected["error"]["status"]) == ("rejected", 422)
    assert applied["status"] == "applied"


@pytest.mark.parametrize("mas_kmh", [float("nan"), float("inf"), -1])
def test_an_impossible_payload_number_is_rejected(phone, student, mas_kmh):
    assert phone.upsert("result", build_result(student, mas_kmh))["status"] == "rejected"


def test_a_payload_of_another_tool_is_rejected(phone, student):
    assert phone.upsert("result", build_result(student, tool="summary"))["status"] == "rejected"


def test_an_invalid_edit_returns_the_stored_row(phone, school_class):
    result = phone.upsert("class", edit_row(school_class, 11, name=""))
    assert result["row"] == phone.pull_row("class", school_class)


def test_an_item_without_an_id_fails_the_request_and_writes_nothing(phone):
    response = phone.send_push([build_item("class", build_class()), {"table": "class"}])
    assert response.status_code == 422
    assert phone.pull_changes() == []


def test_an_unknown_parent_is_rejected(phone):
    result = phone.upsert("student", build_student({"id": str(uuid4())}))
    assert result["error"]["code"] == "unknown_parent"


def test_a_change_of_parent_is_rejected(phone, student):
    other_class = build_class()
    phone.upsert("class", other_class)
    result = phone.upsert("student", edit_row(student, 11, classId=other_class["id"]))
    assert result["error"]["code"] == "parent_changed"
    assert result["row"]["classId"] == student["classId"]


def test_a_teacher_cannot_read_the_rows_of_another(client, student):
    assert sign_up(client).pull_changes() == []


def test_the_same_id_names_a_different_row_for_each_teacher(client, phone, student, school_class):
    before = phone.pull_changes()
    intruder = sign_up(client)
    intruder.upsert("class", edit_row(school_class, 59, teacherId=phone.teacher["id"]))
    intruder.delete("class", school_class)
    assert phone.pull_changes() == before


def test_the_parent_of_another_teacher_is_unknown(client, school_class):
    result = sign_up(client).upsert("student", build_student(school_class))
    assert result["error"]["code"] == "unknown_parent"

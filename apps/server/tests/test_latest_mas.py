from tests.support.device import build_item
from tests.support.rows import build_mas_payload, build_result, build_timestamp, edit_row


def test_it_follows_the_newest_result_whatever_the_order_of_arrival(phone, student):
    phone.upsert("result", build_result(student, 13.5, createdAt=build_timestamp(20)))
    phone.upsert("result", build_result(student, 11, createdAt=build_timestamp(5)))
    assert phone.pull_row("student", student)["latestMas"] == 13.5


def test_it_reaches_other_devices_without_a_new_updated_at(phone, tablet, student):
    cursor = tablet.pull_page()["cursor"]
    phone.upsert("result", build_result(student, 12))
    changed = {change["table"]: change["row"] for change in tablet.pull_changes(since=cursor)}
    assert changed["student"]["latestMas"] == 12
    assert changed["student"]["updatedAt"] == student["updatedAt"]


def test_it_is_null_after_the_only_result_is_deleted(phone, student):
    row = build_result(student)
    phone.upsert("result", row)
    phone.delete("result", edit_row(row, 11))
    assert phone.pull_row("student", student)["latestMas"] is None


def test_it_survives_an_edit_of_the_student(phone, student):
    phone.upsert("result", build_result(student, 12))
    phone.upsert("student", edit_row(student, 11, ability=5))
    assert phone.pull_row("student", student)["latestMas"] == 12


def test_its_update_keeps_an_edit_of_the_student_in_the_same_push(phone, student):
    edited_student = edit_row(student, 11, ability=5)
    phone.push([build_item("result", build_result(student)), build_item("student", edited_student)])
    stored = phone.pull_row("student", student)
    assert (stored["latestMas"], stored["ability"]) == (12, 5)


def test_it_ignores_conflict_copies(phone, tablet, student):
    row = build_result(student, 12)
    phone.upsert("result", row)
    loser = edit_row(row, 9, payload=build_mas_payload(20), createdAt=build_timestamp(30))
    tablet.upsert("result", loser)
    assert phone.pull_row("student", student)["latestMas"] == 12


def test_the_greater_id_wins_between_results_created_together(phone, student):
    rows = [build_result(student, mas, createdAt=build_timestamp(5)) for mas in (11, 12, 13)]
    phone.push([build_item("result", row) for row in rows])
    expected_mas = max(rows, key=lambda row: row["id"])["payload"]["masKmh"]
    assert phone.pull_row("student", student)["latestMas"] == expected_mas

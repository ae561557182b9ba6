import pytest

from tests.support.device import build_item
from tests.support.rows import build_mas_payload, build_result, edit_row


@pytest.fixture
def original(phone, student):
    row = build_result(student, mas_kmh=12)
    phone.upsert("result", row)
    return row


def edit_mas(row, minute, mas_kmh):
    return edit_row(row, minute, payload=build_mas_payload(mas_kmh))


def list_live_results(device):
    return sorted(
        (row["syncState"], row["payload"]["masKmh"])
        for row in device.pull_rows("result")
        if not row["deleted"]
    )


def test_an_edit_of_the_stored_version_is_no_conflict(tablet, original):
    assert tablet.upsert("result", edit_mas(original, 11, 13), original)["status"] == "applied"
    assert list_live_results(tablet) == [("synced", 13)]


def test_successive_edits_of_one_device_are_no_conflict(phone, original):
    phone.upsert("result", edit_mas(original, 11, 13), original)
    phone.upsert("result", edit_mas(original, 12, 14), original)
    assert list_live_results(phone) == [("synced", 14)]


def test_a_loser_that_arrives_last_is_kept(phone, tablet, original):
    phone.upsert("result", edit_mas(original, 12, 14), original)
    result = tablet.upsert("result", edit_mas(original, 11, 13), original)
    assert (result["status"], result["row"]["payload"]["masKmh"]) == ("conflict", 14)
    assert result["conflictRow"]["originalResultId"] == original["id"]
    assert list_live_results(phone) == [("conflict", 13), ("synced", 14)]


def test_a_loser_that_arrives_first_is_kept(phone, tablet, original):
    phone.upsert("result", edit_mas(original, 11, 13), original)
    result = tablet.upsert("result", edit_mas(original, 12, 14), original)
    assert (result["status"], "row" in result) == ("conflict", False)
    assert list_live_results(phone) == [("conflict", 13), ("synced", 14)]


def test_two_devices_that_create_the_same_result_conflict(tablet, original):
    tablet.upsert("result", edit_mas(original, 11, 13))
    assert list_live_results(tablet) == [("conflict", 12), ("synced", 13)]


def test_equal_payloads_leave_no_copy(tablet, original):
    assert tablet.upsert("result", edit_row(original, 9))["status"] == "superseded"
    assert list_live_results(tablet) == [("synced", 12)]


def test_an_edit_that_loses_to_a_deletion_is_kept(phone, tablet, original):
    phone.delete("result", edit_row(original, 12), original)
    tablet.upsert("result", edit_row(original, 11), original)
    assert list_live_results(phone) == [("conflict", 12)]


def test_a_losing_deletion_leaves_no_copy(phone, tablet, original):
    phone.upsert("result", edit_mas(original, 12, 14), original)
    assert tablet.delete("result", edit_row(original, 11), original)["status"] == "superseded"
    assert len(phone.pull_rows("result")) == 1


def test_a_retry_adds_no_second_copy(tablet, original):
    item = build_item("result", edit_mas(original, 9, 13))
    assert tablet.push([item]) == tablet.push([item])
    assert len(tablet.pull_rows("result")) == 2


def test_a_retry_does_not_revive_a_deleted_copy(phone, tablet, original):
    loser = edit_mas(original, 9, 13)
    copy = tablet.upsert("result", loser)["conflictRow"]
    phone.delete("result", edit_row(copy, 20), copy)
    tablet.upsert("result", loser)
    assert list_live_results(phone) == [("synced", 12)]


@pytest.mark.parametrize(("minute", "status"), [(9, "conflict"), (11, "applied")])
def test_an_item_with_no_device_conflicts_only_when_it_loses(tablet, original, minute, status):
    tablet.device_id = None
    assert tablet.upsert("result", edit_mas(original, minute, 13))["status"] == status

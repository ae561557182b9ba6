"""The rules that decide between a pushed row and the stored one."""

from dataclasses import dataclass
from uuid import UUID, uuid5

from chalkline.errors import ApiError
from chalkline.sync.items import ValidItem
from chalkline.sync.schemas import PushStatus
from chalkline.sync.tables import RESULT, Version, WireRow
from chalkline.sync.working_set import WorkingSet


@dataclass(slots=True)
class Outcome:
    """`row` is the stored row, or None if there is none or the item was written as sent."""

    status: PushStatus
    row: WireRow | None = None
    conflict_row: WireRow | None = None
    error: ApiError | None = None


def derive_copy_id(loser: Version) -> str:
    return str(uuid5(UUID(loser.row["id"]), f"{loser.device_id or ''}/{loser.row['updatedAt']}"))


def is_replay(incoming: Version, stored: Version) -> bool:
    if incoming.device_id != stored.device_id:
        return False
    if incoming.device_id is None:
        # Two anonymous devices may share a timestamp, so only the content identifies a replay.
        return {**incoming.row, "latestMas": None} == {**stored.row, "latestMas": None}
    return bool(incoming.row["updatedAt"] == stored.row["updatedAt"])


def is_concurrent(item: ValidItem, incoming: Version, stored: Version, has_won: bool) -> bool:
    if incoming.device_id is None:
        return not has_won
    return (
        stored.device_id != incoming.device_id and stored.row["updatedAt"] != item.base_updated_at
    )


def keep_losing_result(working_set: WorkingSet, winner: Version, loser: Version) -> WireRow | None:
    """Return the conflict copy of `loser`, or None if `winner` loses none of its data."""
    if loser.row["deleted"]:
        return None
    if not winner.row["deleted"] and winner.row["payload"] == loser.row["payload"]:
        return None
    copy_id = derive_copy_id(loser)
    copy = working_set.get_version(RESULT, copy_id)
    if copy is None:
        original_id = loser.row["originalResultId"] or loser.row["id"]
        copy = Version(
            {**loser.row, "id": copy_id, "originalResultId": original_id}, loser.device_id
        )
        working_set.write_version(RESULT, copy)
    return copy.row


def insert_row(working_set: WorkingSet, item: ValidItem, incoming: Version) -> Outcome:
    table, row = item.table, item.row
    if not working_set.has_parent(table, row):
        message = f"{table.parent_field}: no row has the id {row[table.parent_field]}"
        return Outcome("rejected", error=ApiError(422, "unknown_parent", message))
    if not row["deleted"] and working_set.has_deleted_ancestor(table, row):
        deleted_row = {**row, "deleted": True}
        working_set.write_version(table, Version(deleted_row, incoming.device_id))
        return Outcome("applied", deleted_row)
    working_set.write_version(table, incoming)
    return Outcome("applied")


def update_row(
    working_set: WorkingSet, item: ValidItem, incoming: Version, stored: Version
) -> Outcome:
    table, row = item.table, item.row
    if table.parent and row[table.parent_field] != stored.row[table.parent_field]:
        message = f"{table.parent_field}: differs from the stored value"
        return Outcome("rejected", stored.row, error=ApiError(409, "parent_changed", message))

    # The deletion of a parent is final, whatever the timestamps.
    if table.is_parent and row["deleted"] and not stored.row["deleted"]:
        working_set.write_version(table, incoming)
        return Outcome("applied")
    if is_replay(incoming, stored):
        return Outcome("applied", stored.row)
    if stored.row["deleted"] and (table.is_parent or working_set.has_deleted_ancestor(table, row)):
        return Outcome("superseded", stored.row)

    has_won = row["updatedAt"] > stored.row["updatedAt"]
    if has_won:
        working_set.write_version(table, incoming)
    outcome = Outcome("applied") if has_won else Outcome("superseded", stored.row)
    if table is RESULT and is_concurrent(item, incoming, stored, has_won):
        winner, loser = (incoming, stored) if has_won else (stored, incoming)
        if copy_row := keep_losing_result(working_set, winner, loser):
            return Outcome("conflict", outcome.row, copy_row)
    return outcome


def merge_item(working_set: WorkingSet, item: ValidItem, device_id: str | None) -> Outcome:
    incoming = Version(item.row, device_id)
    stored = working_set.get_version(item.table, item.row["id"])
    if stored is None:
        return insert_row(working_set, item, incoming)
    return update_row(working_set, item, incoming, stored)

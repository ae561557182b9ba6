"""Push: applies the items of a request in order, in one transaction."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any

from chalkline.accounts.tokens import lock_teacher
from chalkline.database import db
from chalkline.sync.items import InvalidItem, ValidItem, parse_item
from chalkline.sync.merge import Outcome, derive_copy_id, merge_item
from chalkline.sync.tables import RESULT, SyncTable, Version
from chalkline.sync.working_set import WorkingSet

Item = ValidItem | InvalidItem


@dataclass
class PushSummary:
    """`results` holds one PushResult body for each item."""

    results: list[dict[str, Any]]
    has_changes: bool


def collect_row_ids(items: list[Item]) -> dict[SyncTable, set[str]]:
    """Return the ids of the rows that `items` name, and of their parents."""
    ids_by_table: defaultdict[SyncTable, set[str]] = defaultdict(set)
    for item in items:
        if isinstance(item, ValidItem):
            ids_by_table[item.table].add(item.row["id"])
            if item.table.parent:
                ids_by_table[item.table.parent].add(item.row[item.table.parent_field])
        elif item.table and item.row_id:
            ids_by_table[item.table].add(item.row_id)
    return ids_by_table


def collect_copy_ids(working_set: WorkingSet, items: list[Item], device_id: str | None) -> set[str]:
    """Return the id of every conflict copy that `items` could produce."""
    copy_ids = set()
    for item in items:
        if isinstance(item, ValidItem) and item.table is RESULT:
            stored = working_set.get_version(RESULT, item.row["id"])
            if stored and (device_id is None or stored.device_id != device_id):
                copy_ids.add(derive_copy_id(stored))
                copy_ids.add(derive_copy_id(Version(item.row, device_id)))
    return copy_ids


def reject_item(working_set: WorkingSet, item: InvalidItem) -> Outcome:
    stored = (
        working_set.get_version(item.table, item.row_id) if item.table and item.row_id else None
    )
    return Outcome("rejected", stored.row if stored else None, error=item.error)


def format_result(item: Item, outcome: Outcome, teacher_id: str) -> dict[str, Any]:
    result: dict[str, Any] = {"id": item.id, "status": outcome.status}
    if item.table and outcome.row:
        result["row"] = item.table.add_derived_fields(outcome.row, teacher_id)
    if outcome.conflict_row:
        result["conflictRow"] = RESULT.add_derived_fields(outcome.conflict_row, teacher_id)
    if error := outcome.error:
        result["error"] = {"status": error.status, "code": error.code, "message": error.message}
    return result


def apply_push(teacher_id: str, device_id: str | None, raw_items: list[Any]) -> PushSummary:
    items = [parse_item(raw_item) for raw_item in raw_items]

    working_set = WorkingSet(lock_teacher(teacher_id))
    working_set.load_rows(collect_row_ids(items))
    working_set.load_rows({RESULT: collect_copy_ids(working_set, items, device_id)})
    results = []
    for item in items:
        if isinstance(item, ValidItem):
            outcome = merge_item(working_set, item, device_id)
        else:
            outcome = reject_item(working_set, item)
        results.append(format_result(item, outcome, teacher_id))
    has_changes = working_set.flush()
    db.session.commit()
    return PushSummary(results, has_changes)

"""The SQL of sync. Each function runs one statement, restricted to one teacher."""

from collections.abc import Collection, Iterator
from functools import cache
from typing import Any

from sqlalchemy import Select, and_, bindparam, false, func, literal, select, union_all, update
from sqlalchemy.dialects.mysql import Insert, insert

from chalkline.database import db
from chalkline.sync.tables import RESULT, TABLES, SyncTable, Version, WireRow

AnySelect = Select[*tuple[Any, ...]]

STREAMED_BATCH_SIZE = 1000


def select_versions(table: SyncTable, teacher_id: str, ids: Collection[str]) -> dict[str, Version]:
    columns = table.sql.c
    records = db.session.execute(
        select(*table.columns, columns.device_id)
        # Every index starts with teacher_id: stale statistics must not turn this into a scan.
        .with_hint(table.sql, "FORCE INDEX (PRIMARY)")
        .where(columns.teacher_id == teacher_id, columns.id.in_(ids))
    )
    versions = (
        Version(dict(zip(table.field_names, record, strict=False)), record[-1])
        for record in records.all()
    )
    return {version.row["id"]: version for version in versions}


@cache
def build_upsert(table: SyncTable) -> Insert:
    statement = insert(table.sql)
    return statement.on_duplicate_key_update(
        {
            column.name: statement.inserted[column.name]
            for column in table.sql.c
            if not column.primary_key
        }
    )


def upsert_versions(
    table: SyncTable, teacher_id: str, versions: Collection[Version], last_changed_at: int
) -> None:
    """Write `versions`, with consecutive `changed_at` values after `last_changed_at`."""
    parameters = [
        dict(
            zip(table.column_names, map(version.row.get, table.field_names), strict=True),
            teacher_id=teacher_id,
            device_id=version.device_id,
            changed_at=changed_at,
        )
        for changed_at, version in enumerate(versions, start=last_changed_at + 1)
    ]
    db.session.execute(build_upsert(table), parameters)


def mark_children_deleted(
    table: SyncTable, teacher_id: str, deleted_since: int, last_changed_at: int
) -> int:
    """Delete the rows whose parent was deleted after `deleted_since`, and return their count.

    They get consecutive `changed_at` values after `last_changed_at`.
    """
    assert table.parent is not None
    columns, parent_columns = table.sql.c, table.parent.sql.c
    deleted_parent_ids = select(parent_columns.id).where(
        parent_columns.teacher_id == teacher_id,
        parent_columns.changed_at > deleted_since,
        parent_columns.deleted,
    )
    children = (
        select(columns.id, func.row_number().over(order_by=columns.id).label("row_index"))
        .where(
            columns.teacher_id == teacher_id,
            columns[table.parent_column].in_(deleted_parent_ids),
            ~columns.deleted,
        )
        .subquery()
    )
    statement = (
        update(table.sql)
        .where(columns.teacher_id == teacher_id, columns.id == children.c.id)
        .values(deleted=True, changed_at=last_changed_at + children.c.row_index)
    )
    return db.session.connection().execute(statement).rowcount


def select_latest_mas(teacher_id: str, student_ids: Collection[str]) -> dict[str, float]:
    """Return the newest MAS of each student who has one; conflict copies are ignored."""
    results = RESULT.sql.c
    is_current_mas = and_(
        results.teacher_id == teacher_id,
        results.tool == "mas",
        results.deleted == false(),
        results.original_result_id.is_(None),
    )
    newest = (
        select(results.student_id, func.max(results.created_at).label("created_at"))
        .with_hint(RESULT.sql, "FORCE INDEX (ix_parent)")
        .where(is_current_mas, results.student_id.in_(student_ids))
        .group_by(results.student_id)
        .subquery()
    )
    records = db.session.execute(
        select(results.student_id, results.payload)
        # Otherwise MySQL reads every MAS Result of the teacher and probes `newest` for each.
        .prefix_with("STRAIGHT_JOIN")
        .join_from(newest, RESULT.sql, results.student_id == newest.c.student_id)
        .with_hint(RESULT.sql, "FORCE INDEX (ix_parent)")
        .where(is_current_mas, results.created_at == newest.c.created_at)
        # Of two Results created at the same time, the greater id comes last and wins.
        .order_by(results.id)
    )
    return {student_id: payload["masKmh"] for student_id, payload in records}


def filter_changed(statement: AnySelect, table: SyncTable) -> AnySelect:
    columns = table.sql.c
    return statement.where(
        columns.teacher_id == bindparam("teacher_id"),
        columns.changed_at > bindparam("after"),
        columns.changed_at <= bindparam("until"),
    ).order_by(columns.changed_at)


@cache
def build_page_summary() -> AnySelect:
    table_pages = [
        filter_changed(select(literal(name).label("name"), table.sql.c.changed_at), table).limit(
            bindparam("limit")
        )
        for name, table in TABLES.items()
    ]
    page = union_all(*table_pages).order_by("changed_at").limit(bindparam("limit")).subquery()
    return select(page.c.name, func.count(), func.max(page.c.changed_at)).group_by(page.c.name)


def summarize_page(
    teacher_id: str, after: int, until: int, limit: int
) -> list[tuple[SyncTable, int, int]]:
    """Describe the first `limit` changes as (table, row count, greatest `changed_at`) tuples."""
    parameters = {"teacher_id": teacher_id, "after": after, "until": until, "limit": limit}
    records = db.session.execute(build_page_summary(), parameters)
    return [(TABLES[name], row_count, changed_at) for name, row_count, changed_at in records]


def select_changed_rows(
    table: SyncTable, teacher_id: str, after: int, until: int
) -> list[tuple[int, WireRow]]:
    """Return the rows changed in (`after`, `until`], each with its `changed_at`."""
    records = db.session.execute(
        filter_changed(select(*table.columns, table.sql.c.changed_at), table),
        {"teacher_id": teacher_id, "after": after, "until": until},
    )
    return [
        (record[-1], dict(zip(table.field_names, record, strict=False))) for record in records.all()
    ]


def iterate_rows(table: SyncTable, teacher_id: str) -> Iterator[WireRow]:
    statement = select(*table.columns).where(table.sql.c.teacher_id == teacher_id)
    for record in db.session.execute(statement.execution_options(yield_per=STREAMED_BATCH_SIZE)):
        yield dict(zip(table.field_names, record, strict=True))

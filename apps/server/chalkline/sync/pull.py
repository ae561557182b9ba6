"""Pull: one page of the rows changed after a cursor, in the order in which they were written."""

from datetime import UTC, datetime, timedelta
from operator import itemgetter
from typing import Any

from chalkline.accounts.models import TeacherModel
from chalkline.sync.queries import select_changed_rows, summarize_page

EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


def format_cursor(changed_at: int) -> str:
    return (EPOCH + changed_at * MICROSECOND).strftime("%Y-%m-%dT%H:%M:%S.%fZ")


def parse_cursor(cursor: str) -> int:
    return (datetime.fromisoformat(cursor) - EPOCH) // MICROSECOND


def read_page(teacher: TeacherModel, since: str | None, limit: int) -> dict[str, Any]:
    """Return a PullResponse body.

    Every change up to `teacher.last_changed_at` is committed, so a page that ends there cannot skip
    a row of a push in progress. A row that is rewritten meanwhile moves to a later page.
    """
    after = parse_cursor(since) if since else 0
    until = teacher.last_changed_at
    summaries = summarize_page(teacher.id, after, until, limit) if after < until else []
    if sum(row_count for _, row_count, _ in summaries) == limit:
        until = max(changed_at for _, _, changed_at in summaries)

    changes = [
        (changed_at, {"table": table.name, "row": table.add_derived_fields(row, teacher.id)})
        for table, _, _ in summaries
        for changed_at, row in select_changed_rows(table, teacher.id, after, until)
    ]
    changes.sort(key=itemgetter(0))
    return {
        "changes": [change for _, change in changes],
        "cursor": format_cursor(until),
        "hasMore": until < teacher.last_changed_at,
    }

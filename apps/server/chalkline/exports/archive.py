"""The ZIP archive: the account, and every synced table as JSON and as CSV."""

import csv
import io
from collections.abc import Callable, Iterable
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json

from chalkline.accounts.models import TeacherModel
from chalkline.sync.queries import iterate_rows
from chalkline.sync.tables import TABLES, WireRow
from chalkline.wire import format_timestamp

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


def format_cell(value: Any) -> Any:
    """Format `value` so that a spreadsheet never evaluates it as a formula."""
    if isinstance(value, dict | list | bool):
        return to_json(value).decode()
    if isinstance(value, str) and value.lstrip(" ").startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value


def write_csv(output: IO[bytes], field_names: list[str], rows: Iterable[WireRow]) -> None:
    # Excel needs the byte order mark to read UTF-8. Quoting all text keeps a semicolon from
    # starting a new cell in the locales where it is the separator.
    with io.TextIOWrapper(output, encoding="utf-8-sig", newline="") as text_output:
        writer = csv.writer(text_output, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerow(field_names)
        writer.writerows([format_cell(row[name]) for name in field_names] for row in rows)


def write_json(output: IO[bytes], rows: Iterable[WireRow]) -> None:
    output.write(b"[")
    for index, row in enumerate(rows):
        output.write((b",\n" if index else b"\n") + to_json(row))
    output.write(b"\n]\n")


def write_archive(
    output: IO[bytes], teacher: TeacherModel, report_progress: Callable[[float], None]
) -> None:
    account = {
        "id": teacher.id,
        "email": teacher.email,
        "displayName": teacher.display_name,
        "createdAt": format_timestamp(teacher.created_at),
    }
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("account.json", to_json(account, indent=2))
        for index, table in enumerate(TABLES.values()):
            report_progress(index / len(TABLES))
            with archive.open(f"json/{table.name}.json", "w") as entry:
                write_json(entry, iterate_rows(table, teacher.id))
            with archive.open(f"csv/{table.name}.csv", "w") as entry:
                write_csv(entry, table.field_names, iterate_rows(table, teacher.id))

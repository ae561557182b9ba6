"""The rows that one push reads and writes, loaded and flushed with one query for each table."""

import time
from collections import defaultdict
from collections.abc import Collection, Mapping

from chalkline.accounts.models import TeacherModel
from chalkline.sync import queries
from chalkline.sync.tables import RESULT, STUDENT, TABLES, SyncTable, Version, WireRow


class WorkingSet:
    def __init__(self, locked_teacher: TeacherModel) -> None:
        self._teacher = locked_teacher
        self._versions: defaultdict[SyncTable, dict[str, Version]] = defaultdict(dict)
        self._written: defaultdict[SyncTable, dict[str, Version]] = defaultdict(dict)
        self._mas_student_ids: set[str] = set()
        self._last_changed_at = max(time.time_ns() // 1000, locked_teacher.last_changed_at)

    def load_rows(self, ids_by_table: Mapping[SyncTable, Collection[str]]) -> None:
        """Load the rows with these ids, and their ancestors."""
        pending_ids = defaultdict(set, {table: set(ids) for table, ids in ids_by_table.items()})
        for table in reversed(TABLES.values()):
            if ids := pending_ids[table] - self._versions[table].keys():
                versions = queries.select_versions(table, self._teacher.id, ids)
                self._versions[table].update(versions)
                if table.parent:
                    parent_ids = (version.row[table.parent_field] for version in versions.values())
                    pending_ids[table.parent].update(parent_ids)

    def get_version(self, table: SyncTable, row_id: str) -> Version | None:
        """Return the current version. It is deleted if this push has deleted an ancestor."""
        version = self._versions[table].get(row_id)
        if version and not version.row["deleted"] and self.has_deleted_ancestor(table, version.row):
            return Version({**version.row, "deleted": True}, version.device_id)
        return version

    def has_parent(self, table: SyncTable, row: WireRow) -> bool:
        return table.parent is None or row[table.parent_field] in self._versions[table.parent]

    def has_deleted_ancestor(self, table: SyncTable, row: WireRow) -> bool:
        while table.parent:
            row = self._versions[table.parent][row[table.parent_field]].row
            if row["deleted"]:
                return True
            table = table.parent
        return False

    def write_version(self, table: SyncTable, version: Version) -> None:
        row = version.row
        previous = self._versions[table].get(row["id"])
        if table is STUDENT and previous:
            row["latestMas"] = previous.row["latestMas"]
        if table is RESULT and "mas" in (row["tool"], previous and previous.row["tool"]):
            self._mas_student_ids.add(row["studentId"])
        self._versions[table][row["id"]] = self._written[table][row["id"]] = version

    def flush(self) -> bool:
        """Store the writes and what follows from them, and return whether there were any."""
        first_changed_at = self._last_changed_at
        for table in TABLES.values():
            self._upsert_versions(table, self._written[table].values())
        if self._last_changed_at == first_changed_at:
            return False
        self._delete_descendants(deleted_since=first_changed_at)
        self._refresh_latest_mas()
        self._teacher.last_changed_at = self._last_changed_at
        return True

    def _upsert_versions(self, table: SyncTable, versions: Collection[Version]) -> None:
        if versions:
            queries.upsert_versions(table, self._teacher.id, versions, self._last_changed_at)
            self._last_changed_at += len(versions)

    def _delete_descendants(self, deleted_since: int) -> None:
        tables_with_deletions = {
            table
            for table, versions in self._written.items()
            if table.is_parent and any(version.row["deleted"] for version in versions.values())
        }
        for table in TABLES.values():
            if table.parent in tables_with_deletions:
                self._last_changed_at += queries.mark_children_deleted(
                    table, self._teacher.id, deleted_since, self._last_changed_at
                )
                tables_with_deletions.add(table)

    def _refresh_latest_mas(self) -> None:
        if not self._mas_student_ids:
            return
        mas_by_student_id = queries.select_latest_mas(self._teacher.id, self._mas_student_ids)
        changed_students = []
        for student_id in sorted(self._mas_student_ids):
            student = self.get_version(STUDENT, student_id)
            latest_mas = mas_by_student_id.get(student_id)
            if student and not student.row["deleted"] and student.row["latestMas"] != latest_mas:
                row = {**student.row, "latestMas": latest_mas}
                changed_students.append(Version(row, student.device_id))
        self._upsert_versions(STUDENT, changed_students)

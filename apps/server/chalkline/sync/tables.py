"""The registry that push, pull and export use to treat every synced table alike."""

from dataclasses import dataclass
from typing import Any

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel

from chalkline.database import Base
from chalkline.sync import models, rows
from chalkline.tools import ResultRow, ToolInstanceRow

# A row as the wire has it: camel-case keys and JSON values.
WireRow = dict[str, Any]

INTERNAL_COLUMNS = ("teacher_id", "device_id", "changed_at")


@dataclass(slots=True)
class Version:
    """A row and the device that wrote it."""

    row: WireRow
    device_id: str | None


class SyncTable:
    def __init__(
        self,
        name: rows.TableName,
        row_type: Any,
        model: type[models.SyncedModel],
        parent: "SyncTable | None" = None,
        parent_column: str = "",
    ) -> None:
        self.name = name
        self.adapter: TypeAdapter[Any] = TypeAdapter(row_type)
        self.sql = Base.metadata.tables[model.__tablename__]
        self.columns = [column for column in self.sql.c if column.name not in INTERNAL_COLUMNS]
        self.column_names = [column.name for column in self.columns]
        self.field_names = [to_camel(name) for name in self.column_names]
        self.parent = parent
        self.parent_column = parent_column
        self.parent_field = to_camel(parent_column)
        self.is_parent = False
        if parent:
            parent.is_parent = True

    def parse_row(self, data: WireRow) -> WireRow:
        """Validate `data`. An absent column becomes null; JSON columns gain no keys."""
        row = self.adapter.dump_python(self.adapter.validate_python(data), exclude_unset=True)
        return dict.fromkeys(self.field_names) | dict(row)

    def add_derived_fields(self, row: WireRow, teacher_id: str) -> WireRow:
        """Return `row` with the response fields that have no column of their own."""
        if self is RESULT:
            return {**row, "syncState": "conflict" if row["originalResultId"] else "synced"}
        return row if self.parent else {**row, "teacherId": teacher_id}


CLASS = SyncTable("class", rows.ClassRow, models.ClassModel)
STUDENT = SyncTable("student", rows.StudentRow, models.StudentModel, CLASS, "class_id")
SESSION = SyncTable("session", rows.SessionRow, models.SessionModel, CLASS, "class_id")
RESULT = SyncTable("result", ResultRow, models.ResultModel, STUDENT, "student_id")
TOURNAMENT = SyncTable(
    "tournament", rows.TournamentRow, models.TournamentModel, SESSION, "session_id"
)
CONTROL = SyncTable(
    "orienteeringControl",
    rows.OrienteeringControlRow,
    models.OrienteeringControlModel,
    SESSION,
    "session_id",
)

# Parents come before their children.
TABLES: dict[str, SyncTable] = {
    table.name: table
    for table in (
        CLASS,
        STUDENT,
        SESSION,
        RESULT,
        TOURNAMENT,
        CONTROL,
        SyncTable("exemption", rows.ExemptionRow, models.ExemptionModel, STUDENT, "student_id"),
        SyncTable("swimStep", rows.SwimStepRow, models.SwimStepModel, STUDENT, "student_id"),
        SyncTable("toolInstance", ToolInstanceRow, models.ToolInstanceModel, SESSION, "session_id"),
        SyncTable(
            "observationGrid",
            rows.ObservationGridRow,
            models.ObservationGridModel,
            SESSION,
            "session_id",
        ),
        SyncTable("team", rows.TeamRow, models.TeamModel, SESSION, "session_id"),
        SyncTable("match", rows.MatchRow, models.MatchModel, TOURNAMENT, "tournament_id"),
        SyncTable("punch", rows.PunchRow, models.PunchModel, CONTROL, "control_id"),
        SyncTable("timerPreset", rows.TimerPresetRow, models.TimerPresetModel),
    )
}

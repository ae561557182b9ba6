"""Wire models of the synced tables. Results and tool instances are in chalkline.tools."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field, JsonValue
from typing_extensions import TypeAliasType

from chalkline.tools import ResultRow, ToolInstanceRow
from chalkline.tools.observation import ObservationMode
from chalkline.tools.tournament import TournamentFormat
from chalkline.wire import CalendarDate, Count, Label, Note, SyncedRow, Timestamp, Uuid

MAX_CELLS_DEPTH = 8


def check_depth(value: JsonValue, depth: int = 0) -> JsonValue:
    if depth > MAX_CELLS_DEPTH:
        raise ValueError(f"value is nested more than {MAX_CELLS_DEPTH} levels deep")
    if isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            check_depth(child, depth + 1)
    return value


class ClassRow(SyncedRow):
    teacher_id: Uuid | None = None
    name: str = Field(min_length=1, max_length=40)
    level: Label
    school_year: Label
    archived_at: Timestamp | None = None


class StudentRow(SyncedRow):
    class_id: Uuid
    first_name: Label = Field(min_length=1)
    last_initial: str = Field(max_length=1)
    sex: Literal["F", "M", "other"] | None
    birth_year: int | None = Field(ge=1900, le=2200)
    ability: int = Field(ge=1, le=5)
    latest_mas: float | None = None
    excluded_teammate_ids: list[Uuid] | None = None


class ExemptionRow(SyncedRow):
    """A null `kind` means `excused`."""

    student_id: Uuid
    from_date: CalendarDate
    to_date: CalendarDate
    reason: Note | None = None
    kind: Literal["excused", "absent"] | None = None


class SessionRow(SyncedRow):
    class_id: Uuid
    date: CalendarDate
    activity: Label
    started_at: Timestamp
    ended_at: Timestamp | None = None


class SwimStepRow(SyncedRow):
    student_id: Uuid
    step_no: int = Field(ge=1, le=10)
    validated_at: CalendarDate | None = None


class ObservationGridRow(SyncedRow):
    session_id: Uuid
    tool_instance_id: Uuid | None = None
    mode: ObservationMode
    criteria: list[Label]
    cells: Annotated[JsonValue, AfterValidator(check_depth)]


class TeamRow(SyncedRow):
    session_id: Uuid
    tool_instance_id: Uuid | None = None
    name: Label
    student_ids: list[Uuid]
    color: Label | None = None


class TournamentRow(SyncedRow):
    session_id: Uuid
    tool_instance_id: Uuid | None = None
    format: TournamentFormat
    team_ids: list[Uuid]


class MatchRow(SyncedRow):
    """`slotNumber` orders the matches of one court. In a challenge, the challenger is at home."""

    tournament_id: Uuid
    home_team_id: Uuid
    away_team_id: Uuid
    home_score: Count | None = None
    away_score: Count | None = None
    round: Count
    status: Literal["scheduled", "live", "done"]
    court_number: Count | None = None
    slot_number: Count | None = None


class OrienteeringControlRow(SyncedRow):
    session_id: Uuid
    tool_instance_id: Uuid | None = None
    code: Label
    order: Count | None = None
    points: Count


class PunchRow(SyncedRow):
    control_id: Uuid
    student_id: Uuid
    team_id: Uuid | None = None
    at: Timestamp


class TimerPresetRow(SyncedRow):
    teacher_id: Uuid | None = None
    work_s: Count
    rest_s: Count
    rounds: Count


TableName = TypeAliasType(
    "TableName",
    Literal[
        "class",
        "student",
        "exemption",
        "session",
        "result",
        "swimStep",
        "toolInstance",
        "observationGrid",
        "team",
        "tournament",
        "match",
        "orienteeringControl",
        "punch",
        "timerPreset",
    ],
)

Row = TypeAliasType(
    "Row",
    ClassRow
    | StudentRow
    | ExemptionRow
    | SessionRow
    | ResultRow
    | SwimStepRow
    | ToolInstanceRow
    | ObservationGridRow
    | TeamRow
    | TournamentRow
    | MatchRow
    | OrienteeringControlRow
    | PunchRow
    | TimerPresetRow,
)

"""The synced tables. Their columns mirror the wire models, in snake case."""

from typing import Annotated, Any

from sqlalchemy import BigInteger, Double, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from chalkline.accounts.models import create_teacher_foreign_key
from chalkline.database import (
    TABLE_OPTIONS,
    UUID_STRING,
    Base,
    DateString,
    JsonText,
    TimestampString,
)

Uuid = Annotated[str, mapped_column(UUID_STRING)]
Timestamp = Annotated[str, mapped_column(TimestampString)]
CalendarDate = Annotated[str, mapped_column(DateString)]
Keyword = Annotated[str, mapped_column(String(32))]
Label = Annotated[str, mapped_column(String(200))]
Note = Annotated[str, mapped_column(String(2000))]
Quantity = Annotated[float, mapped_column(Double)]
Json = Annotated[Any, mapped_column(JsonText, nullable=False)]


def create_table_arguments(*parent_index_columns: str) -> tuple[Any, ...]:
    """Index the table for pull and, if it has a parent, for the deletion of descendants."""
    indexes = [Index("ix_changed_at", "teacher_id", "changed_at")]
    if parent_index_columns:
        indexes.append(Index("ix_parent", "teacher_id", *parent_index_columns))
    return (*indexes, TABLE_OPTIONS)


class SyncedModel(Base):
    __abstract__ = True

    teacher_id: Mapped[str] = mapped_column(
        UUID_STRING, create_teacher_foreign_key(), primary_key=True
    )
    id: Mapped[str] = mapped_column(UUID_STRING, primary_key=True)
    updated_at: Mapped[Timestamp]
    deleted: Mapped[bool]
    # The device that wrote this version.
    device_id: Mapped[str | None] = mapped_column(String(64))
    # Server time of the last write, in microseconds since the epoch; unique for one teacher.
    changed_at: Mapped[int] = mapped_column(BigInteger)


class ClassModel(SyncedModel):
    __tablename__ = "classes"
    __table_args__ = create_table_arguments()

    name: Mapped[Label]
    level: Mapped[Label]
    school_year: Mapped[Label]
    archived_at: Mapped[Timestamp | None]


class StudentModel(SyncedModel):
    __tablename__ = "students"
    __table_args__ = create_table_arguments("class_id")

    class_id: Mapped[Uuid]
    first_name: Mapped[Label]
    last_initial: Mapped[Keyword]
    sex: Mapped[Keyword | None]
    birth_year: Mapped[int | None]
    ability: Mapped[int]
    latest_mas: Mapped[Quantity | None]
    excluded_teammate_ids: Mapped[Json]


class ExemptionModel(SyncedModel):
    __tablename__ = "exemptions"
    __table_args__ = create_table_arguments("student_id")

    student_id: Mapped[Uuid]
    from_date: Mapped[CalendarDate]
    to_date: Mapped[CalendarDate]
    reason: Mapped[Note | None]
    kind: Mapped[Keyword | None]


class SessionModel(SyncedModel):
    __tablename__ = "sessions"
    __table_args__ = create_table_arguments("class_id")

    class_id: Mapped[Uuid]
    date: Mapped[CalendarDate]
    activity: Mapped[Label]
    started_at: Mapped[Timestamp]
    ended_at: Mapped[Timestamp | None]


class ResultModel(SyncedModel):
    __tablename__ = "results"
    # The columns after the first cover the lookup of a student's newest MAS.
    __table_args__ = create_table_arguments(
        "student_id", "tool", "deleted", "original_result_id", "created_at"
    )

    student_id: Mapped[Uuid]
    session_id: Mapped[Uuid | None]
    tool_instance_id: Mapped[Uuid | None]
    original_result_id: Mapped[Uuid | None]
    tool: Mapped[Keyword]
    payload: Mapped[Json]
    created_at: Mapped[Timestamp]


class SwimStepModel(SyncedModel):
    __tablename__ = "swim_steps"
    __table_args__ = create_table_arguments("student_id")

    student_id: Mapped[Uuid]
    step_no: Mapped[int]
    validated_at: Mapped[CalendarDate | None]


class ToolInstanceModel(SyncedModel):
    __tablename__ = "tool_instances"
    __table_args__ = create_table_arguments("session_id")

    session_id: Mapped[Uuid]
    tool: Mapped[Keyword]
    settings: Mapped[Json]
    timer_state: Mapped[Json]
    created_at: Mapped[Timestamp]


class ObservationGridModel(SyncedModel):
    __tablename__ = "observation_grids"
    __table_args__ = create_table_arguments("session_id")

    session_id: Mapped[Uuid]
    tool_instance_id: Mapped[Uuid | None]
    mode: Mapped[Keyword]
    criteria: Mapped[Json]
    cells: Mapped[Json]


class TeamModel(SyncedModel):
    __tablename__ = "teams"
    __table_args__ = create_table_arguments("session_id")

    session_id: Mapped[Uuid]
    tool_instance_id: Mapped[Uuid | None]
    name: Mapped[Label]
    student_ids: Mapped[Json]
    color: Mapped[Label | None]


class TournamentModel(SyncedModel):
    __tablename__ = "tournaments"
    __table_args__ = create_table_arguments("session_id")

    session_id: Mapped[Uuid]
    tool_instance_id: Mapped[Uuid | None]
    format: Mapped[Keyword]
    team_ids: Mapped[Json]


class MatchModel(SyncedModel):
    __tablename__ = "matches"
    __table_args__ = create_table_arguments("tournament_id")

    tournament_id: Mapped[Uuid]
    home_team_id: Mapped[Uuid]
    away_team_id: Mapped[Uuid]
    home_score: Mapped[int | None]
    away_score: Mapped[int | None]
    round: Mapped[int]
    status: Mapped[Keyword]
    court_number: Mapped[int | None]
    slot_number: Mapped[int | None]


class OrienteeringControlModel(SyncedModel):
    __tablename__ = "orienteering_controls"
    __table_args__ = create_table_arguments("session_id")

    session_id: Mapped[Uuid]
    tool_instance_id: Mapped[Uuid | None]
    code: Mapped[Label]
    order: Mapped[int | None]
    points: Mapped[int]


class PunchModel(SyncedModel):
    __tablename__ = "punches"
    __table_args__ = create_table_arguments("control_id")

    control_id: Mapped[Uuid]
    student_id: Mapped[Uuid]
    team_id: Mapped[Uuid | None]
    at: Mapped[Timestamp]


class TimerPresetModel(SyncedModel):
    __tablename__ = "timer_presets"
    __table_args__ = create_table_arguments()

    work_s: Mapped[int]
    rest_s: Mapped[int]
    rounds: Mapped[int]

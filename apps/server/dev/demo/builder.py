"""Collects demo rows as push items."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any
from uuid import UUID, uuid4, uuid5

from chalkline.sync.tables import WireRow


@dataclass
class Student:
    id: str
    ability: int
    mas_kmh: float
    exempted_dates: set[date] = field(default_factory=set)
    swim_step_count: int = 0


@dataclass
class RowBuilder:
    random: Random
    updated_at: str
    items: list[dict[str, Any]] = field(default_factory=list)

    def add_row(self, table: str, **fields: Any) -> str:
        row: WireRow = {"id": str(uuid4()), "updatedAt": self.updated_at, **fields}
        self.items.append({"id": str(len(self.items)), "table": table, "op": "upsert", "row": row})
        return str(row["id"])


def format_local_time(day: date, hour: int, minute: int = 0) -> str:
    return (datetime.combine(day, time(hour)) + timedelta(minutes=minute)).astimezone().isoformat()


def derive_row_id(student: Student, name: str) -> str:
    """Derive an id as the app does, so that editing a demo row updates it and adds no duplicate."""
    return str(uuid5(UUID(student.id), name))


class Lesson:
    """One session of two hours, with the students who attend it."""

    def __init__(
        self, rows: RowBuilder, class_id: str, students: list[Student], day: date, activity: str
    ) -> None:
        self.rows = rows
        self.random = rows.random
        self.day = day
        self.students = [student for student in students if day not in student.exempted_dates]
        self.session_id = rows.add_row(
            "session",
            classId=class_id,
            date=day.isoformat(),
            activity=activity,
            startedAt=self.format_time(0),
            endedAt=self.format_time(110),
        )

    def format_time(self, minute: int) -> str:
        return format_local_time(self.day, 10, minute)

    def add_tool(self, tool: str, settings: dict[str, Any], duration_min: int = 0) -> str:
        timer = {"startedAt": self.format_time(20), "endedAt": self.format_time(20 + duration_min)}
        return self.rows.add_row(
            "toolInstance",
            sessionId=self.session_id,
            tool=tool,
            settings=settings,
            timerState=timer if duration_min else None,
            createdAt=self.format_time(15),
        )

    def add_result(
        self, student: Student, tool: str, payload: dict[str, Any], instance_id: str | None = None
    ) -> None:
        """Add a Result of the tool instance, or the student's summary if there is no instance."""
        name = f"result:{instance_id}" if instance_id else f"summary:{self.session_id}"
        self.rows.add_row(
            "result",
            id=derive_row_id(student, name),
            studentId=student.id,
            sessionId=self.session_id,
            toolInstanceId=instance_id,
            tool=tool,
            payload=payload,
            createdAt=self.format_time(50 if instance_id else 110),
        )

"""Four classes and their lessons, dated relative to today."""

from calendar import FRIDAY, MONDAY, THURSDAY, TUESDAY
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta
from random import Random
from typing import Any

from dev.demo import exercises, names, team_exercises
from dev.demo.builder import Lesson, RowBuilder, Student, format_local_time

Exercise = Callable[[Lesson], None]

SCHOOL_YEAR_START_MONTH = 8
WEEKS_BETWEEN_LESSONS = 2

RUNNING: list[tuple[str, Exercise]] = [
    ("Middle distance", exercises.record_speed_test),
    ("Middle distance", exercises.record_laps),
    ("Middle distance", exercises.record_speed_test),
]


@dataclass(frozen=True)
class ClassPlan:
    """`lessons` lists the activity and the exercise of each recorded lesson, oldest first."""

    name: str
    year: int
    student_count: int
    weekday: int
    lessons: list[tuple[str, Exercise]]


CLASS_PLANS = [
    ClassPlan("6e A", 7, 26, THURSDAY, [*RUNNING, *[("Swimming", exercises.record_swimming)] * 5]),
    ClassPlan(
        "5e B",
        8,
        30,
        MONDAY,
        [
            *RUNNING,
            ("Athletics", exercises.record_sprint),
            ("Athletics", exercises.record_long_jump),
            *RUNNING,
        ],
    ),
    ClassPlan(
        "4e C",
        9,
        28,
        FRIDAY,
        [
            *RUNNING,
            ("Athletics", exercises.record_long_jump),
            *[("Badminton", exercises.record_impacts)] * 2,
            ("Badminton", exercises.record_observation),
            ("Orienteering", exercises.record_orienteering),
        ],
    ),
    ClassPlan(
        "3e A",
        10,
        29,
        TUESDAY,
        [
            *RUNNING,
            ("Athletics", exercises.record_sprint),
            ("Handball", exercises.record_shooting),
            *[("Handball", exercises.record_counters)] * 2,
            ("Handball", team_exercises.record_tournament),
        ],
    ),
]


def get_school_year_start(today: date) -> int:
    return today.year if today.month >= SCHOOL_YEAR_START_MONTH else today.year - 1


def add_students(rows: RowBuilder, class_id: str, plan: ClassPlan, today: date) -> list[Student]:
    random = rows.random
    candidates = [(name, "F") for name in names.GIRLS] + [(name, "M") for name in names.BOYS]
    students = []
    for first_name, sex in random.sample(candidates, plan.student_count):
        [ability] = random.choices([1, 2, 3, 4, 5], weights=[1, 3, 5, 3, 1])
        student_id = rows.add_row(
            "student",
            classId=class_id,
            firstName=first_name,
            lastInitial=random.choice(names.LAST_INITIALS),
            sex=sex,
            birthYear=get_school_year_start(today) - plan.year - 4,
            ability=ability,
        )
        mas_kmh = 9 + 0.5 * (ability + random.randint(0, 2) + plan.year - 7)
        students.append(Student(student_id, ability, mas_kmh))
    return students


def add_exemption(
    rows: RowBuilder, student: Student, from_date: date, day_count: int, reason: str | None = None
) -> None:
    """Add an exemption for `reason`, or an absence if there is none."""
    dates = [from_date + timedelta(days=offset) for offset in range(day_count)]
    student.exempted_dates.update(dates)
    rows.add_row(
        "exemption",
        studentId=student.id,
        fromDate=dates[0].isoformat(),
        toDate=dates[-1].isoformat(),
        reason=reason,
        kind="excused" if reason else "absent",
    )


def is_winter_holiday(day: date) -> bool:
    return not (1, 3) <= (day.month, day.day) <= (12, 19)


def list_lesson_days(plan: ClassPlan, today: date) -> list[date]:
    """Return one date before `today` for each lesson of `plan`, oldest first."""
    day = today - timedelta(days=(today.weekday() - plan.weekday - 1) % 7 + 1)
    days: list[date] = []
    while len(days) < len(plan.lessons):
        if is_winter_holiday(day):
            day -= timedelta(weeks=1)
        else:
            days.insert(0, day)
            day -= timedelta(weeks=WEEKS_BETWEEN_LESSONS)
    return days


def add_class(rows: RowBuilder, plan: ClassPlan, today: date) -> None:
    start_year = get_school_year_start(today)
    class_id = rows.add_row(
        "class",
        name=plan.name,
        level=f"Year {plan.year}",
        schoolYear=f"{start_year}\N{EN DASH}{(start_year + 1) % 100:02}",
    )
    students = add_students(rows, class_id, plan, today)
    add_exemption(rows, students[0], today - timedelta(days=9), 21, "Sprained ankle")
    add_exemption(rows, students[1], today - timedelta(days=1), 5, "Doctor's note")
    add_exemption(rows, students[2], today - timedelta(days=60), 14, "Broken finger")

    lesson_days = list_lesson_days(plan, today)
    for day, (activity, record_exercise) in zip(lesson_days, plan.lessons, strict=True):
        add_exemption(rows, rows.random.choice(students[3:]), day, 1)
        lesson = Lesson(rows, class_id, students, day, activity)
        record_exercise(lesson)
        exercises.record_feedback(lesson)


def build_term(today: date) -> list[dict[str, Any]]:
    """Return push items. Names and performances are the same on every call."""
    rows = RowBuilder(Random(1), updated_at=format_local_time(today, 0))
    for plan in CLASS_PLANS:
        add_class(rows, plan, today)
    rows.add_row("timerPreset", workS=30, restS=30, rounds=10)
    rows.add_row("timerPreset", workS=20, restS=10, rounds=8)
    return rows.items

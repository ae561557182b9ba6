"""Builders of valid wire rows."""

from uuid import uuid4


def build_timestamp(minute):
    return f"2027-01-11T09:{minute:02}:00.120Z"


def build_row(**fields):
    return {"id": str(uuid4()), "updatedAt": build_timestamp(10), "deleted": False, **fields}


def edit_row(row, minute, **fields):
    return {**row, "updatedAt": build_timestamp(minute), **fields}


def build_class(**fields):
    return build_row(name="5e B", level="Year 8", schoolYear="2026-2027") | fields


def build_student(school_class, **fields):
    row = build_row(
        classId=school_class["id"],
        firstName="Chloé",
        lastInitial="V",
        sex="F",
        birthYear=2014,
        ability=3,
    )
    return row | fields


def build_mas_payload(mas_kmh):
    return {"protocol": "run12", "distanceM": 2400, "masKmh": mas_kmh, "vo2max": 3.5 * mas_kmh}


def build_result(student, mas_kmh=12, **fields):
    row = build_row(
        studentId=student["id"],
        sessionId=str(uuid4()),
        tool="mas",
        payload=build_mas_payload(mas_kmh),
        createdAt=build_timestamp(10),
    )
    return row | fields


def build_row_of_each_table():
    """Return one class with a row in every table, by table name and parents first."""
    timestamp = build_timestamp(0)
    school_class = build_class()
    student = build_student(school_class)
    session = build_row(
        classId=school_class["id"], date="2027-01-11", activity="", startedAt=timestamp
    )
    of_student, of_session = {"studentId": student["id"]}, {"sessionId": session["id"]}
    team = build_row(**of_session, name="Reds", studentIds=[student["id"]])
    tournament = build_row(**of_session, format="roundRobin", teamIds=[team["id"]])
    control = build_row(**of_session, code="31", order=1, points=10)
    return {
        "class": school_class,
        "student": student,
        "session": session,
        "exemption": build_row(**of_student, fromDate="2027-01-11", toDate="2027-01-22"),
        "result": build_result(student),
        "swimStep": build_row(**of_student, stepNo=3, validatedAt="2027-01-11"),
        "toolInstance": build_row(
            **of_session,
            tool="scores",
            settings={
                "title": "Long jump",
                "mode": "individual",
                "unit": "metres",
                "direction": "higher",
                "attemptCount": 3,
            },
            timerState={"startedAt": timestamp, "pausedAt": None},
            createdAt=timestamp,
        ),
        "observationGrid": build_row(
            **of_session, mode="star", criteria=["Posture"], cells={student["id"]: [2]}
        ),
        "team": team,
        "tournament": tournament,
        "match": build_row(
            tournamentId=tournament["id"],
            homeTeamId=team["id"],
            awayTeamId=str(uuid4()),
            round=1,
            status="scheduled",
        ),
        "orienteeringControl": control,
        "punch": build_row(**of_student, controlId=control["id"], at=timestamp),
        "timerPreset": build_row(workS=30, restS=15, rounds=2),
    }

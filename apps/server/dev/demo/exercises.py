"""What each tool records in a demo lesson. Performances follow ability, with some noise."""

from uuid import uuid4

from dev.demo.builder import Lesson, Student, derive_row_id

FEEDBACK_NOTES = [
    "Paced a partner to the end",
    "Refereed fairly",
    "Set a personal best",
    "Helped put the equipment away",
    "Led the warm-up",
]
ZONE_CENTRES = {"baseline": 0.26, "middle": 0.5, "net": 0.74}
SWIM_STEP_COUNT = 10


def record_feedback(lesson: Lesson) -> None:
    for student in lesson.students:
        [level] = lesson.random.choices([1, 2, 3, 4], weights=[2, 13, 72, 13])
        note = lesson.random.choice(FEEDBACK_NOTES) if level == 4 else None
        lesson.add_result(student, "summary", {"level": level, "note": note})


def record_speed_test(lesson: Lesson) -> None:
    instance_id = lesson.add_tool("speedTest", {"protocol": "prog2"}, duration_min=18)
    for student in lesson.students:
        student.mas_kmh += lesson.random.choice([-0.5, 0, 0.5, 0.5, 0.5, 1])
        payload = {
            "protocol": "prog2",
            "stage": int((student.mas_kmh - 8) * 2) + 1,
            "masKmh": student.mas_kmh,
            "vo2max": int(student.mas_kmh * 35 + 0.5) / 10,
        }
        lesson.add_result(student, "mas", payload, instance_id)


def record_laps(lesson: Lesson) -> None:
    course = {"lapDistanceM": 300, "masPercent": 90}
    settings = {**course, "startMode": "mass", "lapCount": 6}
    instance_id = lesson.add_tool("laps", settings, duration_min=16)
    for student in lesson.students:
        target_s = 300 / (student.mas_kmh * 0.9 / 3.6)
        lap_times_s = [round(target_s * lesson.random.gauss(1.01, 0.045), 1) for _ in range(6)]
        payload = {**course, "masKmh": student.mas_kmh, "lapTimesS": lap_times_s}
        lesson.add_result(student, "lap", payload, instance_id)


def record_scores(lesson: Lesson, title: str, unit: str, mean: float, step: float) -> None:
    """Record 3 attempts around `mean`. Each level of ability adds `step`, negative for a time."""
    sheet = {"title": title, "unit": unit, "direction": "higher" if step > 0 else "lower"}
    instance_id = lesson.add_tool("scores", {**sheet, "mode": "individual", "attemptCount": 3})
    digit_count = {"points": 0, "seconds": 1, "metres": 2}[unit]
    for student in lesson.students:
        student_mean = mean + step * (student.ability - 3)
        attempts = [
            round(abs(lesson.random.gauss(student_mean, step)), digit_count) for _ in range(3)
        ]
        best = max(attempts) if step > 0 else min(attempts)
        payload = {**sheet, "attempts": attempts, "value": best}
        lesson.add_result(student, "score", payload, instance_id)


def record_long_jump(lesson: Lesson) -> None:
    record_scores(lesson, "Long jump", "metres", mean=3.1, step=0.22)


def record_sprint(lesson: Lesson) -> None:
    record_scores(lesson, "50 m sprint", "seconds", mean=9.2, step=-0.35)


def record_shooting(lesson: Lesson) -> None:
    record_scores(lesson, "Jump shots", "points", mean=6, step=1.2)


def validate_swim_steps(lesson: Lesson, student: Student) -> range:
    gained_count = lesson.random.randint(0, 2 + student.ability // 2)
    step_count = min(SWIM_STEP_COUNT, max(1, student.swim_step_count + gained_count))
    new_steps = range(student.swim_step_count + 1, step_count + 1)
    student.swim_step_count = step_count
    for step_no in new_steps:
        lesson.rows.add_row(
            "swimStep",
            id=derive_row_id(student, f"swimStep:{step_no}"),
            studentId=student.id,
            stepNo=step_no,
            validatedAt=lesson.day.isoformat(),
        )
    return new_steps


def record_swimming(lesson: Lesson) -> None:
    instance_id = lesson.add_tool("swimming", {})
    for student in lesson.students:
        if new_steps := validate_swim_steps(lesson, student):
            payload = {"validatedSteps": [*range(1, new_steps.stop)], "sessionSteps": [*new_steps]}
            lesson.add_result(student, "swim", payload, instance_id)


def record_impacts(lesson: Lesson) -> None:
    random = lesson.random
    instance_id = lesson.add_tool("impacts", {})
    for student in lesson.students:
        impacts = []
        for zone in random.choices(list(ZONE_CENTRES), k=15):
            is_in = random.random() < 0.45 + 0.08 * student.ability
            x = random.uniform(0.2, 0.8) if is_in else random.choice([0.09, 0.91])
            y = ZONE_CENTRES[zone] + random.uniform(-0.1, 0.1)
            impacts.append({"zone": zone, "isIn": is_in, "x": round(x, 3), "y": round(y, 3)})
        lesson.add_result(student, "impact", {"impacts": impacts}, instance_id)


def record_counters(lesson: Lesson) -> None:
    counters = [{"id": label.lower(), "label": label} for label in ("Passes", "Shots", "Goals")]
    instance_id = lesson.add_tool("counter", {"counters": counters})
    for student in lesson.students:
        shot_count = lesson.random.randint(1, 2 + student.ability)
        values = [lesson.random.randint(4, 16), shot_count, lesson.random.randint(0, shot_count)]
        counts = [
            {"counterId": counter["id"], "label": counter["label"], "value": value}
            for counter, value in zip(counters, values, strict=True)
        ]
        lesson.add_result(student, "counter", {"counts": counts}, instance_id)


def record_observation(lesson: Lesson) -> None:
    labels = ("Serve", "Footwork", "Use of space")
    sheet = {"title": "Singles play", "mode": "star"}
    criteria = [{"id": label.lower(), "label": label} for label in labels]
    instance_id = lesson.add_tool("observation", {**sheet, "criteria": criteria})
    for student in lesson.students:
        marks = [
            {
                "criterionId": criterion["id"],
                "label": criterion["label"],
                "value": min(3, (student.ability + lesson.random.randint(1, 2)) // 2),
            }
            for criterion in criteria
        ]
        lesson.add_result(student, "observation", {**sheet, "marks": marks}, instance_id)


def record_orienteering(lesson: Lesson) -> None:
    """Record a free-order course whose cards were read after the finish."""
    settings = {"mode": "freeOrder", "startMode": "mass"}
    instance_id = lesson.add_tool("orienteering", settings, duration_min=28)
    owner = {"sessionId": lesson.session_id, "toolInstanceId": instance_id}
    controls = [{"id": str(uuid4()), "code": str(code), "points": 10} for code in range(31, 39)]
    for order, control in enumerate(controls, start=1):
        lesson.rows.add_row("orienteeringControl", **control, **owner, order=order)
    for student in lesson.students:
        found_controls = [
            control for control in controls if lesson.random.random() < 0.7 + 0.05 * student.ability
        ]
        run = {
            "id": str(uuid4()),
            "courseName": "A",
            "controls": controls,
            "punches": [{"control": control, "offsetS": None} for control in found_controls],
            "startOffsetS": 0,
            "finishOffsetS": lesson.random.randint(1200, 1600) - 90 * student.ability,
        }
        payload = {"mode": "freeOrder", "runs": [run]}
        lesson.add_result(student, "orienteering", payload, instance_id)
        for control in found_controls:
            lesson.rows.add_row(
                "punch",
                id=derive_row_id(student, f"punch:{run['id']}:{control['id']}"),
                controlId=control["id"],
                studentId=student.id,
                at=lesson.format_time(48),
            )

from collections import Counter
from datetime import date

import pytest

from dev.demo import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_teacher
from tests.support.device import Device

TODAY = date(2027, 1, 11)


@pytest.fixture(scope="module")
def demo_device(app):
    with app.app_context():
        seed_demo_teacher(TODAY)
    client = app.test_client()
    response = client.post("/auth/signin", json={"email": DEMO_EMAIL, "password": DEMO_PASSWORD})
    return Device(client, **response.json)


def test_the_demo_teacher_has_four_full_classes(demo_device):
    student_counts = Counter(row["classId"] for row in demo_device.pull_rows("student"))
    assert sorted(student_counts.values()) == [26, 28, 29, 30]


def test_every_demo_student_has_a_plausible_mas(demo_device):
    assert all(8 <= row["latestMas"] <= 18 for row in demo_device.pull_rows("student"))


def test_some_but_not_all_swimmers_have_every_step(demo_device):
    step_counts = Counter(row["studentId"] for row in demo_device.pull_rows("swimStep")).values()
    assert min(step_counts) < max(step_counts) == 10


def test_the_demo_has_results_of_the_team_and_observation_tools(demo_device):
    tools = {row["tool"] for row in demo_device.pull_rows("result")}
    assert {"observation", "orienteering", "tournament"} <= tools


def test_every_demo_session_is_in_the_past(demo_device):
    assert max(row["date"] for row in demo_device.pull_rows("session")) < TODAY.isoformat()


def test_no_demo_session_falls_in_the_winter_holidays(demo_device):
    dates = [row["date"] for row in demo_device.pull_rows("session")]
    assert [day for day in dates if "2026-12-20" <= day <= "2027-01-02"] == []


def test_seeding_again_changes_nothing(app, demo_device):
    changes = demo_device.pull_changes()
    with app.app_context():
        seed_demo_teacher(TODAY)
    assert demo_device.pull_changes() == changes

"""What the team tools record in a demo lesson."""

from dataclasses import dataclass

from dev.demo.builder import Lesson, Student

TEAM_NAMES = ["Red", "Blue", "Green", "Yellow"]
# The rounds of a round-robin between four teams, as pairs of indexes into the final standings.
ROUNDS = [[(0, 3), (2, 1)], [(2, 0), (1, 3)], [(0, 1), (3, 2)]]


@dataclass(frozen=True)
class Team:
    name: str
    members: list[Student]


def add_team(lesson: Lesson, instance_id: str, team: Team) -> str:
    return lesson.rows.add_row(
        "team",
        sessionId=lesson.session_id,
        toolInstanceId=instance_id,
        name=team.name,
        color=team.name.lower(),
        studentIds=[student.id for student in team.members],
    )


def record_teams(lesson: Lesson) -> list[Team]:
    team_count = len(TEAM_NAMES)
    instance_id = lesson.add_tool("teams", {"teamCount": team_count, "mode": "similar"})
    students = sorted(lesson.students, key=lambda student: student.ability)
    teams = [Team(name, students[index::team_count]) for index, name in enumerate(TEAM_NAMES)]
    for team in teams:
        add_team(lesson, instance_id, team)
    return teams


def add_matches(lesson: Lesson, tournament_id: str, ranked_team_ids: list[str]) -> None:
    """The better ranked team wins each match, so the standings equal `ranked_team_ids`."""
    for round_number, pairs in enumerate(ROUNDS, start=1):
        for court_number, (home_index, away_index) in enumerate(pairs, start=1):
            losing_score = lesson.random.randint(2, 6)
            winning_score = losing_score + lesson.random.randint(1, 3)
            has_home_won = home_index < away_index
            lesson.rows.add_row(
                "match",
                tournamentId=tournament_id,
                homeTeamId=ranked_team_ids[home_index],
                awayTeamId=ranked_team_ids[away_index],
                homeScore=winning_score if has_home_won else losing_score,
                awayScore=losing_score if has_home_won else winning_score,
                round=round_number,
                status="done",
                courtNumber=court_number,
                slotNumber=round_number,
            )


def record_tournament(lesson: Lesson) -> None:
    ranked_teams = lesson.random.sample(record_teams(lesson), len(TEAM_NAMES))
    settings = {"format": "roundRobin", "mode": "team", "courtCount": 2, "poolCount": 1}
    instance_id = lesson.add_tool("tournament", settings)
    team_ids = [add_team(lesson, instance_id, team) for team in ranked_teams]
    tournament_id = lesson.rows.add_row(
        "tournament",
        sessionId=lesson.session_id,
        toolInstanceId=instance_id,
        format="roundRobin",
        teamIds=team_ids,
    )
    add_matches(lesson, tournament_id, team_ids)
    for rank, team in enumerate(ranked_teams, start=1):
        payload = {
            "format": "roundRobin",
            "teamName": team.name,
            "rank": rank,
            "teamCount": len(ranked_teams),
        }
        for student in team.members:
            lesson.add_result(student, "tournament", payload, instance_id)

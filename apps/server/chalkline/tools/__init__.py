"""The payload and settings of each tool. A new tool adds its rows to the two unions below."""

from typing import Annotated

from pydantic import Field
from typing_extensions import TypeAliasType

from chalkline.tools import (
    counter,
    draw,
    impacts,
    laps,
    observation,
    orienteering,
    scores,
    speed_test,
    summary,
    swimming,
    teams,
    timer,
    tournament,
)

ResultRow = TypeAliasType(
    "ResultRow",
    Annotated[
        scores.ScoreResultRow
        | speed_test.MasResultRow
        | speed_test.LapTallyResultRow
        | laps.LapResultRow
        | orienteering.OrienteeringResultRow
        | observation.ObservationResultRow
        | impacts.ImpactResultRow
        | counter.CounterResultRow
        | swimming.SwimResultRow
        | tournament.TournamentResultRow
        | summary.SummaryResultRow,
        Field(discriminator="tool"),
    ],
)

ToolInstanceRow = TypeAliasType(
    "ToolInstanceRow",
    Annotated[
        scores.ScoresInstanceRow
        | speed_test.SpeedTestInstanceRow
        | laps.LapsInstanceRow
        | timer.TimerInstanceRow
        | orienteering.OrienteeringInstanceRow
        | observation.ObservationInstanceRow
        | impacts.ImpactsInstanceRow
        | counter.CounterInstanceRow
        | swimming.SwimmingInstanceRow
        | teams.TeamsInstanceRow
        | tournament.TournamentInstanceRow
        | draw.DrawInstanceRow,
        Field(discriminator="tool"),
    ],
)

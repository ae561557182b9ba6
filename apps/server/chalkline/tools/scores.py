from typing import Literal

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Count, Label, Uuid, WireModel

ScoreUnit = Literal["points", "seconds", "metres"]
ScoreDirection = Literal["higher", "lower"]


class ScorePayload(WireModel):
    """`value` is the best of `attempts`. The members of a team have equal payloads."""

    title: Label
    unit: ScoreUnit
    direction: ScoreDirection
    attempts: list[float | None]
    value: float
    team_id: Uuid | None = None
    team_name: Label | None = None


class ScoresSettings(WireModel):
    title: Label
    mode: Literal["individual", "team"]
    unit: ScoreUnit
    direction: ScoreDirection
    attempt_count: Count


class ScoreResultRow(BaseResultRow):
    tool: Literal["score"]
    payload: ScorePayload


class ScoresInstanceRow(BaseToolInstanceRow):
    tool: Literal["scores"]
    settings: ScoresSettings

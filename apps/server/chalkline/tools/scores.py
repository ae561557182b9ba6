from typing import Literal

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Count, Label, Uuid, WireModel

ScoreUnit = Literal["points", "seconds", "metres"]
ScoreDirection = Literal["higher", "lower"]


class ScorePayload(WireModel):
    """`value` is the best of `attempts`."""

    title: Label
    unit: ScoreUnit
    direction: ScoreDirection
    attempts: list[float | None]
    value: float
    team_name: Label | None = None


class ScoresSettings(WireModel):
    title: Label
    mode: Literal["individual", "team"]
    unit: ScoreUnit
    direction: ScoreDirection
    attempt_count: Count
    team_ids: list[Uuid] | None = None


class ScoreResultRow(BaseResultRow):
    tool: Literal["score"]
    payload: ScorePayload


class ScoresInstanceRow(BaseToolInstanceRow):
    tool: Literal["scores"]
    settings: ScoresSettings

from typing import Literal

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Label, WireModel


class Impact(WireModel):
    """`x` and `y` are fractions of the court diagram's width and height."""

    zone: Literal["net", "middle", "baseline"]
    is_in: bool
    x: float
    y: float


class ImpactPayload(WireModel):
    impacts: list[Impact]


class ImpactsSettings(WireModel):
    title: Label | None = None


class ImpactResultRow(BaseResultRow):
    tool: Literal["impact"]
    payload: ImpactPayload


class ImpactsInstanceRow(BaseToolInstanceRow):
    tool: Literal["impacts"]
    settings: ImpactsSettings

from typing import Literal

from pydantic import Field

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Label, WireModel


class Impact(WireModel):
    """`x` and `y` are fractions of the court diagram's width and height."""

    zone: Literal["net", "middle", "baseline"]
    is_in: bool
    x: float = Field(ge=0, le=1)
    y: float = Field(ge=0, le=1)


class ImpactPayload(WireModel):
    title: Label | None = None
    impacts: list[Impact] = Field(max_length=500)


class ImpactsSettings(WireModel):
    title: Label | None = None


class ImpactResultRow(BaseResultRow):
    tool: Literal["impact"]
    payload: ImpactPayload


class ImpactsInstanceRow(BaseToolInstanceRow):
    tool: Literal["impacts"]
    settings: ImpactsSettings

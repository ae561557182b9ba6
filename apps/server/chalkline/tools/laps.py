from typing import Literal

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Count, Quantity, WireModel


class LapPayload(WireModel):
    """`masKmh` is the student's MAS at the time of the run."""

    lap_distance_m: Quantity
    mas_percent: Quantity
    mas_kmh: Quantity | None = None
    start_offset_s: Quantity | None = None
    lap_times_s: list[Quantity]


class LapsSettings(WireModel):
    lap_distance_m: Quantity
    mas_percent: Quantity
    start_mode: Literal["mass", "staggered"]
    lap_count: Count | None = None


class LapResultRow(BaseResultRow):
    tool: Literal["lap"]
    payload: LapPayload


class LapsInstanceRow(BaseToolInstanceRow):
    tool: Literal["laps"]
    settings: LapsSettings

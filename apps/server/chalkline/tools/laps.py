from typing import Annotated, Literal

from pydantic import Field

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Count, Quantity, Uuid, WireModel

PositiveQuantity = Annotated[float, Field(gt=0)]


class LapPayload(WireModel):
    """`masKmh` is the student's MAS at the time of the run.

    `startOffsetS` is the instance's elapsed time at a staggered start.
    """

    lap_distance_m: PositiveQuantity
    mas_percent: PositiveQuantity
    mas_kmh: Quantity | None = None
    start_offset_s: Quantity | None = None
    lap_times_s: list[PositiveQuantity]


class LapsSettings(WireModel):
    """A null `participantIds` means the whole class."""

    lap_distance_m: PositiveQuantity
    mas_percent: PositiveQuantity
    start_mode: Literal["mass", "staggered"]
    lap_count: Count | None = None
    participant_ids: list[Uuid] | None = None


class LapResultRow(BaseResultRow):
    tool: Literal["lap"]
    payload: LapPayload


class LapsInstanceRow(BaseToolInstanceRow):
    tool: Literal["laps"]
    settings: LapsSettings

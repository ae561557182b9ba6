from typing import Literal

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Count, Label, OpaqueId, WireModel

ObservationMode = Literal["star", "multi", "quick"]


class ObservationCriterion(WireModel):
    id: OpaqueId
    label: Label


class ObservationMark(WireModel):
    """`value` is a number of stars or of ticks, depending on the mode."""

    criterion_id: OpaqueId
    label: Label
    value: Count


class ObservationPayload(WireModel):
    """A criterion that was not observed has no entry in `marks`."""

    title: Label | None = None
    mode: ObservationMode
    marks: list[ObservationMark]


class ObservationSettings(WireModel):
    title: Label | None = None
    mode: ObservationMode
    criteria: list[ObservationCriterion]


class ObservationResultRow(BaseResultRow):
    tool: Literal["observation"]
    payload: ObservationPayload


class ObservationInstanceRow(BaseToolInstanceRow):
    tool: Literal["observation"]
    settings: ObservationSettings

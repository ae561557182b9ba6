from typing import Literal

from pydantic import Field

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Count, Label, OpaqueId, WireModel


class CounterDefinition(WireModel):
    id: OpaqueId
    label: Label


class CounterValue(WireModel):
    counter_id: OpaqueId
    label: Label
    value: Count


class CounterPayload(WireModel):
    counts: list[CounterValue]


class CounterSettings(WireModel):
    counters: list[CounterDefinition] = Field(max_length=6)


class CounterResultRow(BaseResultRow):
    tool: Literal["counter"]
    payload: CounterPayload


class CounterInstanceRow(BaseToolInstanceRow):
    tool: Literal["counter"]
    settings: CounterSettings

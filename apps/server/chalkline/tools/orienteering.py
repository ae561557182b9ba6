from typing import Literal

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Count, Label, Timestamp, Uuid, WireModel

OrienteeringMode = Literal["freeOrder", "setCourse", "relayScore"]


class OrienteeringPayload(WireModel):
    mode: OrienteeringMode
    started_at: Timestamp | None = None
    finished_at: Timestamp | None = None
    found_count: Count
    control_count: Count
    points: Count
    team_name: Label | None = None


class OrienteeringSettings(WireModel):
    mode: OrienteeringMode
    start_mode: Literal["mass", "staggered"]
    time_limit_s: Count | None = None
    team_ids: list[Uuid] | None = None


class OrienteeringResultRow(BaseResultRow):
    tool: Literal["orienteering"]
    payload: OrienteeringPayload


class OrienteeringInstanceRow(BaseToolInstanceRow):
    tool: Literal["orienteering"]
    settings: OrienteeringSettings

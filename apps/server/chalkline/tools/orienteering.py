from typing import Literal

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Count, Label, Quantity, Uuid, WireModel

OrienteeringMode = Literal["freeOrder", "setCourse", "relayScore"]


class CourseControl(WireModel):
    """A copy of an OrienteeringControl row, so that a Result displays without that row."""

    id: Uuid
    code: Label
    points: Count


class RunPunch(WireModel):
    """`offsetS` is null for a control that was read from the card after the finish."""

    control: CourseControl
    offset_s: Quantity | None


class OrienteeringRun(WireModel):
    """One attempt at one course. Every offset is an elapsed time of the instance's timer."""

    id: Uuid
    course_name: Label
    controls: list[CourseControl]
    punches: list[RunPunch]
    start_offset_s: Quantity
    finish_offset_s: Quantity | None


class OrienteeringPayload(WireModel):
    """The members of a team have equal payloads."""

    mode: OrienteeringMode
    time_limit_s: Count | None = None
    team_id: Uuid | None = None
    team_name: Label | None = None
    runs: list[OrienteeringRun]


class OrienteeringCourse(WireModel):
    name: Label
    control_ids: list[Uuid]


class OrienteeringSettings(WireModel):
    """Without `courses`, one course visits every control.

    A null `teamIds` means that students run alone, and a null `participantIds` that all do.
    """

    mode: OrienteeringMode
    start_mode: Literal["mass", "staggered"]
    time_limit_s: Count | None = None
    courses: list[OrienteeringCourse] | None = None
    team_ids: list[Uuid] | None = None
    participant_ids: list[Uuid] | None = None


class OrienteeringResultRow(BaseResultRow):
    tool: Literal["orienteering"]
    payload: OrienteeringPayload


class OrienteeringInstanceRow(BaseToolInstanceRow):
    tool: Literal["orienteering"]
    settings: OrienteeringSettings

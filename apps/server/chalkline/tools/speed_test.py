from typing import Literal

from pydantic import Field

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Count, Quantity, Uuid, WireModel


class MasPayload(WireModel):
    protocol: Literal["prog1", "prog2", "run12", "run6", "manual"]
    stage: Count | None = None
    distance_m: Count | None = None
    mas_kmh: Quantity
    vo2max: Quantity = Field(alias="vo2max")


class LapTallyPayload(WireModel):
    """The laps counted in a timed run. The student's MAS Result has the same id and replaces it."""

    lap_distance_m: Quantity
    lap_count: Count


class SpeedTestSettings(WireModel):
    """A null `studentIds` means every present student.

    `unratedStudentIds` stopped with no MAS, so they have no Result.
    """

    protocol: Literal["prog1", "prog2", "run12", "run6"]
    student_ids: list[Uuid] | None = None
    lap_distance_m: Quantity | None = None
    unrated_student_ids: list[Uuid] | None = None


class MasResultRow(BaseResultRow):
    tool: Literal["mas"]
    payload: MasPayload


class LapTallyResultRow(BaseResultRow):
    tool: Literal["lapTally"]
    payload: LapTallyPayload


class SpeedTestInstanceRow(BaseToolInstanceRow):
    tool: Literal["speedTest"]
    settings: SpeedTestSettings

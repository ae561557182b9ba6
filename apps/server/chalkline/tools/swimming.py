from typing import Literal

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Count, WireModel


class SwimPayload(WireModel):
    """The steps that the student had validated by the end of the session."""

    validated_steps: list[Count]


class SwimmingSettings(WireModel):
    view: Literal["student", "step"] | None = None


class SwimResultRow(BaseResultRow):
    tool: Literal["swim"]
    payload: SwimPayload


class SwimmingInstanceRow(BaseToolInstanceRow):
    tool: Literal["swimming"]
    settings: SwimmingSettings

from typing import Annotated, Literal

from pydantic import Field

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import WireModel

SwimStepNumber = Annotated[int, Field(ge=1, le=10)]


class SwimPayload(WireModel):
    """The steps that the student had validated by the end of the session.

    `sessionSteps` is the subset that was validated on the session's date.
    """

    validated_steps: list[SwimStepNumber]
    session_steps: list[SwimStepNumber] | None = None


class SwimmingSettings(WireModel):
    view: Literal["student", "step"] | None = None


class SwimResultRow(BaseResultRow):
    tool: Literal["swim"]
    payload: SwimPayload


class SwimmingInstanceRow(BaseToolInstanceRow):
    tool: Literal["swimming"]
    settings: SwimmingSettings

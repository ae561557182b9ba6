from typing import Literal

from pydantic import Field

from chalkline.tools.base import BaseToolInstanceRow
from chalkline.wire import WireModel


class TeamsSettings(WireModel):
    team_count: int = Field(ge=2, le=8)
    mode: Literal["similar", "mixed"]
    balance_sexes: bool | None = None


class TeamsInstanceRow(BaseToolInstanceRow):
    tool: Literal["teams"]
    settings: TeamsSettings

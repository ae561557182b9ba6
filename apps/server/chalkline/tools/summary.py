from typing import Literal

from pydantic import Field

from chalkline.tools.base import BaseResultRow
from chalkline.wire import Note, WireModel


class SummaryPayload(WireModel):
    level: int = Field(ge=1, le=4)
    note: Note | None = None


class SummaryResultRow(BaseResultRow):
    tool: Literal["summary"]
    payload: SummaryPayload

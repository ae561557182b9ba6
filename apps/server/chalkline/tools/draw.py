from typing import Literal

from chalkline.tools.base import BaseToolInstanceRow
from chalkline.wire import Count, Uuid, WireModel


class DrawSettings(WireModel):
    mode: Literal["student", "groups"]
    group_count: Count
    drawn_student_ids: list[Uuid] | None = None
    groups: list[list[Uuid]] | None = None


class DrawInstanceRow(BaseToolInstanceRow):
    tool: Literal["draw"]
    settings: DrawSettings

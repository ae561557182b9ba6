from typing import Literal

from chalkline.tools.base import BaseToolInstanceRow
from chalkline.wire import Count, Quantity, WireModel


class TimerSettings(WireModel):
    mode: Literal["stopwatch", "countdown"]
    work_s: Count
    rest_s: Count
    rounds: Count
    mixes_with_music: bool | None = None
    splits_s: list[Quantity] | None = None


class TimerInstanceRow(BaseToolInstanceRow):
    tool: Literal["timer"]
    settings: TimerSettings

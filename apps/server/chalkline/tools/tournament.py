from typing import Literal

from chalkline.tools.base import BaseResultRow, BaseToolInstanceRow
from chalkline.wire import Count, Label, WireModel

TournamentFormat = Literal["roundRobin", "challenge"]


class TournamentPayload(WireModel):
    """`rank` and `teamCount` concern the pool. `teamName` is empty for a team of one student."""

    format: TournamentFormat
    team_name: Label
    rank: Count
    team_count: Count
    pool_index: Count | None = None


class TournamentSettings(WireModel):
    format: TournamentFormat
    mode: Literal["individual", "team"]
    court_count: Count
    pool_count: Count | None = None
    groups_pools_by_ability: bool | None = None


class TournamentResultRow(BaseResultRow):
    tool: Literal["tournament"]
    payload: TournamentPayload


class TournamentInstanceRow(BaseToolInstanceRow):
    tool: Literal["tournament"]
    settings: TournamentSettings

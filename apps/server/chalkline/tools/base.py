"""Columns shared by the Results and the instances of every tool."""

from typing import Literal

from chalkline.wire import SyncedRow, Timestamp, Uuid, WireModel


class TimerState(WireModel):
    """`startedAt` is the instant at which the elapsed time was 0.

    It shifts forward on resume, and lies in the future during a lead-in.
    """

    started_at: Timestamp
    paused_at: Timestamp | None = None
    ended_at: Timestamp | None = None


class BaseResultRow(SyncedRow):
    student_id: Uuid
    session_id: Uuid | None
    tool_instance_id: Uuid | None = None
    original_result_id: Uuid | None = None
    created_at: Timestamp
    sync_state: Literal["pending", "synced", "conflict"] | None = None


class BaseToolInstanceRow(SyncedRow):
    session_id: Uuid
    timer_state: TimerState | None
    created_at: Timestamp

import type { TimerState } from '@chalkline/api';
import { toTimestamp } from '../calendarDate';

export type TimerStatus = 'idle' | 'running' | 'paused' | 'ended';

export function getTimerStatus(timerState: TimerState | null | undefined): TimerStatus {
  if (!timerState) return 'idle';
  if (timerState.endedAt) return 'ended';
  return timerState.pausedAt ? 'paused' : 'running';
}

/** Negative during a lead-in, when `startedAt` lies in the future. */
export function getElapsedMs(timerState: TimerState, nowMs: number): number {
  const stoppedAt = timerState.pausedAt ?? timerState.endedAt;
  return (stoppedAt ? Date.parse(stoppedAt) : nowMs) - Date.parse(timerState.startedAt);
}

/** Returns a running timer whose elapsed time is 0 at `startMs`. */
export function startTimer(startMs: number): TimerState {
  return { startedAt: toTimestamp(startMs) };
}

export function pauseTimer(timerState: TimerState, nowMs: number): TimerState {
  if (getTimerStatus(timerState) !== 'running') return timerState;
  return { ...timerState, pausedAt: toTimestamp(nowMs) };
}

export function endTimer(timerState: TimerState, nowMs: number): TimerState {
  return { ...timerState, endedAt: timerState.endedAt ?? toTimestamp(nowMs) };
}

/** Returns the elapsed time of a recorded event, which is 0 during a lead-in. */
export function getElapsedS(timerState: TimerState, nowMs: number): number {
  return Math.max(0, getElapsedMs(timerState, nowMs) / 1000);
}

/** Returns whether the timer is running or paused. */
export function isTimerActive(timerState: TimerState | null | undefined): boolean {
  const status = getTimerStatus(timerState);
  return status === 'running' || status === 'paused';
}

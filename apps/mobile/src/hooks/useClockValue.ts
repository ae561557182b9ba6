import type { TimerState } from '@chalkline/api';
import { getElapsedMs, getTimerStatus, toCalendarDate } from '@chalkline/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useRuntime';

const TIMER_POLL_INTERVAL_MS = 50;
const DATE_POLL_INTERVAL_MS = 30_000;

/**
 * Derives a primitive from the current time and re-renders only when that value changes.
 * `deriveValue` must round the time, to a tenth of a second or more. A null `pollIntervalMs`
 * stops the polling.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  deriveValue: (nowMs: number) => Value,
  pollIntervalMs: number | null = TIMER_POLL_INTERVAL_MS,
): Value {
  const { getNow } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (pollIntervalMs === null) return () => {};
      const interval = setInterval(onChange, pollIntervalMs);
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        clearInterval(interval);
        subscription.remove();
      };
    },
    [pollIntervalMs],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(getNow()));
}

/** Returns the elapsed time of `timerState`, rounded down to a multiple of `resolutionMs`. */
export function useElapsedMs(
  timerState: TimerState,
  resolutionMs: number,
  maxElapsedS = Infinity,
): number {
  return useClockValue(
    (nowMs) =>
      Math.min(
        maxElapsedS * 1000,
        Math.floor(getElapsedMs(timerState, nowMs) / resolutionMs) * resolutionMs,
      ),
    getTimerStatus(timerState) === 'running' ? TIMER_POLL_INTERVAL_MS : null,
  );
}

/** Returns the phone's calendar date as YYYY-MM-DD. */
export function useToday(): string {
  return useClockValue(toCalendarDate, DATE_POLL_INTERVAL_MS);
}

/** Returns whether `timerState` has reached `durationS`. A null duration is never reached. */
export function useHasElapsed(timerState: TimerState | null, durationS: number | null): boolean {
  return useClockValue(
    (nowMs) =>
      timerState !== null &&
      durationS !== null &&
      getElapsedMs(timerState, nowMs) >= durationS * 1000,
    durationS !== null && getTimerStatus(timerState) === 'running' ? TIMER_POLL_INTERVAL_MS : null,
  );
}

import type { TimerState } from '@chalkline/api';
import type { OrienteeringRun } from '@chalkline/domain';
import { useHasElapsed } from '@/hooks/useClockValue';

/** Returns whether the unfinished `run` has reached `timeLimitS`. */
export function useIsOverdue(
  timerState: TimerState | null,
  run: OrienteeringRun | undefined,
  timeLimitS: number | null | undefined,
): boolean {
  const isLimited = run?.finishOffsetS === null && timeLimitS;
  return useHasElapsed(timerState, isLimited ? run.startOffsetS + timeLimitS : null);
}

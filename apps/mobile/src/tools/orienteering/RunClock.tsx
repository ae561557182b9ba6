import type { TimerState } from '@chalkline/api';
import { toTimestamp, type OrienteeringRun } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { ClockText } from '@/components/ClockText';
import type { TextProps } from '@/components/ui/Text';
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

interface RunClockProps extends TextProps {
  timerState: TimerState;
  run: OrienteeringRun;
}

/** The running time since the start of `run`. */
export function RunClock({ timerState, run, ...textProps }: RunClockProps): ReactElement {
  const startedAt = toTimestamp(Date.parse(timerState.startedAt) + run.startOffsetS * 1000);
  return <ClockText {...textProps} timerState={{ ...timerState, startedAt }} />;
}

import type { TimerState } from '@chalkline/api';
import { toTimestamp, type OrienteeringRun } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { ClockText } from '@/components/ClockText';
import type { TextProps } from '@/components/ui/Text';

interface RunClockProps extends TextProps {
  timerState: TimerState;
  run: OrienteeringRun;
}

/** The running time since the start of `run`. */
export function RunClock({ timerState, run, ...textProps }: RunClockProps): ReactElement {
  const startedAt = toTimestamp(Date.parse(timerState.startedAt) + run.startOffsetS * 1000);
  return <ClockText {...textProps} timerState={{ ...timerState, startedAt }} />;
}

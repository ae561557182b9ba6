import type { TimerState } from '@chalkline/api';
import { formatDuration } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useElapsedMs } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { Text, type TextProps } from './ui/Text';

interface ClockTextProps extends TextProps {
  timerState: TimerState;
  /** Counts down from this duration instead of up from zero. */
  countdownFromS?: number;
  showsTenths?: boolean;
}

/** The running time of `timerState`. Only this component re-renders as the clock advances. */
export function ClockText({
  timerState,
  countdownFromS,
  showsTenths,
  ...textProps
}: ClockTextProps): ReactElement {
  const { decimalSeparator } = useLocale();
  const elapsedMs = Math.max(0, useElapsedMs(timerState, showsTenths ? 100 : 1000));
  const shownMs =
    countdownFromS === undefined ? elapsedMs : Math.max(0, countdownFromS * 1000 - elapsedMs);
  return (
    <Text role="timer" variant="display" {...textProps}>
      {formatDuration(Math.floor(shownMs / 1000), { padMinutes: true })}
      {showsTenths && (
        <Text variant="figure" color="textSecondary">
          {decimalSeparator + Math.floor((shownMs % 1000) / 100)}
        </Text>
      )}
    </Text>
  );
}

import type { TimerState } from '@chalkline/api';
import { endTimer, getTimerStatus, startTimer } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column, ListCard, ListRow } from '@/components/ui';
import { useElapsedMs } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { TimerDial } from './TimerDial';

const ZERO_TIMER = endTimer(startTimer(0), 0);
const REVOLUTION_S = 60;

interface StopwatchDisplayProps {
  timerState: TimerState | null;
  /** The elapsed time of each split, in order. */
  splitsS: readonly number[];
}

export function StopwatchDisplay({ timerState, splitsS }: StopwatchDisplayProps): ReactElement {
  const { t, formatDuration } = useLocale();
  const rows = splitsS.map((splitS, index) => (
    <ListRow
      key={index}
      title={t('timer.splitNumber', { number: index + 1 })}
      subtitle={`+${formatDuration(splitS - (splitsS[index - 1] ?? 0), 2)}`}
      value={formatDuration(splitS, 2)}
    />
  ));
  return (
    <Column fill>
      <StopwatchDial timerState={timerState ?? ZERO_TIMER} />
      {rows.length > 0 && (
        <ScrollView style={styles.splits}>
          <ListCard>{[...rows].reverse()}</ListCard>
        </ScrollView>
      )}
    </Column>
  );
}

function StopwatchDial({ timerState }: { timerState: TimerState }): ReactElement {
  const { t, formatDuration } = useLocale();
  const elapsedS = Math.max(0, useElapsedMs(timerState, 100) / 1000);
  const isPaused = getTimerStatus(timerState) === 'paused';
  return (
    <TimerDial
      fraction={(elapsedS % REVOLUTION_S) / REVOLUTION_S}
      color={isPaused ? 'neutral' : 'accent'}
      label={isPaused ? t('clock.paused') : t('timer.elapsed')}
      time={formatDuration(elapsedS, 1)}
    />
  );
}

const styles = StyleSheet.create({ splits: { flex: 1 } });

import type { TimerState } from '@chalkline/api';
import { getElapsedS, getTimerStatus, listUnfinishedParticipants } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ClockText } from '@/components/ClockText';
import { Badge, Column, Row, SegmentedControl } from '@/components/ui';
import { useClockValue } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import type { ToolContext } from '../types';
import { useStartedParticipants } from './useStartedParticipants';

export type RunView = 'participants' | 'unfinished' | 'ranking';

interface RunStatusBarProps {
  context: ToolContext;
  timerState: TimerState;
  timeLimitS: number | null | undefined;
  view: RunView;
  onViewChange: (view: RunView) => void;
}

/** The clock, the number of overdue participants and the choice of view. */
export function RunStatusBar({
  context,
  timerState,
  timeLimitS,
  view,
  onViewChange,
}: RunStatusBarProps): ReactElement {
  const { t, formatDuration } = useLocale();
  const unfinished = listUnfinishedParticipants(useStartedParticipants(context));
  const overdueCount = useClockValue((nowMs) => {
    if (!timeLimitS) return 0;
    const elapsedS = getElapsedS(timerState, nowMs);
    return unfinished.filter(({ run }) => elapsedS >= run.startOffsetS + timeLimitS).length;
  });

  const renderBadge = (): ReactElement | null => {
    if (getTimerStatus(timerState) === 'paused') {
      return <Badge tone="warning" icon="pause" label={t('clock.paused')} />;
    }
    if (overdueCount > 0) {
      const label = t('orienteering.run.overdueCount', { count: overdueCount });
      return <Badge tone="danger" icon="alarm" label={label} />;
    }
    if (!timeLimitS) return null;
    return (
      <Badge
        icon="alarm"
        label={t('orienteering.run.limit', { time: formatDuration(timeLimitS) })}
      />
    );
  };

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <ClockText timerState={timerState} maxFontSizeMultiplier={1} style={styles.clock} />
        {renderBadge()}
      </Row>
      <SegmentedControl
        label={t('common.view')}
        options={[
          { value: 'participants', label: t('orienteering.run.runnersTab') },
          {
            value: 'unfinished',
            label: t('orienteering.run.unfinishedTab', { count: unfinished.length }),
          },
          { value: 'ranking', label: t('tools.ranking') },
        ]}
        value={view}
        onChange={onViewChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ clock: { fontSize: 44, lineHeight: 48 } });

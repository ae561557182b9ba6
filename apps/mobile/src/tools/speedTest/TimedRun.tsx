import type { TimerState } from '@chalkline/api';
import { TIMED_RUN_DURATIONS_S, type TimedProtocol } from '@chalkline/domain';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ClockText } from '@/components/ClockText';
import { useSheets } from '@/components/sheets';
import { StudentTile } from '@/components/studentGrid';
import { Card, Column, ProgressBar, Text } from '@/components/ui';
import { useElapsedMs } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { useServices } from '@/hooks/useRuntime';
import { spacing } from '@/theme';
import { formatDistance, useStudentResult } from '../shared';
import { RunScreen, type RunProps } from './RunScreen';
import { filterListedStudents, getLapDistanceM, type SpeedTestContext } from './speedTestSettings';
import { useSpeedTestWriter } from './useSpeedTestWriter';

const DOUBLE_TAP_INTERVAL_MS = 1_500;

export function TimedRun(props: RunProps<TimedProtocol>): ReactElement {
  const { context, clock, timerState, settings, protocol } = props;
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const writer = useSpeedTestWriter(context);
  const durationS = TIMED_RUN_DURATIONS_S[protocol];

  const askToFinish = (): void =>
    sheets.openMenu({
      title: t('speedTest.stopEarlyTitle'),
      message: t('speedTest.stopEarlyMessage', { minutes: durationS / 60 }),
      items: [
        { label: t('speedTest.enterDistances'), icon: 'dialpad', onPress: () => clock.end() },
        {
          label: t('speedTest.discard'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => void writer.discardTest(),
        },
      ],
    });

  return (
    <RunScreen
      {...props}
      clockCard={
        <Card style={styles.card}>
          <Column gap="none">
            <Text variant="overline" color="textSecondary">
              {clock.status === 'paused' ? t('clock.paused') : t('speedTest.timeLeft')}
            </Text>
            <ClockText
              color="accent"
              maxFontSizeMultiplier={1.1}
              timerState={timerState}
              countdownFromS={durationS}
            />
          </Column>
          <RunProgress timerState={timerState} durationS={durationS} />
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {t('speedTest.lapHint', {
              distance: formatDistance(getLapDistanceM(settings), locale),
            })}
          </Text>
        </Card>
      }
      tiles={filterListedStudents(context.roster, settings).map((entry) => (
        <LapTallyTile key={entry.student.id} context={context} entry={entry} />
      ))}
      onFinish={askToFinish}
    />
  );
}

interface LapTallyTileProps {
  context: SpeedTestContext;
  entry: RosterEntry;
}

function LapTallyTile({ context, entry }: LapTallyTileProps): ReactElement {
  const { student, name, status } = entry;
  const { t } = useLocale();
  const { getNow } = useServices();
  const writer = useSpeedTestWriter(context);
  const lastLapMs = useRef(0);
  const count = useStudentResult(context.instanceId, student.id, 'lapTally')?.payload.lapCount ?? 0;

  const recordCount = (lapCount: number): void =>
    writer.record(name, writer.buildTallyChanges(student.id, lapCount));

  const countLap = (): void => {
    const nowMs = getNow();
    if (nowMs - lastLapMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastLapMs.current = nowMs;
    recordCount(count + 1);
  };

  return (
    <StudentTile
      name={name}
      status={status}
      caption={count > 0 ? t('tools.lapCount', { count }) : undefined}
      onPress={countLap}
      onLongPress={() => count > 0 && recordCount(count - 1)}
    />
  );
}

function RunProgress(props: { timerState: TimerState; durationS: number }): ReactElement {
  return <ProgressBar fraction={useElapsedMs(props.timerState, 1000) / 1000 / props.durationS} />;
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.md } });

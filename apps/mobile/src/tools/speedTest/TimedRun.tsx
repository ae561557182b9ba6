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
import { formatDistance } from '../shared';
import { RunScreen, type RunProps } from './RunScreen';
import {
  filterListedStudents,
  getLapCount,
  getLapDistanceM,
  setLapCount,
} from './speedTestSettings';
import { useSpeedTestWriter } from './useSpeedTestWriter';

const DOUBLE_TAP_INTERVAL_MS = 1_500;

export function TimedRun(props: RunProps<TimedProtocol>): ReactElement {
  const { context, clock, timerState, settings, protocol } = props;
  const locale = useLocale();
  const { t } = locale;
  const { getNow } = useServices();
  const sheets = useSheets();
  const writer = useSpeedTestWriter(context);
  const lastLapMsByStudentId = useRef(new Map<string, number>());
  const durationS = TIMED_RUN_DURATIONS_S[protocol];

  const addLaps = ({ student, name }: RosterEntry, addedCount: number): void =>
    writer.record(
      name,
      writer.buildSettingsChanges((current) =>
        setLapCount(current, student.id, getLapCount(current, student.id) + addedCount),
      ),
    );

  const countLap = (entry: RosterEntry): void => {
    const nowMs = getNow();
    const lastLapMs = lastLapMsByStudentId.current.get(entry.student.id) ?? 0;
    if (nowMs - lastLapMs < DOUBLE_TAP_INTERVAL_MS) return;
    lastLapMsByStudentId.current.set(entry.student.id, nowMs);
    addLaps(entry, 1);
  };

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
      tiles={filterListedStudents(context.roster, settings).map((entry) => {
        const count = getLapCount(settings, entry.student.id);
        return (
          <StudentTile
            key={entry.student.id}
            name={entry.name}
            status={entry.status}
            caption={count > 0 ? t('tools.lapCount', { count }) : undefined}
            onPress={() => countLap(entry)}
            onLongPress={() => count > 0 && addLaps(entry, -1)}
          />
        );
      })}
      onFinish={askToFinish}
    />
  );
}

function RunProgress(props: { timerState: TimerState; durationS: number }): ReactElement {
  return <ProgressBar fraction={useElapsedMs(props.timerState, 1000) / 1000 / props.durationS} />;
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.md } });

import type { ProgressiveProtocol } from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { useSheets, type MenuItem } from '@/components/sheets';
import { StudentTile } from '@/components/studentGrid';
import { useToast } from '@/components/ToastHost';
import { IconButton, Text } from '@/components/ui';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { joinNames, type RosterEntry } from '@/hooks/useRoster';
import type { RootState } from '@/store';
import { formatSpeed, useStudentResult } from '../shared';
import { BeepScheduleSheet } from './BeepScheduleSheet';
import { MasChoiceSheet } from './MasChoiceSheet';
import { RunScreen, type RunProps } from './RunScreen';
import { filterListedStudents, filterUnfinishedStudents, isUnrated } from './speedTestSettings';
import { StageCard } from './StageCard';
import { useSpeedTestWriter, type StopOutcome } from './useSpeedTestWriter';

type ProgressiveRunProps = RunProps<ProgressiveProtocol>;
type TestState = Pick<ProgressiveRunProps, 'context' | 'settings'>;

function selectRunningStudents(state: RootState, { context, settings }: TestState): RosterEntry[] {
  const results = selectInstanceResults(state, context.instanceId);
  return filterUnfinishedStudents(context.roster, settings, results);
}

export function ProgressiveRun(props: ProgressiveRunProps): ReactElement {
  const { context, clock, timerState, settings, protocol } = props;
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const store = useAppStore();
  const writer = useSpeedTestWriter(context);

  const askToFinish = (): void => {
    const runningStudents = selectRunningStudents(store.getState(), props);
    const count = runningStudents.length;
    const masKmh = writer.getCurrentMas(protocol);
    const items: MenuItem[] = [];
    if (count > 0 && masKmh !== null) {
      items.push({
        label: t('speedTest.finishWithMas', { count, speed: formatSpeed(masKmh, locale) }),
        icon: 'flag-checkered',
        // Selected again, since another device may stop a student while the menu is open.
        onPress: () =>
          clock.end(
            selectRunningStudents(store.getState(), props).flatMap(({ student }) =>
              writer.buildStopChanges(protocol, student.id, masKmh),
            ),
          ),
      });
    }
    items.push(
      {
        label: count > 0 ? t('speedTest.finishWithoutMas', { count }) : t('speedTest.finishTest'),
        icon: count > 0 ? 'account-off-outline' : 'flag-checkered',
        onPress: () => clock.end(),
      },
      {
        label: t('speedTest.discard'),
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => void writer.discardTest(),
      },
    );
    const names = joinNames(runningStudents);
    sheets.openMenu({
      title: t('speedTest.finishTitle'),
      message: count > 0 ? t('speedTest.runningNames', { names }) : t('speedTest.everyoneStopped'),
      items,
    });
  };

  return (
    <RunScreen
      {...props}
      actions={
        <IconButton
          icon="format-list-numbered"
          label={t('speedTest.schedule')}
          onPress={() => sheets.open(<BeepScheduleSheet protocol={protocol} />)}
        />
      }
      clockCard={
        <StageCard protocol={protocol} timerState={timerState}>
          <RunningCount context={context} settings={settings} />
        </StageCard>
      }
      tiles={filterListedStudents(context.roster, settings).map((entry) => (
        <RunnerTile
          key={entry.student.id}
          context={context}
          settings={settings}
          protocol={protocol}
          entry={entry}
        />
      ))}
      onFinish={askToFinish}
    />
  );
}

function RunningCount(props: TestState): ReactElement {
  const { t } = useLocale();
  const count = useAppSelector((state) => selectRunningStudents(state, props).length);
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {t('speedTest.runningCount', { count })}
    </Text>
  );
}

interface RunnerTileProps extends TestState {
  protocol: ProgressiveProtocol;
  entry: RosterEntry;
}

function RunnerTile({ context, settings, protocol, entry }: RunnerTileProps): ReactElement {
  const { student, name, status } = entry;
  const { t, formatNumber } = useLocale();
  const sheets = useSheets();
  const showToast = useToast();
  const writer = useSpeedTestWriter(context);
  const masKmh = useStudentResult(context.instanceId, student.id, 'mas')?.payload.masKmh;

  const recordOutcome = (outcome: StopOutcome): void =>
    writer.record(name, writer.buildStopChanges(protocol, student.id, outcome));

  const stopStudent = (): void => {
    const currentMasKmh = writer.getCurrentMas(protocol);
    recordOutcome(currentMasKmh ?? 'unrated');
    if (currentMasKmh === null) showToast(t('speedTest.firstStageStop', { name }), 'warning');
  };

  const openCorrection = (): void =>
    sheets.open(
      <MasChoiceSheet
        title={name}
        masKmh={masKmh}
        onSelect={recordOutcome}
        actions={[
          { label: t('tools.noMas'), onPress: () => recordOutcome('unrated') },
          { label: t('speedTest.stillRunning'), onPress: () => recordOutcome('running') },
        ]}
      />,
    );

  const tileProps = { name, status, onPress: openCorrection };
  if (masKmh !== undefined) {
    return (
      <StudentTile {...tileProps} tone="success" icon="check" caption={formatNumber(masKmh, 1)} />
    );
  }
  if (isUnrated(settings, student.id)) {
    return <StudentTile {...tileProps} tone="warning" caption={t('tools.noMas')} />;
  }
  return <StudentTile {...tileProps} onPress={stopStudent} />;
}

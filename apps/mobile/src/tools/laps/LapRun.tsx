import type { TimerState } from '@chalkline/api';
import { filterResults } from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { LeadInOverlay, PauseButton } from '@/components/clock';
import { ClockText } from '@/components/ClockText';
import { useSheets } from '@/components/sheets';
import { StudentGrid } from '@/components/studentGrid';
import { Badge, Button, Column, Icon, IconButton, Row, Text } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { undoStackCleared } from '@/state/undoSlice';
import { filterParticipants, ToolScreen, useToolWriter, type ToolClock } from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import { formatPace, VERDICT_ICONS } from './lapFormat';
import { LapTile } from './LapTile';

const LEGEND_VERDICTS = ['tooFast', 'tooSlow'] as const;

interface LapRunProps {
  context: ToolContext<InstanceOf<'laps'>>;
  instance: InstanceOf<'laps'>;
  timerState: TimerState;
  clock: ToolClock<InstanceOf<'laps'>>;
  onOpenView: (view: 'settings' | 'results') => void;
}

export function LapRun({
  context,
  instance,
  timerState,
  clock,
  onOpenView,
}: LapRunProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const store = useAppStore();
  const writer = useToolWriter(context);

  const finishRun = async (): Promise<void> => {
    const isConfirmed = await sheets.confirm({
      title: t('laps.run.finishTitle'),
      message: t('laps.run.finishMessage'),
      confirmLabel: t('common.finish'),
      cancelLabel: t('laps.run.keepTiming'),
    });
    if (!isConfirmed) return;
    const results = filterResults(selectInstanceResults(store.getState(), instance.id), 'lap');
    const emptyResults = results.filter(({ payload }) => payload.lapTimesS.length === 0);
    clock.end(emptyResults.flatMap(({ studentId }) => writer.buildResultDeletion(studentId)));
    store.dispatch(undoStackCleared(instance.id));
  };

  return (
    <ToolScreen
      context={context}
      title={t('laps.title')}
      overline={formatPace(instance.settings, locale)}
      hidesExport
      isWide
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="chart-line"
            label={t('laps.run.corrections')}
            onPress={() => onOpenView('results')}
          />
          <IconButton
            icon="tune-variant"
            label={t('tools.settings')}
            onPress={() => onOpenView('settings')}
          />
        </>
      }
      footer={
        <>
          <UndoButton scopeId={instance.id} />
          <PauseButton clock={clock} isIconOnly />
          <Button fill icon="stop" label={t('common.finish')} onPress={finishRun} />
        </>
      }
    >
      <Column fill gap="sm">
        <Row justify="space-between">
          <ClockText
            timerState={timerState}
            showsTenths
            maxFontSizeMultiplier={1}
            color={clock.status === 'paused' ? 'textSecondary' : 'text'}
          />
          {clock.status === 'paused' ? (
            <Badge tone="warning" icon="pause" label={t('clock.paused')} />
          ) : (
            <Column gap="none" align="flex-end">
              {LEGEND_VERDICTS.map((verdict) => (
                <Row key={verdict} gap="xs">
                  <Icon name={VERDICT_ICONS[verdict]} size={11} color="textSecondary" />
                  <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
                    {t(`laps.run.${verdict}`)}
                  </Text>
                </Row>
              ))}
            </Column>
          )}
        </Row>
        <StudentGrid>
          {filterParticipants(context.roster, instance.settings.participantIds).map((entry) => (
            <LapTile key={entry.student.id} context={context} instance={instance} entry={entry} />
          ))}
        </StudentGrid>
        <LeadInOverlay timerState={timerState} />
      </Column>
    </ToolScreen>
  );
}

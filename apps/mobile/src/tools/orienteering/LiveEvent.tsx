import type { TimerState } from '@chalkline/api';
import { listUnfinishedParticipants, resolveCourses } from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LeadInOverlay, PauseButton, SoundTitleOverlay } from '@/components/clock';
import { useSheets } from '@/components/sheets';
import { StudentGrid } from '@/components/studentGrid';
import { Button, Column, IconButton } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { joinNames } from '@/hooks/useRoster';
import { undoStackCleared } from '@/state/undoSlice';
import { ToolScreen, useInstanceTeams, type ToolClock } from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import type { EventSetup } from './eventSetup';
import { OrienteeringRanking } from './OrienteeringRanking';
import { listParticipants, listStartedParticipants } from './participants';
import { ParticipantTile } from './ParticipantTile';
import { RunStatusBar, type RunView } from './RunStatusBar';
import { UnfinishedList } from './UnfinishedList';

interface LiveEventProps {
  context: ToolContext<InstanceOf<'orienteering'>>;
  setup: EventSetup;
  timerState: TimerState;
  clock: ToolClock<InstanceOf<'orienteering'>>;
  onEditSettings: () => void;
}

export function LiveEvent({
  context,
  setup: { settings, controls },
  timerState,
  clock,
  onEditSettings,
}: LiveEventProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const store = useAppStore();
  const teams = useInstanceTeams(context);
  const [view, setView] = useState<RunView>('participants');
  const { instanceId, roster } = context;
  const courses = resolveCourses(settings.courses, controls);

  const finishEvent = async (): Promise<void> => {
    const results = selectInstanceResults(store.getState(), instanceId);
    const names = joinNames(listUnfinishedParticipants(listStartedParticipants(results, roster)));
    const isConfirmed = await sheets.confirm({
      title: t('orienteering.run.finishTitle'),
      message: names
        ? t('orienteering.run.finishUnfinished', { names })
        : t('orienteering.run.finishMessage'),
      confirmLabel: t('common.finish'),
      cancelLabel: t('orienteering.run.keepRunning'),
      isDestructive: names !== '',
    });
    if (!isConfirmed) return;
    clock.end();
    store.dispatch(undoStackCleared(instanceId));
  };

  return (
    <ToolScreen
      context={context}
      title={t('orienteering.name')}
      overline={`${context.classRow.name} · ${t(`orienteering.modes.${settings.mode}`)}`}
      titleOverlay={settings.timeLimitS ? <SoundTitleOverlay clock={clock} /> : null}
      hidesExport
      isWide
      isScrollable={false}
      actions={
        <IconButton icon="tune-variant" label={t('tools.settings')} onPress={onEditSettings} />
      }
      footer={
        <>
          <UndoButton scopeId={instanceId} />
          <PauseButton clock={clock} isIconOnly />
          <Button fill icon="stop" label={t('common.finish')} onPress={finishEvent} />
        </>
      }
    >
      <Column fill gap="sm">
        <RunStatusBar
          context={context}
          timerState={timerState}
          timeLimitS={settings.timeLimitS}
          view={view}
          onViewChange={setView}
        />
        {view === 'participants' ? (
          <StudentGrid>
            {listParticipants(settings, roster, teams).map((participant) => (
              <ParticipantTile
                key={participant.id}
                context={context}
                settings={settings}
                timerState={timerState}
                courses={courses}
                participant={participant}
              />
            ))}
          </StudentGrid>
        ) : (
          <ScrollView key={view} contentContainerStyle={styles.list}>
            {view === 'unfinished' ? (
              <UnfinishedList context={context} timerState={timerState} />
            ) : (
              <OrienteeringRanking context={context} />
            )}
          </ScrollView>
        )}
        <LeadInOverlay timerState={timerState} />
      </Column>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });

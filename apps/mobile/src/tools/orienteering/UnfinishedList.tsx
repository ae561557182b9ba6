import type { TimerState } from '@chalkline/api';
import { finishRun, listUnfinishedParticipants, type OrienteeringRun } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Avatar, EmptyState, IconButton, ListCard, ListRow, Row } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { sizes } from '@/theme';
import type { ToolContext } from '../types';
import { formatScore } from './orienteeringFormat';
import type { StartedParticipant } from './participants';
import { RunClock } from './RunClock';
import { RunSheet } from './RunSheet';
import { useIsOverdue } from './useIsOverdue';
import { useRunEditor } from './useRunEditor';
import { useStartedParticipants } from './useStartedParticipants';

type UnfinishedParticipant = StartedParticipant & { run: OrienteeringRun };

interface UnfinishedListProps {
  context: ToolContext;
  timerState: TimerState;
}

export function UnfinishedList({ context, timerState }: UnfinishedListProps): ReactElement {
  const { t } = useLocale();
  const unfinishedParticipants = listUnfinishedParticipants(useStartedParticipants(context));
  if (unfinishedParticipants.length === 0) {
    return (
      <EmptyState
        icon="account-check-outline"
        tone="success"
        title={t('orienteering.run.noneOutTitle')}
        message={t('orienteering.run.noneOutMessage')}
      />
    );
  }
  return (
    <ListCard>
      {unfinishedParticipants.map((participant) => (
        <UnfinishedRow key={participant.id} participant={participant} timerState={timerState} />
      ))}
    </ListCard>
  );
}

interface UnfinishedRowProps {
  participant: UnfinishedParticipant;
  timerState: TimerState;
}

function UnfinishedRow({ participant, timerState }: UnfinishedRowProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const { name, memberNames, result, payload, run } = participant;
  const { updateRun, getOffsetS } = useRunEditor(result);
  const isOverdue = useIsOverdue(timerState, run, payload.timeLimitS);
  const details = [
    isOverdue && t('orienteering.overLimit'),
    t('orienteering.course', { name: run.courseName }),
    payload.teamId ? memberNames.join(', ') : !isOverdue && formatScore(payload, locale),
  ];
  return (
    <ListRow
      leading={
        <Avatar size={32} icon={isOverdue ? 'alarm' : 'run'} tone={isOverdue ? 'danger' : 'info'} />
      }
      title={name}
      titleColor={isOverdue ? 'danger' : 'text'}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => sheets.open(<RunSheet result={result} />)}
      trailing={
        <Row gap="md">
          <RunClock
            variant="value"
            color={isOverdue ? 'danger' : 'text'}
            timerState={timerState}
            run={run}
          />
          <IconButton
            icon="flag-checkered"
            size={sizes.clockTarget}
            label={t('orienteering.run.finishRunner', { name })}
            onPress={() => updateRun(run.id, (stored) => finishRun(stored, getOffsetS()))}
          />
        </Row>
      }
    />
  );
}

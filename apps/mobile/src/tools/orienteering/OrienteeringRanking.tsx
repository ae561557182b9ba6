import { rankOrienteering } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { RankingRow } from '@/components/RankingRow';
import { useSheets } from '@/components/sheets';
import { EmptyState, ListCard } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { BibIcon, useInstanceTeams } from '../shared';
import type { ToolContext } from '../types';
import { formatOutcome, formatScore } from './orienteeringFormat';
import { RunSheet } from './RunSheet';
import { useStartedParticipants } from './useStartedParticipants';

export function OrienteeringRanking({ context }: { context: ToolContext }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const teams = useInstanceTeams(context);
  const renderBib = (participantId: string): ReactElement | undefined => {
    const team = teams.find(({ id }) => id === participantId);
    return team && <BibIcon team={team} />;
  };
  const ranking = rankOrienteering(useStartedParticipants(context));
  if (ranking.length === 0) {
    return (
      <EmptyState
        icon="compass-outline"
        title={t('orienteering.run.emptyTitle')}
        message={t('orienteering.run.emptyMessage')}
      />
    );
  }
  return (
    <ListCard>
      {ranking.map(({ item, rank }) => (
        <RankingRow
          key={item.id}
          rank={rank}
          name={item.name}
          icon={renderBib(item.id)}
          detail={formatOutcome(item.summary, locale)}
          value={formatScore(item.payload, locale)}
          onPress={() => sheets.open(<RunSheet result={item.result} />)}
        />
      ))}
    </ListCard>
  );
}

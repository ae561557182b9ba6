import { listCourtMatches } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { Button, Column, EmptyState, SectionHeader } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { LiveMatchCard } from './LiveMatchCard';
import { NextMatchCard } from './NextMatchCard';
import { StandingsView } from './StandingsView';
import { getAbsentTeamIds, type TournamentState } from './tournamentState';
import type { MatchActions } from './useMatchActions';

interface CourtsViewProps {
  tournament: TournamentState;
  actions: MatchActions;
  onShowStandings: () => void;
}

/** What each court is playing or plays next, and the standings when there is one pool. */
export function CourtsView({
  tournament,
  actions,
  onShowStandings,
}: CourtsViewProps): ReactElement {
  const { t } = useLocale();
  const courtMatches = listCourtMatches(tournament.matches, getAbsentTeamIds(tournament));
  const isChallenge = tournament.settings.format === 'challenge';
  const showsStandings = !isChallenge && tournament.pools.length === 1;
  return (
    <>
      {courtMatches.length === 0 ? (
        <EmptyState
          icon={isChallenge ? 'whistle-outline' : 'trophy-outline'}
          tone="team"
          title={t(isChallenge ? 'tournament.noLiveTitle' : 'tournament.finishedTitle')}
          message={t(isChallenge ? 'tournament.noChallengeMessage' : 'tournament.finishedMessage')}
        >
          {!showsStandings && (
            <Button
              variant="secondary"
              label={t(isChallenge ? 'tournament.seeRanking' : 'tournament.seeStandings')}
              onPress={onShowStandings}
            />
          )}
        </EmptyState>
      ) : (
        <Column gap="sm">
          {courtMatches.map((match) => {
            const MatchCard = match.status === 'live' ? LiveMatchCard : NextMatchCard;
            return (
              <MatchCard key={match.id} tournament={tournament} match={match} actions={actions} />
            );
          })}
        </Column>
      )}
      {showsStandings && (
        <>
          <SectionHeader title={t('tournament.views.standings')} />
          <StandingsView tournament={tournament} />
        </>
      )}
    </>
  );
}

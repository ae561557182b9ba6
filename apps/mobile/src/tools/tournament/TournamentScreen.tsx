import { useState, type ReactElement } from 'react';
import { Button, IconButton, navigateBack, SegmentedControl } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useLocale } from '@/hooks/useLocale';
import { ToolScreen } from '../shared';
import { ChallengeRankingView } from './ChallengeRankingView';
import { CourtsView } from './CourtsView';
import { ChallengeHistoryView, FixturesView } from './MatchesView';
import { StandingsView } from './StandingsView';
import { TournamentSetup } from './TournamentSetup';
import {
  useTournamentState,
  type TournamentContext,
  type TournamentInstance,
} from './tournamentState';
import { useMatchActions } from './useMatchActions';
import { useTournamentMenu } from './useTournamentMenu';
import { useTournamentWriter } from './useTournamentWriter';

const VIEWS_BY_FORMAT = {
  roundRobin: ['courts', 'matches', 'standings'],
  challenge: ['ranking', 'courts', 'matches'],
} as const;

type View = (typeof VIEWS_BY_FORMAT)[keyof typeof VIEWS_BY_FORMAT][number];

export function TournamentScreen({ context }: { context: TournamentContext }): ReactElement {
  return context.instance ? (
    <TournamentBoard context={context} instance={context.instance} />
  ) : (
    <TournamentSetup context={context} />
  );
}

interface TournamentBoardProps {
  context: TournamentContext;
  instance: TournamentInstance;
}

function TournamentBoard({ context, instance }: TournamentBoardProps): ReactElement {
  const { t } = useLocale();
  const tournament = useTournamentState(instance, context.roster);
  const writer = useTournamentWriter(context, instance);
  const actions = useMatchActions(writer);
  const openMenu = useTournamentMenu(context, writer);
  const { format } = instance.settings;
  const isChallenge = format === 'challenge';
  const [view, setView] = useState<View>(VIEWS_BY_FORMAT[format][0]);
  const playedCount = tournament.matches.filter((match) => match.status === 'done').length;
  const MatchesView = isChallenge ? ChallengeHistoryView : FixturesView;

  const closeScreen = (): void => {
    writer.refreshResults();
    navigateBack();
  };

  return (
    <ToolScreen
      context={context}
      title={t(`tournament.formats.${format}`)}
      overline={
        isChallenge
          ? t('tournament.matchCount', { count: playedCount })
          : t('tournament.progress', { played: playedCount, total: tournament.matches.length })
      }
      actions={
        <IconButton icon="tune-variant" label={t('tournament.options')} onPress={openMenu} />
      }
      onBack={closeScreen}
      footer={
        <>
          <UndoButton scopeId={instance.id} />
          <Button variant="secondary" icon="check" label={t('common.done')} onPress={closeScreen} />
        </>
      }
    >
      <SegmentedControl<View>
        label={t('common.view')}
        options={VIEWS_BY_FORMAT[format].map((value) => ({
          value,
          label: t(`tournament.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {view === 'courts' && (
        <CourtsView
          tournament={tournament}
          actions={actions}
          onShowStandings={() => setView(isChallenge ? 'ranking' : 'standings')}
        />
      )}
      {view === 'matches' && <MatchesView tournament={tournament} actions={actions} />}
      {view === 'standings' && <StandingsView tournament={tournament} />}
      {view === 'ranking' && <ChallengeRankingView tournament={tournament} actions={actions} />}
    </ToolScreen>
  );
}

import { findFreeCourt, findLiveMatch, getMatchTeamIds, type Match } from '@chalkline/domain';
import { useSheets } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { MatchScoreSheet, MAX_MATCH_SCORE } from './MatchScoreSheet';
import { formatMatchName, getMatchTeams, type Side } from './tournamentFormat';
import { getAbsentTeamIds, type TournamentState } from './tournamentState';
import type { TournamentWriter } from './useTournamentWriter';

export interface MatchActions {
  start: (match: Match) => void;
  changeScore: (match: Match, side: Side, change: 1 | -1) => void;
  end: (match: Match) => void;
  /** Opens the sheet in which a final score is typed, corrected or erased. */
  openScoreSheet: (match: Match) => void;
  /** Returns a challenge that is stored once it is started or given a score. */
  buildChallenge: (poolId: string, challengerId: string, defenderId: string) => Match;
}

/** Returns a team of `match` that is absent or playing another match. */
export function findBlockingTeamId(tournament: TournamentState, match: Match): string | undefined {
  const absentTeamIds = getAbsentTeamIds(tournament);
  return getMatchTeamIds(match).find(
    (teamId) => absentTeamIds.includes(teamId) || findLiveMatch(tournament.matches, teamId),
  );
}

export function useMatchActions({ getState, update }: TournamentWriter): MatchActions {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const { generateId } = useServices();
  const getMatchName = (match: Match): string => formatMatchName(getState(), match, locale);
  const getOtherMatches = (match: Match): Match[] =>
    getState().matches.filter(({ id }) => id !== match.id);
  const saveMatch = (match: Match, undoLabel = getMatchName(match)): void =>
    update(undoLabel, { matches: [...getOtherMatches(match), match] });
  /** Two quick taps can reach the handler of one render, whose `match` is then out of date. */
  const getLatest = (match: Match): Match =>
    getState().matches.find(({ id }) => id === match.id) ?? match;

  const startMatch = (match: Match): void => {
    const { matches, settings } = getState();
    const courtNumber = findFreeCourt(matches, settings.courtCount, match.courtNumber);
    saveMatch({ ...match, status: 'live', homeScore: 0, awayScore: 0, courtNumber });
  };

  const eraseScore = async (match: Match): Promise<void> => {
    const { format } = getState().settings;
    const isConfirmed = await sheets.confirm({
      title: t('tournament.clearMatchTitle'),
      message: t(`tournament.clearMatchMessages.${format}`, { match: getMatchName(match) }),
      confirmLabel: t('tournament.erase'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (format === 'challenge') {
      update(getMatchName(match), { matches: getOtherMatches(match) });
      return;
    }
    const courtNumber = Math.min(match.courtNumber ?? 1, getState().settings.courtCount);
    saveMatch({ ...match, status: 'scheduled', homeScore: null, awayScore: null, courtNumber });
  };

  const getSecondaryAction = (match: Match) => {
    if (match.status !== 'scheduled')
      return { label: t('tournament.clearMatch'), onPress: () => void eraseScore(match) };
    if (findBlockingTeamId(getState(), match)) return undefined;
    return { label: t('tournament.playNow'), onPress: () => startMatch(match) };
  };

  return {
    start: startMatch,
    changeScore(match, side, change) {
      const latest = getLatest(match);
      const scoreKey = `${side}Score` as const;
      const score = (latest[scoreKey] ?? 0) + change;
      if (score < 0 || score > MAX_MATCH_SCORE) return;
      const { name } = getMatchTeams(getState(), match, locale)[side];
      saveMatch(
        { ...latest, [scoreKey]: score },
        t('tournament.undoPoint', { change: locale.formatSigned(change), name }),
      );
    },
    end: (match) => saveMatch({ ...getLatest(match), status: 'done' }),
    openScoreSheet: (match) =>
      sheets.open(
        <MatchScoreSheet
          teams={getMatchTeams(getState(), match, locale)}
          initialScores={{ home: match.homeScore, away: match.awayScore }}
          secondaryAction={getSecondaryAction(match)}
          onSave={(homeScore, awayScore) =>
            saveMatch({ ...getLatest(match), status: 'done', homeScore, awayScore })
          }
        />,
      ),
    buildChallenge: (poolId, challengerId, defenderId) => ({
      id: generateId(),
      tournamentId: poolId,
      homeTeamId: challengerId,
      awayTeamId: defenderId,
      round: Math.max(0, ...getState().matches.map((match) => match.round)) + 1,
      status: 'scheduled',
    }),
  };
}

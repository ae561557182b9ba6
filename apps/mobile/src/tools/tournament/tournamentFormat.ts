import type { TournamentRow } from '@chalkline/api';
import { findByeTeamIds, sortBySlot, type Match } from '@chalkline/domain';
import type { Locale } from '@/locales';
import { getMembers } from '../shared';
import { getPoolMatches, type TournamentState } from './tournamentState';

export const STANDING_COLUMNS = [
  'playedCount',
  'winCount',
  'drawCount',
  'lossCount',
  'goalDifference',
  'points',
] as const;

export const SIDES = ['home', 'away'] as const;
export type Side = (typeof SIDES)[number];

export interface TeamDisplay {
  name: string;
  color?: string | null;
  /** Set when no member is present. */
  unavailableLabel?: string;
}

/** A team of one student takes that student's current name. */
export function getTeamDisplay(
  { teams, roster, settings }: TournamentState,
  teamId: string,
  { t }: Locale,
): TeamDisplay {
  const team = teams.find(({ id }) => id === teamId);
  const members = team ? getMembers(team, roster) : [];
  const student = settings.mode === 'individual' ? members[0] : undefined;
  const isPresent = members.some((entry) => entry.status === 'present');
  return {
    name: student?.name ?? (team?.name || t('tournament.formerStudent')),
    color: team?.color,
    unavailableLabel: isPresent ? undefined : t(`common.attendance.${student?.status ?? 'absent'}`),
  };
}

export function getMatchTeams(
  tournament: TournamentState,
  match: Match,
  locale: Locale,
): Record<Side, TeamDisplay> {
  return {
    home: getTeamDisplay(tournament, match.homeTeamId, locale),
    away: getTeamDisplay(tournament, match.awayTeamId, locale),
  };
}

/** "Red v Blue" */
export function formatMatchName(tournament: TournamentState, match: Match, locale: Locale): string {
  const { home, away } = getMatchTeams(tournament, match, locale);
  return locale.t('tournament.match', { home: home.name, away: away.name });
}

/** "3 – 1". Returns undefined for a match that has not started. */
export function formatMatchScore(match: Match): string | undefined {
  if (match.status === 'scheduled') return undefined;
  return `${match.homeScore ?? 0} – ${match.awayScore ?? 0}`;
}

export function formatPoolName(poolIndex: number, { t }: Locale): string {
  return t('tournament.pool', { letter: String.fromCharCode('A'.charCodeAt(0) + poolIndex) });
}

export function formatCourtName({ courtNumber }: Match, { t }: Locale): string {
  return courtNumber ? t('tournament.court', { number: courtNumber }) : t('tournament.noCourt');
}

/** "Court 2 · Pool B", without the pool when there is only one. */
export function formatMatchLocation(
  { pools }: TournamentState,
  match: Match,
  locale: Locale,
): string {
  const courtName = formatCourtName(match, locale);
  const poolIndex = pools.findIndex((pool) => pool.id === match.tournamentId);
  return pools.length > 1 ? `${courtName} · ${formatPoolName(poolIndex, locale)}` : courtName;
}

export interface RoundDisplay {
  round: number;
  matches: Match[];
  /** "Bye: Red", when a team sits the round out. */
  byeText: string | undefined;
}

/** Groups the matches of a round-robin `pool` by round. */
export function listRounds(
  tournament: TournamentState,
  pool: TournamentRow,
  locale: Locale,
): RoundDisplay[] {
  const matches = sortBySlot(getPoolMatches(tournament, pool));
  const rounds = [...new Set(matches.map((match) => match.round))].sort(
    (left, right) => left - right,
  );
  return rounds.map((round) => {
    const names = findByeTeamIds(pool.teamIds, matches, round)
      .map((teamId) => getTeamDisplay(tournament, teamId, locale).name)
      .join(', ');
    return {
      round,
      matches: matches.filter((match) => match.round === round),
      byeText: names ? locale.t('tournament.bye', { names }) : undefined,
    };
  });
}

import type { Schemas, TeamRow, TournamentRow } from '@chalkline/api';
import {
  calculateChallengeRanking,
  calculateStandings,
  deriveTournamentId,
  type Match,
  type Standing,
} from '@chalkline/domain';
import { selectChildRows } from '@chalkline/sync';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/hooks/useAppStore';
import type { RosterEntry } from '@/hooks/useRoster';
import { useChildRows } from '@/hooks/useRows';
import type { RootState } from '@/store';
import { getPresentMembers, type TeamInput } from '../shared';
import type { InstanceOf, ToolContext } from '../types';

export type TournamentSettings = Schemas['TournamentSettings'];
export type TournamentInstance = InstanceOf<'tournament'>;
export type TournamentContext = ToolContext<TournamentInstance>;

/** The rows of one tournament instance. */
export interface TournamentState {
  settings: TournamentSettings;
  roster: readonly RosterEntry[];
  /** A challenge has one pool, whose `teamIds` are its starting order. */
  pools: TournamentRow[];
  /** The instance's own copies. A team of one student has an empty name. */
  teams: TeamInput[];
  matches: Match[];
}

function filterPools(rows: readonly TournamentRow[], instanceId: string): TournamentRow[] {
  const pools = rows.filter((row) => row.toolInstanceId === instanceId);
  const orderedIds = pools.map((_, poolIndex) => deriveTournamentId(instanceId, poolIndex));
  return pools.sort((left, right) => orderedIds.indexOf(left.id) - orderedIds.indexOf(right.id));
}

function filterTeams(rows: readonly TeamRow[], pools: readonly TournamentRow[]): TeamRow[] {
  return rows.filter((team) => pools.some((pool) => pool.teamIds.includes(team.id)));
}

function selectMatches(state: RootState, pools: readonly TournamentRow[]): Match[] {
  return pools.flatMap((pool) => selectChildRows(state, 'match', pool.id));
}

export function selectTournamentState(
  state: RootState,
  { id, sessionId, settings }: TournamentInstance,
  roster: readonly RosterEntry[],
): TournamentState {
  const pools = filterPools(selectChildRows(state, 'tournament', sessionId), id);
  const teams = filterTeams(selectChildRows(state, 'team', sessionId), pools);
  return { settings, roster, pools, teams, matches: selectMatches(state, pools) };
}

export function useTournamentState(
  { id, sessionId, settings }: TournamentInstance,
  roster: readonly RosterEntry[],
): TournamentState {
  const pools = filterPools(useChildRows('tournament', sessionId), id);
  const teams = filterTeams(useChildRows('team', sessionId), pools);
  const matches = useAppSelector((state) => selectMatches(state, pools), shallowEqual);
  return { settings, roster, pools, teams, matches };
}

/** Returns the teams that have no member present. */
export function getAbsentTeamIds({ teams, roster }: TournamentState): string[] {
  return teams.filter((team) => getPresentMembers(team, roster).length === 0).map(({ id }) => id);
}

export function getPoolMatches({ matches }: TournamentState, pool: TournamentRow): Match[] {
  return matches.filter((match) => match.tournamentId === pool.id);
}

/** Returns the team ids of a challenge, best first, absent teams included. */
export function getChallengeRanking({ pools, matches }: TournamentState): string[] {
  return calculateChallengeRanking(pools[0]?.teamIds ?? [], matches);
}

/** Returns the ranked teams of `pool`, best first. A challenge leaves its absent teams out. */
export function getPoolStandings(tournament: TournamentState, pool: TournamentRow): Standing[] {
  const standings = calculateStandings(pool.teamIds, getPoolMatches(tournament, pool));
  if (tournament.settings.format === 'roundRobin') return standings;
  const absentTeamIds = getAbsentTeamIds(tournament);
  return getChallengeRanking(tournament)
    .filter((teamId) => !absentTeamIds.includes(teamId))
    .flatMap((teamId) => standings.filter((standing) => standing.teamId === teamId))
    .map((standing, index) => ({ ...standing, rank: index + 1 }));
}

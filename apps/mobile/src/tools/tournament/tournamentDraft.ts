import {
  buildTeams,
  continueChallengeRanking,
  deriveTournamentId,
  drawGroups,
  isSameTeam,
  scheduleMatches,
  shuffleItems,
  sortByCreation,
} from '@chalkline/domain';
import { selectClassRows, type RowChange } from '@chalkline/sync';
import type { RosterEntry } from '@/hooks/useRoster';
import type { RootState } from '@/store';
import {
  buildTeamChanges,
  copyTeams,
  getMembers,
  getPresentMembers,
  type TeamInput,
} from '../shared';
import {
  getChallengeRanking,
  selectTournamentState,
  type TournamentContext,
  type TournamentInstance,
  type TournamentSettings,
} from './tournamentState';

export const MAX_COURT_COUNT = 16;

export interface PreviousChallenge {
  instance: TournamentInstance;
  /** Best first. */
  ranking: TeamInput[];
}

export interface TournamentDraft {
  settings: TournamentSettings;
  /** The instance's copies of the chosen teams, absent ones included. */
  teams: TeamInput[];
  /** The challenge to continue, if any. */
  previousChallenge: PreviousChallenge | undefined;
}

/** Their name stays empty, so that deleting a student leaves no name behind. */
export function buildStudentTeams(
  entries: readonly RosterEntry[],
  context: TournamentContext,
): TeamInput[] {
  const teams = entries.map(({ student }) => ({
    id: student.id,
    name: '',
    studentIds: [student.id],
  }));
  return copyTeams(teams, context);
}

/** Returns the class's latest challenge of each mode. */
export function selectPreviousChallenges(state: RootState, classId: string): PreviousChallenge[] {
  const instances = sortByCreation(selectClassRows(state, 'toolInstance', classId))
    .filter((row) => row.tool === 'tournament')
    .filter((row) => row.settings.format === 'challenge');
  const latestByMode = new Map(instances.map((instance) => [instance.settings.mode, instance]));
  return [...latestByMode.values()].map((instance) => {
    const tournament = selectTournamentState(state, instance, []);
    const ranking = getChallengeRanking(tournament).flatMap((teamId) =>
      tournament.teams.filter((team) => team.id === teamId),
    );
    return { instance, ranking };
  });
}

export function isRankedIn(challenge: PreviousChallenge | undefined, team: TeamInput): boolean {
  return challenge?.ranking.some((previous) => isSameTeam(previous, team)) ?? false;
}

export function filterPresentTeams(
  teams: readonly TeamInput[],
  roster: readonly RosterEntry[],
): TeamInput[] {
  return teams.filter((team) => getPresentMembers(team, roster).length > 0);
}

function splitIntoPools(draft: TournamentDraft, roster: readonly RosterEntry[]): TeamInput[][] {
  const { settings, teams, previousChallenge } = draft;
  const presentTeams = filterPresentTeams(teams, roster);
  if (settings.format === 'challenge') {
    // An absent team stays on the challenge ranking, to find its rank again when it returns.
    const rankedTeams = teams.filter(
      (team) => presentTeams.includes(team) || isRankedIn(previousChallenge, team),
    );
    return [continueChallengeRanking(previousChallenge?.ranking ?? [], shuffleItems(rankedTeams))];
  }
  const poolCount = settings.poolCount ?? 1;
  if (settings.mode === 'team') return drawGroups(presentTeams, poolCount);
  const players = presentTeams.flatMap((team) =>
    getMembers(team, roster).map(({ student }) => ({ team, ability: student.ability })),
  );
  const pools = buildTeams(players, poolCount, settings.groupsPoolsByAbility ? 'mixed' : 'similar');
  // Both levels are shuffled, so that no order on the screen reveals an ability.
  return shuffleItems(pools).map((pool) => shuffleItems(pool).map(({ team }) => team));
}

/** Returns the teams, pools and matches with which `draft` starts. */
export function buildStartChanges(draft: TournamentDraft, context: TournamentContext): RowChange[] {
  const { format, courtCount } = draft.settings;
  const teamsByPool = splitIntoPools(draft, context.roster);
  const pools = teamsByPool.map((teams, poolIndex) => ({
    id: deriveTournamentId(context.instanceId, poolIndex),
    sessionId: context.session.id,
    toolInstanceId: context.instanceId,
    format,
    teamIds: teams.map((team) => team.id),
  }));
  const matches = format === 'roundRobin' ? scheduleMatches(pools, courtCount) : [];
  return [
    ...buildTeamChanges(teamsByPool.flat()),
    ...pools.map((row): RowChange => ({ table: 'tournament', row })),
    ...matches.map((row): RowChange => ({ table: 'match', row })),
  ];
}

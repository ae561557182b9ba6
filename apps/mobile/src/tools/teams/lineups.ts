import type { Schemas, StudentRow, TeamRow } from '@chalkline/api';
import { buildTeams, findExcludedPairs, optimizeTeams, shuffleItems } from '@chalkline/domain';
import type { RosterEntry } from '@/hooks/useRoster';
import { getMembers, getPresentMembers, type TeamInput } from '../shared';

export type TeamsSettings = Schemas['TeamsSettings'];

/** The present members of each team, in the order of the teams. */
export type Lineups = StudentRow[][];

export function getLineups(teams: readonly TeamRow[], roster: readonly RosterEntry[]): Lineups {
  return teams.map((team) => getPresentMembers(team, roster).map((entry) => entry.student));
}

export function buildLineups(students: readonly StudentRow[], settings: TeamsSettings): Lineups {
  const built = buildTeams(students, settings.teamCount, settings.mode);
  const hasConstraints = settings.balanceSexes || findExcludedPairs(students).length > 0;
  const lineups = hasConstraints ? optimizeTeams(built, settings) : built;
  // Mixed teams come strongest first, an order from which students could read their level.
  return settings.mode === 'mixed' ? shuffleItems(lineups) : lineups;
}

/** Returns the teams that `lineups` changes. Excused and absent members stay in their team. */
export function applyLineups(
  teams: readonly TeamRow[],
  lineups: Lineups,
  roster: readonly RosterEntry[],
): TeamInput[] {
  return teams.flatMap((team, teamIndex) => {
    const members = getMembers(team, roster);
    const unavailableMembers = members.filter((entry) => entry.status !== 'present');
    const studentIds = [
      ...(lineups[teamIndex] ?? []).map((student) => student.id),
      ...unavailableMembers.map((entry) => entry.student.id),
    ];
    const isUnchanged =
      studentIds.length === members.length &&
      studentIds.every((id) => team.studentIds.includes(id));
    return isUnchanged ? [] : [{ ...team, studentIds }];
  });
}

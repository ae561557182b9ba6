import type { TeamRow } from '@chalkline/api';
import { compareIds, compareNames, deriveTeamId } from '@chalkline/domain';
import { selectChildRows, type RowChange, type RowInput } from '@chalkline/sync';
import { filterPresent, joinNames, type RosterEntry } from '@/hooks/useRoster';
import { useChildRows } from '@/hooks/useRows';
import type { RootState } from '@/store';
import type { ToolContext } from '../../types';
import { BIB_COLORS } from './bibColors';

export type TeamInput = RowInput<'team'>;
type InstanceReference = Pick<ToolContext, 'instanceId' | 'session'>;

/** Returns the teams of `instanceId` among `teams`, by bib colour and then by name. */
export function filterInstanceTeams(teams: readonly TeamRow[], instanceId: string): TeamRow[] {
  const getColorIndex = (team: TeamRow): number =>
    BIB_COLORS.findIndex((color) => color === team.color);
  return teams
    .filter((team) => team.toolInstanceId === instanceId)
    .sort(
      (left, right) =>
        getColorIndex(left) - getColorIndex(right) ||
        compareNames(left.name, right.name) ||
        compareIds(left, right),
    );
}

export function selectInstanceTeams(
  state: RootState,
  instance: { id: string; sessionId: string },
): TeamRow[] {
  return filterInstanceTeams(selectChildRows(state, 'team', instance.sessionId), instance.id);
}

export function useInstanceTeams({ instanceId, session }: InstanceReference): TeamRow[] {
  return filterInstanceTeams(useChildRows('team', session.id), instanceId);
}

/** Returns copies of `teams` that belong to the instance, so later edits of `teams` do not reach it. */
export function copyTeams(
  teams: readonly Pick<TeamRow, 'id' | 'name' | 'color' | 'studentIds'>[],
  { instanceId, session }: InstanceReference,
): TeamInput[] {
  return teams.map(({ id, name, color, studentIds }) => ({
    id: deriveTeamId(instanceId, id),
    sessionId: session.id,
    toolInstanceId: instanceId,
    name,
    color,
    studentIds,
  }));
}

export function buildTeamChanges(teams: readonly TeamInput[]): RowChange[] {
  return teams.map((row) => ({ table: 'team', row }));
}

/** Returns the team's members in roster order, without the students who were deleted since. */
export function getMembers(
  team: Pick<TeamRow, 'studentIds'>,
  roster: readonly RosterEntry[],
): RosterEntry[] {
  return roster.filter((entry) => team.studentIds.includes(entry.student.id));
}

export function getPresentMembers(
  team: Pick<TeamRow, 'studentIds'>,
  roster: readonly RosterEntry[],
): RosterEntry[] {
  return filterPresent(getMembers(team, roster));
}

/** Returns the students of `roster` who are in none of `teams`, whether present or not. */
export function getUnassignedStudents(
  teams: readonly Pick<TeamRow, 'studentIds'>[],
  roster: readonly RosterEntry[],
): RosterEntry[] {
  const assignedIds = new Set(teams.flatMap((team) => team.studentIds));
  return roster.filter((entry) => !assignedIds.has(entry.student.id));
}

/** "Adam B., Chloé V.": the present members. */
export function formatMemberNames(
  team: Pick<TeamRow, 'studentIds'>,
  roster: readonly RosterEntry[],
): string {
  return joinNames(getPresentMembers(team, roster));
}

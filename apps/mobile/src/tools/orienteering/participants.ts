import type { ResultRow, TeamRow } from '@chalkline/api';
import {
  compareNames,
  createRun,
  filterResults,
  type AttendanceStatus,
  type Course,
  type OrienteeringPayload,
  type ResultOf,
} from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { listStudentIds, type RosterEntry } from '@/hooks/useRoster';
import { filterParticipants, getPresentMembers, type ToolWriter } from '../shared';
import type { InstanceOf } from '../types';
import type { OrienteeringSettings } from './eventSetup';

export type OrienteeringResult = ResultOf<'orienteering'>;
type Team = Pick<TeamRow, 'id' | 'name' | 'color' | 'studentIds'>;

/** A student who runs alone, or a team. */
export interface Participant {
  id: string;
  name: string;
  status: AttendanceStatus;
  /** The students who receive a Result at the start. */
  memberIds: string[];
  team?: Team;
}

/** A participant who has started, with the Result that stands for all its members. */
export interface StartedParticipant {
  id: string;
  name: string;
  memberNames: string[];
  result: OrienteeringResult;
  payload: OrienteeringPayload;
}

export function getParticipantId({ payload, studentId }: OrienteeringResult): string {
  return payload.teamId ?? studentId;
}

export function listParticipants(
  settings: OrienteeringSettings,
  roster: readonly RosterEntry[],
  teams: readonly Team[],
): Participant[] {
  if (!settings.teamIds) {
    return filterParticipants(roster, settings.participantIds).map(({ student, name, status }) => ({
      id: student.id,
      name,
      status,
      memberIds: status === 'present' ? [student.id] : [],
    }));
  }
  return teams.map((team) => {
    const memberIds = listStudentIds(getPresentMembers(team, roster));
    const status = memberIds.length > 0 ? 'present' : 'absent';
    return { id: team.id, name: team.name, status, memberIds, team };
  });
}

/** Returns the Results of one participant, latest edit first. */
export function filterParticipantResults(
  results: readonly ResultRow[],
  participantId: string,
): OrienteeringResult[] {
  return filterResults(results, 'orienteering')
    .filter((result) => getParticipantId(result) === participantId)
    .sort((left, right) => (left.updatedAt < right.updatedAt ? 1 : -1));
}

/** Returns one Result for each participant among `results`. */
export function pickParticipantResults(results: readonly ResultRow[]): OrienteeringResult[] {
  const participantIds = new Set(filterResults(results, 'orienteering').map(getParticipantId));
  return [...participantIds].flatMap((id) => filterParticipantResults(results, id).slice(0, 1));
}

/** Lists the participants who have a Result, by name. */
export function listStartedParticipants(
  results: readonly ResultRow[],
  roster: readonly RosterEntry[],
): StartedParticipant[] {
  return pickParticipantResults(results)
    .map((result) => {
      const id = getParticipantId(result);
      const memberIds = filterParticipantResults(results, id).map(({ studentId }) => studentId);
      const memberNames = roster
        .filter(({ student }) => memberIds.includes(student.id))
        .map(({ name }) => name);
      const { payload } = result;
      return { id, name: payload.teamName ?? memberNames.join(), memberNames, result, payload };
    })
    .sort((left, right) => compareNames(left.name, right.name));
}

interface FirstRun {
  runId: string;
  course: Course;
  startOffsetS: number;
}

/** Creates the Result of each present member of `participant`. */
export function buildStartChanges(
  writer: ToolWriter<InstanceOf<'orienteering'>>,
  settings: OrienteeringSettings,
  participant: Participant,
  { runId, course, startOffsetS }: FirstRun,
): RowChange[] {
  const payload: OrienteeringPayload = {
    mode: settings.mode,
    timeLimitS: settings.timeLimitS ?? null,
    teamId: participant.team?.id ?? null,
    teamName: participant.team?.name ?? null,
    runs: [createRun(runId, course, startOffsetS)],
  };
  return participant.memberIds.map((studentId) =>
    writer.buildResultChange(studentId, 'orienteering', payload),
  );
}

import { randomUUID } from 'node:crypto';
import { splitIntoGroups, toCalendarDate, toTimestamp } from '@chalkline/domain';
import type { RowChange, RowInput } from '@chalkline/sync';
import type { ClassFixture } from './fixtures';

const WEEK_MS = 7 * 24 * 3_600_000;
const COLORS = ['Red', 'Blue', 'Green', 'Yellow', 'Orange', 'Purple', 'Pink', 'Grey'];

/** Last week's session, with `teamCount` saved teams of consecutive students. */
export function buildSavedTeamsFixture(
  { classId, studentIds }: Pick<ClassFixture, 'classId' | 'studentIds'>,
  teamCount: number,
): { teams: RowInput<'team'>[]; changes: RowChange[] } {
  const startedAtMs = Date.now() - WEEK_MS;
  const createdAt = toTimestamp(startedAtMs);
  const sessionId = randomUUID();
  const toolInstanceId = randomUUID();
  const teams = splitIntoGroups(studentIds, teamCount).map((memberIds, index) => ({
    id: randomUUID(),
    sessionId,
    toolInstanceId,
    name: COLORS[index] ?? '',
    color: COLORS[index]?.toLowerCase(),
    studentIds: memberIds,
  }));
  const date = toCalendarDate(startedAtMs);
  return {
    teams,
    changes: [
      {
        table: 'session',
        row: { id: sessionId, classId, date, activity: '', startedAt: createdAt },
      },
      {
        table: 'toolInstance',
        row: {
          id: toolInstanceId,
          sessionId,
          tool: 'teams',
          settings: { teamCount, mode: 'similar' },
          timerState: null,
          createdAt,
        },
      },
      ...teams.map((row): RowChange => ({ table: 'team', row })),
    ],
  };
}

/** A student who joins the class after the teams are built. */
export function buildLateArrival(classId: string): RowChange {
  const name = { firstName: 'Zoé', lastInitial: 'Z' };
  return {
    table: 'student',
    row: { id: randomUUID(), classId, ...name, sex: 'F', birthYear: 2014, ability: 3 },
  };
}

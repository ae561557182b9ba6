import { randomUUID } from 'node:crypto';
import type { RowChange } from '@chalkline/sync';
import type { ClassFixture } from './fixtures';
import { buildSessionFixture } from './sessionFixture';

const TEAM_NAMES = ['Red', 'Blue', 'Green', 'Yellow', 'Orange', 'Purple', 'Pink', 'Grey'];

/** Builds last week's session, with saved teams among which the students are distributed in turn. */
export function buildTeamSetChanges(fixture: ClassFixture, teamCount: number): RowChange[] {
  const { sessionId, changes } = buildSessionFixture(fixture, { daysAgo: 7, scoreCount: 0 });
  const toolInstanceId = randomUUID();
  const teams = TEAM_NAMES.slice(0, teamCount).map((name, teamIndex) => ({
    id: randomUUID(),
    sessionId,
    toolInstanceId,
    name,
    color: name.toLowerCase(),
    studentIds: fixture.studentIds.filter((_, index) => index % teamCount === teamIndex),
  }));
  return [
    ...changes,
    {
      table: 'toolInstance',
      row: {
        id: toolInstanceId,
        sessionId,
        tool: 'teams',
        createdAt: new Date().toISOString(),
        settings: { teamCount, mode: 'similar' },
        timerState: null,
      },
    },
    ...teams.map((row): RowChange => ({ table: 'team', row })),
  ];
}

import { randomUUID } from 'node:crypto';
import { addCalendarDays, deriveResultId, toCalendarDate, toTimestamp } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import type { ClassFixture } from './fixtures';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

export interface SessionFixture {
  sessionId: string;
  instanceId: string;
  url: `/classes/${string}/sessions/${string}`;
  changes: RowChange[];
}

interface SessionFixtureOptions {
  activity?: string;
  daysAgo?: number;
  /** The number of students, from the first, who have a long jump score. */
  scoreCount?: number;
}

/** Builds a session that was never ended, with one score sheet. */
export function buildSessionFixture(
  { classId, studentIds }: ClassFixture,
  { activity = 'Athletics', daysAgo = 0, scoreCount = 2 }: SessionFixtureOptions = {},
): SessionFixture {
  const sessionId = randomUUID();
  const instanceId = randomUUID();
  const date = addCalendarDays(toCalendarDate(Date.now()), -daysAgo);
  const startedAt = toTimestamp(Date.now() - daysAgo * MS_PER_DAY - 24 * MS_PER_MINUTE);
  const event = { title: 'Long jump', unit: 'metres', direction: 'higher' } as const;
  const results = studentIds.slice(0, scoreCount).map((studentId): RowChange => ({
    table: 'result',
    row: {
      id: deriveResultId(instanceId, studentId),
      studentId,
      sessionId,
      toolInstanceId: instanceId,
      tool: 'score',
      createdAt: startedAt,
      payload: { ...event, attempts: [3.4], value: 3.4 },
    },
  }));
  return {
    sessionId,
    instanceId,
    url: `/classes/${classId}/sessions/${sessionId}`,
    changes: [
      { table: 'session', row: { id: sessionId, classId, date, activity, startedAt } },
      {
        table: 'toolInstance',
        row: {
          id: instanceId,
          sessionId,
          tool: 'scores',
          createdAt: startedAt,
          settings: { ...event, mode: 'individual', attemptCount: 1 },
          timerState: null,
        },
      },
      ...results,
    ],
  };
}

import type { ResultRow, SessionRow } from '@chalkline/api';
import { describe, expect, test } from 'vitest';
import { filterSessions, groupTermResults, sortByValue, summarizeTerm } from './termTable';

const STAMP = { updatedAt: '2026-09-01T08:00:00.000Z', deleted: false };
const NO_ROWS = { results: [], swimSteps: [], exemptions: [] };

function buildSession(date: string, activity: string): SessionRow {
  return { ...STAMP, id: date, classId: 'class', date, activity, startedAt: `${date}T12:00:00` };
}

function buildResult(session: SessionRow, tool: string, payload: object, toolInstanceId?: string) {
  const { id: sessionId, startedAt: createdAt } = session;
  const row = { id: crypto.randomUUID(), studentId: 'student', sessionId, createdAt };
  return { ...STAMP, ...row, tool, payload, toolInstanceId } as ResultRow;
}

const september = buildSession('2026-09-14', 'Running');
const october = buildSession('2026-10-12', 'Swimming');
const november = buildSession('2026-11-09', 'Running');
const sessions = [september, october, november];

describe('filterSessions', () => {
  test('includes both end dates', () => {
    const filter = { fromDate: september.date, toDate: october.date, activity: null };
    expect(filterSessions(sessions, filter)).toEqual([september, october]);
  });

  test('keeps one activity', () => {
    const filter = { fromDate: null, toDate: null, activity: 'Running' };
    expect(filterSessions(sessions, filter)).toEqual([september, november]);
  });
});

describe('summarizeTerm', () => {
  test('takes the MAS known on the last date', () => {
    const results = sessions.map((session, index) =>
      buildResult(session, 'mas', { masKmh: 10 + index }),
    );
    expect(summarizeTerm({ ...NO_ROWS, results }, [], october.date).masKmh).toBe(11);
  });

  test('counts the swimming steps validated by the last date', () => {
    const swimSteps = sessions.map(({ id, date }, index) => ({
      ...STAMP,
      id,
      studentId: 'student',
      stepNo: index + 1,
      validatedAt: date,
    }));
    expect(summarizeTerm({ ...NO_ROWS, swimSteps }, [], october.date).swimStepCount).toBe(2);
  });

  test('averages the feedback of the given sessions', () => {
    const results = sessions.map((session, index) =>
      buildResult(session, 'summary', { level: 2 + index }),
    );
    expect(summarizeTerm({ ...NO_ROWS, results }, [october, november], null).engagement).toBe(3.5);
  });

  test('counts absent and excused sessions apart', () => {
    const row = { ...STAMP, id: 'exemption', studentId: 'student' };
    const exemptions = [
      { ...row, fromDate: september.date, toDate: october.date },
      { ...row, fromDate: november.date, toDate: november.date, kind: 'absent' as const },
    ];
    expect(summarizeTerm({ ...NO_ROWS, exemptions }, sessions, null)).toMatchObject({
      excusedCount: 2,
      absentCount: 1,
    });
  });
});

test('groupTermResults gives one group for each use of a tool, newest session first', () => {
  const results = [
    buildResult(september, 'score', {}, 'jump'),
    buildResult(september, 'score', {}, 'throw'),
    buildResult(september, 'summary', {}),
    buildResult(november, 'mas', {}, 'test'),
  ];
  const groups = groupTermResults(sessions, (id) => results.filter((row) => row.sessionId === id));
  expect(groups.map(({ toolInstanceId }) => toolInstanceId)).toEqual(['test', 'jump', 'throw']);
});

test.each([
  [false, [1, 2, null]],
  [true, [2, 1, null]],
])('sortByValue puts missing values last when isDescending is %s', (isDescending, expected) => {
  expect(sortByValue([2, null, 1], (value) => value, isDescending)).toEqual(expected);
});

import type { RowChange } from '../src';

type ChangeOf<T extends RowChange['table']> = Extract<RowChange, { table: T }>;
type Overrides<T extends RowChange['table']> = Partial<ChangeOf<T>['row']>;
type ScoreRow = Extract<ChangeOf<'result'>['row'], { tool: 'score' }>;

export interface ScoreChange {
  table: 'result';
  row: ScoreRow;
}

const CREATED_AT = '2026-09-14T08:00:00.000Z';

export function buildClass(overrides: Overrides<'class'> = {}): ChangeOf<'class'> {
  const row = { id: crypto.randomUUID(), name: '6B', level: '6', schoolYear: '2026-2027' };
  return { table: 'class', row: { ...row, ...overrides } };
}

export function buildStudent(
  classId: string,
  overrides: Overrides<'student'> = {},
): ChangeOf<'student'> {
  const row = { id: crypto.randomUUID(), classId, firstName: 'Léa', lastInitial: 'M', ability: 3 };
  return { table: 'student', row: { ...row, sex: 'F', birthYear: 2015, ...overrides } };
}

export function buildSession(
  classId: string,
  overrides: Overrides<'session'> = {},
): ChangeOf<'session'> {
  const row = { id: crypto.randomUUID(), classId, date: '2026-09-14', activity: 'Athletics' };
  return { table: 'session', row: { ...row, startedAt: CREATED_AT, ...overrides } };
}

export function buildTournament(
  sessionId: string,
  overrides: Overrides<'tournament'> = {},
): ChangeOf<'tournament'> {
  const row = { id: crypto.randomUUID(), sessionId, teamIds: [] };
  return { table: 'tournament', row: { ...row, format: 'roundRobin', ...overrides } };
}

export function buildMatch(
  tournamentId: string,
  overrides: Overrides<'match'> = {},
): ChangeOf<'match'> {
  const teams = { homeTeamId: crypto.randomUUID(), awayTeamId: crypto.randomUUID() };
  const row = { id: crypto.randomUUID(), tournamentId, ...teams, round: 1 };
  return { table: 'match', row: { ...row, status: 'scheduled', ...overrides } };
}

export function buildScore(
  studentId: string,
  value: number,
  overrides: Partial<ScoreRow> = {},
): ScoreChange {
  return {
    table: 'result',
    row: {
      id: crypto.randomUUID(),
      studentId,
      sessionId: null,
      createdAt: CREATED_AT,
      tool: 'score',
      payload: { title: 'Jump', unit: 'points', direction: 'higher', attempts: [value], value },
      ...overrides,
    },
  };
}

/** Another version of a score: the same row with `value`. */
export function buildScoreEdit({ row }: ScoreChange, value: number): ScoreChange {
  return {
    table: 'result',
    row: { ...row, payload: { ...row.payload, attempts: [value], value } },
  };
}

export function buildDeletion<T extends RowChange>(change: T): T {
  return { ...change, row: { ...change.row, deleted: true } };
}

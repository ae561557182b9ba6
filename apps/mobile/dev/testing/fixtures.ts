import { randomUUID } from 'node:crypto';
import type { ApiClient, Schemas } from '@chalkline/api';
import {
  addCalendarDays,
  deriveSwimStepId,
  SWIM_STEP_NUMBERS,
  getSchoolYear,
  toCalendarDate,
  toTimestamp,
} from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';

// In alphabetical order, so that an index here is also an index in the roster.
export const STUDENT_NAMES = (
  'Adam B,Alice R,Amir K,Camille D,Chloé V,Eden S,Elias T,Emma L,Gabin P,Hugo M,Inès H,Jade F,' +
  'Jules C,Kenza A,Léa M,Léo G,Lina Z,Louis N,Maël J,Manon E,Mila O,Nino W,Noah I,Nour Y,Rose U,' +
  'Sacha Q,Sofia B,Théo R,Tom D,Victoire-Éléonore S,Wassim A,William-Alexandre P,Yanis D,' +
  'Yasmine K,Youssef B,Ysée L,Yuna T,Zacharie M,Zélie F,Zoé P'
).split(',');

const PUSH_BATCH_SIZE = 1000;

export interface ClassFixture {
  classId: string;
  studentIds: string[];
  changes: RowChange[];
}

interface ClassFixtureOptions {
  name?: string;
  /** At most 40. */
  studentCount?: number;
  /** The students who are excused from yesterday to twelve days ahead. */
  excusedIndexes?: number[];
}

export function buildClassFixture({
  name = '5e B',
  studentCount = 30,
  excusedIndexes = [],
}: ClassFixtureOptions = {}): ClassFixture {
  const today = toCalendarDate(Date.now());
  const classId = randomUUID();
  const students = STUDENT_NAMES.slice(0, studentCount).map((fullName, index) => {
    const [firstName = '', lastInitial = ''] = fullName.split(' ');
    const sex = index % 2 === 0 ? ('M' as const) : ('F' as const);
    return {
      id: randomUUID(),
      classId,
      firstName,
      lastInitial,
      sex,
      birthYear: 2014,
      ability: ((index * 3) % 5) + 1,
    };
  });
  const exemptions = students
    .filter((_, index) => excusedIndexes.includes(index))
    .map((student) => ({
      id: randomUUID(),
      studentId: student.id,
      fromDate: addCalendarDays(today, -1),
      toDate: addCalendarDays(today, 12),
    }));
  return {
    classId,
    studentIds: students.map((student) => student.id),
    changes: [
      {
        table: 'class',
        row: { id: classId, name, level: 'Year 8', schoolYear: getSchoolYear(today) },
      },
      ...students.map((row): RowChange => ({ table: 'student', row })),
      ...exemptions.map((row): RowChange => ({ table: 'exemption', row })),
    ],
  };
}

/** Stores `changes` on the server, as another device would. */
export async function pushChanges(
  api: ApiClient,
  token: string,
  changes: readonly RowChange[],
): Promise<void> {
  const updatedAt = toTimestamp(Date.now());
  const items = changes.map(({ table, row }) => ({
    id: randomUUID(),
    table,
    op: row.deleted ? 'delete' : 'upsert',
    row: { ...row, deleted: row.deleted ?? false, updatedAt },
  })) as Schemas['PushRequest']['items'];
  for (let start = 0; start < items.length; start += PUSH_BATCH_SIZE) {
    const { results } = await api.push(token, {
      items: items.slice(start, start + PUSH_BATCH_SIZE),
    });
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection)
      throw new Error(`The server rejected a fixture row: ${JSON.stringify(rejection)}`);
  }
}

/** Validates steps 1 to `stepCount` of a student, 30 days ago. */
export function buildSwimSteps(studentId: string, stepCount: number): RowChange[] {
  const validatedAt = addCalendarDays(toCalendarDate(Date.now()), -30);
  return SWIM_STEP_NUMBERS.slice(0, stepCount).map((stepNo) => ({
    table: 'swimStep',
    row: { id: deriveSwimStepId(studentId, stepNo), studentId, stepNo, validatedAt },
  }));
}

/** Returns the YYYY-MM-DD date that is `dayOffset` days from today. */
export function getRelativeDate(dayOffset: number): string {
  return addCalendarDays(toCalendarDate(Date.now()), dayOffset);
}

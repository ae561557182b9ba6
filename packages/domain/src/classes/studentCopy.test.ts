import type { StudentRow } from '@chalkline/api';
import { describe, expect, test } from 'vitest';
import { copyStudentHistory, planStudentCopies, type StudentHistory } from './studentCopy';

const STAMP = { updatedAt: '2026-09-01T08:00:00.000Z', deleted: false };
const classId = crypto.randomUUID();
const targetId = crypto.randomUUID();
const source: StudentRow = {
  ...STAMP,
  id: crypto.randomUUID(),
  classId: crypto.randomUUID(),
  firstName: 'Léa',
  lastInitial: 'M',
  sex: 'F',
  birthYear: 2014,
  ability: 4,
};
const history: StudentHistory = {
  masResults: [
    {
      ...STAMP,
      id: crypto.randomUUID(),
      studentId: source.id,
      sessionId: crypto.randomUUID(),
      tool: 'mas',
      payload: { protocol: 'run6', masKmh: 12, vo2max: 42 },
      createdAt: '2026-09-14T08:00:00.000Z',
    },
  ],
  swimSteps: [
    { ...STAMP, id: 'first', studentId: source.id, stepNo: 1, validatedAt: '2026-10-01' },
    { ...STAMP, id: 'second', studentId: source.id, stepNo: 2, validatedAt: null },
  ],
};

describe('copyStudentHistory', () => {
  test('keeps the date of a MAS and drops its session', () => {
    expect(copyStudentHistory(history, targetId).masResults).toMatchObject([
      { studentId: targetId, sessionId: null, createdAt: '2026-09-14T08:00:00.000Z' },
    ]);
  });

  test('copies the validated steps only', () => {
    expect(copyStudentHistory(history, targetId).swimSteps).toMatchObject([{ stepNo: 1 }]);
  });

  test('copies nothing that the student already has', () => {
    expect(copyStudentHistory(history, targetId, history)).toEqual({
      masResults: [],
      swimSteps: [],
    });
  });
});

describe('planStudentCopies', () => {
  const planCopy = (students: StudentRow[], deletedStudents: StudentRow[] = []) =>
    planStudentCopies([source], { classId, students, deletedStudents })[0]!;
  const copy = { ...source, id: planCopy([]).copyId, classId };

  test('finds a copy that was renamed', () => {
    expect(planCopy([{ ...copy, firstName: 'Lili' }]).isCopied).toBe(true);
  });

  test('gives a new id after the first copy was deleted', () => {
    expect(planCopy([], [copy]).copyId).not.toBe(copy.id);
  });

  test('proposes a student of the same name who is not a copy', () => {
    expect(planCopy([{ ...copy, id: targetId }])).toMatchObject({
      isCopied: false,
      namesake: { id: targetId },
    });
  });

  test('does not propose a namesake born in another year', () => {
    expect(planCopy([{ ...copy, id: targetId, birthYear: 2012 }]).namesake).toBeUndefined();
  });
});

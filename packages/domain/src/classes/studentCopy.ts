import type { StudentRow, SwimStepRow } from '@chalkline/api';
import { getStepDate } from '../assessment/swimming';
import { deriveCopiedResultId, deriveCopiedStudentId, deriveSwimStepId } from '../derivedIds';
import type { ResultOf } from '../results';
import { matchEarlierStudents } from '../roster';

type NewRow<Row> = Omit<Row, 'updatedAt' | 'deleted'>;

/** The rows that follow a student into another class. */
export interface StudentHistory {
  masResults: readonly ResultOf<'mas'>[];
  swimSteps: readonly SwimStepRow[];
}

const EMPTY_HISTORY: StudentHistory = { masResults: [], swimSteps: [] };

/** Returns the rows of `source` that the student `studentId`, who has `existing`, still lacks. */
export function copyStudentHistory(
  source: StudentHistory,
  studentId: string,
  existing: StudentHistory = EMPTY_HISTORY,
): { masResults: NewRow<ResultOf<'mas'>>[]; swimSteps: NewRow<SwimStepRow>[] } {
  // A copy keeps its original's `createdAt`, which identifies it through any chain of copies.
  const existingTimes = new Set(existing.masResults.map(({ createdAt }) => Date.parse(createdAt)));
  return {
    masResults: source.masResults
      .filter(({ createdAt }) => !existingTimes.has(Date.parse(createdAt)))
      .map(({ id, tool, payload, createdAt }) => ({
        id: deriveCopiedResultId(studentId, id),
        studentId,
        sessionId: null,
        tool,
        payload,
        createdAt,
      })),
    swimSteps: source.swimSteps
      .filter((step) => step.validatedAt && getStepDate(existing.swimSteps, step.stepNo) === null)
      .map(({ stepNo, validatedAt }) => ({
        id: deriveSwimStepId(studentId, stepNo),
        studentId,
        stepNo,
        validatedAt,
      })),
  };
}

export interface ClassMembers {
  classId: string;
  students: readonly StudentRow[];
  deletedStudents: readonly Pick<StudentRow, 'id'>[];
}

export interface StudentCopyPlan {
  source: StudentRow;
  /** The id that the copy has, or will have, in the target class. */
  copyId: string;
  isCopied: boolean;
  /** A student of the target class who may be the same person. The teacher decides. */
  namesake?: StudentRow;
}

/** Locates each student of a source class in `target`, whatever was renamed since a first copy. */
export function planStudentCopies(
  sources: readonly StudentRow[],
  target: ClassMembers,
): StudentCopyPlan[] {
  const deletedIds = new Set(target.deletedStudents.map(({ id }) => id));
  const unmatchedById = new Map(target.students.map((student) => [student.id, student]));
  const plans = sources.map((source) => {
    let occurrence = 0;
    const getCopyId = (): string => deriveCopiedStudentId(target.classId, source.id, occurrence);
    while (deletedIds.has(getCopyId())) occurrence += 1;
    const copyId = getCopyId();
    return { source, copyId, isCopied: unmatchedById.delete(copyId) };
  });
  const candidateLists = matchEarlierStudents(sources, [...unmatchedById.values()]);
  return plans.map((plan, index) => {
    if (plan.isCopied) return plan;
    const namesake = candidateLists[index]?.find(({ id }) => unmatchedById.has(id));
    if (namesake) unmatchedById.delete(namesake.id);
    return { ...plan, namesake };
  });
}

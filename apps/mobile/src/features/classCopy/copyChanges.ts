import type { ClassRow, StudentRow } from '@chalkline/api';
import {
  copyStudentHistory,
  DEFAULT_ABILITY,
  filterResults,
  findNamesakeIndexes,
  MAX_FIRST_NAME_LENGTH,
  type ClassMembers,
  type StudentCopyPlan,
  type StudentHistory,
} from '@chalkline/domain';
import { selectChildRows, selectDeletedChildRows, type RowChange } from '@chalkline/sync';
import type { RootState } from '@/store';

export function selectClassMembers(state: RootState, classId: string): ClassMembers {
  return {
    classId,
    students: selectChildRows(state, 'student', classId),
    deletedStudents: selectDeletedChildRows(state, 'student', classId),
  };
}

export function selectStudentHistory(state: RootState, studentId: string): StudentHistory {
  return {
    masResults: filterResults(selectChildRows(state, 'result', studentId), 'mas'),
    swimSteps: selectChildRows(state, 'swimStep', studentId),
  };
}

export function buildHistoryChanges(
  source: StudentHistory,
  studentId: string,
  existing?: StudentHistory,
): RowChange[] {
  const { masResults, swimSteps } = copyStudentHistory(source, studentId, existing);
  return [
    ...masResults.map((row): RowChange => ({ table: 'result', row })),
    ...swimSteps.map((row): RowChange => ({ table: 'swimStep', row })),
  ];
}

/** "Léa (6e A)": tells a copy from a namesake in the target class. */
export function appendClassName(firstName: string, sourceClass: ClassRow): string {
  return [...`${firstName} (${sourceClass.name})`].slice(0, MAX_FIRST_NAME_LENGTH).join('');
}

/** Completes `student` from `source`, and keeps whatever the teacher already set. */
function buildMergeChange(student: StudentRow, source: StudentRow): RowChange {
  const row = {
    ...student,
    sex: student.sex ?? source.sex,
    birthYear: student.birthYear ?? source.birthYear,
    ability: student.ability === DEFAULT_ABILITY ? source.ability : student.ability,
  };
  return { table: 'student', row };
}

/** Requires both classes to be loaded. A plan's `namesake` is taken to be the same student. */
export function buildCopyChanges(
  state: RootState,
  plans: readonly StudentCopyPlan[],
  sourceClass: ClassRow,
  classId: string,
): RowChange[] {
  const classmates = selectChildRows(state, 'student', classId);
  return plans.flatMap(({ source, copyId, isCopied, namesake }): RowChange[] => {
    const id = namesake?.id ?? copyId;
    const historyChanges = buildHistoryChanges(
      selectStudentHistory(state, source.id),
      id,
      selectStudentHistory(state, id),
    );
    if (isCopied) return historyChanges;
    if (namesake) return [buildMergeChange(namesake, source), ...historyChanges];
    const { lastInitial, sex, birthYear, ability } = source;
    const hasNamesake = findNamesakeIndexes([source], classmates).length > 0;
    const firstName = hasNamesake
      ? appendClassName(source.firstName, sourceClass)
      : source.firstName;
    const row = { id, classId, firstName, lastInitial, sex, birthYear, ability };
    return [{ table: 'student', row }, ...historyChanges];
  });
}

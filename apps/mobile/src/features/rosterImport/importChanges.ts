import { assignImportIds, DEFAULT_ABILITY } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { buildHistoryChanges } from '@/features/classCopy/copyChanges';
import type { ImportDraft, ImportGroup } from './importDraft';

/** Returns the rows of `group`: its class if new, its new students and their carried history. */
export function buildImportChanges(
  { values, members, entries }: ImportGroup,
  classId: string,
  { earlierStudentByKey }: ImportDraft,
): RowChange[] {
  const newEntries = assignImportIds(
    entries,
    members ?? { classId, students: [], deletedStudents: [] },
  );
  const studentChanges = newEntries.flatMap(({ id, line, student }): RowChange[] => {
    const earlierStudent = earlierStudentByKey.get(line.key);
    const ability = student.ability ?? DEFAULT_ABILITY;
    const row = {
      id,
      classId,
      firstName: student.firstName,
      lastInitial: student.lastInitial,
      sex: student.sex ?? earlierStudent?.sex ?? null,
      birthYear: student.birthYear ?? earlierStudent?.birthYear ?? null,
      ability: ability === DEFAULT_ABILITY ? (earlierStudent?.ability ?? ability) : ability,
    };
    const historyChanges = earlierStudent ? buildHistoryChanges(earlierStudent.history, id) : [];
    return [{ table: 'student', row }, ...historyChanges];
  });
  if (members) return studentChanges;
  return [{ table: 'class', row: { id: classId, ...values } }, ...studentChanges];
}

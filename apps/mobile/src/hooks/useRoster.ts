import type { ExemptionRow, StudentRow } from '@chalkline/api';
import {
  compareIds,
  compareNames,
  formatStudentName,
  getAttendance,
  type Attendance,
} from '@chalkline/domain';
import { useMemo } from 'react';
import type { Locale } from '@/locales';
import { useChildRows, useClassRows } from './useRows';

export interface RosterEntry extends Attendance {
  student: StudentRow;
  /** The display name, such as "Adam B.". */
  name: string;
}

/** Lists `students` in alphabetical order with their attendance on `date`. */
function buildRoster(
  students: readonly StudentRow[],
  exemptions: readonly ExemptionRow[],
  date: string,
): RosterEntry[] {
  return students
    .map((student) => ({
      student,
      name: formatStudentName(student),
      ...getAttendance(
        exemptions.filter((exemption) => exemption.studentId === student.id),
        date,
      ),
    }))
    .sort(
      (left, right) =>
        compareNames(left.name, right.name) || compareIds(left.student, right.student),
    );
}

export function useRoster(classId: string, date: string): RosterEntry[] {
  const students = useChildRows('student', classId);
  const exemptions = useClassRows('exemption', classId);
  return useMemo(() => buildRoster(students, exemptions, date), [students, exemptions, date]);
}

export function filterPresent(roster: readonly RosterEntry[]): RosterEntry[] {
  return roster.filter((entry) => entry.status === 'present');
}

export function listStudentIds(roster: readonly RosterEntry[]): string[] {
  return roster.map(({ student }) => student.id);
}

/** "Adam B., Chloé V." */
export function joinNames(entries: readonly { name: string }[]): string {
  return entries.map(({ name }) => name).join(', ');
}

/** "Adam B.", or "Adam B. · Excused" for a student who is not present. */
export function formatNameWithStatus(
  { name, status }: Pick<RosterEntry, 'name' | 'status'>,
  { t }: Pick<Locale, 't'>,
): string {
  return status === 'present' ? name : `${name} · ${t(`common.attendance.${status}`)}`;
}

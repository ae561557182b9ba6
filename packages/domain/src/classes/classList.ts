import type { ClassRow } from '@chalkline/api';
import { compareNames } from './studentName';

const MAX_INITIALS_LENGTH = 3;

export interface SchoolYearGroup<Class> {
  schoolYear: string;
  classes: Class[];
}

/** Groups `classes` by school year, latest first, and sorts each group by name. */
export function groupClassesByYear<Class extends Pick<ClassRow, 'name' | 'schoolYear'>>(
  classes: readonly Class[],
): SchoolYearGroup<Class>[] {
  const schoolYears = [...new Set(classes.map((row) => row.schoolYear))].sort().reverse();
  return schoolYears.map((schoolYear) => ({
    schoolYear,
    classes: classes
      .filter((row) => row.schoolYear === schoolYear)
      .sort((left, right) => compareNames(left.name, right.name)),
  }));
}

/** Abbreviates a class name: "5e B" to "5B", "Year 10" to "Y10". */
export function getClassInitials(className: string): string {
  const words = className.match(/\d+(?:[eè](?:me|re)?|nde)?|\p{L}+/gu) ?? [];
  const initials = words.map((word) => /^\d+|^./u.exec(word)?.[0]).join('');
  return [...(initials || className).toUpperCase()].slice(0, MAX_INITIALS_LENGTH).join('');
}

import type { ClassRow } from '@chalkline/api';
import { foldText } from '../roster/text';

type ClassIdentity = Pick<ClassRow, 'name' | 'schoolYear'>;

/** Equal for classes of one school year whose names differ only in case, accents or spacing. */
export function getClassKey({ name, schoolYear }: ClassIdentity): string {
  return `${schoolYear}/${foldText(name).replaceAll(' ', '') || name}`;
}

/** Returns the class that `identity` designates among the `classes` that are not archived. */
export function findCurrentClass(
  classes: readonly ClassRow[],
  identity: ClassIdentity,
): ClassRow | undefined {
  const key = getClassKey(identity);
  return classes.find((classRow) => !classRow.archivedAt && getClassKey(classRow) === key);
}

/** Returns the `classes` that are archived or belong to a year before `schoolYear`. */
export function filterEarlierClasses(classes: readonly ClassRow[], schoolYear: string): ClassRow[] {
  return classes.filter((classRow) => classRow.archivedAt || classRow.schoolYear < schoolYear);
}

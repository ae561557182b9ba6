export interface StudentName {
  firstName: string;
  lastInitial: string;
}

const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export function formatStudentName({ firstName, lastInitial }: StudentName): string {
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}

export function getStudentInitials({ firstName, lastInitial }: StudentName): string {
  const [firstCharacter = ''] = firstName;
  return (firstCharacter + lastInitial).toUpperCase();
}

/** Orders names alphabetically, ignoring case and accents. */
export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
}

/** Returns a copy of `students` in the alphabetical order of their display names. */
export function sortStudents<Student extends StudentName>(students: readonly Student[]): Student[] {
  return [...students].sort((left, right) =>
    compareNames(formatStudentName(left), formatStudentName(right)),
  );
}

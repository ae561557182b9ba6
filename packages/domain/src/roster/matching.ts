import { foldText } from './text';
import type { RosterIdentity, RosterName } from './types';

// A preview compares up to 2,000 names on each change, and folding one is a native call on Hermes.
const nameKeyByStudent = new WeakMap<RosterName, string>();

/** Equal for names that differ only in case, accents or punctuation. */
export function getNameKey(student: Readonly<RosterName>): string {
  const nameKey =
    nameKeyByStudent.get(student) ??
    `${foldText(student.firstName)}|${foldText(student.lastInitial)}`;
  nameKeyByStudent.set(student, nameKey);
  return nameKey;
}

function groupByName<Student extends RosterName>(
  students: readonly Student[],
): Map<string, Student[]> {
  const groups = new Map<string, Student[]>();
  for (const student of students) {
    const key = getNameKey(student);
    const group = groups.get(key) ?? [];
    group.push(student);
    groups.set(key, group);
  }
  return groups;
}

/** Tells whether no value that both students have differs. */
function hasCompatibleDetails(left: RosterIdentity, right: RosterIdentity): boolean {
  const isSexCompatible = !left.sex || !right.sex || left.sex === right.sex;
  return (
    isSexCompatible && (!left.birthYear || !right.birthYear || left.birthYear === right.birthYear)
  );
}

/** Returns the indexes of the `students` who would display like another, or like an existing one. */
export function findNamesakeIndexes(
  students: readonly RosterName[],
  existingStudents: readonly RosterName[] = [],
): number[] {
  const groups = groupByName([...students, ...existingStudents]);
  return students.flatMap((student, index) =>
    (groups.get(getNameKey(student))?.length ?? 0) > 1 ? [index] : [],
  );
}

/**
 * Returns the `students` who are not yet in the class. Each existing student accounts for one
 * imported namesake, preferably one with the same sex and birth year. `findRenamedStudents` gives
 * the existing students who had a student's name before the teacher changed it.
 */
export function findNewStudents<Student extends RosterIdentity>(
  students: readonly Student[],
  existingStudents: readonly RosterIdentity[],
  findRenamedStudents: (student: Student) => RosterIdentity[] = () => [],
): Student[] {
  const groups = groupByName(existingStudents);
  const unmatchedStudents = new Set(existingStudents);
  const findNamesakes = (student: Student): RosterIdentity[] =>
    groups.get(getNameKey(student)) ?? [];

  let newStudents = [...students];
  for (const requiresCompatibleDetails of [true, false]) {
    for (const findCandidates of [findNamesakes, findRenamedStudents]) {
      newStudents = newStudents.filter((student) => {
        if (unmatchedStudents.size === 0) return true;
        const match = findCandidates(student).find(
          (existing) =>
            unmatchedStudents.has(existing) &&
            (!requiresCompatibleDetails || hasCompatibleDetails(student, existing)),
        );
        if (match) unmatchedStudents.delete(match);
        return !match;
      });
    }
  }
  return newStudents;
}

/**
 * Returns, for each of `students`, the `earlierStudents` who may be the same person, in their given
 * order: same displayed name, and no conflict in sex or birth year. The teacher confirms the match.
 */
export function matchEarlierStudents<EarlierStudent extends RosterIdentity>(
  students: readonly RosterIdentity[],
  earlierStudents: readonly EarlierStudent[],
): EarlierStudent[][] {
  const groups = groupByName(earlierStudents);
  return students.map((student) =>
    (groups.get(getNameKey(student)) ?? []).filter((earlier) =>
      hasCompatibleDetails(student, earlier),
    ),
  );
}

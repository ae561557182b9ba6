import type { ClassMembers } from '../classes/studentCopy';
import { deriveImportedStudentId } from '../derivedIds';
import { findNamesakeIndexes, findNewStudents, getNameKey, matchEarlierStudents } from './matching';
import type { RosterLine } from './sheets';
import { foldText } from './text';
import type { RosterIdentity, RosterName } from './types';

export type ImportedStudent = Required<RosterIdentity> & { ability?: number };

export interface ImportEntry {
  line: RosterLine;
  /** The line's student, with the teacher's correction. */
  student: ImportedStudent;
  status: 'new' | 'existing' | 'excluded';
  /** A new student who would display like a classmate. */
  isNamesake: boolean;
}

/** The teacher's changes to the preview, by line key. */
export interface ImportCorrections {
  edits: ReadonlyMap<string, ImportedStudent>;
  excludedKeys: ReadonlySet<string>;
}

function collectUsedIds({ students, deletedStudents }: ClassMembers): Set<string> {
  return new Set([...students, ...deletedStudents].map(({ id }) => id));
}

/** Returns the ids of the students ever imported under `name`, then the next unused id. */
function listImportIds(classId: string, name: RosterName, usedIds: ReadonlySet<string>): string[] {
  const nameKey = getNameKey(name);
  const ids: string[] = [];
  for (;;) {
    const id = deriveImportedStudentId(classId, nameKey, ids.length);
    ids.push(id);
    if (!usedIds.has(id)) return ids;
  }
}

/** Tells whether `existing` is `name` with a suffix, as in "Léa 2 M." for "Léa M.". */
function extendsName(existing: RosterName, name: RosterName): boolean {
  return (
    existing.lastInitial === name.lastInitial &&
    foldText(existing.firstName).startsWith(`${foldText(name.firstName)} `)
  );
}

function filterNewStudents<Student extends RosterIdentity>(
  students: readonly Student[],
  members: ClassMembers,
): Student[] {
  const usedIds = collectUsedIds(members);
  const studentById = new Map(members.students.map((student) => [student.id, student]));
  const namesakes = new Set(findNamesakeIndexes(students).map((index) => students[index]));
  return findNewStudents(students, members.students, (student) => [
    ...listImportIds(members.classId, student, usedIds).flatMap((id) => studentById.get(id) ?? []),
    // Namesakes who were typed in or copied have no import id.
    ...(namesakes.has(student) ? members.students.filter((row) => extendsName(row, student)) : []),
  ]);
}

/** Compares the `lines` of one class with its `members`, which a class yet to be created lacks. */
export function planClassImport(
  lines: readonly RosterLine[],
  { edits, excludedKeys }: ImportCorrections,
  members?: ClassMembers,
): ImportEntry[] {
  const getStudent = (line: RosterLine): ImportedStudent => edits.get(line.key) ?? line;
  const students = lines.map(getStudent);
  const newStudents = new Set(members ? filterNewStudents(students, members) : students);
  const addedLines = lines.filter(
    (line) => newStudents.has(getStudent(line)) && !excludedKeys.has(line.key),
  );
  const namesakeLines = new Set(
    findNamesakeIndexes(addedLines.map(getStudent), members?.students).map(
      (index) => addedLines[index],
    ),
  );
  return lines.map((line) => {
    const student = getStudent(line);
    const newStatus = excludedKeys.has(line.key) ? 'excluded' : 'new';
    const status = newStudents.has(student) ? newStatus : 'existing';
    return { line, student, status, isNamesake: namesakeLines.has(line) };
  });
}

/**
 * Returns the new students of `entries` with their ids. An id derives from the name in the list,
 * so that a later import recognizes the student under any other name.
 */
export function assignImportIds(
  entries: readonly ImportEntry[],
  members: ClassMembers,
): (ImportEntry & { id: string })[] {
  const usedIds = collectUsedIds(members);
  const occurrenceByNameKey = new Map<string, number>();
  return entries
    .filter(({ status }) => status === 'new')
    .map((entry) => {
      const nameKey = getNameKey(entry.line);
      for (let occurrence = occurrenceByNameKey.get(nameKey) ?? 0; ; occurrence += 1) {
        const id = deriveImportedStudentId(members.classId, nameKey, occurrence);
        if (usedIds.has(id)) continue;
        occurrenceByNameKey.set(nameKey, occurrence + 1);
        return { ...entry, id };
      }
    });
}

/** Returns, by line key, the first names that number the namesakes: "Léa 1", "Léa 2". */
export function numberNamesakes(
  entries: readonly ImportEntry[],
  classmates: readonly RosterName[],
): Map<string, string> {
  const classmateKeys = new Set(classmates.map(getNameKey));
  const usedKeys = new Set([
    ...classmateKeys,
    ...entries.map(({ student }) => getNameKey(student)),
  ]);
  const lastNumberByNameKey = new Map<string, number>();
  const firstNameByKey = new Map<string, string>();
  for (const { line, student } of entries.filter(({ isNamesake }) => isNamesake)) {
    const nameKey = getNameKey(student);
    // A classmate who already has the name counts as the first.
    let number = lastNumberByNameKey.get(nameKey) ?? Number(classmateKeys.has(nameKey));
    let firstName: string;
    do {
      number += 1;
      firstName = `${student.firstName} ${number}`;
    } while (usedKeys.has(getNameKey({ ...student, firstName })));
    lastNumberByNameKey.set(nameKey, number);
    firstNameByKey.set(line.key, firstName);
  }
  return firstNameByKey;
}

export interface HistoryProposal<EarlierStudent> {
  entry: ImportEntry;
  candidates: EarlierStudent[];
  /** The only candidate, if no other imported student has that candidate too. */
  defaultCandidate?: EarlierStudent;
}

/** Proposes earlier students for the new students of `entries`, from their latest school year. */
export function proposeEarlierStudents<
  EarlierStudent extends RosterIdentity & { schoolYear: string },
>(
  entries: readonly ImportEntry[],
  earlierStudents: readonly EarlierStudent[],
): HistoryProposal<EarlierStudent>[] {
  if (earlierStudents.length === 0) return [];
  const newEntries = entries.filter(({ status }) => status === 'new');
  const matchesByName = matchEarlierStudents(
    newEntries.map(({ student }) => student),
    earlierStudents,
  );
  // A namesake who was renamed in the preview still matches under the name in the list.
  const matchesByLine = matchEarlierStudents(
    newEntries.map(({ line }) => line),
    earlierStudents,
  );
  const proposals = newEntries.flatMap((entry, index) => {
    const matches = [...new Set([matchesByName[index] ?? [], matchesByLine[index] ?? []].flat())];
    const latestYear = matches
      .map(({ schoolYear }) => schoolYear)
      .sort()
      .at(-1);
    const candidates = matches.filter(({ schoolYear }) => schoolYear === latestYear);
    return candidates.length > 0 ? [{ entry, candidates }] : [];
  });
  const proposalCounts = new Map<EarlierStudent, number>();
  for (const candidate of proposals.flatMap(({ candidates }) => candidates)) {
    proposalCounts.set(candidate, (proposalCounts.get(candidate) ?? 0) + 1);
  }
  return proposals.map(({ entry, candidates }) => ({
    entry,
    candidates,
    defaultCandidate: candidates.find(
      (candidate) => candidates.length === 1 && proposalCounts.get(candidate) === 1,
    ),
  }));
}

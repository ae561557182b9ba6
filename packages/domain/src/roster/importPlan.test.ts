import { describe, expect, test } from 'vitest';
import type { ClassMembers } from '../classes/studentCopy';
import {
  assignImportIds,
  numberNamesakes,
  planClassImport,
  proposeEarlierStudents,
} from './importPlan';
import { readRosterText } from './readText';
import { detectRosterSheets, readRosterSheets } from './sheets';

const classId = '7c0e6a52-3f0b-4c53-9a55-0d6f4c1f9a10';
const EMPTY_CLASS: ClassMembers = { classId, students: [], deletedStudents: [] };

function planImport(text: string, members = EMPTY_CLASS, excludedKeys: string[] = []) {
  const { lines } = readRosterSheets(detectRosterSheets([readRosterText(text)]));
  return planClassImport(lines, { edits: new Map(), excludedKeys: new Set(excludedKeys) }, members);
}

/** Returns the class after importing `text` and giving its students `firstNames`. */
function importClass(text: string, firstNames: string[] = []): ClassMembers {
  const students = assignImportIds(planImport(text), EMPTY_CLASS).map(({ id, student }, index) => ({
    ...student,
    id,
    classId,
    firstName: firstNames[index] ?? student.firstName,
    ability: 3,
    updatedAt: '2026-09-01T08:00:00.000Z',
    deleted: false,
  }));
  return { ...EMPTY_CLASS, students };
}

function getStatuses(text: string, members: ClassMembers) {
  return planImport(text, members).map(({ status }) => status);
}

describe('planClassImport', () => {
  test('finds only the new students of a list that is imported again', () => {
    const members = importClass('Léa Martin');
    expect(getStatuses('Hugo Petit\nLéa Martin', members)).toEqual(['new', 'existing']);
  });

  test('recognizes namesakes under any new name', () => {
    const text = 'Léa Martin\nLéa Moreau';
    expect(getStatuses(text, importClass(text, ['Lili', 'Lou']))).toEqual(['existing', 'existing']);
  });

  test('recognizes namesakes who were typed in with a suffix', () => {
    const members = importClass('Ana Martin\nEva Moreau', ['Léa', 'Léa (6e A)']);
    expect(getStatuses('Léa Martin\nLéa Moreau', members)).toEqual(['existing', 'existing']);
  });

  test('does not take a compound first name for a renamed student', () => {
    expect(getStatuses('Marie Noël', importClass('NAUD Marie Lou'))).toEqual(['new']);
  });

  test('tells a third namesake from two renamed ones by birth year', () => {
    const members = importClass('Léa Martin;2014\nLéa Moreau;2013', ['Lili', 'Lou']);
    const statuses = getStatuses('Léa Marchal;2012\nLéa Martin;2014\nLéa Moreau;2013', members);
    expect(statuses).toEqual(['new', 'existing', 'existing']);
  });

  test('flags a new student who would display like a classmate', () => {
    const entries = planImport('Léa Martin\nLéa Moreau', importClass('Léa Martin'));
    expect(entries.map(({ isNamesake }) => isNamesake)).toEqual([false, true]);
  });

  test('flags no namesake once one of the two is left out', () => {
    const entries = planImport('Léa Martin\nLéa Moreau', EMPTY_CLASS, ['0:1']);
    expect(entries.map(({ isNamesake }) => isNamesake)).toEqual([false, false]);
  });
});

test('assignImportIds never reuses the id of a deleted student', () => {
  const members = { ...EMPTY_CLASS, deletedStudents: importClass('Léa Martin').students };
  const [entry] = assignImportIds(planImport('Léa Martin', members), members);
  expect(entry?.id).not.toBe(members.deletedStudents[0]?.id);
});

test('numberNamesakes skips the numbers that classmates have', () => {
  const members = importClass('Léa Martin\nLéa Moreau', ['Léa', 'Léa 2']);
  const entries = planImport('Léa Martin\nLéa Moreau\nLéa Marchal', members);
  expect([...numberNamesakes(entries, members.students).values()]).toEqual(['Léa 3']);
});

describe('proposeEarlierStudents', () => {
  const lastYear = { firstName: 'Léa', lastInitial: 'M', schoolYear: '2025–26' };

  test('proposes the latest school year only', () => {
    const earlierStudents = [{ ...lastYear, schoolYear: '2024–25' }, lastYear];
    expect(proposeEarlierStudents(planImport('Léa Martin'), earlierStudents)).toMatchObject([
      { candidates: [lastYear], defaultCandidate: lastYear },
    ]);
  });

  test('has no default when two students match the same earlier one', () => {
    const proposals = proposeEarlierStudents(planImport('Léa Martin\nLéa Moreau'), [lastYear]);
    expect(proposals.map(({ defaultCandidate }) => defaultCandidate)).toEqual([
      undefined,
      undefined,
    ]);
  });
});

import { describe, expect, test } from 'vitest';
import { formatStudentName } from '../classes/studentName';
import { listNameReadings } from './names';
import { readRosterText } from './readText';
import { detectRosterSheets, readRosterSheets, swapSheetNames, type RosterSheet } from './sheets';

function detectSheet(text: string, sheetName: string | null = null) {
  return detectRosterSheets([{ ...readRosterText(text), sheetName }])[0]!;
}

function readNames(sheet: RosterSheet) {
  return readRosterSheets([sheet]).lines.map(formatStudentName);
}

describe('readRosterSheets', () => {
  test('names the classes after the sheets when several hold students', () => {
    const sheets = [detectSheet('Léa Martin', '6A'), detectSheet('Hugo Petit', '6B')];
    expect(readRosterSheets(sheets).lines.map((line) => line.classLabel)).toEqual(['6A', '6B']);
  });

  test('does not name the class after the only sheet that holds students', () => {
    const sheets = [detectSheet('Léa Martin', 'Sheet1'), detectSheet('2027', 'Notes')];
    expect(readRosterSheets(sheets).lines).toMatchObject([{ classLabel: null }]);
  });

  test('applies the student limit to all sheets together', () => {
    const sheet = detectSheet('Léa Martin\n'.repeat(1001));
    expect(() => readRosterSheets([sheet, sheet])).toThrow(/tooManyStudents/);
  });

  test('reports a skipped line with its text', () => {
    expect(readRosterSheets([detectSheet('Léa Martin\nTotal : 1')]).notices).toEqual([
      { sheetName: null, lineNumber: 2, cause: 'notAName', text: 'Total : 1' },
    ]);
  });

  test('flags only the long names that nothing splits', () => {
    const { lines } = readRosterSheets([detectSheet('Ana Garcia Lopez\nDIAZ Marie Lou\nLéa Roy')]);
    expect(lines.map((line) => line.isNameAmbiguous)).toEqual([true, false, false]);
  });

  test.each([
    ['firstLast', 'Ana Garcia Lopez', 'Ana G.'],
    ['firstLast', 'Jean Pierre Ruiz Diaz', 'Jean Pierre R.'],
    ['lastFirst', 'Garcia Lopez Ximena', 'Ximena G.'],
  ] as const)('keeps only an initial of two last names: %s, %s', (nameOrder, name, expected) => {
    const { grid, mapping } = detectSheet(name);
    expect(readNames({ grid, mapping: { ...mapping, nameOrder } })).toEqual([expected]);
  });

  test('keeps several first names when the mapping says so', () => {
    const { grid, mapping } = detectSheet('Mary Kate Olsen\nLéa Martin');
    const names = readNames({ grid, mapping: { ...mapping, hasSingleLastNames: true } });
    expect(names).toEqual(['Mary Kate O.', 'Léa M.']);
  });
});

describe('swapSheetNames', () => {
  test('keeps the marked names of a list that has unmarked ones', () => {
    const sheet = swapSheetNames(detectSheet('Léa Martin\nMOREAU Hugo'));
    expect(readNames(sheet)).toEqual(['Martin L.', 'Hugo M.']);
  });

  test('exchanges the names of a list in which all are marked', () => {
    const sheet = swapSheetNames(detectSheet('HUGO Moreau\nLÉA Martin'));
    expect(readNames(sheet)).toEqual(['Hugo M.', 'Léa M.']);
  });

  test('is its own inverse', () => {
    const sheet = detectSheet('HUGO Moreau\nLÉA Martin');
    expect(readNames(swapSheetNames(swapSheetNames(sheet)))).toEqual(readNames(sheet));
  });
});

test('listNameReadings splits a name at every word, in both orders', () => {
  expect(listNameReadings('Ana Garcia Lopez').map(formatStudentName)).toEqual([
    'Ana G.',
    'Ana Garcia L.',
    'Garcia Lopez A.',
    'Lopez A.',
  ]);
});

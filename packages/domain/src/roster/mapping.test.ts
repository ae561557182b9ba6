import { expect, it } from 'vitest';
import {
  assignRosterColumn,
  detectRosterMapping,
  extractRoster,
  readRosterText,
  swapRosterNames,
} from '.';

const mapping = detectRosterMapping(readRosterText('Nom;Prénom;Note;Sexe\nRoche;Lina;12;F'));

it('detects the header row and the field of each column', () => {
  expect(mapping).toMatchObject({
    headerRowIndex: 0,
    fields: ['lastName', 'firstName', null, 'sex'],
  });
});

it.each(['Nom;Prénom\nTimo;Vidal', 'Vidal Timo'])('swaps the names of %j', (text) => {
  const grid = readRosterText(text);
  const { students } = extractRoster(grid, swapRosterNames(detectRosterMapping(grid)));
  expect(students).toMatchObject([{ firstName: 'Timo', lastInitial: 'V' }]);
});

it('exchanges the fields of two columns when one takes the field of the other', () => {
  expect(assignRosterColumn(mapping, 2, 'sex').fields).toEqual([
    'lastName',
    'firstName',
    'sex',
    null,
  ]);
});

it('ignores a column', () => {
  expect(assignRosterColumn(mapping, 3, null).fields).toEqual([
    'lastName',
    'firstName',
    null,
    null,
  ]);
});

it('replaces the separate name columns by a full-name column', () => {
  expect(assignRosterColumn(mapping, 2, 'fullName').fields).toEqual([
    null,
    null,
    'fullName',
    'sex',
  ]);
});

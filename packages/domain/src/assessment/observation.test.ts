import { expect, test } from 'vitest';
import {
  buildObservationCells,
  buildObservationPayload,
  calculateObservationScore,
  getMarkValue,
  setMark,
} from './observation';

const passing = { id: 'a', label: 'Passing' };
const defence = { id: 'b', label: 'Defence' };
const marks = setMark(setMark([], passing, 3), defence, 0);

test('a mark of 0 differs from an unobserved criterion', () => {
  expect([getMarkValue(marks, 'b'), getMarkValue(marks, 'c')]).toEqual([0, null]);
});

test('a null value removes the mark', () => {
  expect(setMark(marks, defence, null)).toEqual([{ criterionId: 'a', label: 'Passing', value: 3 }]);
});

test('marks follow their criterion through a rename and a reorder', () => {
  const criteria = [defence, { ...passing, label: 'Long pass' }];
  expect(buildObservationPayload({ mode: 'star', criteria }, marks)?.marks).toEqual([
    { criterionId: 'b', label: 'Defence', value: 0 },
    { criterionId: 'a', label: 'Long pass', value: 3 },
  ]);
});

test('there is no payload once every marked criterion is removed', () => {
  const criteria = [{ id: 'c', label: 'Passing' }];
  expect(buildObservationPayload({ mode: 'star', criteria }, marks)).toBeNull();
});

test.each([
  ['star', 1.5],
  ['quick', 1.5],
  ['multi', 3],
] as const)('the score of marks 3 and 0 in %s mode is %d', (mode, expected) => {
  expect(calculateObservationScore({ mode, marks })).toBe(expected);
});

test('cells follow the order of the criteria', () => {
  const criteria = [defence, { id: 'c', label: 'Effort' }, passing];
  const results = [{ studentId: 's', payload: { mode: 'star' as const, marks } }];
  expect(buildObservationCells({ mode: 'star', criteria }, results)).toEqual({ s: [0, null, 3] });
});

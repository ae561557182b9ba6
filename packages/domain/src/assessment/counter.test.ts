import { expect, test } from 'vitest';
import {
  adjustCount,
  alignCounts,
  buildCounterPayload,
  getCount,
  MAX_COUNTER_VALUE,
} from './counter';

const passes = { id: 'a', label: 'Passes' };
const shots = { id: 'b', label: 'Shots' };
const counts = adjustCount(alignCounts([passes, shots], []), 'a', 2);

test('a count never goes below zero', () => {
  expect(getCount(adjustCount(counts, 'b', -1), 'b')).toBe(0);
});

test('a count stops at the maximum', () => {
  expect(getCount(adjustCount(counts, 'a', MAX_COUNTER_VALUE), 'a')).toBe(MAX_COUNTER_VALUE);
});

test('counts follow their counter through a rename and a reorder', () => {
  expect(alignCounts([shots, { ...passes, label: 'Assists' }], counts)).toEqual([
    { counterId: 'b', label: 'Shots', value: 0 },
    { counterId: 'a', label: 'Assists', value: 2 },
  ]);
});

test("getCount sums several students' counts", () => {
  expect(getCount([...counts, ...counts], 'a')).toBe(4);
});

test('there is no payload when every value is 0', () => {
  expect(buildCounterPayload(adjustCount(counts, 'a', -2))).toBeNull();
});

import { expect, test } from 'vitest';
import { findBestAttempt, rankScores, setAttempt } from './scores';

test.each([
  ['higher', 12.9],
  ['lower', 0],
] as const)('the best attempt when %s is better is %d', (direction, expected) => {
  expect(findBestAttempt([12.4, null, 12.9, 0], direction)).toBe(expected);
});

test('there is no best attempt without a value', () => {
  expect(findBestAttempt([null], 'higher')).toBeNull();
});

test('setAttempt fills skipped attempts with null', () => {
  expect(setAttempt([4], 2, 5)).toEqual([4, null, 5]);
});

test('equal scores share a rank and the next rank is skipped', () => {
  const ranking = rankScores([3, 5, 1, 3], (value) => value, 'higher');
  expect(ranking.map(({ item, rank }) => [item, rank])).toEqual([
    [5, 1],
    [3, 2],
    [3, 2],
    [1, 4],
  ]);
});

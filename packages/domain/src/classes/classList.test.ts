import { expect, test } from 'vitest';
import { getClassInitials, groupClassesByYear } from './classList';

test('the latest school year comes first', () => {
  const groups = groupClassesByYear([
    { name: '5e B', schoolYear: '2025–26' },
    { name: '4e B', schoolYear: '2026–27' },
  ]);
  expect(groups.map((group) => group.schoolYear)).toEqual(['2026–27', '2025–26']);
});

test('numbers in class names sort numerically', () => {
  const [group] = groupClassesByYear(['10A', '9A'].map((name) => ({ name, schoolYear: '' })));
  expect(group?.classes.map((row) => row.name)).toEqual(['9A', '10A']);
});

test.each([
  ['5e B', '5B'],
  ['6ème A', '6A'],
  ['2nde 4', '24'],
  ['8b', '8B'],
  ['Year 10', 'Y10'],
  ['Section sportive handball filles', 'SSH'],
  ['⚽', '⚽'],
])('the initials of %s are %s', (className, expected) => {
  expect(getClassInitials(className)).toBe(expected);
});

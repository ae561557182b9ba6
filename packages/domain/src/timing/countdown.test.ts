import { expect, test } from 'vitest';
import { buildCountdownBeeps, isValidCountdown } from './countdown';

test('30 s of work and 15 s of rest, twice, gives four phase beeps and ends at 90 s', () => {
  expect(buildCountdownBeeps({ workS: 30, restS: 15, rounds: 2 })).toEqual([
    { offsetS: 0, kind: 'work' },
    { offsetS: 30, kind: 'rest' },
    { offsetS: 45, kind: 'work' },
    { offsetS: 75, kind: 'rest' },
    { offsetS: 90, kind: 'end' },
  ]);
});

test('a rest of 0 s has no beep', () => {
  const beeps = buildCountdownBeeps({ workS: 60, restS: 0, rounds: 2 });
  expect(beeps.map(({ kind }) => kind)).toEqual(['work', 'work', 'end']);
});

test.each([
  [{ workS: 7200, restS: 0, rounds: 1 }, true],
  [{ workS: 7200, restS: 1, rounds: 1 }, false],
  [{ workS: 0, restS: 15, rounds: 2 }, false],
  [{ workS: 30, restS: 15, rounds: 0 }, false],
  [{ workS: 5, restS: 0, rounds: 100 }, false],
])('isValidCountdown(%o) is %s', (countdown, expected) => {
  expect(isValidCountdown(countdown)).toBe(expected);
});

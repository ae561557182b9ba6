import { expect, test } from 'vitest';
import { formatDuration } from './duration';

test.each([
  [65.3, { fractionDigits: 1 }, '1:05.3'],
  [119.6, {}, '2:00'],
  [518, { padMinutes: true }, '08:38'],
  [3725, {}, '1:02:05'],
])('formatDuration(%d, %o) is %s', (durationS, format, expected) => {
  expect(formatDuration(durationS, format)).toBe(expected);
});

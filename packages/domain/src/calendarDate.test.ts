import { expect, test } from 'vitest';
import { addCalendarDays, getSchoolYear, toCalendarDate } from './calendarDate';

test('toCalendarDate uses the local date until midnight', () => {
  expect(toCalendarDate(new Date(2027, 0, 11, 23, 59))).toBe('2027-01-11');
});

test('addCalendarDays crosses a year boundary', () => {
  expect(addCalendarDays('2027-01-01', -1)).toBe('2026-12-31');
});

test.each([
  ['2027-07-31', '2026–27'],
  ['2027-08-01', '2027–28'],
])('getSchoolYear(%s) is %s', (date, expected) => {
  expect(getSchoolYear(date)).toBe(expected);
});

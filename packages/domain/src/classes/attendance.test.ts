import type { ExemptionRow } from '@chalkline/api';
import { expect, test } from 'vitest';
import { getAttendance } from './attendance';

const excusal = { fromDate: '2027-01-11', toDate: '2027-01-22' } as ExemptionRow;
const absence = { fromDate: '2027-01-12', toDate: '2027-01-12', kind: 'absent' } as ExemptionRow;

test.each([
  ['2027-01-10', 'present'],
  ['2027-01-11', 'excused'],
  ['2027-01-22', 'excused'],
  ['2027-01-23', 'present'],
])('an exemption range is inclusive: %s is %s', (date, expected) => {
  expect(getAttendance([excusal], date).status).toBe(expected);
});

test('an exemption of kind absent gives the absent status', () => {
  expect(getAttendance([absence], '2027-01-12').status).toBe('absent');
});

test('an excusal takes precedence over an absence', () => {
  expect(getAttendance([absence, excusal], '2027-01-12').status).toBe('excused');
});

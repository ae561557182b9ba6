import { describe, expect, test } from 'vitest';
import { groupExcusals, subtractDateRange } from './exemptions';

const buildRange = (fromDate: string, toDate = fromDate) => ({ fromDate, toDate });

describe('subtractDateRange', () => {
  const range = buildRange('2027-01-25', '2027-02-05');

  test('a day in the middle splits the range', () => {
    expect(subtractDateRange(range, buildRange('2027-02-01'))).toEqual([
      buildRange('2027-01-25', '2027-01-31'),
      buildRange('2027-02-02', '2027-02-05'),
    ]);
  });

  test('removing the end keeps the earlier days', () => {
    expect(subtractDateRange(range, buildRange('2027-01-26', '2027-02-05'))).toEqual([
      buildRange('2027-01-25'),
    ]);
  });

  test('removing the first day keeps the later days', () => {
    expect(subtractDateRange(range, buildRange('2027-01-25'))).toEqual([
      buildRange('2027-01-26', '2027-02-05'),
    ]);
  });

  test('removing every day leaves nothing', () => {
    expect(subtractDateRange(range, range)).toEqual([]);
  });

  test('a disjoint range removes nothing', () => {
    expect(subtractDateRange(range, buildRange('2027-03-01'))).toEqual([range]);
  });
});

describe('groupExcusals', () => {
  const buildExemption = (id: string, fromDate: string, toDate: string) => ({
    id,
    studentId: 'student',
    updatedAt: '',
    deleted: false,
    fromDate,
    toDate,
  });

  test('the first and the last day both count as current', () => {
    const exemptions = [
      buildExemption('ended', '2027-01-01', '2027-01-10'),
      buildExemption('ends', '2027-01-01', '2027-01-11'),
      buildExemption('starts', '2027-01-11', '2027-01-20'),
      buildExemption('later', '2027-01-12', '2027-01-20'),
    ];
    expect(groupExcusals(exemptions, '2027-01-11')).toMatchObject({
      past: [{ id: 'ended' }],
      current: [{ id: 'ends' }, { id: 'starts' }],
      upcoming: [{ id: 'later' }],
    });
  });

  test('an absence is in no group', () => {
    const absence = { ...buildExemption('a', '2027-01-11', '2027-01-11'), kind: 'absent' as const };
    expect(groupExcusals([absence], '2027-01-11').current).toEqual([]);
  });
});

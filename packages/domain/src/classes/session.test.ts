import { expect, test } from 'vitest';
import { findOpenSession, suggestActivities } from './session';

const buildSession = (date: string, activity = '') => ({
  id: date,
  classId: 'class',
  date,
  activity,
  startedAt: `${date}T09:00:00.000Z`,
  updatedAt: '',
  deleted: false,
});

test('a session left open on an earlier date is not open', () => {
  expect(findOpenSession([buildSession('2027-01-10')], '2027-01-11')).toBeUndefined();
});

test('the latest activity is suggested first', () => {
  const sessions = [buildSession('2027-01-04', 'Rugby'), buildSession('2027-01-11', 'Dance')];
  expect(suggestActivities(sessions, ['Swimming'])).toEqual(['Dance', 'Rugby', 'Swimming']);
});

test('an activity is suggested once, whatever its case', () => {
  expect(suggestActivities([buildSession('2027-01-04', 'rugby')], ['Rugby'])).toEqual(['rugby']);
});

test('a session without an activity suggests nothing', () => {
  expect(suggestActivities([buildSession('2027-01-04')], [])).toEqual([]);
});

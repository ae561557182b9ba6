import { expect, test } from 'vitest';
import { endTimer, getElapsedMs, pauseTimer, startTimer } from './timerState';

const paused = pauseTimer(startTimer(1_000), 6_000);

test('elapsed time is negative during a lead-in', () => {
  expect(getElapsedMs(startTimer(3_000), 0)).toBe(-3_000);
});

test('a paused timer does not advance', () => {
  expect(getElapsedMs(paused, 60_000)).toBe(5_000);
});

test('a timer ended during a pause excludes the pause', () => {
  expect(getElapsedMs(endTimer(paused, 60_000), 90_000)).toBe(5_000);
});

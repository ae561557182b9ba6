import { expect, test } from 'vitest';
import type { ResultOf } from '../results';
import {
  buildBeepSchedule,
  buildProgressivePayload,
  buildTimedRunPayload,
  calculateMasChange,
  calculateProgressiveMas,
  isPlausibleMas,
  type ProgressiveProtocol,
} from './speedTest';

test.each([
  ['prog2', 1, 9],
  ['prog2', 6, 54],
  ['prog2', 7, 62.824],
  ['prog2', 25, 208.421],
  ['prog2', 50, 384.545],
  ['prog2', 100, 680],
  ['prog1', 1, 22.5],
  ['prog1', 5, 112.5],
  ['prog1', 6, 133.333],
  ['prog1', 12, 252],
  ['prog1', 50, 822.857],
] as const)('%s sounds marker %i at %f s', (protocol, markerNumber, expectedS) => {
  const markers = buildBeepSchedule(protocol).filter(({ kind }) => kind === 'marker');
  expect(markers[markerNumber - 1]!.offsetS).toBeCloseTo(expectedS, 3);
});

test.each([
  ['prog1', 2160],
  ['prog2', 2100],
  ['run12', 720],
  ['run6', 360],
] as const)('%s ends at %i s', (protocol, offsetS) => {
  expect(buildBeepSchedule(protocol).at(-1)).toEqual({ offsetS, kind: 'end' });
});

test.each(['prog1', 'prog2'] as const)('the beeps of %s are in order', (protocol) => {
  const offsets = buildBeepSchedule(protocol).map(({ offsetS }) => offsetS);
  expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
});

test.each([
  ['prog1', -2, null],
  ['prog1', 119.9, null],
  ['prog1', 120, 8],
  ['prog1', 179.9, 8],
  ['prog1', 180, 8.5],
  ['prog1', 2159, 24.5],
  ['prog1', 9000, 25],
  ['prog2', 59.9, null],
  ['prog2', 479.9, 11],
  ['prog2', 480, 11.5],
  ['prog2', 539.9, 11.5],
  ['prog2', 2100, 25],
] as const)('a stop in %s at %f s gives a MAS of %s', (protocol, elapsedS, expected) => {
  expect(calculateProgressiveMas(protocol, elapsedS)).toBe(expected);
});

test('a half stage does not count as a completed stage', () => {
  expect(buildProgressivePayload('prog1', 9.5).stage).toBe(2);
});

test.each([
  ['run12', 2400, 12, 42],
  ['run6', 1700, 17, 59.5],
] as const)('%s over %i m gives MAS %f and VO₂max %f', (protocol, distanceM, masKmh, vo2max) => {
  expect(buildTimedRunPayload(protocol, distanceM)).toEqual({
    protocol,
    distanceM,
    masKmh,
    vo2max,
  });
});

test.each([240, 24_000])('%i m in 12 minutes is implausible', (distanceM) => {
  expect(isPlausibleMas(buildTimedRunPayload('run12', distanceM).masKmh)).toBe(false);
});

const buildResult = (createdAt: string, protocol: ProgressiveProtocol, masKmh: number) =>
  ({
    id: createdAt,
    tool: 'mas',
    createdAt,
    payload: buildProgressivePayload(protocol, masKmh),
  }) as ResultOf<'mas'>;

test('the change is measured from the preceding test of the same protocol', () => {
  const result = buildResult('2026-12-01', 'prog2', 12);
  const history = [
    buildResult('2027-01-01', 'prog2', 14),
    result,
    buildResult('2026-11-01', 'prog1', 9),
    buildResult('2026-10-01', 'prog2', 11.5),
    buildResult('2026-09-01', 'prog2', 10),
  ];
  expect(calculateMasChange(result, history)).toBe(0.5);
});

test('a first test has no change', () => {
  const result = buildResult('2026-12-01', 'prog2', 12);
  expect(calculateMasChange(result, [result])).toBeNull();
});

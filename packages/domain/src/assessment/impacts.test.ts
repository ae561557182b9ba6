import { expect, test } from 'vitest';
import {
  calculateAccuracy,
  COURT_BOUNDS,
  createImpact,
  createZoneImpact,
  IMPACT_ZONES,
} from './impacts';

test.each([
  [0.5, 0.2, 'baseline', true],
  [0.5, 0.5, 'middle', true],
  [0.5, 0.8, 'net', true],
  [0.5, 0.05, 'baseline', false],
  [0.05, 0.5, 'middle', false],
  [0.95, 0.8, 'net', false],
  [0.5, 0.95, 'net', false],
])('the point (%d, %d) has zone=%s and isIn=%s', (x, y, zone, isIn) => {
  expect(createImpact(x, y)).toMatchObject({ zone, isIn });
});

test('a point on a line is in', () => {
  expect(createImpact(COURT_BOUNDS.left, COURT_BOUNDS.top).isIn).toBe(true);
});

test('a point outside the diagram is clamped to its edge', () => {
  expect(createImpact(-0.2, 1.1)).toMatchObject({ x: 0, y: 1 });
});

test.each(IMPACT_ZONES)('createZoneImpact places both outcomes in zone %s', (zone) => {
  expect([createZoneImpact(zone, true), createZoneImpact(zone, false)]).toMatchObject([
    { zone, isIn: true },
    { zone, isIn: false },
  ]);
});

const impacts = [true, true, false].map((isIn) => createZoneImpact('net', isIn));

test('accuracy counts the shots of one zone', () => {
  expect(calculateAccuracy([...impacts, createZoneImpact('middle', false)], 'net')).toEqual({
    inCount: 2,
    shotCount: 3,
    percent: 67,
  });
});

test('a zone without a shot has no percentage', () => {
  expect(calculateAccuracy(impacts, 'baseline').percent).toBeNull();
});

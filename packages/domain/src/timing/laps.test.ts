import { describe, expect, test } from 'vitest';
import {
  analyzeLap,
  appendLap,
  buildMasMarkers,
  calculateLapTargetS,
  groupByMas,
  removeLap,
  setLapTime,
  splitLap,
  summarizeLaps,
} from './laps';

const pace = { lapDistanceM: 400, masKmh: 12, masPercent: 100 };

describe('calculateLapTargetS', () => {
  test('400 m at 100% of a MAS of 12 takes 120 s', () => {
    expect(calculateLapTargetS(pace)).toBe(120);
  });

  test.each([
    [60, 120],
    [70, 103],
    [80, 90],
    [90, 80],
    [100, 72],
    [110, 65],
  ])('200 m at %i percent of a MAS of 10 takes %i s', (masPercent, expectedS) => {
    const targetS = calculateLapTargetS({ lapDistanceM: 200, masKmh: 10, masPercent });
    expect(Math.round(targetS)).toBe(expectedS);
  });

  test.each([0, -1, Number.NaN])('rejects masKmh=%d', (masKmh) => {
    expect(() => calculateLapTargetS({ ...pace, masKmh })).toThrow(RangeError);
  });
});

describe('analyzeLap', () => {
  test.each([
    [107.99, 'offTarget'],
    [108, 'nearTarget'],
    [113.99, 'nearTarget'],
    [114, 'onTarget'],
    [126, 'onTarget'],
    [126.01, 'nearTarget'],
    [132, 'nearTarget'],
    [132.01, 'offTarget'],
  ])('rates %d s against 120 s as %s', (timeS, rating) => {
    expect(analyzeLap(pace, timeS).comparison?.rating).toBe(rating);
  });

  test('a slow lap has a positive difference and a lower percentage of MAS', () => {
    expect(analyzeLap(pace, 150).comparison).toMatchObject({
      differenceS: 30,
      achievedMasPercent: 80,
    });
  });

  test('a student without a MAS has a speed and no comparison', () => {
    expect(analyzeLap({ ...pace, masKmh: null }, 144)).toEqual({
      timeS: 144,
      speedKmh: 10,
      comparison: null,
    });
  });
});

describe('appendLap', () => {
  test('measures from the end of the previous lap', () => {
    expect(appendLap({ ...pace, lapTimesS: [118.4] }, 240.5)?.lapTimesS).toEqual([118.4, 122.1]);
  });

  test('measures from a staggered start', () => {
    expect(appendLap({ ...pace, startOffsetS: 30, lapTimesS: [] }, 150)?.lapTimesS).toEqual([120]);
  });

  test('ignores a double tap', () => {
    expect(appendLap({ ...pace, lapTimesS: [120] }, 122.9)).toBeNull();
  });
});

describe('corrections', () => {
  test('splitLap halves a lap and keeps the total', () => {
    expect(splitLap([120, 240.01], 1)).toEqual([120, 120.01, 120]);
  });

  test('removeLap adds the lap to the next one', () => {
    expect(removeLap([120, 20, 100], 1)).toEqual([120, 120]);
  });

  test('removeLap drops the last lap', () => {
    expect(removeLap([120, 20], 1)).toEqual([120]);
  });

  test('setLapTime moves the difference to the next lap', () => {
    expect(setLapTime([130, 110, 121], 0, 120)).toEqual([120, 120, 121]);
  });
});

test('summarizeLaps totals the run and counts the laps on target', () => {
  expect(summarizeLaps({ ...pace, lapTimesS: [120, 125, 145] })).toMatchObject({
    totalS: 390,
    distanceM: 1200,
    onTargetCount: 2,
    meanLap: { timeS: 130 },
  });
});

test.each([
  [[100], [90, 100, 110]],
  [
    [84, 103],
    [80, 90, 100, 110],
  ],
  [
    [45, 100],
    [40, 60, 80, 100, 120],
  ],
  [
    [90, 3900],
    [0, 1000, 2000, 3000, 4000],
  ],
])('buildMasMarkers encloses %j with %j', (masPercents, expectedMarkers) => {
  expect(buildMasMarkers(masPercents)).toEqual(expectedMarkers);
});

test('groupByMas lists the fastest group first and students without a MAS last', () => {
  const groups = groupByMas([null, 10, 12.5, 10].map((masKmh) => ({ masKmh })));
  expect(groups.map((group) => [group.masKmh, group.students.length])).toEqual([
    [12.5, 1],
    [10, 2],
    [null, 1],
  ]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSeededRandom, PROPERTY_OPTIONS } from '../../dev/seededRandom';
import { drawGroups, drawStudent, shuffleItems } from './draw';

const buildIds = (count: number) => Array.from({ length: count }, (_, index) => `s${index}`);

function expectUniform(drawOutcome: () => string, outcomeCount: number) {
  const countByOutcome = new Map<string, number>();
  for (let index = 0; index < outcomeCount * 5000; index++) {
    const outcome = drawOutcome();
    countByOutcome.set(outcome, (countByOutcome.get(outcome) ?? 0) + 1);
  }
  expect(countByOutcome.size).toBe(outcomeCount);
  // Four standard deviations of a count whose mean is 5,000.
  for (const count of countByOutcome.values()) expect(Math.abs(count - 5000)).toBeLessThan(280);
}

test('every order of a shuffle is equally likely', () => {
  const random = createSeededRandom(1);
  expectUniform(() => shuffleItems(buildIds(4), random).join(), 24);
});

test('every student is equally likely to be drawn', () => {
  const random = createSeededRandom(2);
  expectUniform(() => drawStudent(buildIds(7), [], random).join(), 7);
});

test('no student repeats until all are drawn', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 40 }), fc.nat(), (count, seed) => {
      const random = createSeededRandom(seed);
      const ids = buildIds(count);
      const drawnIds = ids.reduce<string[]>((drawn) => drawStudent(ids, drawn, random), []);
      expect([...drawnIds].sort()).toEqual([...ids].sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test('a new cycle does not start with the last student drawn', () => {
  expect(drawStudent(['a', 'b'], ['b', 'a'], () => 0)).toEqual(['b']);
});

test('a single candidate is drawn again', () => {
  expect(drawStudent(['a'], ['a'])).toEqual(['a']);
});

test('a draw without candidates throws', () => {
  expect(() => drawStudent([], [])).toThrow(RangeError);
});

test('groups partition the students into sizes that differ by at most 1', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 20 }), fc.nat(20), fc.nat(), (count, extra, seed) => {
      const ids = buildIds(count + extra);
      const groups = drawGroups(ids, count, createSeededRandom(seed));
      const sizes = groups.map((group) => group.length);
      expect(groups).toHaveLength(count);
      expect(groups.flat().sort()).toEqual([...ids].sort());
      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    }),
    PROPERTY_OPTIONS,
  );
});

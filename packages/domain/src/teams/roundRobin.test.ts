import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PROPERTY_OPTIONS } from '../../dev/seededRandom';
import { findFreeCourt, listCourtMatches } from './courts';
import {
  buildRoundRobin,
  countMatches,
  findByeTeamIds,
  getMatchTeamIds,
  getPoolCountRange,
  scheduleMatches,
  suggestPoolCount,
  type Match,
} from './roundRobin';

const buildIds = (count: number, prefix = 't') =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}`);
const buildPools = (sizes: number[]) =>
  sizes.map((size, index) => ({ id: randomUUID(), teamIds: buildIds(size, `p${index}-`) }));
const hasDuplicates = (values: unknown[]) => new Set(values).size < values.length;

function assertForEveryTeamCount(check: (teamIds: string[]) => void) {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 20 }), (count) => check(buildIds(count))),
    PROPERTY_OPTIONS,
  );
}

function assertForEverySchedule(check: (matches: Match[], courtCount: number) => void) {
  const poolSizes = fc.array(fc.integer({ min: 2, max: 7 }), { minLength: 1, maxLength: 7 });
  fc.assert(
    fc.property(poolSizes, fc.integer({ min: 1, max: 10 }), (sizes, courtCount) =>
      check(scheduleMatches(buildPools(sizes), courtCount), courtCount),
    ),
    PROPERTY_OPTIONS,
  );
}

test('every pair plays exactly once', () => {
  assertForEveryTeamCount((teamIds) => {
    const pairs = buildRoundRobin(teamIds).map((pairing) => getMatchTeamIds(pairing).sort().join());
    expect(pairs).toHaveLength((teamIds.length * (teamIds.length - 1)) / 2);
    expect(hasDuplicates(pairs)).toBe(false);
  });
});

test('no team plays twice in a round', () => {
  assertForEveryTeamCount((teamIds) => {
    const appearances = buildRoundRobin(teamIds).flatMap((pairing) =>
      getMatchTeamIds(pairing).map((teamId) => `${pairing.round}:${teamId}`),
    );
    expect(hasDuplicates(appearances)).toBe(false);
  });
});

test('each team has one bye when the count is odd, and none otherwise', () => {
  assertForEveryTeamCount((teamIds) => {
    const pairings = buildRoundRobin(teamIds);
    const rounds = [...new Set(pairings.map((pairing) => pairing.round))];
    const byeIds = rounds.flatMap((round) => findByeTeamIds(teamIds, pairings, round));
    expect(byeIds.sort()).toEqual(teamIds.length % 2 === 1 ? [...teamIds].sort() : []);
  });
});

test('no team plays twice in a slot', () => {
  assertForEverySchedule((matches) => {
    const appearances = matches.flatMap((match) =>
      getMatchTeamIds(match).map((teamId) => `${match.slotNumber}:${teamId}`),
    );
    expect(hasDuplicates(appearances)).toBe(false);
  });
});

test('each match has an existing court to itself', () => {
  assertForEverySchedule((matches, courtCount) => {
    expect(hasDuplicates(matches.map((row) => `${row.slotNumber}:${row.courtNumber}`))).toBe(false);
    expect(Math.max(...matches.map((row) => row.courtNumber!))).toBeLessThanOrEqual(courtCount);
  });
});

test('with as many pools as courts, each pool keeps its court', () => {
  const pools = buildPools([5, 4, 4]);
  for (const match of scheduleMatches(pools, 3))
    expect(match.tournamentId).toBe(pools[match.courtNumber! - 1]!.id);
});

test('adding a team keeps the finished matches', () => {
  const [pool] = buildPools([4]);
  const [first] = scheduleMatches([pool!], 1);
  const finished: Match = { ...first!, status: 'done', homeScore: 2, awayScore: 1 };
  const matches = scheduleMatches([{ ...pool!, teamIds: [...pool!.teamIds, 'new'] }], 1, [
    finished,
  ]);
  expect(matches).toHaveLength(10);
  expect(matches).toContainEqual({ ...finished, round: expect.any(Number) });
});

test.each([
  [5, 2, 1],
  [30, 7, 7],
  [30, 2, 6],
  [8, 2, 2],
])('%d teams on %d courts are split into %d pools', (teamCount, courtCount, expected) => {
  expect(suggestPoolCount(teamCount, courtCount)).toBe(expected);
});

test('the match count of 30 teams in 7 pools is that of their schedule', () => {
  expect(countMatches(30, 7)).toBe(scheduleMatches(buildPools([5, 5, 4, 4, 4, 4, 4]), 7).length);
});

test('the suggested pool count is within the allowed range', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 60 }),
      fc.integer({ min: 1, max: 12 }),
      (count, courts) => {
        const { min, max } = getPoolCountRange(count);
        expect(suggestPoolCount(count, courts)).toBeGreaterThanOrEqual(min);
        expect(suggestPoolCount(count, courts)).toBeLessThanOrEqual(max);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a court skips the matches of an absent team', () => {
  const matches = scheduleMatches(buildPools([4]), 1);
  expect(listCourtMatches(matches, [matches[0]!.homeTeamId])).toEqual([matches[1]]);
});

test('a match whose court is busy takes the first free court', () => {
  const [first] = scheduleMatches(buildPools([4]), 3);
  expect(findFreeCourt([{ ...first!, status: 'live' }], 3, 1)).toBe(2);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PROPERTY_OPTIONS } from '../../dev/seededRandom';
import {
  calculateChallengeRanking,
  continueChallengeRanking,
  listChallengeTargets,
} from './challengeRanking';

const TEAM_IDS = [...'ABCDEFGH'];

/** The defender scores 1, so a `homeScore` of 0, 1 or 2 is a loss, a draw or a win. */
function buildChallenge(round: number, homeTeamId: string, awayTeamId: string, homeScore: number) {
  const status = 'done' as const;
  return { id: `m${round}`, round, homeTeamId, awayTeamId, homeScore, awayScore: 1, status };
}

test('in any sequence of challenges, a win swaps the two teams and nothing else moves', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...TEAM_IDS), fc.nat(1), fc.nat(2)), {
    maxLength: 40,
  });
  fc.assert(
    fc.property(steps, fc.subarray(TEAM_IDS), (sequence, absentIds) => {
      const challenges: ReturnType<typeof buildChallenge>[] = [];
      for (const [challengerId, targetIndex, score] of sequence) {
        const before = calculateChallengeRanking(TEAM_IDS, challenges);
        const defenderId = listChallengeTargets(before, challengerId, absentIds)[targetIndex];
        if (!defenderId) continue;
        challenges.push(buildChallenge(challenges.length + 1, challengerId, defenderId, score));
        const swaps = score === 2 ? { [challengerId]: defenderId, [defenderId]: challengerId } : {};
        expect(calculateChallengeRanking(TEAM_IDS, challenges)).toEqual(
          before.map((id) => swaps[id] ?? id),
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a team can challenge one or two ranks above', () => {
  expect(listChallengeTargets(TEAM_IDS, 'E', [])).toEqual(['C', 'D']);
});

test('absent teams are not counted as ranks', () => {
  expect(listChallengeTargets(TEAM_IDS, 'E', ['B', 'D'])).toEqual(['A', 'C']);
});

test('the leader has no target', () => {
  expect(listChallengeTargets(TEAM_IDS, 'A', [])).toEqual([]);
});

test('an absent team has no target', () => {
  expect(listChallengeTargets(TEAM_IDS, 'C', ['C'])).toEqual([]);
});

test('a win never moves the winner down after an earlier match is corrected', () => {
  const challenges = [buildChallenge(1, 'B', 'A', 0), buildChallenge(2, 'A', 'B', 2)];
  expect(calculateChallengeRanking(['A', 'B'], challenges)).toEqual(['A', 'B']);
});

test('a continued ranking keeps its order and adds newcomers at the bottom', () => {
  const buildTeams = (ids: string) => [...ids].map((id) => ({ studentIds: [id] }));
  expect(continueChallengeRanking(buildTeams('cxa'), buildTeams('abc'))).toEqual(buildTeams('cab'));
});

test('a team keeps its rank while most of its members remain', () => {
  const [newTeam, changedTeam] = [{ studentIds: [...'cxy'] }, { studentIds: [...'abz'] }];
  expect(continueChallengeRanking([{ studentIds: [...'abc'] }], [newTeam, changedTeam])).toEqual([
    changedTeam,
    newTeam,
  ]);
});

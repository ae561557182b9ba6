import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSeededRandom, PROPERTY_OPTIONS } from '../../dev/seededRandom';
import {
  addMember,
  buildTeams,
  equalizeTeamSizes,
  findExcludedPairs,
  optimizeTeams,
  swapMembers,
  type TeamMember,
} from './teams';

const buildStudents = (abilities: number[]): TeamMember[] =>
  abilities.map((ability, index) => ({ id: `s${index}`, ability }));
const getAbilities = (teams: TeamMember[][]) =>
  teams.map((team) => team.map((member) => member.ability));
const getSizes = (teams: unknown[][]) => teams.map((team) => team.length);
const getRange = (values: number[]) => Math.max(...values) - Math.min(...values);
const calculateGap = (teams: TeamMember[][]) =>
  getRange(getAbilities(teams).map((team) => team.reduce((a, b) => a + b) / team.length));

const classArbitrary = fc
  .record({
    abilities: fc.array(fc.integer({ min: 1, max: 5 }), {
      minLength: 8,
      maxLength: 40,
      size: 'max',
    }),
    teamCount: fc.integer({ min: 2, max: 8 }),
    mode: fc.constantFrom('similar', 'mixed'),
    seed: fc.nat(),
  })
  .map(({ abilities, teamCount, mode, seed }) => {
    const students = buildStudents(abilities);
    return { students, teams: buildTeams(students, teamCount, mode, createSeededRandom(seed)) };
  });

function assertForEveryClass(
  check: (input: { students: TeamMember[]; teams: TeamMember[][] }) => void,
) {
  fc.assert(fc.property(classArbitrary, check), PROPERTY_OPTIONS);
}

test('13 students make similar teams of 5, 4 and 4', () => {
  expect(getSizes(buildTeams(buildStudents(Array(13).fill(3)), 3, 'similar'))).toEqual([5, 4, 4]);
});

test('similar teams are distributed in snake order', () => {
  const teams = buildTeams(buildStudents([1, 2, 3, 4, 5]), 2, 'similar');
  expect(getAbilities(teams)).toEqual([
    [5, 2, 1],
    [4, 3],
  ]);
});

test('mixed teams hold close abilities', () => {
  const teams = buildTeams(buildStudents([1, 5, 2, 4, 3]), 2, 'mixed');
  expect(getAbilities(teams)).toEqual([
    [5, 4, 3],
    [2, 1],
  ]);
});

test('fewer students than teams throws', () => {
  expect(() => buildTeams(buildStudents([1, 2]), 3, 'similar')).toThrow(RangeError);
});

test('a rebuild varies students of equal ability only', () => {
  const students = buildStudents([1, 1, 1, 3, 3, 3, 5, 5, 5]);
  const random = createSeededRandom(1);
  const first = buildTeams(students, 3, 'similar', random);
  const second = buildTeams(students, 3, 'similar', random);
  expect(second).not.toEqual(first);
  expect(getAbilities(second)).toEqual(getAbilities(first));
});

test('team sizes differ by at most 1', () => {
  assertForEveryClass(({ teams }) => {
    expect(getRange(getSizes(teams))).toBeLessThanOrEqual(1);
  });
});

test('every student is in exactly one team, before and after optimization', () => {
  assertForEveryClass(({ students, teams }) => {
    const getIds = (members: TeamMember[]) => members.map((member) => member.id).sort();
    expect(getIds(teams.flat())).toEqual(getIds(students));
    expect(getIds(optimizeTeams(teams).flat())).toEqual(getIds(students));
  });
});

test('optimization keeps the team sizes', () => {
  assertForEveryClass(({ teams }) => {
    expect(getSizes(optimizeTeams(teams))).toEqual(getSizes(teams));
  });
});

test('no swap narrows the gap of optimized teams', () => {
  assertForEveryClass(({ students, teams }) => {
    const optimized = optimizeTeams(teams);
    const swapGaps = students.flatMap((first) =>
      students.map((second) => calculateGap(swapMembers(optimized, first, second))),
    );
    expect(Math.min(...swapGaps)).toBeCloseTo(calculateGap(optimized), 8);
  });
});

test.each([
  [13, 3, 0.16],
  [22, 4, 0.14],
  [28, 4, 0.11],
  [30, 8, 0.25],
])('over 2,000 classes of %d in %d teams, the mean gap is %d', (size, teamCount, expected) => {
  const random = createSeededRandom(size);
  const gaps = Array.from({ length: 2000 }, () => {
    const abilities = Array.from({ length: size }, () => 1 + Math.floor(random() * 5));
    return calculateGap(
      optimizeTeams(buildTeams(buildStudents(abilities), teamCount, 'similar', random)),
    );
  });
  const meanGap = gaps.reduce((a, b) => a + b) / gaps.length;
  expect(Math.abs(meanGap - expected)).toBeLessThan(0.015);
});

test('optimization separates an excluded pair even when the gap widens', () => {
  const teams = optimizeTeams([
    [
      { id: 'a', ability: 5, excludedTeammateIds: ['b'] },
      { id: 'b', ability: 1 },
    ],
    [
      { id: 'c', ability: 3 },
      { id: 'd', ability: 3 },
    ],
  ]);
  expect(teams.flatMap(findExcludedPairs)).toEqual([]);
});

test('balanceSexes spreads girls and boys', () => {
  const buildTeam = (sex: 'F' | 'M') => [1, 2, 3, 4].map((ability) => ({ ability, sex }));
  const teams = optimizeTeams([buildTeam('F'), buildTeam('M')], { balanceSexes: true });
  expect(teams.map((team) => team.filter(({ sex }) => sex === 'F').length)).toEqual([2, 2]);
});

test('optimization in mixed mode brings close abilities together', () => {
  const teams = optimizeTeams([buildStudents([5, 1]), buildStudents([5, 1])], { mode: 'mixed' });
  expect(getAbilities(teams).map(getRange)).toEqual([0, 0]);
});

test('a new member joins the smallest team that it balances best', () => {
  const teams = [buildStudents([1, 1, 1]), buildStudents([4, 4]), buildStudents([1, 1])];
  expect(getAbilities(addMember(teams, { ability: 5 }))).toEqual([
    [1, 1, 1],
    [4, 4],
    [1, 1, 5],
  ]);
});

test('equalized sizes differ by at most 1', () => {
  expect(getSizes(equalizeTeamSizes([[1, 2, 3, 4, 5, 6], [], [7]]))).toEqual([3, 2, 2]);
});

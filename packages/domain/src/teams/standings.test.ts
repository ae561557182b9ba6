import { expect, test } from 'vitest';
import { calculateStandings, type MatchScore } from './standings';

/** Parses results written as "A 2-1 B". */
function parseMatches(...lines: string[]): MatchScore[] {
  return lines.map((line) => {
    const [homeTeamId, homeScore, awayScore, awayTeamId] = line.split(/[ -]/);
    return {
      homeTeamId: homeTeamId!,
      awayTeamId: awayTeamId!,
      homeScore: Number(homeScore),
      awayScore: Number(awayScore),
      status: 'done',
    };
  });
}

const getRanks = (teamIds: string, matches: MatchScore[]) =>
  calculateStandings([...teamIds], matches).map(({ teamId, rank }) => `${rank}${teamId}`);

test('group H of the 2022 World Cup is decided on goals scored', () => {
  const matches = parseMatches(
    'URU 0-0 KOR',
    'POR 3-2 GHA',
    'KOR 2-3 GHA',
    'POR 2-0 URU',
    'GHA 0-2 URU',
    'KOR 2-1 POR',
  );
  expect(calculateStandings(['GHA', 'URU', 'KOR', 'POR'], matches)).toMatchObject([
    { teamId: 'POR', rank: 1, points: 6 },
    { teamId: 'KOR', rank: 2, points: 4 },
    { teamId: 'URU', rank: 3, points: 4 },
    { teamId: 'GHA', rank: 4, points: 3 },
  ]);
});

test('goal difference comes before goals scored', () => {
  expect(getRanks('ABC', parseMatches('A 5-4 C', 'B 2-0 C'))).toEqual(['1B', '2A', '3C']);
});

test('head-to-head separates teams equal on goals', () => {
  const matches = parseMatches('B 1-0 A', 'A 1-0 C', 'D 1-0 B');
  expect(getRanks('ABCD', matches)).toEqual(['1D', '2B', '3A', '4C']);
});

test('teams that beat each other in a cycle share a rank', () => {
  const matches = parseMatches('A 1-0 B', 'B 1-0 C', 'C 1-0 A');
  expect(getRanks('ABCD', matches)).toEqual(['1A', '1B', '1C', '4D']);
});

test('a live match does not count', () => {
  const [match] = parseMatches('B 3-0 A');
  expect(getRanks('AB', [{ ...match!, status: 'live' }])).toEqual(['1A', '1B']);
});

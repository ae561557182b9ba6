import { rankItems } from '../ranking';
import { getMatchTeamIds, type Match } from './roundRobin';

export type MatchScore = Pick<
  Match,
  'homeTeamId' | 'awayTeamId' | 'homeScore' | 'awayScore' | 'status'
>;

export interface Standing {
  teamId: string;
  rank: number;
  points: number;
  playedCount: number;
  winCount: number;
  drawCount: number;
  lossCount: number;
  goalsFor: number;
  goalDifference: number;
}

type TeamRecord = Omit<Standing, 'rank'>;

const POINTS_PER_WIN = 3;
const POINTS_PER_DRAW = 1;

/** Counts the finished `matches` of `teamId` against `opponentIds`. */
function calculateRecord(
  teamId: string,
  opponentIds: readonly string[],
  matches: readonly MatchScore[],
): TeamRecord {
  const scores = matches.flatMap((match) => {
    const { homeScore, awayScore, status } = match;
    const [homeId, awayId] = getMatchTeamIds(match);
    if (status !== 'done' || homeScore == null || awayScore == null) return [];
    if (homeId === teamId && opponentIds.includes(awayId))
      return [{ scored: homeScore, conceded: awayScore }];
    if (awayId === teamId && opponentIds.includes(homeId))
      return [{ scored: awayScore, conceded: homeScore }];
    return [];
  });
  const winCount = scores.filter(({ scored, conceded }) => scored > conceded).length;
  const drawCount = scores.filter(({ scored, conceded }) => scored === conceded).length;
  return {
    teamId,
    points: winCount * POINTS_PER_WIN + drawCount * POINTS_PER_DRAW,
    playedCount: scores.length,
    winCount,
    drawCount,
    lossCount: scores.length - winCount - drawCount,
    goalsFor: scores.reduce((sum, { scored }) => sum + scored, 0),
    goalDifference: scores.reduce((sum, { scored, conceded }) => sum + scored - conceded, 0),
  };
}

function compareRecords(left: TeamRecord, right: TeamRecord): number {
  return (
    right.points - left.points ||
    right.goalDifference - left.goalDifference ||
    right.goalsFor - left.goalsFor
  );
}

/**
 * Ranks `teamIds`, best first, from the finished `matches`: by points, goal difference, goals
 * scored, then the points taken in the matches between the teams still tied. Teams that remain
 * equal share a rank.
 */
export function calculateStandings(
  teamIds: readonly string[],
  matches: readonly MatchScore[],
): Standing[] {
  const records = teamIds.map((teamId) => calculateRecord(teamId, teamIds, matches));
  const entries = records.map((record) => {
    const tiedIds = records
      .filter((other) => compareRecords(record, other) === 0)
      .map((other) => other.teamId);
    return { record, headToHeadPoints: calculateRecord(record.teamId, tiedIds, matches).points };
  });
  return rankItems(
    entries,
    (left, right) =>
      compareRecords(left.record, right.record) || right.headToHeadPoints - left.headToHeadPoints,
  ).map(({ item, rank }) => ({ ...item.record, rank }));
}

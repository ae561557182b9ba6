import type { TeamRow } from '@chalkline/api';
import type { Match } from './roundRobin';
import type { MatchScore } from './standings';

type Team = Pick<TeamRow, 'studentIds'>;

/** The home team is the challenger, and `round` numbers the challenges in the order issued. */
type Challenge = MatchScore & Pick<Match, 'id' | 'round'>;

const MAX_CHALLENGE_DISTANCE = 2;

/** Returns a copy of `challenges`, oldest first. The id breaks ties, so that every device agrees. */
export function sortChallenges<Row extends Challenge>(challenges: readonly Row[]): Row[] {
  return [...challenges].sort(
    (left, right) => left.round - right.round || (left.id < right.id ? -1 : 1),
  );
}

/**
 * Replays the finished `challenges` on `initialTeamIds`, best first. A challenger who wins swaps
 * with the defender, unless the correction of an earlier match has already ranked it higher.
 */
export function calculateChallengeRanking(
  initialTeamIds: readonly string[],
  challenges: readonly Challenge[],
): string[] {
  const ranking = [...initialTeamIds];
  for (const challenge of sortChallenges(challenges)) {
    const { homeTeamId, awayTeamId, homeScore, awayScore, status } = challenge;
    const challengerIndex = ranking.indexOf(homeTeamId);
    const defenderIndex = ranking.indexOf(awayTeamId);
    const isWon = status === 'done' && (homeScore ?? 0) > (awayScore ?? 0);
    if (isWon && defenderIndex >= 0 && defenderIndex < challengerIndex) {
      ranking[defenderIndex] = homeTeamId;
      ranking[challengerIndex] = awayTeamId;
    }
  }
  return ranking;
}

/** Returns the teams one or two ranks above `challengerId`, best first, not counting absent teams. */
export function listChallengeTargets(
  ranking: readonly string[],
  challengerId: string,
  absentTeamIds: readonly string[],
): string[] {
  const presentIds = ranking.filter((teamId) => !absentTeamIds.includes(teamId));
  const index = presentIds.indexOf(challengerId);
  return index < 0 ? [] : presentIds.slice(Math.max(0, index - MAX_CHALLENGE_DISTANCE), index);
}

/** Two teams of different sessions are the same when each holds more than half of the other. */
export function isSameTeam(left: Team, right: Team): boolean {
  const sharedCount = left.studentIds.filter((id) => right.studentIds.includes(id)).length;
  return sharedCount * 2 > Math.max(left.studentIds.length, right.studentIds.length);
}

/** Orders `teams` as they finished in `previousRanking`, with the newcomers at the bottom. */
export function continueChallengeRanking<Row extends Team>(
  previousRanking: readonly Team[],
  teams: readonly Row[],
): Row[] {
  const getPreviousIndex = (team: Row): number => {
    const index = previousRanking.findIndex((previous) => isSameTeam(previous, team));
    return index < 0 ? previousRanking.length : index;
  };
  return [...teams].sort((left, right) => getPreviousIndex(left) - getPreviousIndex(right));
}

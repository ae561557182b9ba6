import type { MatchRow } from '@chalkline/api';
import { deriveMatchId } from '../derivedIds';

/** A Match row without its sync fields. */
export type Match = Omit<MatchRow, 'updatedAt' | 'deleted'>;

/** One round-robin: a Tournament row. */
export interface Pool {
  id: string;
  teamIds: readonly string[];
}

export type Pairing = Pick<Match, 'round' | 'homeTeamId' | 'awayTeamId'>;

const MAX_POOL_SIZE = 10;
const MIN_POOL_SIZE = 3;
const PREFERRED_POOL_SIZE = 5;

/** Pairs every two teams once, by the circle method. Rounds count from 1. */
export function buildRoundRobin(teamIds: readonly string[]): Pairing[] {
  // With an odd count the fixed position is empty, and the team that faces it has the bye.
  const [fixedId, ...rotatingIds] = teamIds.length % 2 === 0 ? teamIds : [undefined, ...teamIds];
  return rotatingIds.flatMap((_, roundIndex) => {
    const offset = rotatingIds.length - roundIndex;
    const circle = [fixedId, ...rotatingIds.slice(offset), ...rotatingIds.slice(0, offset)];
    return circle.slice(0, circle.length / 2).flatMap((homeTeamId, index) => {
      const awayTeamId = circle[circle.length - 1 - index];
      if (homeTeamId === undefined || awayTeamId === undefined) return [];
      return [{ round: roundIndex + 1, homeTeamId, awayTeamId }];
    });
  });
}

export function getMatchTeamIds(match: Pick<Match, 'homeTeamId' | 'awayTeamId'>): [string, string] {
  return [match.homeTeamId, match.awayTeamId];
}

export function findByeTeamIds(
  teamIds: readonly string[],
  pairings: readonly Pairing[],
  round: number,
): string[] {
  const playingIds = pairings.filter((pairing) => pairing.round === round).flatMap(getMatchTeamIds);
  return teamIds.filter((teamId) => !playingIds.includes(teamId));
}

/** Returns the number of matches when `teamCount` teams are split evenly into `poolCount` pools. */
export function countMatches(teamCount: number, poolCount: number): number {
  const smallSize = Math.floor(teamCount / poolCount);
  const largePoolCount = teamCount % poolCount;
  return (poolCount * smallSize * (smallSize - 1)) / 2 + largePoolCount * smallSize;
}

export function getPoolCountRange(teamCount: number): { min: number; max: number } {
  return {
    min: Math.max(1, Math.ceil(teamCount / MAX_POOL_SIZE)),
    max: Math.max(1, Math.floor(teamCount / MIN_POOL_SIZE)),
  };
}

/** One pool up to 6 teams; otherwise one pool for each court, or pools of about 5. */
export function suggestPoolCount(teamCount: number, courtCount: number): number {
  if (teamCount <= PREFERRED_POOL_SIZE + 1) return 1;
  const fitsOnePoolPerCourt =
    teamCount >= courtCount * MIN_POOL_SIZE && teamCount <= courtCount * (PREFERRED_POOL_SIZE + 1);
  return fitsOnePoolPerCourt ? courtCount : Math.ceil(teamCount / PREFERRED_POOL_SIZE);
}

/**
 * Gives each match a court and a slot, earlier rounds first, so that no team plays twice in a slot.
 * With as many pools as courts, each pool keeps its own court.
 */
function assignSlots(
  matches: readonly Match[],
  pools: readonly Pool[],
  courtCount: number,
): Match[] {
  const queue = [...matches].sort((left, right) => left.round - right.round);
  const assignedMatches: Match[] = [];
  for (let slotNumber = 1; queue.length > 0; slotNumber++) {
    const busyTeamIds: string[] = [];
    for (let courtNumber = 1; courtNumber <= courtCount; courtNumber++) {
      const courtPool = pools.length === courtCount ? pools[courtNumber - 1] : undefined;
      const match = queue.find(
        (candidate) =>
          (!courtPool || candidate.tournamentId === courtPool.id) &&
          !getMatchTeamIds(candidate).some((teamId) => busyTeamIds.includes(teamId)),
      );
      if (!match) continue;
      queue.splice(queue.indexOf(match), 1);
      busyTeamIds.push(...getMatchTeamIds(match));
      assignedMatches.push({ ...match, courtNumber, slotNumber });
    }
  }
  return assignedMatches;
}

/**
 * Returns every match of `pools`, spread over the courts. The live and finished ones among
 * `storedMatches` keep all but their round, so a team or a court can be added during play.
 */
export function scheduleMatches(
  pools: readonly Pool[],
  courtCount: number,
  storedMatches: readonly Match[] = [],
): Match[] {
  if (courtCount < 1) throw new RangeError(`courtCount=${courtCount} is less than 1`);
  const matches = pools.flatMap((pool) =>
    buildRoundRobin(pool.teamIds).map((pairing): Match => {
      const id = deriveMatchId(pool.id, getMatchTeamIds(pairing));
      const started = storedMatches.find((row) => row.id === id && row.status !== 'scheduled');
      return started
        ? { ...started, round: pairing.round }
        : { ...pairing, id, tournamentId: pool.id, status: 'scheduled' };
    }),
  );
  const isScheduled = (match: Match): boolean => match.status === 'scheduled';
  return [
    ...matches.filter((match) => !isScheduled(match)),
    ...assignSlots(matches.filter(isScheduled), pools, courtCount),
  ];
}

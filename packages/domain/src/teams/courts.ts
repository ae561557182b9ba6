import { getMatchTeamIds, type Match } from './roundRobin';

/** Returns a copy of `matches` in playing order. */
export function sortBySlot<Row extends Match>(matches: readonly Row[]): Row[] {
  return [...matches].sort(
    (left, right) =>
      (left.slotNumber ?? 0) - (right.slotNumber ?? 0) ||
      (left.courtNumber ?? 0) - (right.courtNumber ?? 0),
  );
}

export function findLiveMatch<Row extends Match>(
  matches: readonly Row[],
  teamId: string,
): Row | undefined {
  return matches.find(
    (match) => match.status === 'live' && getMatchTeamIds(match).includes(teamId),
  );
}

/** Returns `preferredNumber` if that court has no live match, else the first free court, or null. */
export function findFreeCourt(
  matches: readonly Match[],
  courtCount: number,
  preferredNumber?: number | null,
): number | null {
  const freeNumbers = Array.from({ length: courtCount }, (_, index) => index + 1).filter(
    (number) => !matches.some((match) => match.status === 'live' && match.courtNumber === number),
  );
  return freeNumbers.find((number) => number === preferredNumber) ?? freeNumbers[0] ?? null;
}

/** Returns the scheduled matches in which neither team is absent, in playing order. */
export function listPlayableMatches<Row extends Match>(
  matches: readonly Row[],
  absentTeamIds: readonly string[],
): Row[] {
  return sortBySlot(matches).filter(
    (match) =>
      match.status === 'scheduled' &&
      !getMatchTeamIds(match).some((teamId) => absentTeamIds.includes(teamId)),
  );
}

/** Returns the live matches, and the next match of each court that has none, by court number. */
export function listCourtMatches<Row extends Match>(
  matches: readonly Row[],
  absentTeamIds: readonly string[],
): Row[] {
  const courtMatches = matches.filter((match) => match.status === 'live');
  for (const match of listPlayableMatches(matches, absentTeamIds)) {
    if (!courtMatches.some(({ courtNumber }) => courtNumber === match.courtNumber))
      courtMatches.push(match);
  }
  return courtMatches.sort(
    (left, right) =>
      (left.courtNumber ?? 0) - (right.courtNumber ?? 0) || (left.id < right.id ? -1 : 1),
  );
}

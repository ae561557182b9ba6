/** Returns a number in [0, 1), as Math.random does. */
export type RandomSource = () => number;

/** Returns a copy of `items` in which every order is equally likely. */
export function shuffleItems<Item>(
  items: readonly Item[],
  random: RandomSource = Math.random,
): Item[] {
  const remainingItems = [...items];
  return items.flatMap(() =>
    remainingItems.splice(Math.floor(random() * remainingItems.length), 1),
  );
}

/** Throws a RangeError unless `itemCount` items can fill `groupCount` groups. */
export function assertGroupCount(itemCount: number, groupCount: number): void {
  if (!Number.isInteger(groupCount) || groupCount < 1)
    throw new RangeError(`groupCount=${groupCount} is not a positive integer`);
  if (itemCount < groupCount)
    throw new RangeError(`itemCount=${itemCount} is less than groupCount=${groupCount}`);
}

/** Splits `items` into consecutive groups whose sizes differ by at most 1, larger groups first. */
export function splitIntoGroups<Item>(items: readonly Item[], groupCount: number): Item[][] {
  assertGroupCount(items.length, groupCount);
  const remainingItems = [...items];
  return Array.from({ length: groupCount }, (_, groupIndex) =>
    remainingItems.splice(0, Math.ceil(remainingItems.length / (groupCount - groupIndex))),
  );
}

export function drawGroups<Item>(
  items: readonly Item[],
  groupCount: number,
  random: RandomSource = Math.random,
): Item[][] {
  return splitIntoGroups(shuffleItems(items, random), groupCount);
}

/**
 * Returns `drawnIds` with one more of `candidateIds` at the end. Once every candidate is drawn, the
 * list restarts, with a student other than the last one drawn.
 */
export function drawStudent(
  candidateIds: readonly string[],
  drawnIds: readonly string[],
  random: RandomSource = Math.random,
): string[] {
  if (candidateIds.length === 0) throw new RangeError('candidateIds is empty');
  const pickOne = (ids: readonly string[]): string[] => shuffleItems(ids, random).slice(0, 1);
  const undrawnIds = candidateIds.filter((id) => !drawnIds.includes(id));
  if (undrawnIds.length > 0) return [...drawnIds, ...pickOne(undrawnIds)];
  const otherIds = candidateIds.filter((id) => id !== drawnIds.at(-1));
  return pickOne(otherIds.length > 0 ? otherIds : candidateIds);
}

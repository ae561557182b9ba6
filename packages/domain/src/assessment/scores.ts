import type { Schemas } from '@chalkline/api';
import { rankItems, type Ranked } from '../ranking';

type ScoreDirection = Schemas['ScorePayload']['direction'];

/** Returns null when no attempt has a value. */
export function findBestAttempt(
  attempts: readonly (number | null)[],
  direction: ScoreDirection,
): number | null {
  const values = attempts.filter((attempt) => attempt !== null);
  if (values.length === 0) return null;
  return direction === 'higher' ? Math.max(...values) : Math.min(...values);
}

/** Returns a copy of `attempts` with `value` at `attemptIndex`; skipped attempts are null. */
export function setAttempt(
  attempts: readonly (number | null)[],
  attemptIndex: number,
  value: number | null,
): (number | null)[] {
  const length = Math.max(attempts.length, attemptIndex + 1);
  return Array.from({ length }, (_, index) =>
    index === attemptIndex ? value : (attempts[index] ?? null),
  );
}

export function rankScores<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  direction: ScoreDirection,
): Ranked<Item>[] {
  const sign = direction === 'higher' ? -1 : 1;
  return rankItems(items, (left, right) => sign * (getValue(left) - getValue(right)));
}

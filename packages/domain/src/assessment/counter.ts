import type { Schemas } from '@chalkline/api';

export type CounterDefinition = Schemas['CounterDefinition'];
export type CounterValue = Schemas['CounterValue'];
export type CounterPayload = Schemas['CounterPayload'];

export const MAX_COUNTER_COUNT = 6;
export const MAX_COUNTER_VALUE = 9999;

/** Sums the values of `counterId` in `counts`, which may concatenate several students' counts. */
export function getCount(counts: readonly CounterValue[], counterId: string): number {
  return sumCounts(counts.filter((count) => count.counterId === counterId));
}

export function sumCounts(counts: readonly CounterValue[]): number {
  return counts.reduce((sum, count) => sum + count.value, 0);
}

/** Matches `counts` to `counters` by id, in the counters' order and with their current labels. */
export function alignCounts(
  counters: readonly CounterDefinition[],
  counts: readonly CounterValue[],
): CounterValue[] {
  return counters.map(({ id, label }) => ({ counterId: id, label, value: getCount(counts, id) }));
}

/** Adds `delta` to the value of `counterId`, clamped between 0 and MAX_COUNTER_VALUE. */
export function adjustCount(
  counts: readonly CounterValue[],
  counterId: string,
  delta: number,
): CounterValue[] {
  return counts.map((count) =>
    count.counterId === counterId
      ? { ...count, value: Math.min(MAX_COUNTER_VALUE, Math.max(0, count.value + delta)) }
      : count,
  );
}

/** Returns null if every value is 0. */
export function buildCounterPayload(counts: CounterValue[]): CounterPayload | null {
  return sumCounts(counts) > 0 ? { counts } : null;
}

import type { Schemas } from '@chalkline/api';

export type ObservationSettings = Schemas['ObservationSettings'];
export type ObservationPayload = Schemas['ObservationPayload'];
export type ObservationMode = ObservationSettings['mode'];
export type ObservationMark = Schemas['ObservationMark'];

export const MAX_CRITERION_COUNT = 12;
export const MAX_STAR_COUNT = 3;
export const MAX_TICK_COUNT = 999;

/** The quick start is a preset of criteria that are marked with stars. */
export function usesStars(mode: ObservationMode): boolean {
  return mode !== 'multi';
}

/** Returns null if the criterion was not observed, which differs from a mark of 0. */
export function getMarkValue(
  marks: readonly ObservationMark[],
  criterionId: string,
): number | null {
  return marks.find((mark) => mark.criterionId === criterionId)?.value ?? null;
}

/**
 * Matches `marks` to the criteria by id, in the criteria's order and with their current labels.
 * Returns null if no criterion has a mark.
 */
export function buildObservationPayload(
  { title, mode, criteria }: ObservationSettings,
  marks: readonly ObservationMark[],
): ObservationPayload | null {
  const alignedMarks = criteria.flatMap(({ id, label }) => {
    const value = getMarkValue(marks, id);
    return value === null ? [] : [{ criterionId: id, label, value }];
  });
  return alignedMarks.length > 0 ? { title: title ?? null, mode, marks: alignedMarks } : null;
}

/** Returns a copy of `marks` in which `criterion` has `value`; null removes its mark. */
export function setMark(
  marks: readonly ObservationMark[],
  criterion: Schemas['ObservationCriterion'],
  value: number | null,
): ObservationMark[] {
  const otherMarks = marks.filter((mark) => mark.criterionId !== criterion.id);
  if (value === null) return otherMarks;
  return [...otherMarks, { criterionId: criterion.id, label: criterion.label, value }];
}

/** Returns the mean number of stars over the observed criteria, or the total number of ticks. */
export function calculateObservationScore({ mode, marks }: ObservationPayload): number {
  const total = marks.reduce((sum, mark) => sum + mark.value, 0);
  return usesStars(mode) && marks.length > 0 ? Math.round((10 * total) / marks.length) / 10 : total;
}

/** Returns `ObservationGrid.cells`: for each student id, the values in the order of the criteria. */
export function buildObservationCells(
  { criteria }: ObservationSettings,
  results: readonly { studentId: string; payload: ObservationPayload }[],
): Record<string, (number | null)[]> {
  return Object.fromEntries(
    results.map(({ studentId, payload }) => [
      studentId,
      criteria.map((criterion) => getMarkValue(payload.marks, criterion.id)),
    ]),
  );
}

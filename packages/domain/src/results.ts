import type { ResultRow } from '@chalkline/api';

export type ResultTool = ResultRow['tool'];
export type ResultOf<Tool extends ResultTool> = Extract<ResultRow, { tool: Tool }>;

export function filterResults<Tool extends ResultTool>(
  results: readonly ResultRow[],
  tool: Tool,
): ResultOf<Tool>[] {
  return results.filter((result): result is ResultOf<Tool> => result.tool === tool);
}

/** Returns a copy of `rows`, oldest first. The id breaks ties, so that every device agrees. */
export function sortByCreation<Row extends { id: string; createdAt: string }>(
  rows: readonly Row[],
): Row[] {
  return [...rows].sort(
    (left, right) =>
      Date.parse(left.createdAt) - Date.parse(right.createdAt) || compareIds(left, right),
  );
}

/** Breaks a tie between two rows in the same way on every device. */
export function compareIds(left: { id: string }, right: { id: string }): number {
  return left.id < right.id ? -1 : 1;
}

import type { ResultRow } from '@chalkline/api';
import { filterResults, type ResultOf, type ResultTool } from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import { useAppSelector } from '@/hooks/useAppStore';

/** Maps each student id to that student's Result among `results`. */
export function indexResultsByStudent<Tool extends ResultTool>(
  results: readonly ResultRow[],
  tool: Tool,
): Map<string, ResultOf<Tool>> {
  return new Map(filterResults(results, tool).map((result) => [result.studentId, result]));
}

/** Returns the instance's Results by student id, and re-renders when any of them changes. */
export function useInstanceResults<Tool extends ResultTool>(
  instanceId: string,
  tool: Tool,
): Map<string, ResultOf<Tool>> {
  return indexResultsByStudent(
    useAppSelector((state) => selectInstanceResults(state, instanceId)),
    tool,
  );
}

/** Returns one student's Result, so that a tap re-renders that student's tile alone. */
export function useStudentResult<Tool extends ResultTool>(
  instanceId: string,
  studentId: string,
  tool: Tool,
): ResultOf<Tool> | undefined {
  return useAppSelector((state) =>
    selectInstanceResults(state, instanceId).find(
      (result): result is ResultOf<Tool> => result.studentId === studentId && result.tool === tool,
    ),
  );
}

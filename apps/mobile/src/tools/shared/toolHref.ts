import type { ToolInstanceRow } from '@chalkline/api';
import type { Href } from 'expo-router';

/** Returns the route of `instance`. An id that has no row yet opens the tool's set-up. */
export function getToolHref(
  classId: string,
  instance: Pick<ToolInstanceRow, 'id' | 'tool' | 'sessionId'>,
  additionalParams: Record<string, string> = {},
): Href {
  return {
    pathname: '/classes/[classId]/tools/[toolId]',
    params: {
      ...additionalParams,
      classId,
      toolId: instance.tool,
      sessionId: instance.sessionId,
      instanceId: instance.id,
    },
  };
}

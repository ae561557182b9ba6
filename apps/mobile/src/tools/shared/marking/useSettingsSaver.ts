import type { ToolInstanceRow } from '@chalkline/api';
import { filterResults, type ResultOf, type ResultTool } from '@chalkline/domain';
import { isSameValue, selectInstanceResults } from '@chalkline/sync';
import { useAppStore } from '@/hooks/useAppStore';
import { undoStackCleared } from '@/state/undoSlice';
import type { ToolContext } from '../../types';
import { useToolWriter } from '../useToolWriter';

/**
 * Returns the function that saves `settings` and replaces each Result's payload, which repeats them,
 * with that of `rebuildPayload`. A null payload deletes the Result. Undo entries are cleared, because
 * they hold payloads with the former settings.
 */
export function useSettingsSaver<Instance extends ToolInstanceRow, Tool extends ResultTool>(
  context: ToolContext<Instance>,
  tool: Tool,
): (
  settings: Instance['settings'],
  rebuildPayload: (result: ResultOf<Tool>) => ResultOf<Tool>['payload'] | null,
) => void {
  const store = useAppStore();
  const writer = useToolWriter(context);
  return (settings, rebuildPayload) => {
    const results = filterResults(
      selectInstanceResults(store.getState(), context.instanceId),
      tool,
    );
    const resultChanges = results.flatMap((result) => {
      const payload = rebuildPayload(result);
      if (isSameValue(payload, result.payload)) return [];
      return writer.buildResultUpdate(result.studentId, tool, payload);
    });
    writer.write([writer.buildInstanceChange({ settings }), ...resultChanges]);
    store.dispatch(undoStackCleared(context.instanceId));
  };
}

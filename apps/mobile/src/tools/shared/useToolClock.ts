import type { ToolInstanceRow } from '@chalkline/api';
import { endTimer } from '@chalkline/domain';
import { selectRow, type RowChange } from '@chalkline/sync';
import { useClock, type Clock, type StoredClock } from '@/hooks/useClock';
import { useRuntime } from '@/hooks/useRuntime';
import type { ToolContext } from '../types';
import { useToolWriter } from './useToolWriter';

export interface ToolClock<Instance extends ToolInstanceRow> extends Clock<Instance['settings']> {
  /** Stops the clock for good, in one write with `changes`. */
  end: (changes?: RowChange[]) => void;
  /** Clears the clock and keeps the settings. */
  reset: () => void;
}

/** Controls the instance's `timerState`, with the sounds of the definition's `getSoundSchedule`. */
export function useToolClock<Instance extends ToolInstanceRow>(
  context: ToolContext<Instance>,
): ToolClock<Instance> {
  const { services, store } = useRuntime();
  const writer = useToolWriter(context);
  const readClock = (): StoredClock<Instance['settings']> | undefined => {
    const row = selectRow(store.getState(), 'toolInstance', context.instanceId);
    return row && { settings: row.settings, timerState: row.timerState };
  };
  const clock = useClock<Instance['settings']>({
    clockId: context.instanceId,
    sessionId: context.session.id,
    timerState: context.instance?.timerState ?? null,
    getSoundSchedule: context.getSoundSchedule,
    read: readClock,
    write: (fields) => writer.write([writer.buildInstanceChange(fields)]),
  });
  return {
    ...clock,
    end(changes = []) {
      const stored = readClock();
      if (!stored?.timerState) return;
      const timerState = endTimer(stored.timerState, services.getNow());
      writer.write([writer.buildInstanceChange({ ...stored, timerState }), ...changes]);
    },
    reset() {
      const stored = readClock();
      if (stored) writer.write([writer.buildInstanceChange({ ...stored, timerState: null })]);
    },
  };
}

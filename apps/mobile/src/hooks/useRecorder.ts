import { selectRow, type RowChange } from '@chalkline/sync';
import { undoEntryPushed } from '@/state/undoSlice';
import { useRuntime } from './useRuntime';

export type Recorder = (undoLabel: string, changes: RowChange[]) => void;

/**
 * Returns the function that records one tap: it writes `changes`, triggers a haptic and pushes the
 * inverse on the undo stack of `scopeId`. The deletion of a parent row is final, so rows of parent
 * tables are created and deleted with `syncEngine.writeRows` instead.
 */
export function useRecorder(scopeId: string): Recorder {
  const { services, store, syncEngine } = useRuntime();
  return (label, changes) => {
    const state = store.getState();
    const inverseChanges = changes.map(
      ({ table, row }) =>
        ({ table, row: selectRow(state, table, row.id) ?? { ...row, deleted: true } }) as RowChange,
    );
    syncEngine.writeRows(changes);
    store.dispatch(undoEntryPushed({ scopeId, entry: { label, inverseChanges } }));
    services.triggerHaptic();
  };
}

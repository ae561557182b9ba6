import { selectRow, type RowChange } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { undoEntryPopped } from '@/state/undoSlice';
import type { RootState } from '@/store';
import { Button } from './ui';

/** Gives a tool instance its current `timerState`, so that an undo never rewinds a clock. */
function preserveClock(change: RowChange, state: RootState): RowChange {
  if (change.table !== 'toolInstance') return change;
  const current = selectRow(state, 'toolInstance', change.row.id);
  return current ? { ...change, row: { ...change.row, timerState: current.timerState } } : change;
}

/** Reverts the last tap recorded with `useRecorder(scopeId)`, and names it. */
export function UndoButton({ scopeId }: { scopeId: string }): ReactElement {
  const { t } = useLocale();
  const { services, store, syncEngine } = useRuntime();
  const entry = useAppSelector((state) => state.undo[scopeId]?.at(-1));
  const revertEntry = (): void => {
    if (!entry) return;
    syncEngine.writeRows(
      entry.inverseChanges.map((change) => preserveClock(change, store.getState())),
    );
    store.dispatch(undoEntryPopped(scopeId));
    services.triggerHaptic();
  };
  return (
    <Button
      fill
      variant="secondary"
      icon="undo"
      label={t('common.undo')}
      detail={entry?.label}
      disabled={!entry}
      onPress={revertEntry}
    />
  );
}

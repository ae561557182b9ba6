import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { undoEntryPopped } from '@/state/undoSlice';
import { Button } from './ui';

/** Reverts the last tap recorded with `useRecorder(scopeId)`, and names it. */
export function UndoButton({ scopeId }: { scopeId: string }): ReactElement {
  const { t } = useLocale();
  const { services, store, syncEngine } = useRuntime();
  const entry = useAppSelector((state) => state.undo[scopeId]?.at(-1));
  const revertEntry = (): void => {
    if (!entry) return;
    syncEngine.writeRows(entry.inverseChanges);
    store.dispatch(undoEntryPopped(scopeId));
    services.triggerHaptic();
  };
  return (
    <Button
      fill
      variant="secondary"
      icon="undo"
      label={entry ? t('common.undoNamed', { label: entry.label }) : t('common.undo')}
      disabled={!entry}
      onPress={revertEntry}
    />
  );
}

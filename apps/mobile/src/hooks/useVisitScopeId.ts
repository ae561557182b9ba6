import { useEffect, useState } from 'react';
import { undoStackCleared } from '@/state/undoSlice';
import { useRuntime } from './useRuntime';

/**
 * Returns an undo scope id that is unique to this mount. Undo restores whole rows, so the stack of
 * an earlier visit would revert the edits that other screens made to those rows in between.
 */
export function useVisitScopeId(): string {
  const { services, store } = useRuntime();
  const [scopeId] = useState(() => services.generateId());
  useEffect(() => () => void store.dispatch(undoStackCleared(scopeId)), [scopeId, store]);
  return scopeId;
}

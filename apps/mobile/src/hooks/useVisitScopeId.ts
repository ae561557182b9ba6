import { useState } from 'react';
import { useServices } from './useRuntime';

/**
 * Returns an undo scope id that is unique to this mount. Undo restores whole rows, so the stack of
 * an earlier visit would revert the edits that other screens made to those rows in between.
 */
export function useVisitScopeId(): string {
  const { generateId } = useServices();
  const [scopeId] = useState(() => generateId());
  return scopeId;
}

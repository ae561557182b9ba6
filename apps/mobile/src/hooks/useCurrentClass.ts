import type { ClassRow } from '@chalkline/api';
import { createContext, use } from 'react';

export const CurrentClassContext = createContext<ClassRow | null>(null);

/** Returns the class of the enclosing `/classes/[classId]` route, whose history is loaded. */
export function useCurrentClass(): ClassRow {
  const classRow = use(CurrentClassContext);
  if (!classRow) throw new Error('useCurrentClass requires a ClassLayout ancestor');
  return classRow;
}

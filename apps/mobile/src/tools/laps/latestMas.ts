import type { ResultRow } from '@chalkline/api';
import { getLatestMas } from '@chalkline/domain';
import { selectChildRows } from '@chalkline/sync';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/hooks/useAppStore';
import type { RosterEntry } from '@/hooks/useRoster';
import type { RootState } from '@/store';

export interface Runner extends RosterEntry {
  masKmh: number | null;
}

// Memoized by list, so that a tap searches the history of the tapped student alone.
const findLatestMas = weakMapMemoize((results: readonly ResultRow[]) => getLatestMas(results));

/** Returns null for a student without a MAS, or with a MAS of 0, which gives no target. */
export function selectLatestMas(state: RootState, studentId: string): number | null {
  return findLatestMas(selectChildRows(state, 'result', studentId)) || null;
}

export function useRunners(roster: readonly RosterEntry[]): Runner[] {
  const masValues = useAppSelector(
    (state) => roster.map(({ student }) => selectLatestMas(state, student.id)),
    shallowEqual,
  );
  return roster.map((entry, index) => ({ ...entry, masKmh: masValues[index] ?? null }));
}

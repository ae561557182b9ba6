import { useState } from 'react';
import { filterPresent, type RosterEntry } from '@/hooks/useRoster';

/** Falls back to the first present student; the entry is undefined if nobody is present. */
export function useSelectedStudent(
  roster: readonly RosterEntry[],
): [RosterEntry | undefined, (studentId: string) => void] {
  const [selectedId, setSelectedId] = useState<string>();
  const presentEntries = filterPresent(roster);
  const entry = presentEntries.find(({ student }) => student.id === selectedId);
  return [entry ?? presentEntries[0], setSelectedId];
}

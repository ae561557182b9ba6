import { filterPresent, type RosterEntry } from '@/hooks/useRoster';

/** Returns the entries of `participantIds`, or the whole roster when it is null. */
export function filterParticipants(
  roster: readonly RosterEntry[],
  participantIds: readonly string[] | null | undefined,
): readonly RosterEntry[] {
  if (!participantIds) return roster;
  return roster.filter(({ student }) => participantIds.includes(student.id));
}

/** Returns null when every present student is selected, so that a late arrival takes part too. */
export function toParticipantIds(
  roster: readonly RosterEntry[],
  selectedIds: string[],
): string[] | null {
  const isWholeClass = filterPresent(roster).every(({ student }) =>
    selectedIds.includes(student.id),
  );
  return isWholeClass ? null : selectedIds;
}

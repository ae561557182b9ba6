import { derivePunchId, type OrienteeringRun } from '@chalkline/domain';
import { selectRow, type RowChange } from '@chalkline/sync';
import { buildDeletions } from '@/state/deletions';
import type { RootState } from '@/store';
import type { OrienteeringResult } from './participants';

interface PunchEntry {
  id: string;
  controlId: string;
  offsetS: number | null;
}

function listPunches(studentId: string, runs: readonly OrienteeringRun[]): PunchEntry[] {
  return runs.flatMap((run) =>
    run.punches.map(({ control, offsetS }) => ({
      id: derivePunchId(studentId, run.id, control.id),
      controlId: control.id,
      offsetS,
    })),
  );
}

/** Returns the Punch rows that differ between the runs of `result` and `runs`. */
function buildPunchChanges(
  state: RootState,
  { studentId, payload }: OrienteeringResult,
  runs: readonly OrienteeringRun[],
  timestamp: string,
): RowChange[] {
  const previousPunches = listPunches(studentId, payload.runs);
  const punches = listPunches(studentId, runs);
  const teamId = payload.teamId ?? null;
  const addedRows = punches
    .filter(
      ({ id, offsetS }) =>
        !previousPunches.some((previous) => previous.id === id && previous.offsetS === offsetS),
    )
    // Another device may have deleted the control, which is the row's parent.
    .filter(({ controlId }) => selectRow(state, 'orienteeringControl', controlId))
    .map(({ id, controlId }) => ({ id, controlId, studentId, teamId, at: timestamp }));
  const deletedRows = previousPunches
    .filter((previous) => !punches.some(({ id }) => id === previous.id))
    .flatMap(({ id }) => selectRow(state, 'punch', id) ?? []);
  return [
    ...addedRows.map((row): RowChange => ({ table: 'punch', row })),
    ...buildDeletions('punch', deletedRows),
  ];
}

/** Gives `runs` to each of `memberResults`, with their Punch rows. Without runs, deletes them. */
export function buildRunChanges(
  state: RootState,
  memberResults: readonly OrienteeringResult[],
  runs: OrienteeringRun[],
  timestamp: string,
): RowChange[] {
  return memberResults.flatMap((result): RowChange[] => [
    {
      table: 'result',
      row: { ...result, payload: { ...result.payload, runs }, deleted: runs.length === 0 },
    },
    ...buildPunchChanges(state, result, runs, timestamp),
  ]);
}

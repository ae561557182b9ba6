import assert from 'node:assert/strict';
import type { Schemas } from '@chalkline/api';
import {
  selectClassRows,
  selectConflictCopies,
  selectRootRows,
  selectSyncSummary,
  type SyncRootState,
} from '../../src';

const CHILD_TABLES = ['student', 'session', 'tournament', 'match', 'result'] as const;

/** The server derives these, and a device holds them only once it has pulled the row. */
const DERIVED_FIELDS = ['teacherId', 'syncState', 'latestMas'];

function getComparableRows(rows: readonly Schemas['Row'][]): Record<string, unknown> {
  const text = JSON.stringify(Object.fromEntries(rows.map((row) => [row.id, row])), (key, value) =>
    value === null || DERIVED_FIELDS.includes(key) ? undefined : value,
  );
  return JSON.parse(text);
}

function getVisibleRows(state: SyncRootState): Schemas['Row'][] {
  const classes = selectRootRows(state, 'class');
  const copies = selectConflictCopies(state).map(({ classId: _classId, ...row }) => row);
  const descendants = classes.flatMap(({ id }) =>
    CHILD_TABLES.flatMap((table): Schemas['Row'][] => selectClassRows(state, table, id)),
  );
  return [...classes, ...copies, ...descendants];
}

/** Checks that a device with all classes loaded has an empty outbox and shows the server's rows. */
export function verifyDevice(state: SyncRootState, changes: readonly Schemas['Change'][]): void {
  const { pendingCount, failedCount } = selectSyncSummary(state);
  assert.equal(pendingCount + failedCount, 0, 'The outbox is not empty');
  const serverRows = getComparableRows(changes.map(({ row }) => row).filter((row) => !row.deleted));
  const visibleRows = getVisibleRows(state);
  const deviceRows = getComparableRows(visibleRows);
  assert.equal(visibleRows.length, Object.keys(deviceRows).length, 'A row is shown twice');
  for (const id of Object.keys({ ...serverRows, ...deviceRows })) {
    const versions = JSON.stringify({ device: deviceRows[id], server: serverRows[id] });
    assert.deepEqual(deviceRows[id], serverRows[id], `Row ${id} has diverged: ${versions}`);
  }
}

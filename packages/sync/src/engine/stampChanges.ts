import type { RowWrite } from '../state/outbox';
import type { SyncState } from '../state/reducer';
import { getCachedRow } from '../state/rowCache';
import {
  getPartitionKey,
  getRowKey,
  getTableDepth,
  isParentTable,
  type RowChange,
  type TableRow,
} from '../tables';

/** Parents before their children, which the server requires, and deletes last. */
function getWriteRank({ table, row }: RowChange): number {
  return row.deleted ? Number.MAX_SAFE_INTEGER : getTableDepth(table);
}

/** Keeps the last change of each row. */
function deduplicateChanges(changes: readonly RowChange[]): RowChange[] {
  const entries = changes.map(
    (change) => [getRowKey(change.table, change.row.id), change] as const,
  );
  return [...new Map(entries).values()];
}

/**
 * Stamps each change later than the version it was made on and than this device's last stamp, so
 * that an edit wins over what the teacher saw whatever the clocks say.
 */
export function stampChanges(
  changes: readonly RowChange[],
  state: SyncState,
  nowMs: number,
  generateId: () => string,
): { writes: RowWrite[]; lastStampMs: number } {
  const sortedChanges = deduplicateChanges(changes).sort(
    (left, right) => getWriteRank(left) - getWriteRank(right),
  );
  const writes: RowWrite[] = [];
  let { lastStampMs } = state.outbox;
  for (const change of sortedChanges) {
    const { table, row } = change;
    const previous = getCachedRow(state.cache, table, row.id);
    if (previous?.deleted && isParentTable(table)) continue;
    if (
      previous &&
      getPartitionKey({ table, row: previous } as TableRow) !== getPartitionKey(change)
    ) {
      throw new Error(`The parent of ${getRowKey(table, row.id)} cannot change`);
    }
    const previousMs = previous ? Date.parse(previous.updatedAt) : 0;
    lastStampMs = Math.max(Math.floor(nowMs), previousMs + 1, lastStampMs + 1);
    const deleted = row.deleted ?? false;
    writes.push({
      id: generateId(),
      table,
      op: deleted ? 'delete' : 'upsert',
      row: { ...row, deleted, updatedAt: new Date(lastStampMs).toISOString() },
      baseUpdatedAt: previous?.updatedAt,
    } as RowWrite);
  }
  return { writes, lastStampMs };
}

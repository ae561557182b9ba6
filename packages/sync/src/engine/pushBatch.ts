import type { Schemas } from '@chalkline/api';
import type { ItemOutcome } from '../state/actions';
import type { OutboxItem } from '../state/outbox';
import { getPartitionKey, getRowKey, type TableRow } from '../tables';

/** At up to 3 bytes for each UTF-16 code unit, a body stays under the server's limit of 2 MB. */
const MAX_BATCH_LENGTH = 650_000;

export interface PushReceipt {
  /** What the server now holds for the items' rows, and their conflict copies. */
  serverRows: TableRow[];
  /** One for each item that was sent. */
  outcomes: ItemOutcome[];
}

export function toPushItem({ id, table, op, row, baseUpdatedAt }: OutboxItem): Schemas['PushItem'] {
  return { id, table, op, row, baseUpdatedAt };
}

/** The longest prefix of `items` that fits in one request, and at least one item. */
export function takeBatch(items: readonly OutboxItem[]): OutboxItem[] {
  let length = 0;
  const overflowIndex = items.findIndex((item) => {
    length += JSON.stringify(toPushItem(item)).length;
    return length > MAX_BATCH_LENGTH;
  });
  return items.slice(0, overflowIndex === -1 ? items.length : Math.max(overflowIndex, 1));
}

/** Whether the server must apply `earlierBatch` first: `batch` has its children, or a delete. */
export function dependsOn(
  batch: readonly OutboxItem[],
  earlierBatch: readonly OutboxItem[],
): boolean {
  const earlierKeys = new Set(earlierBatch.map(({ table, row }) => getRowKey(table, row.id)));
  return batch.some((item) => item.op === 'delete' || earlierKeys.has(getPartitionKey(item)));
}

export function readPushResults(
  batch: readonly OutboxItem[],
  results: readonly Schemas['PushResult'][],
): PushReceipt {
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const serverRows: TableRow[] = [];
  const outcomes = batch.map((item): ItemOutcome => {
    const result = resultsById.get(item.id);
    if (!result) throw new Error(`The push response has no result for item ${item.id}`);
    const { table } = item;
    // The server omits the row that it wrote as sent, which the winner of a conflict also is.
    const row = result.row ?? (result.status === 'rejected' ? undefined : item.row);
    if (row) serverRows.push({ table, row } as TableRow);
    if (result.conflictRow) serverRows.push({ table, row: result.conflictRow } as TableRow);
    if (result.status !== 'rejected') return { item };
    return { item, error: result.error ?? { status: 422, code: 'rejected', message: '' } };
  });
  return { serverRows, outcomes };
}

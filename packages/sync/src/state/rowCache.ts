import type { Row, TableName } from '@chalkline/api';
import { isSameValue } from '../isSameValue';
import {
  getPartitionKey,
  getRowKey,
  isConflictCopy,
  isParentTable,
  TABLE_NAMES,
  type TableRow,
} from '../tables';
import { EMPTY_MAP, getEntry, ListMapDraft, ShardedMapDraft, type ShardedMap } from './shardedMap';

type AnyRow = Row<TableName>;

/**
 * The rows of the loaded partitions, with the outbox applied. A partition is loaded only while its
 * parent row is live, so the cache holds no descendant of a deleted row.
 */
export interface RowCache {
  /** By row key. Includes deleted rows, because the next edit is stamped after their `updatedAt`. */
  rows: ShardedMap<AnyRow>;
  /** By a key from `LIST_KEYS`. */
  lists: ShardedMap<readonly AnyRow[]>;
  loadedPartitions: ShardedMap<true>;
}

export const EMPTY_ROW_CACHE: RowCache = {
  rows: EMPTY_MAP,
  lists: EMPTY_MAP,
  loadedPartitions: EMPTY_MAP,
};

export const LIST_KEYS = {
  live: (table: TableName, partitionKey: string): string => `live/${table}/${partitionKey}`,
  deleted: (table: TableName, partitionKey: string): string => `deleted/${table}/${partitionKey}`,
  instanceResults: (toolInstanceId: string): string => `instanceResults/${toolInstanceId}`,
  sessionResults: (sessionId: string): string => `sessionResults/${sessionId}`,
};

const NO_ROWS: readonly never[] = Object.freeze([]);

export function getCachedRow<T extends TableName>(
  cache: RowCache,
  table: T,
  id: string,
): Row<T> | undefined {
  return getEntry(cache.rows, getRowKey(table, id)) as Row<T> | undefined;
}

export function getCachedList<T extends TableName>(cache: RowCache, listKey: string): Row<T>[] {
  return (getEntry(cache.lists, listKey) ?? NO_ROWS) as Row<T>[];
}

export function isPartitionLoaded(cache: RowCache, partitionKey: string): boolean {
  return getEntry(cache.loadedPartitions, partitionKey) === true;
}

function getListKeys(tableRow: TableRow, partitionKey: string): string[] {
  const { table, row } = tableRow;
  if (row.deleted) return [LIST_KEYS.deleted(table, partitionKey)];
  const listKeys = [LIST_KEYS.live(table, partitionKey)];
  if (table === 'result' && !isConflictCopy(tableRow)) {
    if (row.toolInstanceId) listKeys.push(LIST_KEYS.instanceResults(row.toolInstanceId));
    if (row.sessionId) listKeys.push(LIST_KEYS.sessionResults(row.sessionId));
  }
  return listKeys;
}

/** Collects updates to a cache, and keeps its lists consistent with its rows. */
export class RowCacheDraft {
  private readonly rows: ShardedMapDraft<AnyRow>;
  private readonly lists: ListMapDraft<AnyRow>;
  private readonly loadedPartitions: ShardedMapDraft<true>;

  constructor(cache: RowCache) {
    this.rows = new ShardedMapDraft(cache.rows);
    this.lists = new ListMapDraft(cache.lists);
    this.loadedPartitions = new ShardedMapDraft(cache.loadedPartitions);
  }

  hasRow(table: TableName, id: string): boolean {
    return this.rows.get(getRowKey(table, id)) !== undefined;
  }

  /** Ignores a row of a partition that is not loaded. An unchanged row keeps its identity. */
  putRow(tableRow: TableRow): void {
    const partitionKey = getPartitionKey(tableRow);
    if (!this.loadedPartitions.get(partitionKey)) return;
    const { table, row } = tableRow;
    const rowKey = getRowKey(table, row.id);
    const previous = this.rows.get(rowKey);
    const listKeys = getListKeys(tableRow, partitionKey);
    if (!previous) {
      for (const listKey of listKeys) this.lists.append(listKey, row);
    } else if (isSameValue(previous, row)) {
      return;
    } else {
      const previousListKeys = this.getRowListKeys(table, previous);
      for (const listKey of previousListKeys) {
        this.lists.replace(listKey, previous, listKeys.includes(listKey) ? row : undefined);
      }
      for (const listKey of listKeys) {
        if (!previousListKeys.includes(listKey)) this.lists.append(listKey, row);
      }
    }
    this.rows.set(rowKey, row);
    if (row.deleted && isParentTable(table)) this.unloadPartition(rowKey);
  }

  removeRow(table: TableName, id: string): void {
    const rowKey = getRowKey(table, id);
    const row = this.rows.get(rowKey);
    if (!row) return;
    for (const listKey of this.getRowListKeys(table, row)) {
      this.lists.replace(listKey, row, undefined);
    }
    this.rows.delete(rowKey);
    if (isParentTable(table)) this.unloadPartition(rowKey);
  }

  markPartitionLoaded(partitionKey: string): void {
    this.loadedPartitions.set(partitionKey, true);
  }

  /** Removes the partition's rows and all their descendants. */
  unloadPartition(partitionKey: string): void {
    if (!this.loadedPartitions.get(partitionKey)) return;
    this.loadedPartitions.delete(partitionKey);
    for (const table of TABLE_NAMES) {
      const rows = [
        ...this.lists.get(LIST_KEYS.live(table, partitionKey)),
        ...this.lists.get(LIST_KEYS.deleted(table, partitionKey)),
      ];
      for (const row of rows) this.removeRow(table, row.id);
    }
  }

  finish(): RowCache {
    return {
      rows: this.rows.finish(),
      lists: this.lists.finish(),
      loadedPartitions: this.loadedPartitions.finish(),
    };
  }

  private getRowListKeys(table: TableName, row: AnyRow): string[] {
    const tableRow = { table, row } as TableRow;
    return getListKeys(tableRow, getPartitionKey(tableRow));
  }
}

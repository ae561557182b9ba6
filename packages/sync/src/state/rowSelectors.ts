import type { ResultRow, Row, TableName } from '@chalkline/api';
import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  getRowKey,
  isConflictCopy,
  PARENT_BY_TABLE,
  ROOT_PARTITION,
  type ChildTableName,
  type RootTableName,
  type TableRow,
} from '../tables';
import type { SyncRootState } from './reducer';
import { getCachedList, getCachedRow, LIST_KEYS } from './rowCache';

// Selectors return the store's own arrays, in no guaranteed order: copy one before sorting it.

export function selectRow<T extends TableName>(
  state: SyncRootState,
  table: T,
  id: string,
): Row<T> | undefined {
  const row = getCachedRow(state.sync.cache, table, id);
  return !row || row.deleted || isConflictCopy({ table, row } as TableRow) ? undefined : row;
}

/** Tells a deleted row from one that never existed, which `selectRow` does not. */
export function selectIsRowDeleted(state: SyncRootState, table: TableName, id: string): boolean {
  return getCachedRow(state.sync.cache, table, id)?.deleted ?? false;
}

export function selectRootRows<T extends RootTableName>(state: SyncRootState, table: T): Row<T>[] {
  return getCachedList<T>(state.sync.cache, LIST_KEYS.live(table, ROOT_PARTITION));
}

export function selectChildRows<T extends ChildTableName>(
  state: SyncRootState,
  table: T,
  parentId: string,
): Row<T>[] {
  const partitionKey = getRowKey(PARENT_BY_TABLE[table].table, parentId);
  return getCachedList<T>(state.sync.cache, LIST_KEYS.live(table, partitionKey));
}

/** The deleted rows under a parent. In a parent table, their ids can never be written again. */
export function selectDeletedChildRows<T extends ChildTableName>(
  state: SyncRootState,
  table: T,
  parentId: string,
): Row<T>[] {
  const partitionKey = getRowKey(PARENT_BY_TABLE[table].table, parentId);
  return getCachedList<T>(state.sync.cache, LIST_KEYS.deleted(table, partitionKey));
}

const concatenateLists = weakMapMemoize((...lists: unknown[][]) => lists.flat());

/** All loaded rows of `table` under a class, at any depth. */
export function selectClassRows<T extends ChildTableName>(
  state: SyncRootState,
  table: T,
  classId: string,
): Row<T>[] {
  const parentTable = PARENT_BY_TABLE[table as ChildTableName].table;
  if (parentTable === 'class') return selectChildRows(state, table, classId);
  const lists = selectClassRows(state, parentTable, classId)
    .map((parent) => selectChildRows(state, table, parent.id))
    .filter((list) => list.length > 0);
  return concatenateLists(...lists) as Row<T>[];
}

export function selectInstanceResults(state: SyncRootState, toolInstanceId: string): ResultRow[] {
  return getCachedList<'result'>(state.sync.cache, LIST_KEYS.instanceResults(toolInstanceId));
}

export function selectSessionResults(state: SyncRootState, sessionId: string): ResultRow[] {
  return getCachedList<'result'>(state.sync.cache, LIST_KEYS.sessionResults(sessionId));
}

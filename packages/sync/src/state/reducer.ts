import type { Action } from '@reduxjs/toolkit';
import { getPartitionKey, getRowKey, isParentTable, type TableRow } from '../tables';
import {
  classStatusChanged,
  classUnloaded,
  itemDiscarded,
  itemRetried,
  outboxLoaded,
  partitionsLoaded,
  pushFailed,
  rowsWritten,
  serverRowsReceived,
  statusChanged,
  storeReset,
  type LoadStatus,
  type SyncStatus,
} from './actions';
import { EMPTY_OUTBOX, getOutboxItems, OutboxDraft, type Outbox } from './outbox';
import {
  EMPTY_ROW_CACHE,
  getCachedList,
  LIST_KEYS,
  RowCacheDraft,
  type RowCache,
} from './rowCache';

export interface SyncState {
  status: SyncStatus;
  classStatusById: Record<string, LoadStatus>;
  cache: RowCache;
  outbox: Outbox;
}

export interface SyncRootState {
  sync: SyncState;
}

type Payload<T extends (payload: never) => unknown> = Parameters<T>[0];

const INITIAL_STATE: SyncState = {
  status: {
    storeStatus: 'idle',
    isOnline: true,
    isSyncing: false,
    lastSyncedAt: null,
    lastError: null,
    hasOutboxWriteError: false,
  },
  classStatusById: {},
  cache: EMPTY_ROW_CACHE,
  outbox: EMPTY_OUTBOX,
};

/** The version of a row that screens show: its last queued edit, unless a final delete beats it. */
function resolveRow(serverRow: TableRow, outbox: OutboxDraft): TableRow {
  const { table, row } = serverRow;
  if (row.deleted && isParentTable(table)) return serverRow;
  return outbox.getLastItem(table, row.id) ?? serverRow;
}

function loadOutbox(state: SyncState, payload: Payload<typeof outboxLoaded>): SyncState {
  const outbox = new OutboxDraft(EMPTY_OUTBOX);
  for (const item of payload.items) outbox.append(item);
  return { ...state, outbox: outbox.finish(payload.lastStampMs) };
}

function loadPartitions(state: SyncState, payload: Payload<typeof partitionsLoaded>): SyncState {
  const cache = new RowCacheDraft(state.cache);
  const outbox = new OutboxDraft(state.outbox);
  const partitionKeys = new Set(payload.partitionKeys);
  for (const partitionKey of partitionKeys) cache.markPartitionLoaded(partitionKey);
  for (const serverRow of payload.serverRows) cache.putRow(resolveRow(serverRow, outbox));
  for (const item of getOutboxItems(state.outbox)) {
    if (partitionKeys.has(getPartitionKey(item)) && !cache.hasRow(item.table, item.row.id)) {
      cache.putRow(resolveRow(item, outbox));
    }
  }
  return { ...state, cache: cache.finish() };
}

function unloadClass(state: SyncState, { classId }: Payload<typeof classUnloaded>): SyncState {
  const cache = new RowCacheDraft(state.cache);
  for (const table of ['student', 'session'] as const) {
    const listKey = LIST_KEYS.live(table, getRowKey('class', classId));
    for (const row of getCachedList(state.cache, listKey)) {
      cache.unloadPartition(getRowKey(table, row.id));
    }
  }
  return { ...setClassStatus(state, { classId, status: 'idle' }), cache: cache.finish() };
}

function setClassStatus(state: SyncState, payload: Payload<typeof classStatusChanged>): SyncState {
  const classStatusById = { ...state.classStatusById, [payload.classId]: payload.status };
  return { ...state, classStatusById };
}

function writeRows(state: SyncState, payload: Payload<typeof rowsWritten>): SyncState {
  const cache = new RowCacheDraft(state.cache);
  const outbox = new OutboxDraft(state.outbox);
  let { classStatusById } = state;
  for (const write of payload.writes) {
    const { table, row } = write;
    const wasCached = cache.hasRow(table, row.id);
    outbox.enqueue(write);
    cache.putRow(write);
    // A new parent has no stored children, so its partition is complete without a read.
    if (isParentTable(table) && !wasCached && !row.deleted && cache.hasRow(table, row.id)) {
      cache.markPartitionLoaded(getRowKey(table, row.id));
      if (table === 'class') classStatusById = { ...classStatusById, [row.id]: 'ready' };
    }
  }
  return {
    ...state,
    classStatusById,
    cache: cache.finish(),
    outbox: outbox.finish(payload.lastStampMs),
  };
}

function receiveRows(state: SyncState, payload: Payload<typeof serverRowsReceived>): SyncState {
  const cache = new RowCacheDraft(state.cache);
  const outbox = new OutboxDraft(state.outbox);
  for (const { item: sentItem, error } of payload.outcomes) {
    const item = outbox.findItem(sentItem);
    if (item) outbox.replace(item, error && { ...item, attempts: item.attempts + 1, error });
  }
  for (const serverRow of payload.serverRows) cache.putRow(resolveRow(serverRow, outbox));
  return { ...state, cache: cache.finish(), outbox: outbox.finish() };
}

function countAttempt(state: SyncState, payload: Payload<typeof pushFailed>): SyncState {
  const outbox = new OutboxDraft(state.outbox);
  for (const sentItem of payload.items) {
    const item = outbox.findItem(sentItem);
    if (item) outbox.replace(item, { ...item, attempts: item.attempts + 1 });
  }
  return { ...state, outbox: outbox.finish() };
}

function retryItem(state: SyncState, payload: Payload<typeof itemRetried>): SyncState {
  const outbox = new OutboxDraft(state.outbox);
  const item = outbox.findItem(payload.item);
  if (item) outbox.replace(item, { ...item, error: undefined });
  return { ...state, outbox: outbox.finish() };
}

function discardItem(state: SyncState, payload: Payload<typeof itemDiscarded>): SyncState {
  const outbox = new OutboxDraft(state.outbox);
  const item = outbox.findItem(payload.item);
  if (!item?.error) return state;
  outbox.replace(item, undefined);
  const cache = new RowCacheDraft(state.cache);
  const remainingRow = payload.serverRow ?? outbox.getLastItem(item.table, item.row.id);
  if (remainingRow) cache.putRow(resolveRow(remainingRow, outbox));
  else cache.removeRow(item.table, item.row.id);
  return { ...state, cache: cache.finish(), outbox: outbox.finish() };
}

/** Written without `createSlice`: Immer would traverse and freeze every row that is loaded. */
export function syncReducer(state: SyncState = INITIAL_STATE, action: Action): SyncState {
  if (rowsWritten.match(action)) return writeRows(state, action.payload);
  if (serverRowsReceived.match(action)) return receiveRows(state, action.payload);
  if (pushFailed.match(action)) return countAttempt(state, action.payload);
  if (itemRetried.match(action)) return retryItem(state, action.payload);
  if (itemDiscarded.match(action)) return discardItem(state, action.payload);
  if (outboxLoaded.match(action)) return loadOutbox(state, action.payload);
  if (partitionsLoaded.match(action)) return loadPartitions(state, action.payload);
  if (classStatusChanged.match(action)) return setClassStatus(state, action.payload);
  if (classUnloaded.match(action)) return unloadClass(state, action.payload);
  if (statusChanged.match(action)) {
    return { ...state, status: { ...state.status, ...action.payload } };
  }
  if (storeReset.match(action)) {
    const { isOnline } = state.status;
    return { ...INITIAL_STATE, status: { ...INITIAL_STATE.status, isOnline } };
  }
  return state;
}

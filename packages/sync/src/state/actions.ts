import { createAction } from '@reduxjs/toolkit';
import type { TableRow } from '../tables';
import type { FailedItem, ItemError, OutboxItem, RowWrite } from './outbox';

export type LoadStatus = 'idle' | 'loading' | 'ready' | 'error';

export type SyncErrorKind = 'unreachable' | 'timeout' | 'unauthorized' | 'server' | 'storage';

export interface SyncStatus {
  storeStatus: LoadStatus;
  isOnline: boolean;
  isSyncing: boolean;
  lastSyncedAt: string | null;
  /** Why the last sync failed; null after a successful one. */
  lastError: SyncErrorKind | null;
  /** The last write of the outbox failed, so some edits exist in memory only. */
  hasOutboxWriteError: boolean;
}

export interface ItemOutcome {
  item: OutboxItem;
  /** Present when the server rejected the item. */
  error?: ItemError;
}

export const storeReset = createAction('sync/storeReset');

export const statusChanged = createAction<Partial<SyncStatus>>('sync/statusChanged');

export const classStatusChanged = createAction<{ classId: string; status: LoadStatus }>(
  'sync/classStatusChanged',
);

export const classUnloaded = createAction<{ classId: string }>('sync/classUnloaded');

export const outboxLoaded = createAction<{ items: OutboxItem[]; lastStampMs: number }>(
  'sync/outboxLoaded',
);

export const partitionsLoaded = createAction<{ partitionKeys: string[]; serverRows: TableRow[] }>(
  'sync/partitionsLoaded',
);

export const rowsWritten = createAction<{ writes: RowWrite[]; lastStampMs: number }>(
  'sync/rowsWritten',
);

export const serverRowsReceived = createAction<{
  serverRows: TableRow[];
  outcomes: ItemOutcome[];
}>('sync/serverRowsReceived');

export const pushFailed = createAction<{ items: OutboxItem[] }>('sync/pushFailed');

export const itemRetried = createAction<{ item: FailedItem }>('sync/itemRetried');

export const itemDiscarded = createAction<{ item: FailedItem; serverRow: TableRow | undefined }>(
  'sync/itemDiscarded',
);

import type { ResultRow } from '@chalkline/api';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { CONFLICTS_PARTITION } from '../tables';
import type { LoadStatus, SyncErrorKind } from './actions';
import { hasRowItems, type FailedItem } from './outbox';
import type { SyncRootState } from './reducer';
import { getCachedList, LIST_KEYS } from './rowCache';
import { selectRow } from './rowSelectors';

export type ConflictCopy = ResultRow & { originalResultId: string; classId: string };

export type ResultSyncState = 'pending' | 'synced' | 'conflict';

export interface SyncSummary {
  isOnline: boolean;
  isSyncing: boolean;
  /** Items that are waiting to be sent; failed items are not among them. */
  pendingCount: number;
  failedCount: number;
  conflictCount: number;
  lastSyncedAt: string | null;
  hasCompletedFirstPull: boolean;
  hasStorageError: boolean;
  lastError: SyncErrorKind | null;
}

export function selectStoreStatus(state: SyncRootState): LoadStatus {
  return state.sync.status.storeStatus;
}

export function selectClassStatus(state: SyncRootState, classId: string): LoadStatus {
  return state.sync.classStatusById[classId] ?? 'idle';
}

export function selectFailedItems(state: SyncRootState): FailedItem[] {
  return state.sync.outbox.failedItems;
}

/** Includes the copies whose student is deleted or not loaded. */
export function selectStoredCopies(state: SyncRootState): ResultRow[] {
  return getCachedList<'result'>(state.sync.cache, LIST_KEYS.live('result', CONFLICTS_PARTITION));
}

const attachClassIds = weakMapMemoize((copies: ResultRow[], ...classIds: (string | undefined)[]) =>
  copies.flatMap((copy, index): ConflictCopy[] => {
    const { originalResultId } = copy;
    const classId = classIds[index];
    return classId && originalResultId ? [{ ...copy, originalResultId, classId }] : [];
  }),
);

/** The unresolved conflict copies of every class, loaded or not. */
export function selectConflictCopies(state: SyncRootState): ConflictCopy[] {
  const copies = selectStoredCopies(state);
  const classIds = copies.map((copy) => selectRow(state, 'student', copy.studentId)?.classId);
  return attachClassIds(copies, ...classIds);
}

export function selectResultSyncState(state: SyncRootState, resultId: string): ResultSyncState {
  if (selectStoredCopies(state).some((copy) => copy.originalResultId === resultId)) {
    return 'conflict';
  }
  return hasRowItems(state.sync.outbox, 'result', resultId) ? 'pending' : 'synced';
}

export const selectSyncSummary: (state: SyncRootState) => SyncSummary = createSelector(
  [
    (state: SyncRootState) => state.sync.status,
    (state: SyncRootState) => state.sync.outbox.itemCount,
    (state: SyncRootState) => selectFailedItems(state).length,
    (state: SyncRootState) => selectConflictCopies(state).length,
  ],
  (status, itemCount, failedCount, conflictCount) => ({
    isOnline: status.isOnline,
    isSyncing: status.isSyncing,
    pendingCount: itemCount - failedCount,
    failedCount,
    conflictCount,
    lastSyncedAt: status.lastSyncedAt,
    hasCompletedFirstPull: status.lastSyncedAt !== null,
    hasStorageError: status.hasOutboxWriteError || status.lastError === 'storage',
    lastError: status.lastError,
  }),
  { memoize: lruMemoize },
);

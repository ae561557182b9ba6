export type { SyncEngineOptions } from './engine/dependencies';
export { createSyncEngine, type RemoveData, type SyncEngine } from './engine/syncEngine';
export { isSameValue } from './isSameValue';
export type { FailedItem } from './state/outbox';
export { syncReducer, type SyncRootState } from './state/reducer';
export {
  selectChildRows,
  selectClassRows,
  selectDeletedChildRows,
  selectInstanceResults,
  selectIsRowDeleted,
  selectRootRows,
  selectRow,
  selectSessionResults,
} from './state/rowSelectors';
export {
  selectClassStatus,
  selectConflictCopies,
  selectFailedItems,
  selectResultSyncState,
  selectStoreStatus,
  selectSyncSummary,
  type ConflictCopy,
  type SyncSummary,
} from './state/statusSelectors';
export type { KeyValueStorage } from './storage/keyValueStorage';
export { type ChildTableName, type RowChange, type RowInput } from './tables';

export type { SyncEngineOptions } from './engine/dependencies';
export { createSyncEngine, type RemoveData, type SyncEngine } from './engine/syncEngine';
export { isSameValue } from './isSameValue';
export type { LoadStatus, SyncErrorKind } from './state/actions';
export type { FailedItem, OutboxItem } from './state/outbox';
export { syncReducer, type SyncRootState, type SyncState } from './state/reducer';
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
  type ResultSyncState,
  type SyncSummary,
} from './state/statusSelectors';
export type { KeyValueStorage } from './storage/keyValueStorage';
export {
  PARENT_BY_TABLE,
  type ChildTableName,
  type RootTableName,
  type RowChange,
  type RowInput,
} from './tables';

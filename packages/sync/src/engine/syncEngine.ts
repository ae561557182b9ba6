import {
  classUnloaded,
  itemRetried,
  rowsWritten,
  statusChanged,
  storeReset,
} from '../state/actions';
import type { FailedItem } from '../state/outbox';
import {
  selectClassStatus,
  selectConflictCopies,
  selectFailedItems,
  selectStoreStatus,
} from '../state/statusSelectors';
import { TeacherStorage } from '../storage/teacherStorage';
import type { RowChange } from '../tables';
import { createTaskQueue } from '../tasks';
import { startSystemTimer, type Dependencies, type SyncEngineOptions } from './dependencies';
import { Replica } from './replica';
import { stampChanges } from './stampChanges';
import { Synchronizer } from './synchronizer';

export type RemoveData = 'ifSynced' | 'always' | 'never';

export interface SyncEngine {
  /**
   * Loads the teacher's outbox and class list, then syncs in the background. A failed read sets the
   * store status to `error`, and another call retries. For the open teacher, it replaces the token.
   */
  open(account: { teacherId: string; token: string }): Promise<void>;
  /** Empties the Redux store. Rejects only if data that had to be removed could not be. */
  close(options: { removeData: RemoveData }): Promise<void>;
  /** Loads a class's history. A failed read sets the class status to `error`. */
  loadClass(classId: string): Promise<void>;
  unloadClass(classId: string): void;
  /**
   * Updates the Redux store before it returns, and the storage right after. Changes to a deleted
   * row of a parent table are ignored, because that delete is final.
   */
  writeRows(changes: readonly RowChange[]): void;
  /** Resolves once every edit so far is stored, and rejects if the write fails. */
  flush(): Promise<void>;
  /** Never rejects: the outcome is in `selectSyncSummary`. */
  syncNow(): Promise<void>;
  /** Offline, only `syncNow` starts a sync. Going online starts one. */
  setOnline(isOnline: boolean): void;
  retryItem(itemId: string): void;
  discardItem(itemId: string): Promise<void>;
  resolveConflict(conflictCopyId: string, keep: 'current' | 'copy'): Promise<void>;
  /** Identifies the open teacher's replica on this device. */
  getDeviceId(): string;
}

interface SignIn {
  teacherId: string;
  replica: Replica;
  synchronizer: Synchronizer;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const dependencies: Dependencies = { startTimer: startSystemTimer, ...options };
  const { store, storage, getNow, generateId } = dependencies;
  const enqueue = createTaskQueue();
  /** Outlives a sign-in, so that edits whose write failed are still there at the next one. */
  const storageByTeacherId = new Map<string, TeacherStorage>();
  let signIn: SignIn | undefined;

  function getTeacherStorage(teacherId: string): TeacherStorage {
    const teacherStorage =
      storageByTeacherId.get(teacherId) ?? new TeacherStorage(storage, teacherId, generateId);
    storageByTeacherId.set(teacherId, teacherStorage);
    return teacherStorage;
  }

  function getReadySignIn(): SignIn | undefined {
    return selectStoreStatus(store.getState()) === 'ready' ? signIn : undefined;
  }

  function requireSignIn(): SignIn {
    const readySignIn = getReadySignIn();
    if (readySignIn) return readySignIn;
    throw new Error(`Store status is ${selectStoreStatus(store.getState())}, expected ready`);
  }

  function findFailedItem(itemId: string): FailedItem | undefined {
    return selectFailedItems(store.getState()).find((item) => item.id === itemId);
  }

  function reportStorageError({ replica, synchronizer }: SignIn): void {
    replica.dispatch(statusChanged({ lastError: 'storage' }));
    synchronizer.scheduleSync();
  }

  async function startSignIn(teacherId: string, token: string): Promise<void> {
    await endSignIn('never');
    const replica = new Replica(dependencies, getTeacherStorage(teacherId));
    signIn = { teacherId, replica, synchronizer: new Synchronizer(dependencies, replica, token) };
    replica.dispatch(statusChanged({ storeStatus: 'loading' }));
    try {
      await replica.load();
    } catch {
      replica.dispatch(storeReset());
      replica.dispatch(statusChanged({ storeStatus: 'error', lastError: 'storage' }));
      return;
    }
    const { lastSyncedAt } = replica.checkpoint;
    replica.dispatch(statusChanged({ storeStatus: 'ready', lastSyncedAt }));
  }

  async function endSignIn(removeData: RemoveData): Promise<void> {
    if (!signIn) return;
    const { teacherId, replica, synchronizer } = signIn;
    const { status, outbox } = replica.getState().sync;
    const isSynced = status.storeStatus === 'ready' && outbox.itemCount === 0;
    if (status.storeStatus === 'ready') replica.saveOutboxInBackground();
    signIn = undefined;
    synchronizer.cancelScheduledSync();
    const closing = replica.close();
    store.dispatch(storeReset());
    await Promise.allSettled([closing, replica.storage.outbox.flush()]);
    if (removeData === 'always' || (removeData === 'ifSynced' && isSynced)) {
      storageByTeacherId.delete(teacherId);
      await replica.storage.removeAll();
    }
  }

  async function loadClass(classId: string): Promise<void> {
    // A screen can mount before `open` has resolved.
    if (!getReadySignIn()) await enqueue(async () => undefined);
    await getReadySignIn()?.replica.loadClass(classId);
  }

  function writeRows(changes: readonly RowChange[]): void {
    const currentSignIn = requireSignIn();
    const { replica, synchronizer } = currentSignIn;
    const stamped = stampChanges(changes, replica.getState().sync, getNow(), generateId);
    if (stamped.writes.length === 0) return;
    replica.dispatch(rowsWritten(stamped));
    replica.saveOutboxInBackground();
    synchronizer.scheduleSync();
    // A class that leaves the archive needs its students.
    if (changes.some(({ table }) => table === 'class')) {
      replica.loadMissingPartitions().catch(() => reportStorageError(currentSignIn));
    }
  }

  async function resolveConflict(conflictCopyId: string, keep: 'current' | 'copy'): Promise<void> {
    const findCopy = () =>
      selectConflictCopies(store.getState()).find(({ id }) => id === conflictCopyId);
    // The chosen version must be stamped after the current one, which is in the class's history.
    const classId = findCopy()?.classId;
    if (classId && keep === 'copy' && selectClassStatus(store.getState(), classId) !== 'ready') {
      await loadClass(classId);
    }
    const conflictCopy = findCopy();
    if (!conflictCopy) return;
    const { classId: copyClassId, ...copy } = conflictCopy;
    const deletion: RowChange = { table: 'result', row: { ...copy, deleted: true } };
    if (keep === 'current') return writeRows([deletion]);
    if (selectClassStatus(store.getState(), copyClassId) !== 'ready') return;
    const row = { ...copy, id: copy.originalResultId, originalResultId: null, syncState: null };
    writeRows([{ table: 'result', row }, deletion]);
  }

  return {
    open: ({ teacherId, token }) =>
      enqueue(async () => {
        const readySignIn = getReadySignIn();
        if (readySignIn?.teacherId === teacherId) readySignIn.synchronizer.token = token;
        else await startSignIn(teacherId, token);
        if (store.getState().sync.status.isOnline) void getReadySignIn()?.synchronizer.syncNow();
      }),
    close: ({ removeData }) => enqueue(() => endSignIn(removeData)),
    loadClass,
    unloadClass: (classId) => signIn?.replica.dispatch(classUnloaded({ classId })),
    writeRows,
    flush: async () => getReadySignIn()?.replica.saveOutbox(),
    syncNow: async () => getReadySignIn()?.synchronizer.syncNow(),
    setOnline: (isOnline) => {
      if (isOnline === store.getState().sync.status.isOnline) return;
      store.dispatch(statusChanged({ isOnline }));
      if (isOnline) void getReadySignIn()?.synchronizer.syncNow();
      else signIn?.synchronizer.cancelScheduledSync();
    },
    retryItem: (itemId) => {
      const item = findFailedItem(itemId);
      if (!item) return;
      const { replica, synchronizer } = requireSignIn();
      replica.dispatch(itemRetried({ item }));
      replica.saveOutboxInBackground();
      synchronizer.scheduleSync();
    },
    discardItem: async (itemId) => {
      const item = findFailedItem(itemId);
      if (!item) return;
      const currentSignIn = requireSignIn();
      await currentSignIn.replica.discardItem(item).catch(() => reportStorageError(currentSignIn));
    },
    resolveConflict,
    getDeviceId: () => requireSignIn().replica.storage.outbox.deviceId,
  };
}

import type { UnknownAction } from '@reduxjs/toolkit';
import {
  classStatusChanged,
  itemDiscarded,
  outboxLoaded,
  partitionsLoaded,
  serverRowsReceived,
  statusChanged,
  type ItemOutcome,
} from '../state/actions';
import type { FailedItem } from '../state/outbox';
import type { SyncRootState } from '../state/reducer';
import { selectClassStatus } from '../state/statusSelectors';
import type { Checkpoint } from '../storage/rowStore';
import type { TeacherStorage } from '../storage/teacherStorage';
import { getPartitionKey, type TableRow } from '../tables';
import { createTaskQueue, getBackoffMs } from '../tasks';
import type { Dependencies } from './dependencies';
import { findMissingPartitions } from './findMissingPartitions';

/** One teacher's data from `open` to `close`: keeps the Redux store and the storage in step. */
export class Replica {
  readonly storage: TeacherStorage;
  checkpoint: Checkpoint = { lastSyncedAt: null };
  private readonly dependencies: Dependencies;
  /** Each task reads or writes stored rows and then dispatches, so no load sees a partial update. */
  private readonly enqueue = createTaskQueue();
  /** Set by `close`, after which the Redux store may hold another teacher's data. */
  private finalState: SyncRootState | undefined;
  private writeFailureCount = 0;
  private cancelWriteRetry: (() => void) | undefined;

  constructor(dependencies: Dependencies, storage: TeacherStorage) {
    this.dependencies = dependencies;
    this.storage = storage;
  }

  get isClosed(): boolean {
    return this.finalState !== undefined;
  }

  getState(): SyncRootState {
    return this.finalState ?? this.dependencies.store.getState();
  }

  dispatch(action: UnknownAction): void {
    if (!this.isClosed) this.dependencies.store.dispatch(action);
  }

  load(): Promise<void> {
    return this.runTask(async () => {
      this.dispatch(outboxLoaded(await this.storage.outbox.load()));
      this.storage.outbox.markLoaded(this.getState().sync.outbox);
      this.checkpoint = await this.storage.rows.readCheckpoint();
      await this.readMissingPartitions();
    });
  }

  loadMissingPartitions(): Promise<void> {
    return this.runTask(() => this.readMissingPartitions());
  }

  async loadClass(classId: string): Promise<void> {
    const getStatus = (): string => selectClassStatus(this.getState(), classId);
    if (getStatus() === 'ready') return;
    this.dispatch(classStatusChanged({ classId, status: 'loading' }));
    const status = await this.loadMissingPartitions().then(
      () => 'ready' as const,
      () => 'error' as const,
    );
    if (getStatus() === 'loading') this.dispatch(classStatusChanged({ classId, status }));
  }

  /** Stores the rows first, so that no item leaves the outbox before its row is on disk. */
  receiveServerRows(serverRows: TableRow[], outcomes: ItemOutcome[]): Promise<void> {
    return this.runTask(async () => {
      await this.storage.rows.writeRows(serverRows);
      this.dispatch(serverRowsReceived({ serverRows, outcomes }));
      await this.readMissingPartitions();
    });
  }

  saveCheckpoint(update: Partial<Checkpoint>): Promise<void> {
    return this.runTask(async () => {
      const checkpoint = { ...this.checkpoint, ...update };
      await this.storage.rows.writeCheckpoint(checkpoint);
      this.checkpoint = checkpoint;
    });
  }

  discardItem(item: FailedItem): Promise<void> {
    return this.runTask(async () => {
      const [storedRows = []] = await this.storage.rows.readPartitions([getPartitionKey(item)]);
      const serverRow = storedRows.find(
        ({ table, row }) => table === item.table && row.id === item.row.id,
      );
      this.dispatch(itemDiscarded({ item, serverRow }));
      this.saveOutboxInBackground();
      await this.readMissingPartitions();
    });
  }

  /** A failed write is reported in the status and retried until it succeeds, also after `close`. */
  saveOutbox(): Promise<void> {
    if (this.isClosed) return this.storage.outbox.flush();
    return this.trackOutboxWrite(this.storage.outbox.save(this.getState().sync.outbox));
  }

  saveOutboxInBackground(): void {
    this.saveOutbox().catch(() => undefined);
  }

  /** Resolves once the running task has ended. No later task touches the storage. */
  close(): Promise<void> {
    this.finalState = { sync: this.getState().sync };
    return this.runTask(async () => undefined);
  }

  private runTask(task: () => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      if (!this.isClosed) await task();
    });
  }

  private async readMissingPartitions(): Promise<void> {
    let keys = findMissingPartitions(this.getState());
    while (keys.length > 0 && !this.isClosed) {
      const partitions = await this.storage.rows.readPartitions(keys);
      // A parent may have been deleted, or its class unloaded, during the read.
      const missingKeys = new Set(findMissingPartitions(this.getState()));
      const isMissing = keys.map((key) => missingKeys.has(key));
      this.dispatch(
        partitionsLoaded({
          partitionKeys: keys.filter((_key, index) => isMissing[index]),
          serverRows: partitions.filter((_rows, index) => isMissing[index]).flat(),
        }),
      );
      keys = findMissingPartitions(this.getState());
    }
  }

  private async trackOutboxWrite(write: Promise<void>): Promise<void> {
    try {
      await write;
      this.writeFailureCount = 0;
    } catch (error) {
      this.writeFailureCount += 1;
      this.cancelWriteRetry?.();
      this.cancelWriteRetry = this.dependencies.startTimer(() => {
        this.trackOutboxWrite(this.storage.outbox.flush()).catch(() => undefined);
      }, getBackoffMs(this.writeFailureCount));
      throw error;
    } finally {
      const hasOutboxWriteError = this.writeFailureCount > 0;
      if (hasOutboxWriteError !== this.getState().sync.status.hasOutboxWriteError) {
        this.dispatch(statusChanged({ hasOutboxWriteError }));
      }
    }
  }
}

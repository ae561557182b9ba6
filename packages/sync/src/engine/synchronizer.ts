import { ApiError } from '@chalkline/api';
import { statusChanged, type SyncErrorKind } from '../state/actions';
import { StorageError } from '../storage/keyValueStorage';
import { coalesceTask, getBackoffMs } from '../tasks';
import type { Dependencies } from './dependencies';
import type { Replica } from './replica';
import { Transfer } from './transfer';

const WRITE_SYNC_DELAY_MS = 300;

function getErrorKind(error: unknown): SyncErrorKind {
  if (error instanceof StorageError) return 'storage';
  if (!(error instanceof ApiError)) return 'server';
  if (error.kind !== 'http') return error.kind;
  return error.status === 401 ? 'unauthorized' : 'server';
}

/** Decides when to sync, runs one sync at a time, and reports how it ended. */
export class Synchronizer {
  token: string;
  private readonly dependencies: Dependencies;
  private readonly replica: Replica;
  private readonly transfer: Transfer;
  private refusedToken: string | undefined;
  private failureCount = 0;
  private cancelTimer: (() => void) | undefined;

  constructor(dependencies: Dependencies, replica: Replica, token: string) {
    this.dependencies = dependencies;
    this.replica = replica;
    this.transfer = new Transfer(dependencies, replica);
    this.token = token;
  }

  /** Resolves after a sync that started after the call. Never rejects. */
  readonly syncNow: () => Promise<void> = coalesceTask(() => this.runSync());

  /** A sync that is already scheduled is not postponed, so continuous edits cannot starve it. */
  scheduleSync(delayMs: number = WRITE_SYNC_DELAY_MS): void {
    const { replica } = this;
    if (this.cancelTimer || replica.isClosed || !replica.getState().sync.status.isOnline) return;
    this.cancelTimer = this.dependencies.startTimer(() => {
      this.cancelTimer = undefined;
      void this.syncNow();
    }, delayMs);
  }

  cancelScheduledSync(): void {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
  }

  private async runSync(): Promise<void> {
    const { replica, token } = this;
    this.cancelScheduledSync();
    if (replica.isClosed || token === this.refusedToken) return;
    replica.dispatch(statusChanged({ isSyncing: true }));
    try {
      await this.transfer.pushOutbox(token);
      await this.transfer.pullChanges(token);
      const lastSyncedAt = new Date(this.dependencies.getNow()).toISOString();
      await replica.saveCheckpoint({ lastSyncedAt });
      this.failureCount = 0;
      replica.dispatch(statusChanged({ isSyncing: false, lastSyncedAt, lastError: null }));
    } catch (error) {
      this.handleFailure(getErrorKind(error), token);
    }
  }

  private handleFailure(lastError: SyncErrorKind, token: string): void {
    if (this.replica.isClosed) return;
    this.replica.dispatch(statusChanged({ isSyncing: false, lastError }));
    if (lastError === 'unauthorized' && token === this.token) {
      this.refusedToken = token;
      this.dependencies.onUnauthorized();
    } else {
      this.failureCount += 1;
      this.scheduleSync(getBackoffMs(this.failureCount));
    }
  }
}

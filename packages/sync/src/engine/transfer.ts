import { ApiError, type Schemas } from '@chalkline/api';
import { pushFailed } from '../state/actions';
import { getOutboxItems, type OutboxItem } from '../state/outbox';
import { PARENT_BY_TABLE, type TableRow } from '../tables';
import { AdaptiveLimit } from './adaptiveLimit';
import type { Dependencies } from './dependencies';
import { dependsOn, readPushResults, takeBatch, toPushItem, type PushReceipt } from './pushBatch';
import type { Replica } from './replica';

const MAX_BATCH_SIZE = 1000;
const MAX_PAGE_SIZE = 2000;

function isTimeout(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'timeout';
}

function isTooLarge(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 413;
}

/** Waits for `first`. If it rejects, waits for `second` too, so that nothing outlives the sync. */
async function awaitFirst(first: Promise<void>, second: Promise<unknown>): Promise<void> {
  const secondSettled = Promise.allSettled([second]);
  try {
    await first;
  } catch (error) {
    await secondSettled;
    throw error;
  }
}

/** The push, with up to two batches in flight, and the pull, which requests one page ahead. */
export class Transfer {
  private readonly dependencies: Dependencies;
  private readonly replica: Replica;
  private readonly batchLimit = new AdaptiveLimit(MAX_BATCH_SIZE);
  private readonly pageLimit = new AdaptiveLimit(MAX_PAGE_SIZE);

  constructor(dependencies: Dependencies, replica: Replica) {
    this.dependencies = dependencies;
    this.replica = replica;
  }

  /** Sends the items that are queued at the call, so that continuous edits never delay the pull. */
  async pushOutbox(token: string): Promise<void> {
    const { replica } = this;
    const items = getOutboxItems(replica.getState().sync.outbox).filter((item) => !item.error);
    await replica.saveOutbox();
    let previous = { batch: [] as OutboxItem[], done: Promise.resolve() };
    while (items.length > 0 && !replica.isClosed) {
      const batch = takeBatch(items.slice(0, this.batchLimit.value));
      items.splice(0, batch.length);
      // A reduced limit means a slow link, which a second request would only slow further.
      if (this.batchLimit.isReduced || dependsOn(batch, previous.batch)) await previous.done;
      const done = this.pushBatch(token, batch);
      await awaitFirst(previous.done, done);
      previous = { batch, done };
    }
    await previous.done;
  }

  async pullChanges(token: string): Promise<void> {
    const { replica } = this;
    if (replica.isClosed) return;
    let page = await this.fetchPage(token, replica.checkpoint.cursor);
    while (page.hasMore && !replica.isClosed) {
      const nextPage = this.fetchPage(token, page.cursor);
      await awaitFirst(this.storePage(page), nextPage);
      page = await nextPage;
    }
    await this.storePage(page);
  }

  private async pushBatch(token: string, batch: OutboxItem[]): Promise<void> {
    if (this.replica.isClosed) return;
    const { serverRows, outcomes } = await this.sendBatch(token, batch);
    await this.replica.receiveServerRows(serverRows, outcomes);
    await this.replica.saveOutbox();
    if (outcomes.length < batch.length) await this.pushBatch(token, batch.slice(outcomes.length));
  }

  private async storePage({ changes, cursor }: Schemas['PullResponse']): Promise<void> {
    // A newer server may have tables that this version of the app does not know.
    const serverRows = changes.filter(({ table }) => table in PARENT_BY_TABLE) as TableRow[];
    await this.replica.receiveServerRows(serverRows, []);
    await this.replica.saveCheckpoint({ cursor });
  }

  /** Sends `items`, or only the first ones if the server finds the request too large. */
  private async sendBatch(token: string, items: OutboxItem[]): Promise<PushReceipt> {
    const { api, getNow } = this.dependencies;
    const { deviceId } = this.replica.storage.outbox;
    const batch = items.slice(0, this.batchLimit.value);
    const startMs = getNow();
    try {
      const { results } = await api.push(token, { deviceId, items: batch.map(toPushItem) });
      this.batchLimit.recordSuccess(getNow() - startMs);
      return readPushResults(batch, results);
    } catch (error) {
      if (isTimeout(error) || isTooLarge(error)) this.batchLimit.recordFailure(batch.length);
      if (isTooLarge(error)) {
        if (batch.length > 1) return this.sendBatch(token, batch);
        const itemError = { status: 413, code: error.code ?? 'too_large', message: error.message };
        return { serverRows: [], outcomes: batch.map((item) => ({ item, error: itemError })) };
      }
      this.replica.dispatch(pushFailed({ items: batch }));
      this.replica.saveOutboxInBackground();
      throw error;
    }
  }

  private async fetchPage(token: string, since?: string): Promise<Schemas['PullResponse']> {
    const { api, getNow } = this.dependencies;
    const limit = this.pageLimit.value;
    const startMs = getNow();
    try {
      const page = await api.pull(token, { since, limit });
      this.pageLimit.recordSuccess(getNow() - startMs);
      return page;
    } catch (error) {
      if (isTimeout(error)) this.pageLimit.recordFailure(limit);
      throw error;
    }
  }
}

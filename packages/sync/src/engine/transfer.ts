import { ApiError, type Schemas } from '@chalkline/api';
import { pushFailed } from '../state/actions';
import { getOutboxItems, type OutboxItem } from '../state/outbox';
import { PARENT_BY_TABLE, type TableRow } from '../tables';
import { AdaptiveLimit } from './adaptiveLimit';
import type { Dependencies } from './dependencies';
import { readPushResults, takeBatch, toPushItem } from './pushBatch';
import type { Replica } from './replica';

const MAX_BATCH_SIZE = 1000;
const MAX_PAGE_SIZE = 2000;

function isTimeout(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'timeout';
}

function isTooLarge(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 413;
}

/** The two halves of a sync: the push in batches and the pull in pages. */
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
    let sentCount = 0;
    while (sentCount < items.length && !replica.isClosed) {
      const batch = takeBatch(items.slice(sentCount, sentCount + this.batchLimit.value));
      const results = await this.sendBatch(token, batch);
      if (!results) continue;
      const { serverRows, outcomes } = readPushResults(batch, results);
      await replica.receiveServerRows(serverRows, outcomes);
      await replica.saveOutbox();
      sentCount += batch.length;
    }
  }

  async pullChanges(token: string): Promise<void> {
    const { replica } = this;
    let hasMore = true;
    while (hasMore && !replica.isClosed) {
      const page = await this.fetchPage(token, replica.checkpoint.cursor);
      // A newer server may have tables that this version of the app does not know.
      const serverRows = page.changes.filter(({ table }) => table in PARENT_BY_TABLE) as TableRow[];
      await replica.receiveServerRows(serverRows, []);
      await replica.saveCheckpoint({ cursor: page.cursor });
      hasMore = page.hasMore;
    }
  }

  /** Resolves to null when the batch was too large and must be sent in smaller ones. */
  private async sendBatch(
    token: string,
    batch: OutboxItem[],
  ): Promise<Schemas['PushResult'][] | null> {
    const { api, getNow } = this.dependencies;
    const { deviceId } = this.replica.storage.outbox;
    const startMs = getNow();
    try {
      const { results } = await api.push(token, { deviceId, items: batch.map(toPushItem) });
      this.batchLimit.recordSuccess(getNow() - startMs);
      return results;
    } catch (error) {
      if (isTimeout(error) || isTooLarge(error)) this.batchLimit.recordFailure(batch.length);
      if (isTooLarge(error)) {
        if (batch.length > 1) return null;
        const itemError = { status: 413, code: error.code ?? 'too_large', message: error.message };
        return batch.map(({ id }) => ({ id, status: 'rejected', error: itemError }));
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

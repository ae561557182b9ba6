import type { TableName } from '@chalkline/api';
import { getRowKey, isParentTable, type TableRow } from '../tables';
import { EMPTY_MAP, getEntry, ListMapDraft, type ShardedMap } from './shardedMap';

const MAX_SEGMENT_LENGTH = 50;

export interface ItemError {
  status: number;
  code: string;
  message: string;
}

/** A stamped edit that is not in the outbox yet. */
export type RowWrite = TableRow & {
  id: string;
  op: 'upsert' | 'delete';
  /** The `updatedAt` of the version that the edit was made on; absent for a new row. */
  baseUpdatedAt?: string;
};

export type OutboxItem = RowWrite & {
  segmentId: number;
  attempts: number;
  /** Set when the server rejected the item, which is then not sent until it is retried. */
  error?: ItemError;
};

export type FailedItem = OutboxItem & { error: ItemError };

/** A run of consecutive items, stored as one value. */
export interface OutboxSegment {
  id: number;
  items: readonly OutboxItem[];
}

export interface Outbox {
  /** Oldest first. Only the last segment may be empty. */
  segments: readonly OutboxSegment[];
  /** By row key: at most one edit and, for a parent row, the delete that follows it. */
  itemsByRow: ShardedMap<readonly OutboxItem[]>;
  itemCount: number;
  failedItems: FailedItem[];
  /** This device's latest `updatedAt`, in epoch milliseconds. */
  lastStampMs: number;
}

export const EMPTY_OUTBOX: Outbox = {
  segments: [],
  itemsByRow: EMPTY_MAP,
  itemCount: 0,
  failedItems: [],
  lastStampMs: 0,
};

export function getOutboxItems(outbox: Outbox): OutboxItem[] {
  return outbox.segments.flatMap((segment) => segment.items);
}

export function hasRowItems(outbox: Outbox, table: TableName, id: string): boolean {
  return getEntry(outbox.itemsByRow, getRowKey(table, id)) !== undefined;
}

function isFailed(item: OutboxItem | undefined): item is FailedItem {
  return item?.error !== undefined;
}

/** Collects updates to an outbox. Segments that are not updated keep their identity. */
export class OutboxDraft {
  private readonly original: Outbox;
  private readonly itemsByRow: ListMapDraft<OutboxItem>;
  private readonly copiedSegments = new Map<number, OutboxItem[]>();
  private readonly segments: OutboxSegment[];
  private itemCount: number;
  private failedItems: FailedItem[];

  constructor(outbox: Outbox) {
    this.original = outbox;
    this.itemsByRow = new ListMapDraft(outbox.itemsByRow);
    this.segments = outbox.segments.slice();
    this.itemCount = outbox.itemCount;
    this.failedItems = outbox.failedItems;
  }

  getLastItem(table: TableName, rowId: string): OutboxItem | undefined {
    return this.itemsByRow.get(getRowKey(table, rowId)).at(-1);
  }

  /** The current state of `item`, or undefined if it was replaced or removed since. */
  findItem({ id, table, row }: OutboxItem): OutboxItem | undefined {
    return this.itemsByRow.get(getRowKey(table, row.id)).find((item) => item.id === id);
  }

  /**
   * An edit replaces the row's last item at its index, so that a parent stays ahead of its
   * children. A parent's delete is appended, so that it follows them.
   */
  enqueue(write: RowWrite): void {
    const lastItem = this.getLastItem(write.table, write.row.id);
    const baseUpdatedAt = lastItem ? lastItem.baseUpdatedAt : write.baseUpdatedAt;
    const isParentDelete = write.op === 'delete' && isParentTable(write.table);
    if (lastItem && !isParentDelete) {
      const { segmentId } = lastItem;
      this.replace(lastItem, { ...write, baseUpdatedAt, segmentId, attempts: 0 });
    } else {
      this.append({ ...write, baseUpdatedAt, segmentId: this.getOpenSegmentId(), attempts: 0 });
    }
  }

  /** Appends `item` to its segment, which must be the last one or a new one. */
  append(item: OutboxItem): void {
    this.getWritableItems(item.segmentId).push(item);
    this.itemsByRow.append(getRowKey(item.table, item.row.id), item);
    this.itemCount += 1;
    if (isFailed(item)) this.failedItems = [...this.failedItems, item];
  }

  /** Replaces `previous`, which must be in the outbox, at its index; without `next`, removes it. */
  replace(previous: OutboxItem, next: OutboxItem | undefined): void {
    const items = this.getWritableItems(previous.segmentId);
    items.splice(items.indexOf(previous), 1, ...(next ? [next] : []));
    this.itemsByRow.replace(getRowKey(previous.table, previous.row.id), previous, next);
    if (!next) this.itemCount -= 1;
    if (isFailed(previous)) this.failedItems = this.failedItems.filter((item) => item !== previous);
    if (isFailed(next)) this.failedItems = [...this.failedItems, next];
  }

  finish(lastStampMs: number = this.original.lastStampMs): Outbox {
    if (this.copiedSegments.size === 0 && lastStampMs === this.original.lastStampMs) {
      return this.original;
    }
    const lastSegment = this.segments.at(-1);
    return {
      segments: this.segments.filter(
        (segment) => segment.items.length > 0 || segment === lastSegment,
      ),
      itemsByRow: this.itemsByRow.finish(),
      itemCount: this.itemCount,
      failedItems: this.failedItems,
      lastStampMs,
    };
  }

  private getOpenSegmentId(): number {
    const lastSegment = this.segments.at(-1);
    if (!lastSegment) return 0;
    return lastSegment.items.length < MAX_SEGMENT_LENGTH ? lastSegment.id : lastSegment.id + 1;
  }

  private getWritableItems(segmentId: number): OutboxItem[] {
    let items = this.copiedSegments.get(segmentId);
    if (!items) {
      const index = this.segments.findIndex((segment) => segment.id === segmentId);
      items = this.segments[index]?.items.slice() ?? [];
      this.segments[index === -1 ? this.segments.length : index] = { id: segmentId, items };
      this.copiedSegments.set(segmentId, items);
    }
    return items;
  }
}

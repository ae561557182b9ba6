const SHARD_COUNT = 256;

type Shard<V> = Readonly<Record<string, V>>;

/**
 * An immutable, serializable map whose update copies one shard instead of every entry. Keys that
 * end in a UUID spread evenly over the shards.
 */
export type ShardedMap<V> = readonly Shard<V>[];

export const EMPTY_MAP: ShardedMap<never> = Array.from({ length: SHARD_COUNT }, () => ({}));

function getShardIndex(key: string): number {
  return Math.abs(parseInt(key.slice(-2), 16)) || 0;
}

export function getEntry<V>(map: ShardedMap<V>, key: string): V | undefined {
  return map[getShardIndex(key)]?.[key];
}

/** Collects updates to a map, and copies each shard at most once. */
export class ShardedMapDraft<V> {
  private readonly original: ShardedMap<V>;
  private readonly copiedShards = new Map<number, Record<string, V>>();

  constructor(original: ShardedMap<V>) {
    this.original = original;
  }

  get(key: string): V | undefined {
    const index = getShardIndex(key);
    return (this.copiedShards.get(index) ?? this.original[index])?.[key];
  }

  set(key: string, value: V): void {
    this.getWritableShard(key)[key] = value;
  }

  delete(key: string): void {
    delete this.getWritableShard(key)[key];
  }

  finish(): ShardedMap<V> {
    if (this.copiedShards.size === 0) return this.original;
    const shards = this.original.slice();
    this.copiedShards.forEach((shard, index) => {
      shards[index] = shard;
    });
    return shards;
  }

  private getWritableShard(key: string): Record<string, V> {
    const index = getShardIndex(key);
    let shard = this.copiedShards.get(index);
    if (!shard) {
      shard = { ...this.original[index] };
      this.copiedShards.set(index, shard);
    }
    return shard;
  }
}

/** Collects updates to a map of lists, and copies each list at most once. Empty lists are dropped. */
export class ListMapDraft<V> {
  private readonly lists: ShardedMapDraft<readonly V[]>;
  private readonly copiedLists = new Map<string, V[]>();

  constructor(original: ShardedMap<readonly V[]>) {
    this.lists = new ShardedMapDraft(original);
  }

  get(key: string): readonly V[] {
    return this.copiedLists.get(key) ?? this.lists.get(key) ?? [];
  }

  append(key: string, value: V): void {
    this.getWritableList(key).push(value);
  }

  /** Replaces `previous`, which must be in the list, at its index; without `next`, removes it. */
  replace(key: string, previous: V, next: V | undefined): void {
    const list = this.getWritableList(key);
    const index = list.indexOf(previous);
    if (next === undefined) list.splice(index, 1);
    else list[index] = next;
  }

  finish(): ShardedMap<readonly V[]> {
    this.copiedLists.forEach((list, key) => {
      if (list.length > 0) this.lists.set(key, list);
      else this.lists.delete(key);
    });
    return this.lists.finish();
  }

  private getWritableList(key: string): V[] {
    let list = this.copiedLists.get(key);
    if (!list) {
      list = this.get(key).slice();
      this.copiedLists.set(key, list);
    }
    return list;
  }
}

import { StorageError, type KeyValueStorage } from './keyValueStorage';

/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a value stays under 256 KB. */
const MAX_VALUE_LENGTH = 85_000;

/** Starts a value that lists the keys of a document's chunks. No JSON text starts with it. */
const CHUNK_LIST_MARKER = '#';

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_VALUE_LENGTH;
    // Native storage cannot encode half of a surrogate pair.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

async function wrapStorageError<T>(operation: string, run: () => Promise<T>): Promise<T> {
  try {
    return await run();
  } catch (cause) {
    throw new StorageError(`Storage ${operation} failed: ${String(cause)}`, { cause });
  }
}

/**
 * JSON documents of any size under one key prefix. The write of one document is atomic: a large one
 * goes to chunks under new keys first, and then its own key is pointed at them.
 */
export class DocumentStore {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;
  private readonly generateId: () => string;
  /** For each key, the chunks to remove once its value no longer lists them. */
  private readonly chunkKeysByKey = new Map<string, string[]>();

  constructor(storage: KeyValueStorage, prefix: string, generateId: () => string) {
    this.storage = storage;
    this.prefix = prefix;
    this.generateId = generateId;
  }

  /** Resolves to the documents in the order of `names`, with undefined for an absent one. */
  read<T>(names: readonly string[]): Promise<(T | undefined)[]> {
    return wrapStorageError('read', async () => {
      const keys = names.map((name) => this.prefix + name);
      const values = await this.readValues(keys);
      const documents: (T | undefined)[] = [];
      for (const key of keys) {
        const value = values.get(key);
        const text = value?.startsWith(CHUNK_LIST_MARKER)
          ? await this.readChunks(key, value)
          : value;
        documents.push(text == null ? undefined : JSON.parse(text));
      }
      return documents;
    });
  }

  /** Writes documents by name, in no guaranteed order. */
  write(documents: readonly (readonly [string, unknown])[]): Promise<void> {
    return wrapStorageError('write', async () => {
      const values: [string, string][] = [];
      const chunks: [string, string][] = [];
      const replacedChunkKeys = new Map<string, string[]>();
      for (const [name, document] of documents) {
        const key = this.prefix + name;
        const text = JSON.stringify(document);
        const previousChunkKeys = this.chunkKeysByKey.get(key) ?? [];
        replacedChunkKeys.set(key, previousChunkKeys);
        if (text.length <= MAX_VALUE_LENGTH) {
          values.push([key, text]);
        } else {
          const newChunks = this.createChunks(text);
          const chunkKeys = newChunks.map(([chunkKey]) => chunkKey);
          chunks.push(...newChunks);
          values.push([key, CHUNK_LIST_MARKER + JSON.stringify(chunkKeys)]);
          this.chunkKeysByKey.set(key, [...previousChunkKeys, ...chunkKeys]);
        }
      }
      if (chunks.length > 0) await this.storage.multiSet(chunks);
      if (values.length > 0) await this.storage.multiSet(values);
      await this.removeChunks(replacedChunkKeys);
    });
  }

  remove(names: readonly string[]): Promise<void> {
    return wrapStorageError('removal', async () => {
      const keys = names.map((name) => this.prefix + name);
      await this.removeKeys(keys);
      await this.removeChunks(
        new Map(keys.map((key) => [key, this.chunkKeysByKey.get(key) ?? []])),
      );
    });
  }

  removeAll(): Promise<void> {
    return wrapStorageError('removal', async () => {
      const keys = await this.storage.getAllKeys();
      // Chunks go last, so that an interrupted removal leaves no value that lists a missing chunk.
      const isChunk = (key: string): boolean => key.startsWith(`${this.prefix}chunk/`);
      await this.removeKeys(keys.filter((key) => key.startsWith(this.prefix) && !isChunk(key)));
      await this.removeKeys(keys.filter(isChunk));
      this.chunkKeysByKey.clear();
    });
  }

  private createChunks(text: string): [string, string][] {
    const keyPrefix = `${this.prefix}chunk/${this.generateId()}`;
    return splitText(text).map((chunk, index) => [`${keyPrefix}/${index}`, chunk]);
  }

  private async readChunks(key: string, chunkList: string): Promise<string> {
    const chunkKeys: string[] = JSON.parse(chunkList.slice(CHUNK_LIST_MARKER.length));
    if (!this.chunkKeysByKey.has(key)) this.chunkKeysByKey.set(key, chunkKeys);
    const values = await this.readValues(chunkKeys);
    const missingKey = chunkKeys.find((chunkKey) => values.get(chunkKey) == null);
    if (missingKey) throw new Error(`Chunk ${missingKey} of ${key} is missing`);
    return chunkKeys.map((chunkKey) => values.get(chunkKey)).join('');
  }

  private async removeChunks(chunkKeysByKey: Map<string, string[]>): Promise<void> {
    await this.removeKeys([...chunkKeysByKey.values()].flat());
    chunkKeysByKey.forEach((removedKeys, key) => {
      this.chunkKeysByKey.get(key)?.splice(0, removedKeys.length);
    });
  }

  // AsyncStorage rejects an empty array in multiSet, so no method is called with one.
  private async readValues(keys: readonly string[]): Promise<Map<string, string | null>> {
    return new Map(keys.length > 0 ? await this.storage.multiGet(keys) : []);
  }

  private async removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}

/** The part of AsyncStorage that the engine uses. Only the write of a single key must be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** A read or write of the device's storage failed, or a stored value is unreadable. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

import type { MemoryStorage } from './memoryStorage';

/**
 * A view of `storage` whose multi-key calls are not atomic, as on iOS. `beforeWrite` runs before
 * each key is set or removed, and can reject to fail the call there.
 */
function interceptWrites(
  storage: MemoryStorage,
  beforeWrite: (key: string) => void | Promise<void>,
): MemoryStorage {
  return {
    ...storage,
    multiSet: async (entries) => {
      for (const [key, value] of entries) {
        await beforeWrite(key);
        storage.values.set(key, value);
      }
    },
    multiRemove: async (keys) => {
      for (const key of keys) {
        await beforeWrite(key);
        storage.values.delete(key);
      }
    },
  };
}

/** A view of `storage` that performs `writeCount` writes and fails every later one. */
export function failAfterWrites(storage: MemoryStorage, writeCount: number): MemoryStorage {
  let remainingCount = writeCount;
  return interceptWrites(storage, (key) => {
    remainingCount -= 1;
    if (remainingCount < 0) throw new Error(`Write of ${key} failed`);
  });
}

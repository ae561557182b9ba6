import { describe, expect, it } from 'vitest';
import { failAfterWrites } from '../../dev/interceptWrites';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { DocumentStore } from './documentStore';
import { StorageError, type KeyValueStorage } from './keyValueStorage';

const LARGE_TEXT = '€'.repeat(200_000);

function openDocuments(storage: KeyValueStorage, prefix = 'a/') {
  return new DocumentStore(storage, prefix, () => crypto.randomUUID());
}

describe('DocumentStore', () => {
  it('keeps every value under 256 KB', async () => {
    const storage = createMemoryStorage();
    await openDocuments(storage).write([['large', LARGE_TEXT]]);
    const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(256_000);
    expect(await openDocuments(storage).read(['large'])).toEqual([LARGE_TEXT]);
  });

  it.each(['', 'x'])('never splits a surrogate pair (prefix %j)', async (prefix) => {
    const storage = createMemoryStorage();
    await openDocuments(storage).write([['large', prefix + '🏅'.repeat(100_000)]]);
    const hasLoneSurrogate = (value: string) => /\p{Surrogate}/u.test(value);
    expect([...storage.values.values()].some(hasLoneSurrogate)).toBe(false);
  });

  it.each([0, 1, 2, 3, 4, 5, 6])(
    'stays whole when a rewrite stops after %i writes',
    async (count) => {
      const storage = createMemoryStorage();
      const newText = '£'.repeat(200_000);
      await openDocuments(storage).write([['large', LARGE_TEXT]]);
      const documents = openDocuments(failAfterWrites(storage, count));
      await documents.read(['large']);
      await expect(documents.write([['large', newText]])).rejects.toThrow(StorageError);
      expect(await openDocuments(storage).read(['large'])).toEqual([
        count < 4 ? LARGE_TEXT : newText,
      ]);
    },
  );

  it('removes the chunks of a document that shrinks', async () => {
    const storage = createMemoryStorage();
    const documents = openDocuments(storage);
    await documents.write([['document', LARGE_TEXT]]);
    await documents.write([['document', `${LARGE_TEXT}!`]]);
    await documents.write([['document', 'small']]);
    expect([...storage.values.keys()]).toEqual(['a/document']);
  });

  it('rejects a value that is not JSON', async () => {
    const storage = createMemoryStorage();
    storage.values.set('a/document', '{"truncated');
    await expect(openDocuments(storage).read(['document'])).rejects.toThrow(StorageError);
  });

  it('removes only the keys under its prefix', async () => {
    const storage = createMemoryStorage();
    await openDocuments(storage, 'a/').write([['large', LARGE_TEXT]]);
    await openDocuments(storage, 'b/').write([['small', 1]]);
    await openDocuments(storage, 'a/').removeAll();
    expect([...storage.values.keys()]).toEqual(['b/small']);
  });
});

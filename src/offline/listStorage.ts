import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../services/storage';
import { MAX_CACHE_CHARACTER_COUNT } from './queryPersistence';
import { readJson } from './storageKeys';

export interface ListStorage<Item> {
  /** Resolves with null when no readable list is stored. */
  readItems(): Promise<Item[] | null>;
  /** Never rejects: a failed write leaves the previous list in place. */
  writeItems(items: Item[]): Promise<void>;
}

/** Returns JSON arrays that each fit in one storage value. */
function serializeChunks(items: unknown[]): string[] {
  const chunks: string[][] = [];
  let remainingCharacterCount = 0;
  for (const json of items.map((item) => JSON.stringify(item))) {
    if (json.length >= remainingCharacterCount) {
      chunks.push([]);
      remainingCharacterCount = MAX_CACHE_CHARACTER_COUNT;
    }
    chunks.at(-1)?.push(json);
    remainingCharacterCount -= json.length + 1;
  }
  return chunks.map((chunk) => `[${chunk.join()}]`);
}

/**
 * Stores a list of any size in chunks. The value at `key` names the chunks and is written last, so
 * an interrupted write loses nothing. Writing stops as soon as `isWritable` returns false.
 */
export function createListStorage<Item>(
  storage: KeyValueStorage,
  key: string,
  isWritable: () => boolean,
): ListStorage<Item> {
  let latestItems: Item[] | undefined;
  let latestWrite = Promise.resolve();

  async function replaceChunks(items: Item[]): Promise<void> {
    const values = new Map(serializeChunks(items).map((json) => [`${key}:${createUuid()}`, json]));
    values.set(key, JSON.stringify([...values.keys()]));
    for (const [valueKey, value] of values) {
      if (!isWritable()) {
        return;
      }
      await storage.setItem(valueKey, value);
    }
    const staleKeys = (await storage.getAllKeys()).filter(
      (storedKey) => storedKey.startsWith(`${key}:`) && !values.has(storedKey),
    );
    await Promise.all(staleKeys.map((staleKey) => storage.removeItem(staleKey)));
  }

  async function readChunks(): Promise<Item[] | null> {
    const chunkKeys = await readJson<string[]>(storage, key);
    if (!chunkKeys) {
      return null;
    }
    const chunks = await Promise.all(
      chunkKeys.map((chunkKey) => readJson<Item[]>(storage, chunkKey)),
    );
    return chunks.flatMap((chunk) => chunk ?? []);
  }

  return {
    readItems: () => readChunks().catch(() => null),
    writeItems(items) {
      if (items !== latestItems) {
        latestItems = items;
        latestWrite = latestWrite
          .then(() => (items === latestItems ? replaceChunks(items) : undefined))
          .catch(() => undefined);
      }
      return latestWrite;
    },
  };
}

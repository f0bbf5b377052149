import { setTimeout as sleep } from 'node:timers/promises';

export type WriteItems<Item> = (items: Item[]) => Promise<void>;

/**
 * Merges concurrent calls into batches. One `write` runs at a time, at most every `minIntervalMs`,
 * so batches grow under load. A call settles with the batch that holds its items.
 */
export function createBatchWriter<Item>(
  write: WriteItems<Item>,
  minIntervalMs: number,
): WriteItems<Item> {
  let pendingItems: Item[] = [];
  let pendingWrite: Promise<void> | undefined;
  let previousWrite: Promise<unknown> = Promise.resolve();

  function writePendingItems(): Promise<void> {
    const currentWrite = write(pendingItems);
    pendingItems = [];
    pendingWrite = undefined;
    previousWrite = Promise.allSettled([currentWrite, sleep(minIntervalMs)]);
    return currentWrite;
  }

  return (items) => {
    pendingItems.push(...items);
    pendingWrite ??= previousWrite.then(writePendingItems);
    return pendingWrite;
  };
}

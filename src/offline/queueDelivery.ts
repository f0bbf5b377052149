import { SECOND_MS } from '../utils/duration';
import type { PersistentQueue, QueueItem } from './persistentQueue';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 20 * SECOND_MS;

export interface QueueSender<Item> {
  isPending(item: Item): boolean;
  /** Removes `item` or updates it so that it is no longer pending. A rejection causes a retry. */
  sendItem(item: Item): Promise<void>;
}

interface QueueDelivery {
  /** Starts an attempt at once instead of waiting for the retry delay. */
  flush(): void;
  stop(): void;
}

/** Sends the pending items one at a time, oldest first, and retries with exponential backoff. */
export function startQueueDelivery<Item extends QueueItem>(
  queue: PersistentQueue<Item>,
  sender: QueueSender<Item>,
): QueueDelivery {
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function findNextItem(): Promise<Item | undefined> {
    await queue.waitForStorage();
    return isStopped ? undefined : queue.getItems().find(sender.isPending);
  }

  async function sendPendingItems(): Promise<void> {
    isSending = true;
    try {
      for (let item = await findNextItem(); item; item = await findNextItem()) {
        await sender.sendItem(item);
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch {
      retryTimeoutId = isStopped ? undefined : setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    } finally {
      isSending = false;
    }
  }

  function flush(): void {
    if (!isSending) {
      clearTimeout(retryTimeoutId);
      void sendPendingItems();
    }
  }

  const unsubscribe = queue.subscribe(flush);
  flush();
  return {
    flush,
    stop() {
      isStopped = true;
      clearTimeout(retryTimeoutId);
      unsubscribe();
    },
  };
}

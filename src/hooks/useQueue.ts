import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { PersistentQueue, QueueItem } from '../offline/persistentQueue';
import { startQueueDelivery, type QueueSender } from '../offline/queueDelivery';

export function useQueueItems<Item extends QueueItem>(queue: PersistentQueue<Item>): Item[] {
  return useSyncExternalStore(queue.subscribe, queue.getItems);
}

/**
 * Delivers `queue` through a memoized `sender`, and pauses while `sender` is null.
 * Reconnecting or returning to the foreground retries at once.
 */
export function useQueueDelivery<Item extends QueueItem>(
  queue: PersistentQueue<Item>,
  sender: QueueSender<Item> | null,
): void {
  useEffect(() => {
    if (!sender) {
      return undefined;
    }
    const delivery = startQueueDelivery(queue, sender);
    const unsubscribeOnline = onlineManager.subscribe(delivery.flush);
    const unsubscribeFocus = focusManager.subscribe(delivery.flush);
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      delivery.stop();
    };
  }, [queue, sender]);
}

import type { KeyValueStorage } from '../services/storage';
import { getQueue, type PersistentQueue } from './persistentQueue';
import { buildUserKey } from './storageKeys';

export interface QueuedMessage {
  clientId: string;
  tripId: string;
  body: string;
  createdAt: string;
  /** A refused message stays in the queue, so that its text is not lost, but is never resent. */
  status: 'queued' | 'refused';
}

export type ChatQueue = PersistentQueue<QueuedMessage>;

export function getChatQueue(storage: KeyValueStorage, userId: string): ChatQueue {
  return getQueue(storage, buildUserKey(userId, 'chatQueue'));
}

export function isMessagePending({ status }: QueuedMessage): boolean {
  return status === 'queued';
}

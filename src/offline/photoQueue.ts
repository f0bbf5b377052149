import type { KeyValueStorage } from '../services/storage';
import { getQueue, type PersistentQueue } from './persistentQueue';
import { buildUserKey } from './storageKeys';

/** Unsent photos are never evicted, so the camera stops at this count. */
export const MAX_UNSENT_PHOTO_COUNT = 500;

export interface QueuedPhoto {
  clientId: string;
  tripId: string;
  takenAt: string;
  /** A `draft` is under review, and waits in case the explorer retakes it. */
  status: 'draft' | 'queued' | 'refused';
  /** Why the upload cannot succeed, in the explorer's words. */
  refusalMessage?: string;
}

export type PhotoQueue = PersistentQueue<QueuedPhoto>;

export function getPhotoQueue(storage: KeyValueStorage, userId: string): PhotoQueue {
  return getQueue(storage, buildUserKey(userId, 'photos'));
}

/** Keeps each photo whose review was interrupted by a restart or an expired session. */
export async function enqueueDrafts(queue: PhotoQueue): Promise<void> {
  await queue.waitForStorage();
  for (const { clientId } of queue.getItems().filter(({ status }) => status === 'draft')) {
    await queue.updateItem(clientId, { status: 'queued' });
  }
}

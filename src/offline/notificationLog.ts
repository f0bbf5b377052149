import type { KeyValueStorage } from '../services/storage';
import { getQueue } from './persistentQueue';
import { buildUserKey } from './storageKeys';

const MAX_LOGGED_COUNT = 200;

/**
 * Records `notificationId`, and returns whether it is new. The log is stored because the push copy
 * of a notification can arrive after a restart.
 */
export async function claimNotification(
  storage: KeyValueStorage,
  userId: string,
  notificationId: string,
): Promise<boolean> {
  const log = getQueue(storage, buildUserKey(userId, 'notificationLog'));
  let isNew = false;
  const write = log.changeItems((items) => {
    isNew = items.every(({ clientId }) => clientId !== notificationId);
    return isNew ? [...items, { clientId: notificationId }].slice(-MAX_LOGGED_COUNT) : items;
  });
  await Promise.allSettled([write]);
  return isNew;
}

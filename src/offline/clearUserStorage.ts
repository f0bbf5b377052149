import type { KeyValueStorage } from '../services/storage';
import { unloadQueue } from './persistentQueue';
import { buildUserKey } from './storageKeys';

export async function clearUserStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  const keyPrefix = buildUserKey(userId, '');
  const userKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  userKeys.forEach((key) => unloadQueue(storage, key));
  await Promise.all(userKeys.map((key) => storage.removeItem(key)));
}

import type { SecureStorage } from '../services/storage';

/** A release that changes a stored shape increments this and migrates the older keys. */
const STORAGE_FORMAT_VERSION = 1;

/** Returns the key of a value that outlives sign-out. */
export function buildDeviceKey(name: string): string {
  return `v${STORAGE_FORMAT_VERSION}:device:${name}`;
}

/** Returns the key of a value that sign-out removes. */
export function buildUserKey(userId: string, name: string): string {
  return `v${STORAGE_FORMAT_VERSION}:user:${userId}:${name}`;
}

export async function readJson<Value>(storage: SecureStorage, key: string): Promise<Value | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null');
}

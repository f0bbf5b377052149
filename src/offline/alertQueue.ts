import type { DevicePosition } from '../services/location';
import type { KeyValueStorage } from '../services/storage';
import { DAY_MS } from '../utils/duration';
import { getQueue, type PersistentQueue } from './persistentQueue';
import { buildDeviceKey } from './storageKeys';

export interface QueuedAlert {
  clientId: string;
  /** The alert keeps the identity of the user who raised it, whoever signs in later. */
  userId: string;
  emergencyToken: string;
  createdAt: string;
  tripId: string | null;
  position: DevicePosition | null;
  /** `locatedAt` of the last position that the server received. */
  sentLocatedAt: string | null;
  /** `refused` means that the server no longer knows `emergencyToken`. */
  status: 'queued' | 'delivered' | 'acknowledged' | 'refused';
}

export type AlertQueue = PersistentQueue<QueuedAlert>;

/** A sent alert is displayed, and follows the device's position, for this long. */
const ALERT_RETENTION_MS = DAY_MS;

export function getAlertQueue(storage: KeyValueStorage): AlertQueue {
  return getQueue(storage, buildDeviceKey('alerts'));
}

export function isAlertPending({ status, position, sentLocatedAt }: QueuedAlert): boolean {
  const hasUnsentPosition = position !== null && position.locatedAt !== sentLocatedAt;
  return status === 'queued' || (status !== 'refused' && hasUnsentPosition);
}

/** Returns whether `alert` still concerns the user `userId`. */
export function isAlertCurrent(alert: QueuedAlert, userId: string | undefined): boolean {
  const isRecent = Date.now() - Date.parse(alert.createdAt) < ALERT_RETENTION_MS;
  return alert.userId === userId && (isRecent || alert.status === 'queued');
}

import type { TripNotification } from '../modules/notifications/schemas.js';

/** Delivers a notification to a user's phones, also while the app is suspended. */
export interface PushGateway {
  send(userId: string, notification: TripNotification): Promise<void>;
}

import type { PermissionService, Unsubscribe } from './common';

export interface NotificationTarget {
  tripId: string;
  screen: 'Trip' | 'Chat';
}

export interface LocalNotification extends NotificationTarget {
  /** A notification replaces an earlier one that has the same `id`. */
  id: string;
  title: string;
  body: string;
}

export interface NotificationService extends PermissionService {
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, showAt: Date): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the press that launched the app. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface PushGateway {
  register(userId: string): Promise<void>;
  onMessage(listener: (message: LocalNotification) => void): Unsubscribe;
}

import type { AppServices } from '../../../src/services/appServices';
import type { LocalNotification, NotificationTarget } from '../../../src/services/notifications';
import { requestDevicePermission } from '../deviceStore';
import { recordSystemEvent } from '../systemEvents';

export function createPreviewNotificationServices(): Pick<
  AppServices,
  'notifications' | 'pushGateway'
> {
  const pressListeners = new Set<(target: NotificationTarget) => void>();
  const scheduledIds = new Set<string>();

  function showNotification(notification: LocalNotification): Promise<void> {
    return recordSystemEvent(`Notification: ${notification.title}. ${notification.body}`, () =>
      pressListeners.forEach((listener) => listener(notification)),
    );
  }

  return {
    notifications: {
      requestPermission: () => requestDevicePermission('notifications'),
      showNotification,
      async scheduleNotification({ id, title }, showAt) {
        scheduledIds.add(id);
        await recordSystemEvent(`Reminder set for ${showAt.toISOString()}: ${title}`);
      },
      getScheduledIds: async () => [...scheduledIds],
      async cancelNotification(id) {
        if (scheduledIds.delete(id)) {
          await recordSystemEvent('Reminder removed');
        }
      },
      cancelAllNotifications: async () => scheduledIds.clear(),
      onPress(listener) {
        pressListeners.add(listener);
        return () => pressListeners.delete(listener);
      },
    },
  };
}

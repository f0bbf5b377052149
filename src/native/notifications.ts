import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PermissionStatus } from '../services/common';
import type { LocalNotification, NotificationService } from '../services/notifications';
import { lightPalette } from '../styles/colors';
import { observeNotificationPresses } from './notificationPresses';

/** Android's settings show each name and let the user silence the channels separately. */
const CHANNEL_BY_SCREEN = {
  Trip: { id: 'trips', name: 'Trip updates' },
  Chat: { id: 'chat', name: 'Messages from your guide' },
} as const;

/** Notifee parses the title and body as HTML on Android. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, title, body, tripId, screen } = notification;
  const data = { tripId, screen };
  if (Platform.OS === 'ios') {
    return { id, title, body, data, ios: { sound: 'default' } };
  }

  // Creating a channel that exists keeps the user's settings for it.
  const channelId = await notifee.createChannel({
    ...CHANNEL_BY_SCREEN[screen],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightPalette.secondary,
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      showTimestamp: true,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export function createNativeNotificationService(): NotificationService {
  return {
    checkPermission: () => notifee.getNotificationSettings().then(toPermissionStatus),
    requestPermission: () => notifee.requestPermission().then(toPermissionStatus),

    async showNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },

    async scheduleNotification(notification, showAt) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: showAt.getTime(),
        // Fires during Doze, unlike the default scheduler, and needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: (id) => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onPress: observeNotificationPresses(),
  };
}

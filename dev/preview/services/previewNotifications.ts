import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { AppServices } from '../../../src/services/appServices';
import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
} from '../../../src/services/notifications';
import { SECOND_MS } from '../../../src/utils/duration';
import { FakePushGateway } from '../../FakePushGateway';
import { apiUrl } from '../apiUrl';
import { createPermissionService, useDeviceStore } from '../deviceStore';
import { recordSystemEvent } from '../systemEvents';
import { previewNetwork } from './previewNetwork';

interface ScheduledNotification extends LocalNotification {
  showAtMs: number;
}

/** Survives a reload, as the system's schedule survives an app restart. */
const scheduleStore = create(
  persist((): { items: ScheduledNotification[] } => ({ items: [] }), {
    name: 'preview:scheduledNotifications',
  }),
);

const pressListeners = new Set<(target: NotificationTarget) => void>();

function listScheduledIds(): string[] {
  return scheduleStore.getState().items.map(({ id }) => id);
}

/** Returns whether `id` was scheduled. */
function removeFromSchedule(id: string): boolean {
  const wasScheduled = listScheduledIds().includes(id);
  scheduleStore.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
  return wasScheduled;
}

const notifications: NotificationService = {
  ...createPermissionService('notifications'),

  async showNotification(notification) {
    if (useDeviceStore.getState().notifications === 'granted') {
      await recordSystemEvent(`Notification: ${notification.title}. ${notification.body}`, () =>
        pressListeners.forEach((listener) => listener(notification)),
      );
    }
  },

  async scheduleNotification(notification, showAt) {
    const wasScheduled = removeFromSchedule(notification.id);
    const item = { ...notification, showAtMs: showAt.getTime() };
    scheduleStore.setState(({ items }) => ({ items: [...items, item] }));
    if (!wasScheduled) {
      await recordSystemEvent(`Reminder set for ${showAt.toLocaleString()}: ${notification.title}`);
    }
  },

  getScheduledIds: async () => listScheduledIds(),

  async cancelNotification(id) {
    if (removeFromSchedule(id)) {
      await recordSystemEvent('Reminder removed');
    }
  },

  async cancelAllNotifications() {
    await Promise.all(listScheduledIds().map((id) => notifications.cancelNotification(id)));
  },

  onPress(listener) {
    pressListeners.add(listener);
    return () => {
      pressListeners.delete(listener);
    };
  },
};

function showDueNotifications(): void {
  const dueItems = scheduleStore.getState().items.filter(({ showAtMs }) => showAtMs <= Date.now());
  for (const item of dueItems) {
    removeFromSchedule(item.id);
    void notifications.showNotification(item);
  }
}

export function createPreviewNotificationServices(): Pick<
  AppServices,
  'notifications' | 'pushGateway'
> {
  setInterval(showDueNotifications, SECOND_MS);
  return { notifications, pushGateway: new FakePushGateway(apiUrl, previewNetwork) };
}

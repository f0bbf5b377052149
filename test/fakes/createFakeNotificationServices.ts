function createFakeNotifications() {
  const scheduled = new Map<string, object>();
  let pressListener: ((target: object) => void) | null = null;
  let launchTarget: object | null = null;

  const notifications = {
    permission: 'undetermined',
    listScheduled: () => [...scheduled.values()],
    /** A press while the app is not mounted is reported at launch, as on a phone. */
    reportPress(target: object) {
      launchTarget = pressListener ? null : target;
      pressListener?.(target);
    },
    checkPermission: async () => notifications.permission,
    requestPermission: jest.fn(async () => {
      if (notifications.permission === 'undetermined') {
        notifications.permission = 'granted';
      }
      return notifications.permission;
    }),
    showNotification: jest.fn(async () => {}),
    scheduleNotification: jest.fn(async (notification, showAt: Date) => {
      scheduled.set(notification.id, { ...notification, showAt });
    }),
    getScheduledIds: async () => [...scheduled.keys()],
    cancelNotification: async (id: string) => scheduled.delete(id),
    cancelAllNotifications: async () => scheduled.clear(),
    onPress(listener: (target: object) => void) {
      pressListener = listener;
      if (launchTarget) {
        notifications.reportPress(launchTarget);
      }
      return () => {
        pressListener = null;
      };
    },
  };
  return notifications;
}

function createFakePushGateway() {
  const listeners = new Set<(message: object) => void>();
  return {
    deliverMessage: (message: object) => listeners.forEach((listener) => listener(message)),
    register: jest.fn(async () => {}),
    onMessage(listener: (message: object) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeNotificationServices() {
  return { notifications: createFakeNotifications(), pushGateway: createFakePushGateway() };
}

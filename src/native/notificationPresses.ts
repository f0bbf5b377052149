import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationService, NotificationTarget } from '../services/notifications';

type PressListener = (target: NotificationTarget) => void;

function parseTarget(notification: Notification | undefined): NotificationTarget | null {
  const { tripId, screen } = notification?.data ?? {};
  const isTarget = typeof tripId === 'string' && (screen === 'Trip' || screen === 'Chat');
  return isTarget ? { tripId, screen } : null;
}

/** Starts listening at once, and keeps a press that arrives before the first listener. */
export function observeNotificationPresses(): NotificationService['onPress'] {
  const listeners = new Set<PressListener>();
  let pendingTarget: NotificationTarget | null = null;

  function reportTarget(target: NotificationTarget | null): void {
    if (target) {
      pendingTarget = listeners.size === 0 ? target : null;
      listeners.forEach((listener) => listener(target));
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportTarget(parseTarget(detail.notification));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then((initialPress) => reportTarget(parseTarget(initialPress?.notification)));
  }

  return (listener) => {
    listeners.add(listener);
    reportTarget(pendingTarget);
    return () => {
      listeners.delete(listener);
    };
  };
}

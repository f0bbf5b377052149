import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { navigationRef } from '../../lib/navigationRef';
import { claimNotification } from '../../offline/notificationLog';
import { useServices } from '../../services/appServices';
import type { LocalNotification, NotificationTarget } from '../../services/notifications';
import { useFrameListener } from '../trips/useTripSocket';
import { useUser } from '../useUser';
import { useNotificationPrompt } from './useNotificationPermission';
import { useTripReminders } from './useTripReminders';

function isTargetVisible({ screen, tripId }: NotificationTarget): boolean {
  const { name, params = {} } = navigationRef.getCurrentRoute() ?? {};
  const isCurrentRoute = name === screen && 'tripId' in params && params.tripId === tripId;
  return isCurrentRoute && focusManager.isFocused();
}

function openTarget({ screen, tripId }: NotificationTarget): void {
  // `pop` returns to the screen if it is already in the stack.
  navigationRef.navigate(screen, { tripId }, { pop: true });
}

/** Shows each notification once, whether it arrives by socket, by push or by both. */
function useIncomingNotifications(): void {
  const { notifications, pushGateway, storage } = useServices();
  const userId = useUser().id;

  const handleNotification = useCallback(
    async (notification: LocalNotification) => {
      const isVisible = isTargetVisible(notification);
      const isNew = await claimNotification(storage, userId, notification.id);
      if (isNew && !isVisible) {
        // iOS rejects when the permission is denied.
        await Promise.allSettled([notifications.showNotification(notification)]);
      }
    },
    [notifications, storage, userId],
  );

  useFrameListener((frame) => {
    if ('notification' in frame && frame.notification) {
      void handleNotification(frame.notification);
    }
  });

  useEffect(() => {
    // The socket still delivers notifications when registration fails.
    void Promise.allSettled([pushGateway?.register(userId)]);
    return pushGateway?.onMessage(handleNotification);
  }, [pushGateway, userId, handleNotification]);
}

/** Mount it once, after the navigator: a press that launched the app navigates at once. */
export function useTripNotifications(): void {
  const { notifications } = useServices();
  useNotificationPrompt();
  useIncomingNotifications();
  useTripReminders();
  useEffect(() => notifications.onPress(openTarget), [notifications]);
}

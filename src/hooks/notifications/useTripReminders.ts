import { useEffect } from 'react';
import { buildTripReminder, replaceReminders } from '../../lib/tripReminders';
import { useServices } from '../../services/appServices';
import { useServerClockStore } from '../../stores/serverClockStore';
import { isSessionUser } from '../../stores/sessionStore';
import { useOpenTrips } from '../trips/useOpenTrips';
import { useUser } from '../useUser';
import { useNotificationPermission } from './useNotificationPermission';

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations in order, so that a cancellation cannot overtake the scheduling that it undoes. */
function enqueueOperation(operation: () => Promise<void>): void {
  lastOperation = Promise.allSettled([lastOperation.then(operation)]);
}

/** Keeps one local reminder for each upcoming trip. Sign-out removes every notification. */
export function useTripReminders(): void {
  const { notifications } = useServices();
  const userId = useUser().id;
  const upcomingTrips = useOpenTrips().data?.upcomingTrips;
  const clockOffsetMs = useServerClockStore((state) => state.offsetMs);
  // iOS refuses to schedule without the permission, so a change of it schedules again.
  const permission = useNotificationPermission();

  useEffect(() => {
    if (upcomingTrips) {
      const reminders = upcomingTrips.flatMap(
        (trip) => buildTripReminder(trip, clockOffsetMs) ?? [],
      );
      enqueueOperation(() => replaceReminders(notifications, reminders));
    }
  }, [notifications, upcomingTrips, clockOffsetMs, permission]);

  useEffect(
    () => () => {
      // An expired session also unmounts this hook, but its trips still take place.
      if (!isSessionUser(userId)) {
        enqueueOperation(() => notifications.cancelAllNotifications());
      }
    },
    [notifications, userId],
  );
}

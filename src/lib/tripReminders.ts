import type { LocalNotification, NotificationService } from '../services/notifications';
import { formatZonedTime } from '../utils/dateFormat';
import { MINUTE_MS } from '../utils/duration';
import type { Trip } from './trips';

const REMINDER_ID_PREFIX = 'reminder:';

/** The reminder precedes matching by this long, while cancelling is certain to be free. */
const REMINDER_LEAD_MS = 15 * MINUTE_MS;

interface TripReminder {
  notification: LocalNotification;
  /** By the device's clock. */
  showAt: Date;
}

/** Returns null for a trip without a scheduled start. `clockOffsetMs` is server minus device time. */
export function buildTripReminder(trip: Trip, clockOffsetMs: number): TripReminder | null {
  const { id: tripId, place, scheduledFor, matchingStartsAt } = trip;
  if (!scheduledFor || !matchingStartsAt) {
    return null;
  }
  const startTime = formatZonedTime(new Date(scheduledFor), place.timeZone);
  const matchingTime = formatZonedTime(new Date(matchingStartsAt), place.timeZone);
  return {
    notification: {
      id: REMINDER_ID_PREFIX + tripId,
      tripId,
      screen: 'Trip',
      title: `Your trip starts at ${startTime}`,
      body: `${place.name}. We’ll start finding your guide at ${matchingTime}. Cancelling is free until one accepts.`,
    },
    showAt: new Date(Date.parse(matchingStartsAt) - REMINDER_LEAD_MS - clockOffsetMs),
  };
}

/** Makes `reminders` the only scheduled ones. A reminder whose time has passed is not scheduled. */
export async function replaceReminders(
  notifications: NotificationService,
  reminders: TripReminder[],
): Promise<void> {
  const reminderIds = new Set(reminders.map(({ notification }) => notification.id));
  const obsoleteIds = (await notifications.getScheduledIds()).filter(
    (id) => id.startsWith(REMINDER_ID_PREFIX) && !reminderIds.has(id),
  );
  await Promise.allSettled([
    ...obsoleteIds.map((id) => notifications.cancelNotification(id)),
    ...reminders
      .filter(({ showAt }) => showAt.getTime() > Date.now())
      .map(({ notification, showAt }) => notifications.scheduleNotification(notification, showAt)),
  ]);
}

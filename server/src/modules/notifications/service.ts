import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { ChatEvent, TripEvent } from '../../realtime/events.js';
import { findMessage } from '../chat/queries.js';
import { listUnpaidCharges } from '../payments/charges.js';
import { claimPush, getGuideDisplayName } from './queries.js';
import type { NotificationReason } from './reasons.js';
import type { TripNotification } from './schemas.js';

type FormatText = (guideName: string) => [title: string, body: string];

const TRIP_TEXTS: Record<NotificationReason, FormatText> = {
  accepted: (guideName) => ['You have a guide', `${guideName} accepted your trip.`],
  arrived: (guideName) => [`${guideName} has arrived`, 'Your guide is at the meeting place.'],
  in_progress: () => ['Your trip has started', 'Have a great time out there.'],
  completed: (guideName) => ['Your trip has ended', `See your fare and rate ${guideName}.`],
  no_match: () => ['No guide available', 'We couldn’t find a guide this time. Tap to try again.'],
  guide_withdrew: () => ['Your guide can’t make it', 'We’re finding you another guide.'],
  arrival_expired: () => ['Trip cancelled', 'Your trip didn’t start in time. There is no fee.'],
  start_time_passed: () => [
    'Scheduled trip cancelled',
    'Its start time passed before we could look for a guide. There is no fee.',
  ],
  payment_blocked: () => [
    'Scheduled trip cancelled',
    'An earlier payment didn’t go through. Update your card to request a guide.',
  ],
  charge_changed: () => ['Payment didn’t go through', 'Update your card to pay for your trip.'],
};

/** Returns null for a charge that has not failed. Each declined charge notifies once. */
async function findTripNotificationId(db: Database, event: TripEvent): Promise<string | null> {
  if (event.notificationReason !== 'charge_changed') {
    return `trip:${event.tripId}:${event.version}`;
  }
  const unpaidCharges = await listUnpaidCharges(db, event.userId);
  const failedCharge = unpaidCharges.find((charge) => charge.tripId === event.tripId);
  return failedCharge ? `charge:${failedCharge.id}` : null;
}

async function createTripNotification(
  db: Database,
  event: TripEvent,
): Promise<TripNotification | null> {
  const { notificationReason, tripId, guideId } = event;
  const id = await findTripNotificationId(db, event);
  if (!notificationReason || !id) {
    return null;
  }
  const [title, body] = TRIP_TEXTS[notificationReason](await getGuideDisplayName(db, guideId));
  return { id, tripId, screen: 'Trip', title, body };
}

async function createMessageNotification(
  db: Database,
  { messageId, senderRole, tripId, guideId }: ChatEvent,
): Promise<TripNotification | null> {
  const message = senderRole === 'guide' && (await findMessage(db, { id: messageId }));
  if (!message) {
    return null;
  }
  const title = await getGuideDisplayName(db, guideId);
  return { id: `message:${messageId}`, tripId, screen: 'Chat', title, body: message.body };
}

/** Returns what the explorer's phone shows for an event, or null when it shows nothing. */
export function createNotification(
  db: Database,
  event: TripEvent | ChatEvent,
): Promise<TripNotification | null> {
  return event.type === 'trip'
    ? createTripNotification(db, event)
    : createMessageNotification(db, event);
}

/** Sends the event's notification through the push gateway, from one instance only. */
export async function sendPushNotification(
  { db, pushGateway }: Dependencies,
  event: TripEvent | ChatEvent,
): Promise<void> {
  if (!pushGateway) {
    return;
  }
  const notification = await createNotification(db, event);
  if (notification && (await claimPush(db, event.userId, notification.id))) {
    await pushGateway.send(event.userId, notification);
  }
}

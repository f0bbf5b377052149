import { type AliasedRawBuilder, type Expression, sql } from 'kysely';

import type { Database } from '../db/database.js';
import { type Placeholders, prepareQuery } from '../db/preparedQuery.js';
import type { MessageRow } from '../modules/chat/tables.js';
import type { Offer } from '../modules/matching/schemas.js';
import {
  type NotificationReason,
  selectNotificationReason,
} from '../modules/notifications/reasons.js';
import type { GuideLocation } from '../modules/tracking/schemas.js';
import type { TripRow } from '../modules/trips/tables.js';

export const EVENT_CHANNEL = 'trailhail_events';

interface TripParticipants {
  tripId: string;
  userId: string;
  guideId: string | null;
}

export interface TripEvent extends TripParticipants {
  type: 'trip';
  version: number;
  notificationReason: NotificationReason | null;
}

export interface ChatEvent extends TripParticipants {
  type: 'message';
  messageId: string;
  senderRole: MessageRow['senderRole'];
  /** Marks the message that announces a guide, who then also receives the earlier ones. */
  isAcceptance: boolean;
}

interface AlertEvent {
  type: 'alert_created' | 'alert_updated';
  alertId: string;
  userId: string | null;
}

/** A NOTIFY payload is limited to 8,000 bytes, so an event names a row that can be larger. */
export type ContentEvent =
  | TripEvent
  | ChatEvent
  | AlertEvent
  | { type: 'location'; tripId: string; userId: string; guideLocation: GuideLocation }
  | { type: 'offer'; tripId: string; offer: Offer };

export type RealtimeEvent = ContentEvent | { type: 'token_revocation'; userId: string };

const publishQuery = prepareQuery(
  (_db, { eventsJson }: Placeholders<{ eventsJson: string }>) => sql`
    SELECT count(pg_notify(${EVENT_CHANNEL}, payload))
    FROM json_array_elements_text(${eventsJson}) AS payload
  `,
);

/** Sends `events` to every instance when the transaction of `db` commits, and never otherwise. */
export async function publishEvents(db: Database, events: RealtimeEvent[]): Promise<void> {
  await publishQuery.execute(db, { eventsJson: JSON.stringify(events) });
}

/**
 * A RETURNING column that publishes `event` as `publishEvents` does, if the statement writes its
 * row. It saves a frequent write its second round trip. pg sends an object as JSON.
 */
export function buildPublishColumn(
  event: Expression<RealtimeEvent>,
): AliasedRawBuilder<unknown, 'publication'> {
  return sql`pg_notify(${EVENT_CHANNEL}, ${event})`.as('publication');
}

/** `previousTrip` is null for a new trip. */
export function createTripEvent(previousTrip: TripRow | null, trip: TripRow): TripEvent {
  const { id: tripId, userId, guideId, version } = trip;
  const notificationReason = previousTrip && selectNotificationReason(previousTrip, trip);
  return { type: 'trip', tripId, userId, guideId, version, notificationReason };
}

/** Makes every instance close those of the user's sockets whose token is no longer valid. */
export function publishTokenRevocation(db: Database, userId: string): Promise<void> {
  return publishEvents(db, [{ type: 'token_revocation', userId }]);
}

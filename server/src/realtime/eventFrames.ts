import type { Database } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';
import { findMessage, listMessages, MESSAGE_PAGE_SIZE } from '../modules/chat/queries.js';
import type { MessageRow } from '../modules/chat/tables.js';
import { findAlert } from '../modules/emergency/queries.js';
import { createNotification } from '../modules/notifications/service.js';
import { findPartnerTrip } from '../modules/trips/partnerViews.js';
import { findTrip } from '../modules/trips/views.js';
import type { ChatEvent, ContentEvent } from './events.js';
import type { ExplorerFrame, PartnerFrame } from './frameSchemas.js';

// Account deletion can remove a row before its event is read. The event then has no frame.

export async function createExplorerFrames(
  { db, clock }: Dependencies,
  event: ContentEvent,
): Promise<ExplorerFrame[]> {
  switch (event.type) {
    case 'location':
      return [{ type: 'guide.location', tripId: event.tripId, ...event.guideLocation }];
    case 'trip': {
      const trip = await findTrip(db, event.tripId, clock.now());
      const notification = await createNotification(db, event);
      return trip ? [{ type: 'trip.status', tripId: trip.id, trip, notification }] : [];
    }
    case 'message': {
      const message = await findMessage(db, { id: event.messageId });
      const notification = await createNotification(db, event);
      return message ? [{ type: 'chat.message', tripId: event.tripId, message, notification }] : [];
    }
    case 'alert_created':
    case 'alert_updated': {
      const alert = await findAlert(db, { id: event.alertId });
      return alert ? [{ type: 'emergency.status', tripId: alert.tripId, alert }] : [];
    }
    case 'offer':
      return [];
  }
}

/** Lists the event's message, preceded on acceptance by up to a page of earlier ones. */
async function listMessagesForGuide(db: Database, event: ChatEvent): Promise<MessageRow[]> {
  const message = await findMessage(db, { id: event.messageId });
  if (!message) {
    return [];
  }
  if (!event.isAcceptance || message.sequence === 1) {
    return [message];
  }
  const afterSequence = message.sequence - MESSAGE_PAGE_SIZE;
  const { items } = await listMessages(db, event.tripId, { afterSequence });
  return items.filter(({ sequence }) => sequence <= message.sequence);
}

export async function createPartnerFrames(
  { db, clock }: Dependencies,
  event: ContentEvent,
): Promise<PartnerFrame[]> {
  switch (event.type) {
    case 'offer':
      return [{ type: 'offer.created', tripId: event.tripId, offer: event.offer }];
    case 'trip': {
      const trip = await findPartnerTrip(db, event.tripId, clock.now());
      return trip ? [{ type: 'trip.status', tripId: trip.id, trip }] : [];
    }
    case 'message': {
      const { tripId, guideId } = event;
      if (guideId === null) {
        return [];
      }
      const messages = await listMessagesForGuide(db, event);
      return messages.map((message) => ({ type: 'chat.message', tripId, guideId, message }));
    }
    case 'alert_created':
    case 'alert_updated': {
      const type = event.type === 'alert_created' ? 'emergency.alert' : 'emergency.update';
      const alert = await findAlert(db, { id: event.alertId });
      return alert ? [{ type, tripId: alert.tripId, alert }] : [];
    }
    case 'location':
      return [];
  }
}

import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { createNotFoundError, ProblemError } from '../../http/problem.js';
import { findTripRow } from '../trips/queries.js';
import { isTerminalStatus } from '../trips/status.js';
import type { TripRow } from '../trips/tables.js';
import { changeTrip } from '../trips/updates.js';
import { findMessage, insertMessage, listMessages } from './queries.js';
import type { MessageInput, MessageListQuery } from './schemas.js';
import type { MessageRow } from './tables.js';

/** The partner acts for the guide of any trip. */
type ChatParticipant = { role: 'explorer'; userId: string } | { role: 'guide'; userId?: undefined };

function assertChatOpen(participant: ChatParticipant, trip: TripRow): void {
  if (isTerminalStatus(trip.status)) {
    throw new ProblemError(409, 'chat_closed', `chat is read-only in status ${trip.status}`, {
      userMessage: 'This trip has ended, so its chat is closed.',
    });
  }
  if (participant.role === 'guide' && trip.guideId === null) {
    throw new ProblemError(409, 'no_guide_assigned', `trip ${trip.id} has no guide`);
  }
}

/** Stores a message once. A repeated `clientId` returns the first, also after the chat closes. */
export function sendMessage(
  dependencies: Dependencies,
  sender: ChatParticipant,
  tripId: string,
  { clientId, body }: MessageInput,
): Promise<MessageRow> {
  const tripCriteria = { id: tripId, userId: sender.userId };
  return changeTrip(dependencies, tripCriteria, async (transaction, trip, now) => {
    const senderRole = sender.role;
    const storedMessage = await findMessage(transaction, { tripId, senderRole, clientId });
    if (storedMessage) {
      return storedMessage;
    }
    assertChatOpen(sender, trip);
    return insertMessage(transaction, trip, { senderRole, clientId, body, sentAt: now });
  });
}

export async function listTripMessages(
  { db }: Dependencies,
  reader: ChatParticipant,
  tripId: string,
  query: MessageListQuery,
): Promise<Page<MessageRow>> {
  if (!(await findTripRow(db, { id: tripId, userId: reader.userId }))) {
    throw createNotFoundError('trip', tripId);
  }
  return listMessages(db, tripId, query);
}

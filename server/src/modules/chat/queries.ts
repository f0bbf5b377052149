import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database.js';
import { PREPARED } from '../../db/preparedStatements.js';
import { createPage, type Page } from '../../http/pagination.js';
import { buildPublishColumn } from '../../realtime/events.js';
import type { TripRow } from '../trips/tables.js';
import type { MessageListQuery } from './schemas.js';
import type { MessageRow } from './tables.js';

export const MESSAGE_PAGE_SIZE = 200;

type NewMessage = Pick<MessageRow, 'senderRole' | 'clientId' | 'body' | 'sentAt'>;

/** Stores and publishes a message. The caller holds the lock on `trip`, which orders `sequence`. */
export async function insertMessage(
  transaction: DatabaseTransaction,
  { id: tripId, userId, guideId, status }: TripRow,
  newMessage: NewMessage,
): Promise<MessageRow> {
  const nextSequence = sql<number>`(
    SELECT coalesce(max(sequence), 0) + 1 FROM messages WHERE trip_id = ${tripId}
  )`;
  const messageId = randomUUID();
  const { senderRole } = newMessage;
  const isAcceptance = senderRole === 'system' && status === 'accepted';
  const event = { messageId, senderRole, tripId, userId, guideId, isAcceptance };
  const { publication, ...message } = await transaction
    .insertInto('messages')
    .values({ ...newMessage, id: messageId, tripId, sequence: nextSequence })
    .returningAll()
    .returning(buildPublishColumn({ type: 'message', ...event }))
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();
  return message;
}

export function findMessage(
  db: Database,
  criteria: Pick<MessageRow, 'id'> | Pick<MessageRow, 'tripId' | 'senderRole' | 'clientId'>,
): Promise<MessageRow | undefined> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and(criteria))
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

/** Lists one page of a trip's messages, oldest first. */
export async function listMessages(
  db: Database,
  tripId: string,
  { cursor, afterSequence }: MessageListQuery = {},
): Promise<Page<MessageRow>> {
  const messages = await db
    .selectFrom('messages')
    .selectAll()
    .where('tripId', '=', tripId)
    .where('sequence', '>', cursor ?? afterSequence ?? 0)
    .orderBy('sequence')
    .limit(MESSAGE_PAGE_SIZE + 1)
    .execute();
  return createPage(messages, MESSAGE_PAGE_SIZE, (message) => message.sequence);
}

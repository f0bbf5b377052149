import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import { createPage, type Page } from '../../http/pagination.js';
import { buildPublishColumn, type ChatEvent } from '../../realtime/events.js';
import type { TripRow } from '../trips/tables.js';
import type { MessageListQuery } from './schemas.js';
import type { MessageRow } from './tables.js';

export const MESSAGE_PAGE_SIZE = 200;

type NewMessage = Pick<MessageRow, 'senderRole' | 'clientId' | 'body' | 'sentAt'>;

type MessageKey = Pick<MessageRow, 'id'> | Pick<MessageRow, 'tripId' | 'senderRole' | 'clientId'>;

const insertMessageQuery = prepareQuery(
  (
    db,
    { event, ...message }: Placeholders<Omit<MessageRow, 'sequence'> & { event: ChatEvent }>,
  ) => {
    const sequence = sql<number>`(
      SELECT coalesce(max(sequence), 0) + 1 FROM messages WHERE trip_id = ${message.tripId}
    )`;
    return db
      .insertInto('messages')
      .values({ ...message, sequence })
      .returningAll()
      .returning(buildPublishColumn(event));
  },
);

/** Stores and publishes a message. The caller holds the lock on `trip`, which orders `sequence`. */
export async function insertMessage(
  transaction: DatabaseTransaction,
  { id: tripId, userId, guideId, status }: TripRow,
  { senderRole, clientId, body, sentAt }: NewMessage,
): Promise<MessageRow> {
  const id = randomUUID();
  const isAcceptance = senderRole === 'system' && status === 'accepted';
  const [row] = await insertMessageQuery.execute(transaction, {
    id,
    tripId,
    senderRole,
    clientId,
    body,
    sentAt,
    event: { type: 'message', messageId: id, senderRole, tripId, userId, guideId, isAcceptance },
  });
  const { publication, ...message } = row!;
  return message;
}

const messageQuery = prepareQuery((db, key: Placeholders<Partial<MessageRow>>) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and(key)),
);

export function findMessage(db: Database, key: MessageKey): Promise<MessageRow | undefined> {
  return messageQuery.executeTakeFirst(db, key);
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

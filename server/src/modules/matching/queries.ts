import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { PREPARED } from '../../db/preparedStatements.js';
import { createPage, type Page } from '../../http/pagination.js';
import { buildPublishColumn } from '../../realtime/events.js';
import { type OfferListQuery, serializeOffer } from './schemas.js';
import type { OfferRow, OfferStatus } from './tables.js';

/** Stores and publishes an offer. Returns false when the guide already holds another trip's. */
export async function insertPendingOffer(
  db: Database,
  fields: Omit<OfferRow, 'id' | 'status'>,
): Promise<boolean> {
  const offer: OfferRow = { ...fields, id: randomUUID(), status: 'pending' };
  const insertedRow = await db
    .insertInto('offers')
    .values(offer)
    .onConflict((conflict) =>
      conflict.column('guideId').where('status', '=', sql.lit('pending')).doNothing(),
    )
    .returning(
      buildPublishColumn({ type: 'offer', tripId: offer.tripId, offer: serializeOffer(offer) }),
    )
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  return insertedRow !== undefined;
}

export function findOffer(db: Database, id: string): Promise<OfferRow | undefined> {
  return db
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', id)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

export function updatePendingOffer(
  db: Database,
  tripId: string,
  status: OfferStatus,
): Promise<OfferRow> {
  return db
    .updateTable('offers')
    .set({ status })
    .where('tripId', '=', tripId)
    .where('status', '=', 'pending')
    .returningAll()
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();
}

export async function listPendingOffers(
  db: Database,
  { guideId, tripId, cursor, limit }: OfferListQuery,
  now: Date,
): Promise<Page<OfferRow>> {
  let query = db
    .selectFrom('offers')
    .selectAll()
    .where((eb) => eb.and({ status: 'pending', guideId, tripId }))
    .where('expiresAt', '>', now)
    .orderBy('tripId')
    .limit(limit + 1);
  if (cursor) {
    query = query.where('tripId', '>', cursor);
  }
  return createPage(await query.execute(), limit, (offer) => offer.tripId);
}

import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { PREPARED } from '../../db/preparedStatements.js';
import { createPage, type Page } from '../../http/pagination.js';
import type { OfferListQuery } from './schemas.js';
import type { OfferRow, OfferStatus } from './tables.js';

/** Returns undefined when a concurrent transaction gave the guide another trip's offer. */
export function insertPendingOffer(
  db: Database,
  offer: Omit<OfferRow, 'id' | 'status'>,
): Promise<OfferRow | undefined> {
  return db
    .insertInto('offers')
    .values({ ...offer, status: 'pending' })
    .onConflict((conflict) =>
      conflict.column('guideId').where('status', '=', sql.lit('pending')).doNothing(),
    )
    .returningAll()
    .modifyEnd(PREPARED)
    .executeTakeFirst();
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

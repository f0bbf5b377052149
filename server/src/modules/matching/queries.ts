import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import { createPage, type Page } from '../../http/pagination.js';
import { buildPublishColumn, type RealtimeEvent } from '../../realtime/events.js';
import type { TripRow } from '../trips/tables.js';
import { type OfferListQuery, serializeOffer } from './schemas.js';
import type { OfferRow, OfferStatus } from './tables.js';

const insertOfferQuery = prepareQuery(
  (db, { event, ...offer }: Placeholders<OfferRow & { event: RealtimeEvent }>) =>
    db
      .insertInto('offers')
      .values(offer)
      .onConflict((conflict) =>
        conflict.column('guideId').where('status', '=', sql.lit('pending')).doNothing(),
      )
      .returning(buildPublishColumn(event)),
);

/** Stores and publishes an offer. Returns false when the guide already holds another trip's. */
export async function insertPendingOffer(
  db: Database,
  fields: Omit<OfferRow, 'id' | 'status'>,
): Promise<boolean> {
  const offer: OfferRow = { ...fields, id: randomUUID(), status: 'pending' };
  const insertedRows = await insertOfferQuery.execute(db, {
    ...offer,
    event: { type: 'offer', tripId: offer.tripId, offer: serializeOffer(offer) },
  });
  return insertedRows.length > 0;
}

const offerQuery = prepareQuery((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('offers').selectAll().where('id', '=', id),
);

export function findOffer(db: Database, id: string): Promise<OfferRow | undefined> {
  return offerQuery.executeTakeFirst(db, { id });
}

const lockOfferTripQuery = prepareQuery((db, { offerId }: Placeholders<{ offerId: string }>) =>
  db
    .selectFrom('trips')
    .selectAll()
    .where('id', '=', db.selectFrom('offers').select('tripId').where('id', '=', offerId))
    .forNoKeyUpdate(),
);

/** The trip's lock also guards its offers. */
export function lockTripOfOffer(
  transaction: DatabaseTransaction,
  offerId: string,
): Promise<TripRow | undefined> {
  return lockOfferTripQuery.executeTakeFirst(transaction, { offerId });
}

const updateOfferQuery = prepareQuery(
  (db, { tripId, status }: Placeholders<Pick<OfferRow, 'tripId' | 'status'>>) =>
    db
      .updateTable('offers')
      .set({ status })
      .where('tripId', '=', tripId)
      .where('status', '=', 'pending')
      .returning('guideId'),
);

export async function updatePendingOffer(
  db: Database,
  tripId: string,
  status: OfferStatus,
): Promise<{ guideId: string }> {
  const offer = await updateOfferQuery.executeTakeFirst(db, { tripId, status });
  assert(offer, `trip ${tripId} has no pending offer`);
  return offer;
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

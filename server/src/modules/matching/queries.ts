import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { createPage, type Page } from '../../http/pagination.js';
import { buildDistanceM, NEARBY_RADIUS_MI } from '../guides/expressions.js';
import { METERS_PER_MILE } from '../routing/distance.js';
import type { TripRow } from '../trips/tables.js';
import { selectEligibleGuides } from './eligibility.js';
import type { OfferListQuery } from './schemas.js';
import type { OfferRow, OfferStatus } from './tables.js';

/** A guide can hold one offer, so the rest of a crowd is left to its periodic retry. */
const MAX_EARLY_RETRY_COUNT = 10;

export interface Candidate {
  guideId: string;
  hasPendingOffer: boolean;
  candidateCount: number;
}

/**
 * Ranks the eligible guides who have had no offer for `trip`, and returns the first with their
 * count. Guides who hold another trip's offer rank last.
 */
export function findBestCandidate(db: Database, trip: TripRow): Promise<Candidate | undefined> {
  return selectEligibleGuides(db, trip)
    .select([
      'guides.id as guideId',
      sql<boolean>`EXISTS (
        SELECT FROM offers WHERE guide_id = guides.id AND status = 'pending'
      )`.as('hasPendingOffer'),
      sql<number>`count(*) OVER ()`.as('candidateCount'),
    ])
    .where(
      'guides.id',
      'not in',
      db.selectFrom('offers').select('guideId').where('tripId', '=', trip.id),
    )
    .orderBy('hasPendingOffer')
    .orderBy(sql`guides.id = ${trip.referralGuideId}`, 'desc')
    .orderBy(sql`guides.id = ${trip.requestedGuideId}`, 'desc')
    .orderBy(sql`round(${buildDistanceM({ lat: trip.placeLat, lon: trip.placeLon })})`)
    .orderBy('guides.rating', 'desc')
    .orderBy(sql`guides.id COLLATE "C"`)
    .limit(1)
    .executeTakeFirst();
}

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
    .executeTakeFirst();
}

export function findOffer(db: Database, id: string): Promise<OfferRow | undefined> {
  return db.selectFrom('offers').selectAll().where('id', '=', id).executeTakeFirst();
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

/** Makes the oldest nearby trips without an offer due now, because the guide may have become free. */
export async function retryMatchingNearGuide(
  db: Database,
  guideId: string,
  now: Date,
): Promise<void> {
  await sql`
    UPDATE trips SET next_deadline_at = least(next_deadline_at, ${now})
    WHERE id = ANY (ARRAY(
      SELECT id FROM trips
      WHERE status = 'matching' AND offer_expires_at IS NULL
        AND ST_DWithin(
          ST_MakePoint(place_lon, place_lat)::geography,
          (SELECT location FROM guides WHERE id = ${guideId}),
          ${NEARBY_RADIUS_MI * METERS_PER_MILE},
          false
        )
        AND NOT EXISTS (SELECT FROM offers WHERE trip_id = trips.id AND guide_id = ${guideId})
      ORDER BY matching_expires_at
      LIMIT ${MAX_EARLY_RETRY_COUNT}
      FOR NO KEY UPDATE SKIP LOCKED
    ))
  `.execute(db);
}

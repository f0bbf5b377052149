import { expressionBuilder, sql } from 'kysely';

import { addMilliseconds } from '../../clock.js';
import type { Database } from '../../db/database.js';
import { NEARBY_RADIUS_MI } from '../guides/expressions.js';
import { METERS_PER_MILE } from '../routing/distance.js';
import type { TripTable } from '../trips/tables.js';
import { selectCandidates } from './candidates.js';
import { RETRY_INTERVAL_MS } from './timeouts.js';

/** A guide can hold one offer, so further trips are left to their periodic retry. */
const MAX_EARLY_RETRY_COUNT = 3;

const { ref } = expressionBuilder<{ waiting: TripTable }, 'waiting'>();

/** The columns of the row `waiting` in the statements below. */
const waitingTrip = {
  id: ref('waiting.id'),
  userId: ref('waiting.userId'),
  placeLat: ref('waiting.placeLat'),
  placeLon: ref('waiting.placeLon'),
  activity: ref('waiting.activity'),
  referralGuideId: ref('waiting.referralGuideId'),
  requestedGuideId: ref('waiting.requestedGuideId'),
  maxRateCents: ref('waiting.maxRateCents'),
};

/** Makes the longest-waiting trips that the guide could now take due at once. */
export async function retryMatchingNearGuide(
  db: Database,
  guideId: string,
  now: Date,
): Promise<void> {
  await sql`
    UPDATE trips SET next_deadline_at = least(next_deadline_at, ${now})
    WHERE id = ANY (ARRAY(
      SELECT id FROM trips AS waiting
      WHERE status = 'matching' AND offer_expires_at IS NULL
        AND ST_DWithin(
          ST_MakePoint(place_lon, place_lat)::geography,
          (SELECT location FROM guides WHERE id = ${guideId}),
          ${NEARBY_RADIUS_MI * METERS_PER_MILE},
          false
        )
        AND ${selectCandidates(db, waitingTrip).where('guides.id', '=', guideId)} IS NOT NULL
      ORDER BY matching_expires_at
      LIMIT ${MAX_EARLY_RETRY_COUNT}
      FOR NO KEY UPDATE SKIP LOCKED
    ))
  `.execute(db);
}

/**
 * Postpones, in one statement, the due retries of trips that still have no candidate. Thousands can
 * be waiting, and a transaction for each would delay the deadlines that change something.
 */
export async function postponeRetriesWithoutCandidate(db: Database, now: Date): Promise<void> {
  await sql`
    UPDATE trips
    SET next_deadline_at = least(matching_expires_at, ${addMilliseconds(now, RETRY_INTERVAL_MS)})
    WHERE id = ANY (ARRAY(
      SELECT id FROM trips AS waiting
      WHERE status = 'matching' AND offer_expires_at IS NULL
        AND next_deadline_at <= ${now} AND matching_expires_at > ${now}
        AND eligible_guide_count = offer_count
        AND ${selectCandidates(db, waitingTrip).limit(1)} IS NULL
      FOR NO KEY UPDATE SKIP LOCKED
    ))
  `.execute(db);
}

import { expressionBuilder, sql } from 'kysely';

import { addMilliseconds } from '../../clock.js';
import type { Database } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import type { Dependencies } from '../../dependencies.js';
import { NEARBY_RADIUS_MI } from '../guides/expressions.js';
import { METERS_PER_MILE } from '../routing/distance.js';
import type { TripTable } from '../trips/tables.js';
import { selectCandidates } from './candidates.js';
import { RETRY_INTERVAL_MS } from './timeouts.js';

/** A guide can hold one offer, so further trips are left to their periodic retry. */
const MAX_EARLY_RETRY_COUNT = 3;
/** Bounds the database time of retries. A longer queue lengthens their interval instead. */
const RETRY_BATCH_SIZE = 20;

const { ref } = expressionBuilder<{ waiting: TripTable }, 'waiting'>();

/** The columns of the row `waiting` in the statements below. */
const waitingTrip = {
  id: ref('waiting.id'),
  userId: ref('waiting.userId'),
  placeLocation: ref('waiting.placeLocation'),
  activity: ref('waiting.activity'),
  referralGuideId: ref('waiting.referralGuideId'),
  requestedGuideId: ref('waiting.requestedGuideId'),
  maxRateCents: ref('waiting.maxRateCents'),
};

const earlyRetryQuery = prepareQuery(
  (db, { guideId, now }: Placeholders<{ guideId: string; now: Date }>) => sql`
    UPDATE trips SET next_deadline_at = least(next_deadline_at, ${now})
    WHERE id = ANY (ARRAY(
      SELECT id FROM trips AS waiting
      WHERE status = 'matching' AND offer_expires_at IS NULL
        AND ST_DWithin(
          place_location,
          (SELECT location FROM guides WHERE id = ${guideId}),
          ${NEARBY_RADIUS_MI * METERS_PER_MILE},
          false
        )
        AND ${selectCandidates(db, waitingTrip).where('guides.id', '=', guideId)} IS NOT NULL
      ORDER BY matching_expires_at
      LIMIT ${MAX_EARLY_RETRY_COUNT}
      FOR NO KEY UPDATE SKIP LOCKED
    ))
  `,
);

/** Makes the longest-waiting trips that the guide could now take due at once. */
export async function retryMatchingNearGuide(
  db: Database,
  guideId: string,
  now: Date,
): Promise<void> {
  await earlyRetryQuery.execute(db, { guideId, now });
}

/**
 * Looks for candidates that no event announces, such as a guide who drove into range. A trip becomes
 * due when it has a candidate, or had one at its last attempt.
 */
export async function retryWaitingTrips({ db, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await sql`
    UPDATE trips AS waiting SET
      next_retry_at = ${addMilliseconds(now, RETRY_INTERVAL_MS)},
      next_deadline_at = CASE
        WHEN eligible_guide_count > offer_count
          OR ${selectCandidates(db, waitingTrip).limit(1)} IS NOT NULL
        THEN least(next_deadline_at, ${now})
        ELSE next_deadline_at
      END
    WHERE id = ANY (ARRAY(
      SELECT id FROM trips
      WHERE next_retry_at <= ${now} AND next_deadline_at > ${now}
      ORDER BY next_retry_at
      LIMIT ${RETRY_BATCH_SIZE}
      FOR NO KEY UPDATE SKIP LOCKED
    ))
  `.execute(db);
}

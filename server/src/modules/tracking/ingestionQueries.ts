import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database.js';
import type { TrackingState } from './pointRules.js';
import type { GuidePoint } from './schemas.js';
import type { TripTrackingRow } from './tables.js';

// Rows are locked in ID order, so that the batches of two instances cannot deadlock. Tracking rows
// and guides are written in separate transactions, because a trip's transition locks one of each.

type TrackedTrip = Pick<
  TripTrackingRow,
  'tripId' | 'userId' | 'guideId' | 'routeId' | 'speedHistory'
>;

/** Commits without waiting for the disk. A database crash can lose a point; the next replaces it. */
export function runNondurableTransaction(
  db: Database,
  callback: (transaction: DatabaseTransaction) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await sql`SET LOCAL synchronous_commit = off`.execute(transaction);
    await callback(transaction);
  });
}

export function lockTrackedTrips(
  transaction: DatabaseTransaction,
  guideIds: string[],
): Promise<TrackedTrip[]> {
  return transaction
    .selectFrom('tripTracking')
    .select(['tripId', 'userId', 'guideId', 'routeId', 'speedHistory'])
    .where((eb) => eb('guideId', '=', eb.fn.any(eb.val(guideIds))))
    .orderBy('guideId')
    .forNoKeyUpdate()
    .execute();
}

export async function updateTrackingStates(
  transaction: DatabaseTransaction,
  states: (TrackingState & { tripId: string })[],
): Promise<void> {
  await sql`
    UPDATE trip_tracking
    SET guide_location = "guideLocation", speed_history = "speedHistory", is_off_route = "isOffRoute"
    FROM json_to_recordset(${JSON.stringify(states)})
      AS states ("tripId" uuid, "guideLocation" json, "speedHistory" json, "isOffRoute" boolean)
    WHERE trip_id = "tripId"
  `.execute(transaction);
}

/** Moves each guide to the newest of `points`, unless the guide's stored position is newer. */
export async function updateGuidePositions(
  transaction: DatabaseTransaction,
  points: GuidePoint[],
): Promise<void> {
  await sql`
    WITH newest_points AS (
      SELECT DISTINCT ON (guide_id) "guideId" AS guide_id, lat, lon, at
      FROM json_to_recordset(${JSON.stringify(points)})
        AS points ("guideId" text, lat float8, lon float8, at timestamptz)
      ORDER BY guide_id, at DESC
    ), moves AS (
      SELECT newest_points.*
      FROM newest_points JOIN guides ON guides.id = guide_id
      WHERE located_at IS NULL OR located_at <= at
      ORDER BY guide_id
      FOR NO KEY UPDATE OF guides
    )
    UPDATE guides SET lat = moves.lat, lon = moves.lon, located_at = moves.at
    FROM moves
    WHERE guides.id = moves.guide_id
  `.execute(transaction);
}

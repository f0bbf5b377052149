import assert from 'node:assert';

import type { DatabaseTransaction } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import type { Coordinates } from '../routing/distance.js';
import { findRoute } from '../routing/service.js';
import { isTerminalStatus } from '../trips/status.js';
import type { TripRow } from '../trips/tables.js';
import { createSpeedHistory, UNKNOWN_SPEED_MPS } from './eta.js';
import { calculateTrackingState } from './pointRules.js';
import { insertTripRoute } from './queries.js';
import { measureRoute } from './routeProgress.js';
import type { NewTripTracking } from './tables.js';

const guidePositionQuery = prepareQuery((db, { guideId }: Placeholders<Pick<TripRow, 'guideId'>>) =>
  db
    .selectFrom('guides')
    .select(['id', 'lat', 'lon', 'locatedAt'])
    .where('id', '=', guideId)
    .where('lat', 'is not', null)
    .$narrowType<Coordinates>(),
);

const insertTrackingQuery = prepareQuery((db, tracking: Placeholders<NewTripTracking>) =>
  db.insertInto('tripTracking').values(tracking),
);

/** Routes from the guide's last position, so that distance and ETA exist before the first point. */
async function startTracking(
  transaction: DatabaseTransaction,
  trip: TripRow,
  now: Date,
): Promise<void> {
  const guide = await guidePositionQuery.executeTakeFirst(transaction, { guideId: trip.guideId });
  assert(guide, `guide ${trip.guideId} has no position`);
  const origin = { lat: guide.lat, lon: guide.lon };
  const route = await findRoute(transaction, origin, { lat: trip.placeLat, lon: trip.placeLon });
  const point = { ...origin, speedMps: UNKNOWN_SPEED_MPS, at: now.toISOString() };
  const speedHistory = createSpeedHistory(guide.locatedAt);
  const { guideLocation } = calculateTrackingState(measureRoute(route), point, speedHistory);
  await insertTrackingQuery.execute(transaction, {
    tripId: trip.id,
    userId: trip.userId,
    guideId: guide.id,
    routeId: await insertTripRoute(transaction, trip.id, route),
    guideLocation: JSON.stringify(guideLocation),
    speedHistory: JSON.stringify(speedHistory),
    nextRerouteAt: now,
  });
}

/** Follows a change of `trip.status`. The caller holds the lock on the trip. */
export async function updateTracking(
  transaction: DatabaseTransaction,
  trip: TripRow,
  now: Date,
): Promise<void> {
  const isWithdrawal = trip.status === 'matching' && trip.hasGuideWithdrawn;
  if (trip.status === 'accepted') {
    await startTracking(transaction, trip, now);
  } else if (trip.status === 'arrived') {
    await transaction
      .updateTable('tripTracking')
      .set({ nextRerouteAt: null })
      .where('tripId', '=', trip.id)
      .execute();
  } else if (isWithdrawal || isTerminalStatus(trip.status)) {
    // Cascades to trip_tracking.
    await transaction.deleteFrom('tripRoutes').where('tripId', '=', trip.id).execute();
  }
}

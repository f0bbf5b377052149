import { addMilliseconds, SECOND_MS } from '../../clock.js';
import type { Database, DatabaseTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { Coordinates } from '../routing/distance.js';
import { findRoute, type Route } from '../routing/service.js';
import { lockTrip, updateTrip } from '../trips/updates.js';
import { calculateTrackingState } from './pointRules.js';
import { insertTripRoute } from './queries.js';
import { measureRoute } from './routeProgress.js';

export const MIN_REROUTE_INTERVAL_MS = 15 * SECOND_MS;
/** Bounds one run of the job, so that shutdown does not wait for a backlog. */
const MAX_REROUTE_COUNT = 100;

interface RerouteClaim {
  tripId: string;
  routeId: string;
  guideLocation: Coordinates;
  placeLat: number;
  placeLon: number;
}

/** Postpones the trip's next re-routing, which also schedules a retry if this instance dies. */
function claimReroute(db: Database, now: Date): Promise<RerouteClaim | undefined> {
  const dueTripId = db
    .selectFrom('tripTracking')
    .select('tripId')
    .where('isOffRoute', '=', true)
    .where('nextRerouteAt', '<=', now)
    .orderBy('nextRerouteAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable('tripTracking')
    .from('trips')
    .set({ nextRerouteAt: addMilliseconds(now, MIN_REROUTE_INTERVAL_MS) })
    .where('tripId', '=', dueTripId)
    .whereRef('trips.id', '=', 'tripId')
    .returning(['tripId', 'routeId', 'guideLocation', 'placeLat', 'placeLon'])
    .executeTakeFirst();
}

/** Does nothing if the trip has ended, lost its guide or got another route since the claim. */
async function replaceRoute(
  transaction: DatabaseTransaction,
  { tripId, routeId }: RerouteClaim,
  route: Route,
): Promise<void> {
  const trip = await lockTrip(transaction, tripId);
  const tracking = await transaction
    .selectFrom('tripTracking')
    .select(['guideLocation', 'speedHistory'])
    .where('routeId', '=', routeId)
    .forUpdate()
    .executeTakeFirst();
  if (!trip || !tracking) {
    return;
  }
  const { guideLocation, isOffRoute } = calculateTrackingState(
    measureRoute(route),
    tracking.guideLocation,
    tracking.speedHistory,
  );
  await transaction
    .updateTable('tripTracking')
    .set({
      routeId: await insertTripRoute(transaction, tripId, route),
      guideLocation: JSON.stringify(guideLocation),
      isOffRoute,
    })
    .where('tripId', '=', tripId)
    .execute();
  await transaction.deleteFrom('tripRoutes').where('id', '=', routeId).execute();
  await updateTrip(transaction, trip);
}

/** Routes again for guides who have left their route. No row is locked during the search. */
export async function rerouteDueTrips({ db, clock }: Dependencies): Promise<void> {
  for (let rerouteCount = 0; rerouteCount < MAX_REROUTE_COUNT; rerouteCount++) {
    const claim = await claimReroute(db, clock.now());
    if (!claim) {
      return;
    }
    const destination = { lat: claim.placeLat, lon: claim.placeLon };
    const route = await findRoute(db, claim.guideLocation, destination);
    await db.transaction().execute((transaction) => replaceRoute(transaction, claim, route));
  }
}

import type { Database, DatabaseTransaction } from '../../db/database.js';
import { createArrayParameter, PREPARED } from '../../db/preparedStatements.js';
import type { Route } from '../routing/service.js';
import type { GuideLocation, RouteGeometry } from './schemas.js';
import type { TripRouteRow } from './tables.js';

export interface TripTracking {
  guideLocation: GuideLocation;
  routeGeometry: RouteGeometry;
  routeDriveSeconds: number;
}

/** Returns the route and last location of those of `tripIds` that are tracked, by trip ID. */
export async function findTripTracking(
  db: Database,
  tripIds: string[],
): Promise<Map<string, TripTracking>> {
  const rows = await db
    .selectFrom('tripTracking')
    .innerJoin('tripRoutes', 'tripRoutes.id', 'routeId')
    .select(['tripTracking.tripId', 'guideLocation'])
    .select(['geometry as routeGeometry', 'driveSeconds as routeDriveSeconds'])
    .where((eb) => eb('tripTracking.tripId', '=', eb.fn.any(createArrayParameter(tripIds, 'uuid'))))
    .modifyEnd(PREPARED)
    .execute();
  return new Map(rows.map(({ tripId, ...tracking }) => [tripId, tracking]));
}

export function listTripRoutes(db: Database, routeIds: string[]): Promise<TripRouteRow[]> {
  return db
    .selectFrom('tripRoutes')
    .selectAll()
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(routeIds))))
    .execute();
}

/** Returns the new route's ID. */
export async function insertTripRoute(
  transaction: DatabaseTransaction,
  tripId: string,
  route: Route,
): Promise<string> {
  const { id } = await transaction
    .insertInto('tripRoutes')
    .values({ ...route, tripId, geometry: JSON.stringify(route.geometry) })
    .returning('id')
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();
  return id;
}

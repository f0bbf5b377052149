import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import type { Route } from '../routing/service.js';
import type { GuideLocation, RouteGeometry } from './schemas.js';
import type { NewTripRoute, TripRouteRow } from './tables.js';

export interface TripTracking {
  guideLocation: GuideLocation;
  routeGeometry: RouteGeometry;
  routeDriveSeconds: number;
}

/** The route and last location of a row of `trips`, or null when it is not tracked. */
export const tripTrackingJson = sql<TripTracking | null>`(
  SELECT json_build_object(
    'guideLocation', guide_location, 'routeGeometry', geometry, 'routeDriveSeconds', drive_seconds
  )
  FROM trip_tracking JOIN trip_routes ON trip_routes.id = route_id
  WHERE trip_tracking.trip_id = trips.id
)`;

/** Returns the route and last location of each of `tripIds`, by trip ID. */
export async function findTripTracking(
  db: Database,
  tripIds: string[],
): Promise<Map<string, TripTracking | null>> {
  if (tripIds.length === 0) {
    return new Map();
  }
  const rows = await db
    .selectFrom('trips')
    .select(['id', tripTrackingJson.as('tracking')])
    .where('id', 'in', tripIds)
    .execute();
  return new Map(rows.map(({ id, tracking }) => [id, tracking]));
}

export function listTripRoutes(db: Database, routeIds: string[]): Promise<TripRouteRow[]> {
  return db
    .selectFrom('tripRoutes')
    .selectAll()
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(routeIds))))
    .execute();
}

const insertRouteQuery = prepareQuery((db, route: Placeholders<NewTripRoute>) =>
  db.insertInto('tripRoutes').values(route).returning('id'),
);

/** Returns the new route's ID. */
export async function insertTripRoute(
  transaction: DatabaseTransaction,
  tripId: string,
  route: Route,
): Promise<string> {
  const geometry = JSON.stringify(route.geometry);
  const [row] = await insertRouteQuery.execute(transaction, { ...route, tripId, geometry });
  return row!.id;
}

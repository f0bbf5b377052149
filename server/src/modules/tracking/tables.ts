import type { Generated, Insertable, JSONColumnType, Selectable } from 'kysely';

import type { SpeedHistory } from './eta.js';
import type { GuideLocation, RouteGeometry } from './schemas.js';

/** A row never changes, so an instance can cache it by `id`. Re-routing replaces the row. */
interface TripRouteTable {
  id: Generated<string>;
  tripId: string;
  geometry: JSONColumnType<RouteGeometry>;
  distanceM: number;
  driveSeconds: number;
  isDistanceEstimated: boolean;
}

/** A row exists while its trip has a guide. */
interface TripTrackingTable {
  tripId: string;
  userId: string;
  guideId: string;
  routeId: string;
  guideLocation: JSONColumnType<GuideLocation>;
  speedHistory: JSONColumnType<SpeedHistory>;
  isOffRoute: Generated<boolean>;
  /** The earliest time of the next re-routing. Null once the guide has arrived. */
  nextRerouteAt: Date | null;
}

export type NewTripRoute = Insertable<TripRouteTable>;
export type TripRouteRow = Selectable<TripRouteTable>;
export type NewTripTracking = Insertable<TripTrackingTable>;
export type TripTrackingRow = Selectable<TripTrackingTable>;

export interface TrackingTables {
  tripRoutes: TripRouteTable;
  tripTracking: TripTrackingTable;
}

import type { Database } from '../../db/database.js';
import { listCurrentCharges } from '../payments/charges.js';
import type { ChargeRow } from '../payments/tables.js';
import { findRatings } from '../ratings/queries.js';
import type { Rating } from '../ratings/schemas.js';
import { findTripTracking, type TripTracking } from '../tracking/queries.js';
import { ASSIGNED_STATUSES, type TripStatus } from './status.js';
import type { TripRow } from './tables.js';

/** What other tables hold about a batch of trips. */
export interface TripRelations {
  charges: ChargeRow[];
  ratings: Rating[];
  trackingByTripId: Map<string, TripTracking>;
}

function listTripIds(trips: TripRow[], statuses: readonly TripStatus[]): string[] {
  return trips.filter((trip) => statuses.includes(trip.status)).map((trip) => trip.id);
}

/** Queries only the tables that can hold something for the statuses of `trips`. */
export async function loadRelations(db: Database, trips: TripRow[]): Promise<TripRelations> {
  const endedIds = listTripIds(trips, ['completed', 'cancelled']);
  const assignedIds = listTripIds(trips, ASSIGNED_STATUSES);
  const [charges, ratings, trackingByTripId] = await Promise.all([
    endedIds.length > 0 ? listCurrentCharges(db, endedIds) : [],
    endedIds.length > 0 ? findRatings(db, endedIds) : [],
    assignedIds.length > 0 ? findTripTracking(db, assignedIds) : new Map(),
  ]);
  return { charges, ratings, trackingByTripId };
}

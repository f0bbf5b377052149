import type { Database } from '../../db/database.js';
import { listCurrentCharges } from '../payments/charges.js';
import type { ChargeRow } from '../payments/tables.js';
import { findRatings } from '../ratings/queries.js';
import type { Rating } from '../ratings/schemas.js';
import type { TripRow } from './tables.js';

/** What other tables hold about the trips of a batch that have ended. */
export interface TripRelations {
  charges: ChargeRow[];
  ratings: Rating[];
}

export async function loadRelations(db: Database, trips: TripRow[]): Promise<TripRelations> {
  const endedIds = trips
    .filter(({ status }) => status === 'completed' || status === 'cancelled')
    .map((trip) => trip.id);
  if (endedIds.length === 0) {
    return { charges: [], ratings: [] };
  }
  const [charges, ratings] = await Promise.all([
    listCurrentCharges(db, endedIds),
    findRatings(db, endedIds),
  ]);
  return { charges, ratings };
}

import assert from 'node:assert';

import type { Database } from '../../db/database.js';
import { findGuides } from '../guides/queries.js';
import { findPlacesByIds } from '../places/queries.js';
import { findTripTracking } from '../tracking/queries.js';
import { findTripRow } from './queries.js';
import { loadRelations } from './relations.js';
import type { Trip } from './schemas.js';
import { serializeTripFields } from './serialization.js';
import { ASSIGNED_STATUSES } from './status.js';
import type { TripRow } from './tables.js';

/** Builds the explorer's view of some of their own trips. */
export async function loadTrips(
  db: Database,
  userId: string,
  trips: TripRow[],
  now: Date,
): Promise<Trip[]> {
  const guideIds = trips
    .flatMap((trip) => [trip.guideId, trip.requestedGuideId])
    .filter((id) => id !== null);
  const assignedIds = trips
    .filter((trip) => ASSIGNED_STATUSES.includes(trip.status))
    .map((trip) => trip.id);
  const [trackingByTripId, relations, places, guides] = await Promise.all([
    findTripTracking(db, assignedIds),
    loadRelations(db, trips),
    findPlacesByIds(db, [...new Set(trips.map((trip) => trip.placeId))]),
    findGuides(db, { userId }, guideIds),
  ]);
  return trips.map((trip) => {
    const place = places.find(({ id }) => id === String(trip.placeId));
    assert(place, `place ${trip.placeId} of trip ${trip.id} does not exist`);
    return {
      ...serializeTripFields(trip, trackingByTripId.get(trip.id) ?? null, relations, now),
      place,
      guide: guides.find(({ id }) => id === trip.guideId) ?? null,
      requestedGuide: guides.find(({ id }) => id === trip.requestedGuideId) ?? null,
    };
  });
}

export async function loadTrip(db: Database, row: TripRow, now: Date): Promise<Trip> {
  const [trip] = await loadTrips(db, row.userId, [row], now);
  return trip!;
}

/** Does not check the owner. */
export async function findTrip(db: Database, id: string, now: Date): Promise<Trip | undefined> {
  const trip = await findTripRow(db, { id });
  return trip && loadTrip(db, trip, now);
}

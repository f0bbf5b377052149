import type { Database } from '../../db/database.js';
import { findGuides } from '../guides/queries.js';
import { listCurrentCharges } from '../payments/charges.js';
import { findPlacesByIds } from '../places/queries.js';
import { findRatings } from '../ratings/queries.js';
import { findTripTracking } from '../tracking/queries.js';
import { findTripRow } from './queries.js';
import type { PartnerTrip, Trip } from './schemas.js';
import { serializeTrip, type TripRelations } from './serialization.js';
import { ASSIGNED_STATUSES, type TripStatus } from './status.js';
import type { TripRow } from './tables.js';

function listTripIds(trips: TripRow[], statuses: readonly TripStatus[]): string[] {
  return trips.filter((trip) => statuses.includes(trip.status)).map((trip) => trip.id);
}

/** Queries only the tables that can hold something for the statuses of `trips`. */
async function loadRelations(
  db: Database,
  trips: TripRow[],
): Promise<Omit<TripRelations, 'guides'>> {
  const endedIds = listTripIds(trips, ['completed', 'cancelled']);
  const assignedIds = listTripIds(trips, ASSIGNED_STATUSES);
  const [places, charges, ratings, trackingByTripId] = await Promise.all([
    findPlacesByIds(db, [...new Set(trips.map((trip) => trip.placeId))]),
    endedIds.length > 0 ? listCurrentCharges(db, endedIds) : [],
    endedIds.length > 0 ? findRatings(db, endedIds) : [],
    assignedIds.length > 0 ? findTripTracking(db, assignedIds) : new Map(),
  ]);
  return { places, charges, ratings, trackingByTripId };
}

async function createTripSerializer(
  db: Database,
  userId: string,
  trips: TripRow[],
  now: Date,
): Promise<(trip: TripRow) => Trip> {
  const guideIds = trips.flatMap((trip) => [trip.guideId, trip.requestedGuideId]);
  const [relations, guides] = await Promise.all([
    loadRelations(db, trips),
    findGuides(
      db,
      { userId },
      guideIds.filter((id) => id !== null),
    ),
  ]);
  return (trip) => serializeTrip(trip, { ...relations, guides }, now);
}

/** A partner sees the explorer's name, and nothing of the card or the favorites. */
async function createPartnerTripSerializer(
  db: Database,
  trips: TripRow[],
  now: Date,
): Promise<(trip: TripRow) => PartnerTrip> {
  const [relations, users] = await Promise.all([
    loadRelations(db, trips),
    db
      .selectFrom('users')
      .select(['id', 'name'])
      .where((eb) => eb('id', '=', eb.fn.any(eb.val(trips.map((trip) => trip.userId)))))
      .execute(),
  ]);
  return (trip) => {
    const {
      guide,
      requestedGuide,
      chargedCard,
      declineMessage,
      tipDeclineMessage,
      ...sharedFields
    } = serializeTrip(trip, { ...relations, guides: [] }, now);
    return {
      ...sharedFields,
      explorerName: users.find((user) => user.id === trip.userId)?.name ?? null,
      routeDriveSeconds: relations.trackingByTripId.get(trip.id)?.routeDriveSeconds ?? null,
    };
  };
}

export async function loadTrip(db: Database, trip: TripRow, now: Date): Promise<Trip> {
  const serialize = await createTripSerializer(db, trip.userId, [trip], now);
  return serialize(trip);
}

export async function loadTrips(
  db: Database,
  userId: string,
  trips: TripRow[],
  now: Date,
): Promise<Trip[]> {
  return trips.map(await createTripSerializer(db, userId, trips, now));
}

export async function loadPartnerTrip(
  db: Database,
  trip: TripRow,
  now: Date,
): Promise<PartnerTrip> {
  const serialize = await createPartnerTripSerializer(db, [trip], now);
  return serialize(trip);
}

export async function loadPartnerTrips(
  db: Database,
  trips: TripRow[],
  now: Date,
): Promise<PartnerTrip[]> {
  return trips.map(await createPartnerTripSerializer(db, trips, now));
}

/** Does not check the owner. */
export async function findTrip(db: Database, id: string, now: Date): Promise<Trip | undefined> {
  const trip = await findTripRow(db, { id });
  return trip && loadTrip(db, trip, now);
}

export async function findPartnerTrip(
  db: Database,
  id: string,
  now: Date,
): Promise<PartnerTrip | undefined> {
  const trip = await findTripRow(db, { id });
  return trip && loadPartnerTrip(db, trip, now);
}

import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import type { Tables } from '../../db/tables.js';
import { createPage, type Page } from '../../http/pagination.js';
import { createNotFoundError } from '../../http/problem.js';
import { type TripTracking, tripTrackingJson } from '../tracking/queries.js';
import { loadRelations, type TripRelations } from './relations.js';
import type { AssignedTripsQuery } from './requestSchemas.js';
import type { PartnerTrip } from './schemas.js';
import { serializeTripFields } from './serialization.js';
import { ASSIGNED_STATUSES } from './status.js';
import type { TripRow } from './tables.js';

type PartnerTripRow = TripRow &
  Pick<PartnerTrip, 'place' | 'explorerName'> & { tracking: TripTracking | null };

/** One statement, because the partner socket reads every version of every trip. */
function selectPartnerTrips(db: Database): SelectQueryBuilder<Tables, 'trips', PartnerTripRow> {
  return db
    .selectFrom('trips')
    .selectAll()
    .select((eb) => [
      eb.selectFrom('users').select('name').whereRef('users.id', '=', 'userId').as('explorerName'),
      sql<PartnerTrip['place']>`(
        SELECT json_build_object('name', name, 'lat', lat, 'lon', lon, 'timeZone', time_zone)
        FROM places WHERE places.id = place_id
      )`.as('place'),
      tripTrackingJson.as('tracking'),
    ]);
}

function serializePartnerTrip(
  trip: PartnerTripRow,
  relations: TripRelations,
  now: Date,
): PartnerTrip {
  // A partner sees nothing about the explorer's card.
  const { chargedCard, declineMessage, tipDeclineMessage, ...sharedFields } = serializeTripFields(
    trip,
    trip.tracking,
    relations,
    now,
  );
  return {
    ...sharedFields,
    place: trip.place,
    explorerName: trip.explorerName,
    routeDriveSeconds: trip.tracking?.routeDriveSeconds ?? null,
  };
}

const partnerTripQuery = prepareQuery((db, { id }: Placeholders<{ id: string }>) =>
  selectPartnerTrips(db).where('id', '=', id),
);

export async function findPartnerTrip(
  db: Database,
  id: string,
  now: Date,
): Promise<PartnerTrip | undefined> {
  const trip = await partnerTripQuery.executeTakeFirst(db, { id });
  return trip && serializePartnerTrip(trip, await loadRelations(db, [trip]), now);
}

export async function getPartnerTrip(db: Database, id: string, now: Date): Promise<PartnerTrip> {
  const trip = await findPartnerTrip(db, id, now);
  if (!trip) {
    throw createNotFoundError('trip', id);
  }
  return trip;
}

/** Lists the trips that guides hold. A guide holds at most one, so `guideId` is a unique sort key. */
export async function listAssignedTrips(
  db: Database,
  { guideId, cursor, limit }: AssignedTripsQuery,
  now: Date,
): Promise<Page<PartnerTrip>> {
  let query = selectPartnerTrips(db)
    .where('status', 'in', ASSIGNED_STATUSES)
    .orderBy('guideId')
    .limit(limit + 1);
  if (guideId) {
    query = query.where('guideId', '=', guideId);
  }
  if (cursor) {
    query = query.where('guideId', '>', cursor);
  }
  const { items, nextCursor } = createPage(await query.execute(), limit, (trip) => trip.guideId);
  const relations = await loadRelations(db, items);
  return { items: items.map((trip) => serializePartnerTrip(trip, relations, now)), nextCursor };
}

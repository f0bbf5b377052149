import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import { createPage, type Page } from '../../http/pagination.js';
import type { TripListQuery } from './requestSchemas.js';
import { ACTIVE_STATUSES, TERMINAL_STATUSES } from './status.js';
import type { NewTrip, TripRow } from './tables.js';

const STATUSES_BY_FILTER = {
  upcoming: ['scheduled'],
  active: ACTIVE_STATUSES,
  open: ['scheduled', ...ACTIVE_STATUSES],
  past: TERMINAL_STATUSES,
} as const;

export function findTripRow(
  db: Database,
  key: { id: string; userId?: string } | { clientId: string; userId: string },
): Promise<TripRow | undefined> {
  return db
    .selectFrom('trips')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

const insertTripQuery = prepareQuery((db, trip: Placeholders<NewTrip>) =>
  db.insertInto('trips').values(trip).returningAll(),
);

export async function insertTrip(db: Database, newTrip: NewTrip): Promise<TripRow> {
  const [trip] = await insertTripQuery.execute(db, newTrip);
  return trip!;
}

const activeTripQuery = prepareQuery((db, { userId }: Placeholders<{ userId: string }>) =>
  db
    .selectFrom('trips')
    .select('id')
    .where('userId', '=', userId)
    // Literals let the prepared plan use the partial index of active trips.
    .where(sql<boolean>`status IN (${sql.join(ACTIVE_STATUSES.map(sql.lit))})`),
);

export async function hasActiveTrip(db: Database, userId: string): Promise<boolean> {
  return (await activeTripQuery.execute(db, { userId })).length > 0;
}

export async function countScheduledTrips(db: Database, userId: string): Promise<number> {
  const { tripCount } = await db
    .selectFrom('trips')
    .select(db.fn.countAll<number>().as('tripCount'))
    .where('userId', '=', userId)
    .where('status', '=', 'scheduled')
    .executeTakeFirstOrThrow();
  return tripCount;
}

/** Lists upcoming trips soonest first, and any other selection latest first. */
export async function listTrips(
  db: Database,
  userId: string,
  { filter, cursor, limit }: TripListQuery,
): Promise<Page<TripRow>> {
  const direction = filter === 'upcoming' ? 'asc' : 'desc';
  let query = db
    .selectFrom('trips')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('plannedStartAt', direction)
    .orderBy('id', direction)
    .limit(limit + 1);
  if (filter) {
    query = query.where('status', 'in', STATUSES_BY_FILTER[filter]);
  }
  if (cursor) {
    const operator = direction === 'asc' ? '>' : '<';
    query = query.where((eb) =>
      eb(eb.refTuple('plannedStartAt', 'id'), operator, eb.tuple(...cursor)),
    );
  }
  return createPage(await query.execute(), limit, (trip) => [trip.plannedStartAt, trip.id]);
}

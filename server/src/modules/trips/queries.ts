import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { PREPARED } from '../../db/preparedStatements.js';
import { createPage, type Page } from '../../http/pagination.js';
import type { TripListQuery } from './requestSchemas.js';
import { ACTIVE_STATUSES, TERMINAL_STATUSES } from './status.js';
import type { TripRow } from './tables.js';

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

export async function countTrips(
  db: Database,
  userId: string,
  filter: keyof typeof STATUSES_BY_FILTER,
): Promise<number> {
  const { tripCount } = await db
    .selectFrom('trips')
    .select(db.fn.countAll<number>().as('tripCount'))
    .where('userId', '=', userId)
    // Literals let the prepared plan use the partial index of active trips.
    .where(
      'status',
      'in',
      STATUSES_BY_FILTER[filter].map((status) => sql.lit(status)),
    )
    .modifyEnd(PREPARED)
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

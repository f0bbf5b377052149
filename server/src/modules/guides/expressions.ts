import { type Expression, type RawBuilder, sql } from 'kysely';

import { type Coordinates, METERS_PER_MILE } from '../routing/distance.js';
import { ASSIGNED_STATUSES } from '../trips/status.js';

/** The radius of Guides Nearby, and the reach of a referral guide or a chosen guide. */
export const NEARBY_RADIUS_MI = 50;

/** Values, or references to the columns of an outer query that hold them. */
export type SqlOperands<Values> = { [Key in keyof Values]: Values[Key] | Expression<Values[Key]> };

function buildGeography({ lat, lon }: SqlOperands<Coordinates>): RawBuilder<unknown> {
  return sql`ST_MakePoint(${lon}, ${lat})::geography`;
}

/** The great-circle distance from a row of `guides` to `origin`. */
export function buildDistanceM(origin: Coordinates): RawBuilder<number | null> {
  return sql`ST_Distance(guides.location, ${buildGeography(origin)}, false)`;
}

export function buildIsWithin(
  origin: SqlOperands<Coordinates>,
  radiusMi: number,
): RawBuilder<boolean> {
  const radiusM = radiusMi * METERS_PER_MILE;
  return sql`ST_DWithin(guides.location, ${buildGeography(origin)}, ${radiusM}, false)`;
}

export const isOnTrip = sql<boolean>`EXISTS (
  SELECT FROM trips
  WHERE trips.guide_id = guides.id AND trips.status IN (${sql.join(ASSIGNED_STATUSES.map(sql.lit))})
)`;

export const roundedRating = sql<number>`round(guides.rating::numeric, 2)`;

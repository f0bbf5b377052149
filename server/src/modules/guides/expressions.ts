import { type Expression, type RawBuilder, sql } from 'kysely';

import { type Coordinates, METERS_PER_MILE } from '../routing/distance.js';
import { ASSIGNED_STATUSES } from '../trips/status.js';

/** The radius of Guides Nearby, and the reach of a referral guide or a chosen guide. */
export const NEARBY_RADIUS_MI = 50;

/** A PostGIS geography: its text form, or a column that holds one. */
type Geography = string | Expression<string>;

export function formatGeography({ lat, lon }: Coordinates): string {
  return `POINT(${lon} ${lat})`;
}

/** The great-circle distance from a row of `guides` to `origin`. */
export function buildDistanceM(origin: Geography): RawBuilder<number | null> {
  return sql`ST_Distance(guides.location, ${origin}::geography, false)`;
}

export function buildIsWithin(origin: Geography, radiusMi: number): RawBuilder<boolean> {
  const radiusM = radiusMi * METERS_PER_MILE;
  return sql`ST_DWithin(guides.location, ${origin}::geography, ${radiusM}, false)`;
}

export const isOnTrip = sql<boolean>`EXISTS (
  SELECT FROM trips
  WHERE trips.guide_id = guides.id AND trips.status IN (${sql.join(ASSIGNED_STATUSES.map(sql.lit))})
)`;

export const roundedRating = sql<number>`round(guides.rating::numeric, 2)`;

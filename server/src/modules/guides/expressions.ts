import { type Expression, type RawBuilder, sql } from 'kysely';

import { type Coordinates, METERS_PER_MILE } from '../routing/distance.js';

/** The radius of Guides Nearby, and the reach of a referral guide or a chosen guide. */
export const NEARBY_RADIUS_MI = 50;

/** A position moves by less than half a mile when it is rounded to this many degrees. */
const PUBLIC_GRID_DEGREES = 0.01;

/** A PostGIS geography: its text form, or a column that holds one. */
type Geography = string | Expression<string>;

export function formatGeography({ lat, lon }: Coordinates): string {
  return `POINT(${lon} ${lat})`;
}

/** The great-circle distance from a row of `guides` to `origin`. */
export function buildDistanceM(origin: Geography): RawBuilder<number | null> {
  return sql`ST_Distance(guides.location, ${origin}::geography, false)`;
}

/**
 * The distance that explorers get, from the guide's rounded position. With the exact position,
 * varying `origin` until a result changes would locate the guide to the meter.
 */
export function buildPublicDistanceMi(origin: Coordinates): RawBuilder<number | null> {
  const location = sql`ST_SnapToGrid(guides.location::geometry, ${sql.lit(PUBLIC_GRID_DEGREES)})`;
  return sql`ST_Distance(${location}::geography, ${formatGeography(origin)}::geography, false)
    / ${METERS_PER_MILE}`;
}

export function buildIsWithin(origin: Geography, radiusMi: number): RawBuilder<boolean> {
  const radiusM = radiusMi * METERS_PER_MILE;
  return sql`ST_DWithin(guides.location, ${origin}::geography, ${radiusM}, false)`;
}

export const roundedRating = sql<number>`round(guides.rating::numeric, 2)`;

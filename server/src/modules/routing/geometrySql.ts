import { type RawBuilder, sql } from 'kysely';

import { type Coordinates, METERS_PER_DEGREE } from './distance.js';

// Numbers are inlined, because pgRouting takes its edge query as text without parameters.

export function createPointSql({ lat, lon }: Coordinates): RawBuilder<unknown> {
  return sql`ST_Point(${sql.lit(lon)}, ${sql.lit(lat)}, 4326)`;
}

/** The bounding box of `geometry`, grown by `marginM` on every side. */
export function createBoundingBoxSql(
  geometry: RawBuilder<unknown>,
  marginM: number,
): RawBuilder<unknown> {
  const marginDegrees = sql.lit(marginM / METERS_PER_DEGREE);
  // The lower bound avoids a division by zero at the poles.
  const lonScale = sql`greatest(cosd(ST_YMax(${geometry})), 0.1)`;
  return sql`ST_Expand(${geometry}, ${marginDegrees} / ${lonScale}, ${marginDegrees})`;
}

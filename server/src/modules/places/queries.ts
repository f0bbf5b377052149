import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import { calculateDistanceM, type Coordinates, METERS_PER_MILE } from '../routing/distance.js';
import type { LandUnit, Place } from './schemas.js';

export const landUnitJson = sql<LandUnit>`json_build_object(
  'id', land_units.id::text,
  'type', land_units.type,
  'name', land_units.name,
  'agency', land_units.agency,
  'authorizationMayBeRequired', land_units.authorization_may_be_required,
  'lastVerifiedAt', land_units.last_verified_at
)`;

// The subquery hides the array's length from PostgreSQL, which plans again for every short array.
const placesQuery = prepareQuery(
  (_db, { placeIds }: Placeholders<{ placeIds: number[] }>) => sql<Omit<Place, 'distanceMi'>>`
    SELECT id::text, name, kind, lat, lon, activities, photos, rating, rating_count, trail_miles,
      elevation_gain_ft, parking_distance_mi, time_zone, land_unit_id::text, land_type,
      (SELECT ${landUnitJson} FROM land_units WHERE land_units.id = land_unit_id) AS land_unit,
      deleted_at IS NOT NULL AS is_removed
    FROM unnest((SELECT ${placeIds}::bigint[])) WITH ORDINALITY AS requested (id, index)
    JOIN places USING (id)
    ORDER BY index
  `,
);

/** Returns the places that exist, soft-deleted ones included, in the order of `placeIds`. */
export async function findPlacesByIds(
  db: Database,
  placeIds: number[],
  origin?: Coordinates,
): Promise<Place[]> {
  const rows = await placesQuery.execute(db, { placeIds });
  return rows.map((row) => ({
    ...row,
    distanceMi: origin ? calculateDistanceMi(origin, row) : null,
  }));
}

function calculateDistanceMi(from: Coordinates, to: Coordinates): number {
  return Math.round((calculateDistanceM(from, to) / METERS_PER_MILE) * 1000) / 1000;
}

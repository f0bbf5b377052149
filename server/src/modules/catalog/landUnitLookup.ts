import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database.js';

/**
 * Creates the temporary table `land_unit_matches (keyColumn, land_unit_id, land_type)`, with the
 * smallest land unit that contains each `geometry` of the temporary table `pointTable`.
 */
export async function createLandUnitMatches(
  transaction: DatabaseTransaction,
  pointTable: string,
  keyColumn: string,
): Promise<void> {
  const points = sql.table(pointTable);
  const key = sql.ref(`point.${keyColumn}`);
  // Small parts have tight bounding boxes. Only the points get an index, so the join loops over the
  // parts and PostGIS prepares each polygon once, which is several times faster than the reverse.
  await sql`
    CREATE TEMP TABLE land_unit_parts ON COMMIT DROP AS
    SELECT id, type, area, ST_Subdivide(geometry) AS geometry
    FROM land_units
    WHERE deleted_at IS NULL AND geometry && (SELECT ST_Extent(geometry) FROM ${points});
    CREATE INDEX ON ${points} USING gist (geometry);

    CREATE TEMP TABLE land_unit_matches ON COMMIT DROP AS
    SELECT DISTINCT ON (${key}) ${key}, part.id AS land_unit_id, part.type AS land_type
    FROM land_unit_parts AS part
    JOIN ${points} AS point ON ST_Intersects(part.geometry, point.geometry)
    ORDER BY ${key}, part.area, part.id;
    ANALYZE land_unit_matches;
  `.execute(transaction);
}

import { type RawBuilder, sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database.js';

/**
 * Prepares the land units that overlap the extent of `table.geometry` for point lookups. Returns a
 * join that gives each row of `place` the smallest unit that contains it, as `land_unit`.
 */
export async function prepareLandUnitJoin(
  trx: DatabaseTransaction,
  table: string,
): Promise<RawBuilder<unknown>> {
  // A point-in-polygon test is linear in the vertex count, so boundaries are split into small parts.
  await sql`
    CREATE TEMP TABLE land_unit_parts ON COMMIT DROP AS
    SELECT id, type, area, ST_Subdivide(geometry, 64) AS geometry
    FROM land_units
    WHERE deleted_at IS NULL AND geometry && (SELECT ST_Extent(geometry) FROM ${sql.table(table)});
    CREATE INDEX ON land_unit_parts USING gist (geometry);
    ANALYZE land_unit_parts;
  `.execute(trx);
  return sql`
    LEFT JOIN LATERAL (
      SELECT id, type FROM land_unit_parts AS part
      WHERE ST_Intersects(part.geometry, place.geometry)
      ORDER BY area, id
      LIMIT 1
    ) AS land_unit ON true
  `;
}

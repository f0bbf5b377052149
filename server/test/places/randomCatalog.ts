import { sql } from 'kysely';

import type { Database } from '../../src/db/database.js';
import { LAND_TYPES } from '../../src/modules/places/tables.js';
import { createLandUnitFixture } from '../support/placeFixtures.js';

/** From the most frequent to the least. */
export const WORDS = ['lake', 'bear', 'beaver', 'creek', 'ridge', 'lava', 'cedar', 'zapata'];
export const ACTIVITIES = ['hiking', 'camping', 'kayaking', 'scuba_diving'];

/** Colorado, the Aleutians on the antimeridian, a corner of large grid cells, and American Samoa. */
export const CENTERS = [
  { lat: 37.7, lon: -105.5 },
  { lat: 52, lon: 180 },
  { lat: 45, lon: -112.5 },
  { lat: -14.3, lon: -170.7 },
];

/** Enough for a search to split cells over many levels and to read several batches. */
const PLACES_PER_CENTER = 8000;

/** Coordinates are rounded, so that many places tie on distance or lie on the edge of a cell. */
export async function insertRandomCatalog(db: Database, seed: number) {
  for (const type of LAND_TYPES) {
    await createLandUnitFixture(db, { type });
  }
  const pickSkewed = (values: string[]) =>
    sql`(${values}::text[])[1 + floor(random() ^ 3 * ${values.length})]`;
  const randomOffset = sql`(2 * random() - 1) ^ 7 * 8`;

  await db.transaction().execute(async (transaction) => {
    await sql`SELECT setseed(${1 / seed})`.execute(transaction);
    await sql`
      INSERT INTO places (source, source_id, name, name_words, kind, activities, geometry, time_zone,
        land_unit_id, land_type)
      SELECT 'fixture', gen_random_uuid(), array_to_string(words, ' '), words, 'trail', activities,
        ST_Point(CASE WHEN lon > 180 THEN lon - 360 ELSE lon END, lat, 4326), 'UTC', id, type
      FROM (
        SELECT ARRAY[${pickSkewed(WORDS)}, ${pickSkewed(WORDS)}] AS words,
          ARRAY[${pickSkewed(ACTIVITIES)}, ${pickSkewed(ACTIVITIES)}] AS activities,
          round((lat + ${randomOffset})::numeric, 3) AS lat,
          round((lon + ${randomOffset})::numeric, 3) AS lon,
          floor(random() ^ 2 * ${LAND_TYPES.length + 1}) AS land_unit_id
        FROM json_to_recordset(${JSON.stringify(CENTERS)}) AS center (lat float8, lon float8),
          generate_series(1, ${PLACES_PER_CENTER})
      ) AS generated
      LEFT JOIN land_units ON land_units.id = land_unit_id
    `.execute(transaction);
  });
}

/** Makes every kind of change that the count triggers must follow. */
export async function changeCatalog(db: Database) {
  await sql`
    UPDATE places SET deleted_at = '2027-01-01' WHERE id % 7 = 0;
    UPDATE places SET deleted_at = NULL WHERE id % 21 = 0;
    UPDATE places SET geometry = ST_Translate(geometry, 0, 0.25) WHERE id % 11 = 0;
    UPDATE places SET activities = '{camping}' WHERE id % 13 = 0;
    UPDATE places SET name = 'lava', name_words = '{lava}' WHERE id % 17 = 0;
    UPDATE land_units SET type = 'blm' WHERE type = 'tribal';
    DELETE FROM places WHERE id % 19 = 0;
    ANALYZE;
  `.execute(db);
}

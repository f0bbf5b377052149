import { find as findTimeZones } from 'geo-tz/all';
import { sql } from 'kysely';
import { z } from 'zod';

import { photoUrlSchema } from '../../http/schemas.js';
import { getNameWords } from '../places/nameRules.js';
import { PLACE_KINDS, type PlaceKind } from '../places/tables.js';
import { METERS_PER_MILE } from '../routing/distance.js';
import { formatPlaceName } from './displayName.js';
import { createEnumSchema, createNumberSchema, textSchema } from './fieldSchemas.js';
import { LINE_TYPES } from './geometry.js';
import type { ImportContext } from './importContext.js';
import { createLandUnitMatches } from './landUnitLookup.js';
import { mergeImportedRows } from './merge.js';
import { stageRows } from './staging.js';
import type { ImportCounts, NamedRow } from './summary.js';
import { normalizeKey } from './text.js';

const POINT_TYPES = ['Point', 'MultiPoint'];

const DEFAULT_ACTIVITIES: Record<PlaceKind, string[]> = {
  trail: ['hiking', 'trail_running', 'walking'],
  trailhead: ['hiking', 'trail_running', 'walking'],
  water_access: ['boating', 'kayaking'],
  campsite: ['camping'],
  overlook: ['nature_wildlife', 'walking'],
};

const PLACE_COLUMNS = [
  'name',
  'name_words',
  'kind',
  'activities',
  'photos',
  'rating',
  'rating_count',
  'trail_miles',
  'elevation_gain_ft',
  'parking_distance_mi',
  'geometry',
  'trail_geometry',
  'time_zone',
  'land_unit_id',
  'land_type',
];

export async function importPlaces(context: ImportContext): Promise<ImportCounts> {
  const rowCount = await stagePlaces(context);
  await skipDuplicatePlaces(context);
  await createImportedRows(context);
  const counts = await mergeImportedRows(context, {
    table: 'places',
    categoryColumn: 'kind',
    columns: PLACE_COLUMNS,
  });
  return { rowCount, ...counts };
}

async function stagePlaces(context: ImportContext): Promise<number> {
  const createAmountSchema = (schema: z.ZodNumber): z.ZodOptional<z.ZodType<number>> =>
    createNumberSchema(schema.min(0), context.decimalSeparators).optional();

  return stageRows(context, {
    fieldsSchema: z.object({
      sourceId: textSchema.optional(),
      name: textSchema,
      kind: createEnumSchema(PLACE_KINDS),
      activities: z.array(await createActivitySchema(context)).optional(),
      photos: z.array(photoUrlSchema).max(20).optional(),
      rating: createAmountSchema(z.number().max(5)),
      ratingCount: createAmountSchema(z.int32()),
      trailMiles: createAmountSchema(z.number().max(10_000)),
      elevationGainFt: createAmountSchema(z.number().max(1_000_000)),
      parkingDistanceMi: createAmountSchema(z.number().max(500)),
    }),
    getGeometryTypes: ({ kind }) =>
      kind === 'trail' ? [...POINT_TYPES, ...LINE_TYPES] : POINT_TYPES,
    columns: sql`
      name text, name_words text[] COLLATE "C", kind text, activities text[], photos text[],
      rating float8, rating_count integer, trail_miles float8, elevation_gain_ft float8,
      parking_distance_mi float8, time_zone text,
      geometry geometry(Point, 4326), trail_geometry geometry(Geometry, 4326)
    `,
    createRecord(fields, geometry, { lat, lon }) {
      const name = formatPlaceName(fields.name, fields.kind);
      return {
        name,
        name_words: getNameWords(name),
        kind: fields.kind,
        activities: [...new Set(fields.activities ?? DEFAULT_ACTIVITIES[fields.kind])].sort(),
        photos: fields.photos ?? [],
        rating: fields.rating ?? 0,
        // A count without a rating would be shown as zero stars.
        rating_count: fields.rating ? (fields.ratingCount ?? 0) : 0,
        // Agency files write 0 for a length that was not measured.
        trail_miles: fields.trailMiles || null,
        elevation_gain_ft: fields.elevationGainFt,
        parking_distance_mi: fields.parkingDistanceMi,
        time_zone: findTimeZones(lat, lon)[0],
        geometry: `POINT(${lon} ${lat})`,
        trail_geometry: LINE_TYPES.includes(geometry.type) ? geometry : null,
      };
    },
  });
}

/** Accepts an activity's key or its label. */
async function createActivitySchema({ transaction }: ImportContext): Promise<z.ZodType<string>> {
  const activities = await transaction.selectFrom('activities').select(['key', 'label']).execute();
  const keysByLabel = new Map(activities.map(({ key, label }) => [normalizeKey(label), key]));
  return z
    .string()
    .transform(normalizeKey)
    .transform((text) => keysByLabel.get(text) ?? text)
    .pipe(z.enum(activities.map(({ key }) => key)));
}

/** Identifies a place without a `sourceId` by its kind, its name and a cell of about 1 m. */
const generatedSourceId = sql`concat_ws('|', kind, lower(name), ST_GeoHash(geometry, 10))`;

async function skipDuplicatePlaces({ transaction, skippedRows }: ImportContext): Promise<void> {
  const { rows } = await sql<NamedRow>`
    DELETE FROM staged_rows
    USING (
      SELECT row_number AS number,
        min(row_number) OVER (PARTITION BY ${generatedSourceId} COLLATE "C") AS first_number
      FROM staged_rows
      WHERE source_id IS NULL
    ) AS occurrences
    WHERE row_number = number AND number <> first_number
    RETURNING row_number, name
  `.execute(transaction);
  skippedRows.addNamedRows('duplicate name and position', rows);
}

async function createImportedRows({ transaction, onProgress }: ImportContext): Promise<void> {
  onProgress({ phase: 'assigning land units', readFraction: 1 });
  await createLandUnitMatches(transaction, 'staged_rows', 'row_number');
  await sql`
    CREATE TEMP TABLE imported_rows ON COMMIT DROP AS
    SELECT coalesce(source_id, ${generatedSourceId}) AS source_id,
      name, name_words, kind, activities, photos, rating, rating_count, elevation_gain_ft,
      parking_distance_mi, time_zone, geometry, ST_Multi(trail_geometry) AS trail_geometry,
      coalesce(
        trail_miles,
        round((ST_Length(trail_geometry::geography) / ${sql.lit(METERS_PER_MILE)})::numeric, 2)
      ) AS trail_miles,
      land_unit_id, land_type
    FROM staged_rows LEFT JOIN land_unit_matches USING (row_number);
    -- Frees the disk space now; a dropped table keeps it until the commit.
    TRUNCATE staged_rows;
    ANALYZE imported_rows;
  `.execute(transaction);
}

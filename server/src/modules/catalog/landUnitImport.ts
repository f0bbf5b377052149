import { sql } from 'kysely';
import { z } from 'zod';

import { getNameWords } from '../places/nameRules.js';
import { LAND_TYPES } from '../places/tables.js';
import { formatName } from './displayName.js';
import { booleanSchema, createEnumSchema, dateSchema, textSchema } from './fieldSchemas.js';
import type { ImportContext } from './importContext.js';
import { createLandUnitMatches } from './landUnitLookup.js';
import { mergeImportedRows } from './merge.js';
import { stageRows } from './staging.js';
import type { ImportCounts, NamedRow } from './summary.js';

/** Parcels of one name that are at most this far apart, about 15 miles, are one land unit. */
const MAX_PARCEL_GAP_DEGREES = 0.25;

const LAND_UNIT_COLUMNS = [
  'name',
  'name_words',
  'type',
  'agency',
  'authorization_may_be_required',
  'last_verified_at',
  'geometry',
];

export async function importLandUnits(context: ImportContext): Promise<ImportCounts> {
  const rowCount = await stageLandUnits(context);
  await repairPolygons(context);
  await createImportedRows(context);
  await createChangedAreas(context);
  const counts = await mergeImportedRows(context, {
    table: 'landUnits',
    categoryColumn: 'type',
    columns: LAND_UNIT_COLUMNS,
  });
  await reassignPlaces(context);
  return { rowCount, ...counts };
}

function stageLandUnits(context: ImportContext): Promise<number> {
  const importDate = context.now.toISOString().slice(0, 10);
  return stageRows(context, {
    fieldsSchema: z.object({
      sourceId: textSchema.optional(),
      name: textSchema.transform(formatName),
      type: createEnumSchema(LAND_TYPES),
      agency: textSchema,
      authorizationMayBeRequired: booleanSchema.default(true),
      lastVerifiedAt: dateSchema.default(importDate),
    }),
    getGeometryTypes: () => ['Polygon', 'MultiPolygon'],
    columns: sql`
      name text, name_words text[] COLLATE "C", type text, agency text,
      authorization_may_be_required boolean, last_verified_at date, geometry geometry(Geometry, 4326)
    `,
    createRecord: (fields, geometry) => ({
      name: fields.name,
      name_words: getNameWords(fields.name),
      type: fields.type,
      agency: fields.agency,
      authorization_may_be_required: fields.authorizationMayBeRequired,
      last_verified_at: fields.lastVerifiedAt,
      geometry,
    }),
  });
}

async function repairPolygons({
  transaction,
  skippedRows,
  adjustedRows,
}: ImportContext): Promise<void> {
  // The default method of ST_MakeValid would turn the overlap of two parts into a hole.
  const { rows } = await sql<NamedRow & { isEmpty: boolean }>`
    UPDATE staged_rows SET geometry = ST_MakeValid(geometry, 'method=structure keepcollapsed=false')
    WHERE NOT ST_IsValid(geometry)
    RETURNING row_number, name, ST_IsEmpty(geometry) AS is_empty
  `.execute(transaction);
  await sql`DELETE FROM staged_rows WHERE ST_IsEmpty(geometry)`.execute(transaction);
  const emptyRows = rows.filter((row) => row.isEmpty);
  const repairedRows = rows.filter((row) => !row.isEmpty);
  skippedRows.addNamedRows('polygon without area', emptyRows);
  adjustedRows.addNamedRows('invalid polygon repaired', repairedRows);
}

/** Files without IDs list a park once per parcel or state, so such rows are combined by name. */
async function createImportedRows({ transaction, adjustedRows }: ImportContext): Promise<void> {
  await sql`
    CREATE TEMP TABLE imported_rows ON COMMIT DROP AS
    WITH parcels AS (
      SELECT *, ST_ClusterDBSCAN(ST_Envelope(geometry), ${sql.lit(MAX_PARCEL_GAP_DEGREES)}, 1)
        OVER (PARTITION BY source_id, name, type, agency) AS cluster_id
      FROM staged_rows
    )
    SELECT name, name_words, type, agency,
      coalesce(source_id, concat_ws(
        '|', type, agency, name, min(ST_GeoHash(ST_PointOnSurface(geometry), 6))
      )) AS source_id,
      bool_or(authorization_may_be_required) AS authorization_may_be_required,
      min(last_verified_at) AS last_verified_at,
      ST_Multi(ST_Union(geometry ORDER BY geometry)) AS geometry,
      array_agg(row_number ORDER BY row_number) AS row_numbers
    FROM parcels
    GROUP BY parcels.source_id, name, name_words, type, agency, cluster_id;
    ANALYZE imported_rows;
  `.execute(transaction);
  const { rows } = await sql<NamedRow>`
    SELECT unnest(row_numbers[2:]) AS row_number, name FROM imported_rows ORDER BY row_number
  `.execute(transaction);
  adjustedRows.addNamedRows('combined with a nearby parcel of the same name', rows);
}

/** Lists the boundaries that the import adds or removes. Only places in them can change unit. */
async function createChangedAreas({ transaction, manifest }: ImportContext): Promise<void> {
  await sql`
    CREATE TEMP TABLE changed_areas ON COMMIT DROP AS
    SELECT ST_Subdivide(boundary) AS geometry
    FROM imported_rows AS imported
    FULL JOIN (
      SELECT * FROM land_units WHERE source = ${manifest.source} AND deleted_at IS NULL
    ) AS stored USING (source_id)
    CROSS JOIN unnest(ARRAY[imported.geometry, stored.geometry]) AS boundary
    WHERE imported.geometry IS DISTINCT FROM stored.geometry
  `.execute(transaction);
  await sql`ANALYZE changed_areas`.execute(transaction);
}

async function reassignPlaces({ transaction, onProgress }: ImportContext): Promise<void> {
  onProgress({ phase: 'assigning places', readFraction: 1 });
  await sql`
    CREATE TEMP TABLE affected_places ON COMMIT DROP AS
    SELECT DISTINCT ON (places.id) places.id, places.geometry, land_unit_id AS previous_land_unit_id
    FROM changed_areas JOIN places ON ST_Intersects(changed_areas.geometry, places.geometry);
    ANALYZE affected_places;
  `.execute(transaction);
  await createLandUnitMatches(transaction, 'affected_places', 'id');
  await sql`
    UPDATE places SET land_unit_id = matches.land_unit_id, land_type = matches.land_type
    FROM affected_places LEFT JOIN land_unit_matches AS matches USING (id)
    WHERE places.id = affected_places.id
      AND matches.land_unit_id IS DISTINCT FROM previous_land_unit_id
  `.execute(transaction);
}

import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database.js';
import type { Coordinates } from '../routing/distance.js';
import { ImportError } from './importError.js';
import { parseCoordinate } from './numberParser.js';
import { formatValue } from './text.js';

const WGS84_SRID = 4326;
export const LINE_TYPES = ['LineString', 'MultiLineString'];

const coordinateSchema = z.preprocess(
  (value) => (typeof value === 'string' ? parseCoordinate(value) : value),
  z.number(),
);
const positionSchema = z
  .tuple([coordinateSchema, coordinateSchema], z.unknown())
  .transform(([x, y]): [number, number] => [x, y]);
const lineSchema = z.array(positionSchema).min(2);
const linesSchema = z.array(lineSchema).min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(positionSchema).length(1) }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal(['MultiLineString', 'Polygon']), coordinates: linesSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(linesSchema).min(1) }),
]);

export type Geometry = z.infer<typeof geometrySchema>;

/** Returns the geometry in two dimensions, or undefined when it is absent or unreadable. */
export function parseGeometry(value: unknown, expectedTypes: string[]): Geometry | undefined {
  const hasType = typeof value === 'object' && value !== null && 'type' in value;
  if (hasType && !expectedTypes.some((type) => type === value.type)) {
    throw new ImportError(
      `geometry type must be ${expectedTypes.join(' or ')}, received ${formatValue(value.type)}`,
    );
  }
  return geometrySchema.safeParse(value).data;
}

export function listCoordinates(geometry: Geometry): Coordinates[] {
  return listPositions(geometry).map(([lon, lat]) => ({ lat, lon }));
}

function listPositions(geometry: Geometry): [number, number][] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates;
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates.flat();
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
  }
}

/** Resolves a name such as `EPSG:26913` or `urn:ogc:def:crs:EPSG::26913` to a PostGIS SRID. */
export async function findSrid(db: Database, crsName: string | null): Promise<number> {
  if (crsName === null || /CRS:?84$/i.test(crsName)) {
    return WGS84_SRID;
  }
  const code = /(?:EPSG|ESRI)\b.*?\b(\d{1,6})$/i.exec(crsName)?.[1] ?? null;
  const { rows } = await sql<{ srid: number }>`
    SELECT srid FROM spatial_ref_sys WHERE auth_srid = ${code}
  `.execute(db);
  if (!rows[0]) {
    throw new ImportError(
      `coordinate system ${formatValue(crsName)} is unknown; ` +
        'set "crs" in the manifest to its EPSG code, such as "EPSG:26913"',
    );
  }
  return rows[0].srid;
}

/** Returns `rows` with each geometry transformed from `srid` to WGS 84. */
export async function reprojectRows<Row extends { geometry: Geometry }>(
  db: Database,
  rows: Row[],
  srid: number,
): Promise<Row[]> {
  if (srid === WGS84_SRID) {
    return rows;
  }
  const result = await sql<{ geometry: Geometry }>`
    SELECT ST_AsGeoJSON(ST_Transform(ST_SetSRID(ST_GeomFromGeoJSON(value), ${srid}), 4326))::json
      AS geometry
    FROM json_array_elements(${JSON.stringify(rows.map((row) => row.geometry))}) WITH ORDINALITY
    ORDER BY ordinality
  `.execute(db);
  return rows.map((row, index) => ({ ...row, ...result.rows[index] }));
}

import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { createNotFoundError } from '../../http/problem.js';
import { METERS_PER_DEGREE } from '../routing/distance.js';

interface Tile {
  z: number;
  x: number;
  y: number;
}

const TILE_EXTENT = 4096;
const TILE_BUFFER = 64;
const TILE_SIZE_POINTS = 512;

const TOLERANCE_POINTS = 0.4;
const MIN_LAND_UNIT_SIZE_POINTS = 3;
const MIN_LABELED_SIZE_POINTS = 16;
const MIN_TRAIL_ZOOM = 10;
const MIN_ZOOM_BY_ROAD_CLASS = { highway: 6, primary: 8, secondary: 9, local: 11, track: 12 };

/** Returns a Mapbox Vector Tile, which is empty when the tile has no features. */
export async function renderTile(db: Database, tile: Tile): Promise<Buffer> {
  const { z, x, y } = tile;
  if (x >= 2 ** z || y >= 2 ** z) {
    throw createNotFoundError('tile', `${z}/${x}/${y}`);
  }
  const layers = Object.entries(selectLayerFeatures(tile)).map(
    ([layerName, features]) => sql`(
      SELECT ST_AsMVT(feature, ${layerName}, ${TILE_EXTENT}, 'geometry') FROM (${features}) AS feature
    )`,
  );
  const { content } = await db
    .selectNoFrom(sql<Buffer>`${sql.join(layers, sql` || `)}`.as('content'))
    .executeTakeFirstOrThrow();
  return content;
}

function selectLayerFeatures({ z, x, y }: Tile): Record<string, RawBuilder<unknown>> {
  const tileDegrees = 360 / 2 ** z;
  const degreesPerPoint = tileDegrees / TILE_SIZE_POINTS;
  const tileBox = sql`ST_TileEnvelope(${z}, ${x}, ${y})`;
  const bufferDegrees = (tileDegrees * TILE_BUFFER) / TILE_EXTENT;
  const clipBox = sql`ST_Expand(ST_Transform(${tileBox}, 4326), ${bufferDegrees}::float8)`;

  // Clipping and simplification come first, so that fewer vertices are projected and validated.
  const clipToTile = (column: string): RawBuilder<unknown> => sql`ST_AsMVTGeom(
    ST_Transform(
      ST_Simplify(ST_ClipByBox2D(${sql.ref(column)}, ${clipBox}), ${TOLERANCE_POINTS * degreesPerPoint}),
      3857
    ),
    ${tileBox}, ${TILE_EXTENT}, ${TILE_BUFFER}
  ) AS geometry`;
  const getMinArea = (sizePoints: number): number =>
    (sizePoints * degreesPerPoint * METERS_PER_DEGREE) ** 2;
  const roadClasses = Object.entries(MIN_ZOOM_BY_ROAD_CLASS)
    .filter(([, minZoom]) => z >= minZoom)
    .map(([roadClass]) => roadClass);

  return {
    land_units: sql`
      SELECT name, type AS "landType", ${clipToTile(getLandUnitColumn(z))}
      FROM land_units
      WHERE envelope && ${clipBox} AND deleted_at IS NULL
        AND area >= ${getMinArea(MIN_LAND_UNIT_SIZE_POINTS)}`,
    land_unit_labels: sql`
      SELECT name, type AS "landType", round(area / 1e6)::integer AS "areaKm2", ${clipToTile('label_point')}
      FROM land_units
      WHERE envelope && ${clipBox} AND label_point && ${clipBox} AND deleted_at IS NULL
        AND area >= ${getMinArea(MIN_LABELED_SIZE_POINTS)}`,
    roads: sql`
      SELECT name, road_class::text AS "roadClass", ${clipToTile('geometry')}
      FROM roads
      WHERE ${roadClasses.length > 0} AND geometry && ${clipBox} AND road_class = ANY(${roadClasses})`,
    trails: sql`
      SELECT name, id::text AS "placeId", ${clipToTile('trail_geometry')}
      FROM places
      WHERE ${z >= MIN_TRAIL_ZOOM} AND trail_geometry && ${clipBox} AND deleted_at IS NULL`,
  };
}

function getLandUnitColumn(zoom: number): string {
  if (zoom <= 6) {
    return 'low_zoom_geometry';
  }
  return zoom <= 9 ? 'mid_zoom_geometry' : 'geometry';
}

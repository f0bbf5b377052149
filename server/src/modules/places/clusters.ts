import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { Coordinates } from '../routing/distance.js';
import { type BoundingBox, splitAtAntimeridian } from './boundingBox.js';
import { createFacetCondition, createFilterCondition, type PlaceFilters } from './filterSql.js';
import { getCellBox, getCellX, getCellY, MAX_COUNTED_LEVEL } from './grid.js';
import { findPlacesByIds } from './queries.js';
import type { PlaceClusters } from './schemas.js';

/** With 512-point tiles, this makes a cell 64 to 128 points wide. */
const LEVELS_ABOVE_ZOOM = 3;
const MAX_CELL_COUNT = 512;
/** A point on a cell's east or north edge belongs to the next cell, but a box includes its edges. */
const EDGE_INSET_DEGREES = 1e-12;

interface ClusterSearch extends PlaceFilters {
  bbox: BoundingBox;
  zoom: number;
  origin?: Coordinates;
}

/** A block of cells. `maxX` continues past the last column when the block crosses the antimeridian. */
interface CellRange {
  level: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

interface CellTotal extends Coordinates {
  x: number;
  y: number;
  placeCount: number;
  placeIdSum: number;
}

export async function findClusters(db: Database, search: ClusterSearch): Promise<PlaceClusters> {
  const range = findCellRange(search.bbox, Math.floor(search.zoom) + LEVELS_ABOVE_ZOOM);
  const totals = await sumCellCounts(db, range, search);

  const placeIds = totals
    .filter((total) => total.placeCount === 1)
    .map((total) => total.placeIdSum);
  const places = await findPlacesByIds(db, placeIds, search.origin);
  const placesById = new Map(places.map((place) => [Number(place.id), place]));

  const items = totals.map(({ x, y, placeCount, placeIdSum, ...centroid }) => {
    const place = placeCount === 1 ? (placesById.get(placeIdSum) ?? null) : null;
    const { lat, lon } = place ?? centroid;
    const bbox = getRangeBox({ level: range.level, minX: x, maxX: x, minY: y, maxY: y });
    return { lat, lon, placeCount, bbox, place };
  });
  const totalCount = items.reduce((sum, item) => sum + item.placeCount, 0);
  return { bbox: getRangeBox(range), totalCount, items };
}

/** Returns the cells that cover `bbox`, at a coarser level when `level` needs too many. */
function findCellRange(bbox: BoundingBox, level: number): CellRange {
  const [west, south, east, north] = bbox;
  const columnCount = 2 ** level;
  const minX = getCellX(west, level);
  const maxX = getCellX(east, level) + (west > east ? columnCount : 0);
  const minY = getCellY(south, level);
  const maxY = getCellY(north, level);

  if ((maxX - minX + 1) * (maxY - minY + 1) > MAX_CELL_COUNT) {
    return findCellRange(bbox, level - 1);
  }
  return maxX - minX + 1 >= columnCount
    ? { level, minX: 0, maxX: columnCount - 1, minY, maxY }
    : { level, minX, maxX, minY, maxY };
}

function getRangeBox({ level, minX, maxX, minY, maxY }: CellRange): BoundingBox {
  const [west, south] = getCellBox({ level, x: minX, y: minY });
  const [, , east, north] = getCellBox({ level, x: maxX % 2 ** level, y: maxY });
  return [
    west,
    south,
    east === 180 ? east : east - EDGE_INSET_DEGREES,
    north === 90 ? north : north - EDGE_INSET_DEGREES,
  ];
}

async function sumCellCounts(
  db: Database,
  range: CellRange,
  filters: PlaceFilters,
): Promise<CellTotal[]> {
  const { level, minX, maxX, minY, maxY } = range;
  const columns = Array.from(
    { length: maxX - minX + 1 },
    (_, index) => (minX + index) % 2 ** level,
  );
  const counts =
    level <= MAX_COUNTED_LEVEL
      ? sql`SELECT * FROM place_cell_counts WHERE level = ${level} AND ${createFacetCondition(filters)}`
      : selectPlacesAsCounts(range, filters);

  const { rows } = await sql<CellTotal>`
    SELECT x, y, sum(place_count) AS place_count, sum(place_id_sum) AS place_id_sum,
      round((sum(lat_sum) / sum(place_count))::numeric, 6) AS lat,
      round((sum(lon_sum) / sum(place_count))::numeric, 6) AS lon
    FROM (${counts}) AS counts
    WHERE x = ANY(${columns}) AND y BETWEEN ${minY} AND ${maxY}
    GROUP BY x, y
    HAVING sum(place_count) > 0
    ORDER BY x, y
  `.execute(db);
  return rows;
}

/** Cells finer than the count table cover so little ground that their places are counted directly. */
function selectPlacesAsCounts(range: CellRange, filters: PlaceFilters): RawBuilder<unknown> {
  const boxConditions = splitAtAntimeridian(getRangeBox(range)).map(
    (box) => sql`geometry && ST_MakeEnvelope(${sql.join(box)}, 4326)`,
  );
  return sql`
    SELECT get_cell_x(lon, ${range.level}) AS x, get_cell_y(lat, ${range.level}) AS y,
      1 AS place_count, id AS place_id_sum, lat AS lat_sum, lon AS lon_sum
    FROM places
    WHERE deleted_at IS NULL
      AND (${sql.join(boxConditions, sql` OR `)})
      -- IS TRUE avoids the search index, which would read the filter's matches nationwide.
      AND (${createFilterCondition(filters)}) IS TRUE
  `;
}

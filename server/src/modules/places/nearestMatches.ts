import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { type Coordinates, METERS_PER_DEGREE } from '../routing/distance.js';
import type { BoundingBox } from './boundingBox.js';
import { CellQueue } from './cellQueue.js';
import {
  createBoxCondition,
  createFacetCondition,
  createFilterCondition,
  createNameCondition,
  type PlaceFilters,
} from './filterSql.js';
import { type Cell, getCellKey, getIndexKeys, MAX_COUNTED_LEVEL, ROOT_CELL } from './grid.js';
import type { PrefixGroups } from './nameRules.js';

/** A cell with fewer places is read whole. */
export const MIN_DENSE_PLACE_COUNT = 2000;
/** The first batch is sized to hold this many matches if they are spread evenly over all places. */
const FIRST_BATCH_MATCH_COUNT = 500;
const BATCH_GROWTH_FACTOR = 4;

/** Also the sort key of search results. */
export interface Match {
  distanceM: number;
  id: number;
}

export interface MatchSearch extends PlaceFilters {
  origin: Coordinates;
  bbox: BoundingBox;
  prefixGroups: PrefixGroups;
  /** An upper bound on the places whose name matches `prefixGroups`. */
  maxNameMatchCount: number;
  after?: Match;
  limit: number;
}

/**
 * Returns the `limit` nearest matches. It reads batches of grid cells outward from the origin, and
 * stops when no unread cell can hold a match that is nearer than the last one.
 */
export async function findNearestMatches(db: Database, search: MatchSearch): Promise<Match[]> {
  const { origin, bbox, after, limit } = search;
  const { denseCellCounts, filterMatchCount } = await readPlaceCounts(db, search);
  const maxMatchCount = Math.min(filterMatchCount, search.maxNameMatchCount);
  if (maxMatchCount === 0) {
    return [];
  }

  const area = { origin, bbox, minDistanceM: after?.distanceM ?? 0 };
  const queue = new CellQueue(area, denseCellCounts);
  const placeCount = denseCellCounts.get(getCellKey(ROOT_CELL)) ?? MIN_DENSE_PLACE_COUNT;
  let batchSize = (FIRST_BATCH_MATCH_COUNT * placeCount) / maxMatchCount;
  let cells = queue.dequeueBatch(batchSize, Infinity);
  let matches: Match[] = [];

  while (cells.length > 0) {
    const batchMatches = await findMatchesInCells(db, search, cells);
    matches = [...matches, ...batchMatches].sort(compareMatches).slice(0, limit);
    if (matches.length < limit) {
      batchSize *= BATCH_GROWTH_FACTOR;
    }
    cells = queue.dequeueBatch(batchSize, matches[limit - 1]?.distanceM ?? Infinity);
  }
  return matches;
}

function compareMatches(first: Match, second: Match): number {
  return first.distanceM - second.distanceM || first.id - second.id;
}

async function readPlaceCounts(
  db: Database,
  filters: PlaceFilters,
): Promise<{ denseCellCounts: Map<number, number>; filterMatchCount: number }> {
  const { denseCells, filterMatchCount } = await db
    .selectNoFrom([
      sql<[cellKey: number, placeCount: number][] | null>`(
        SELECT to_json(array_agg(ARRAY[get_cell_key(level, x, y), place_count]))
        FROM place_cell_counts
        WHERE facet_id = 0 AND place_count >= ${MIN_DENSE_PLACE_COUNT} AND level < ${MAX_COUNTED_LEVEL}
      )`.as('denseCells'),
      sql<number>`(
        SELECT coalesce(sum(place_count), 0)
        FROM place_cell_counts
        WHERE level = 0 AND ${createFacetCondition(filters)}
      )`.as('filterMatchCount'),
    ])
    .executeTakeFirstOrThrow();
  return { denseCellCounts: new Map(denseCells), filterMatchCount };
}

async function findMatchesInCells(
  db: Database,
  search: MatchSearch,
  cells: Cell[],
): Promise<Match[]> {
  const { origin, after = { distanceM: -1, id: 0 } } = search;
  const cellCondition = cells.includes(ROOT_CELL)
    ? sql`true`
    : sql`get_cell_keys(lat, lon) && ${cells.flatMap(getIndexKeys)}`;

  // The haversine formula in plain arithmetic is several times faster than ST_DistanceSphere.
  const { rows } = await sql<Match>`
    WITH matches AS MATERIALIZED (
      SELECT id, ${2 * METERS_PER_DEGREE} * degrees(asin(least(1, sqrt(
        sin(radians(lat - ${origin.lat}) / 2) ^ 2 +
        sin(radians(lon - ${origin.lon}) / 2) ^ 2 * cos(radians(lat)) * cos(radians(${origin.lat}))
      )))) AS distance_m
      FROM places
      WHERE deleted_at IS NULL
        AND ${cellCondition}
        AND ${createNameCondition(search.prefixGroups)}
        AND ${createFilterCondition(search)}
        AND ${createBoxCondition(search.bbox)}
    )
    SELECT distance_m, id FROM matches
    WHERE (distance_m, id) > (${after.distanceM}, ${after.id})
    ORDER BY distance_m, id
    LIMIT ${search.limit}
  `.execute(db);
  return rows;
}

import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { type Coordinates, METERS_PER_DEGREE } from '../routing/distance.js';
import type { BoundingBox } from './boundingBox.js';
import { CellQueue } from './cellQueue.js';
import { type Condition, createBoxCondition, type PlaceFilters } from './filterSql.js';
import { type Cell, getIndexKeys, ROOT_CELL } from './grid.js';
import type { PrefixGroups } from './nameRules.js';
import { buildSearchCondition } from './searchConditions.js';
import { planSearch } from './searchPlan.js';

const BATCH_GROWTH_FACTOR = 2;

/** Also the sort key of search results. */
export interface Match {
  distanceM: number;
  id: number;
}

export interface MatchSearch extends PlaceFilters {
  origin: Coordinates;
  bbox: BoundingBox;
  prefixGroups: PrefixGroups;
  after?: Match;
  limit: number;
}

/**
 * Returns the `limit` nearest matches. It reads batches of grid cells outward from the origin, and
 * stops when no unread cell can hold a match that is nearer than the last one.
 */
export async function findNearestMatches(db: Database, search: MatchSearch): Promise<Match[]> {
  const { origin, bbox, after, limit } = search;
  const [plan, condition] = await Promise.all([
    planSearch(db, search.prefixGroups, search),
    buildSearchCondition(db, search.prefixGroups, search),
  ]);
  const area = { origin, bbox, minDistanceM: after?.distanceM ?? 0 };
  const queue = new CellQueue(area, plan.denseCellCounts);
  let batchSize = plan.firstBatchSize;
  let cells = queue.dequeueBatch(batchSize, Infinity);
  let matches: Match[] = [];

  while (cells.length > 0) {
    const batchMatches = await findMatchesInCells(db, search, condition, cells);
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

async function findMatchesInCells(
  db: Database,
  search: MatchSearch,
  condition: Condition,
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
        AND ${condition}
        AND ${createBoxCondition(search.bbox)}
    )
    SELECT distance_m, id FROM matches
    WHERE (distance_m, id) > (${after.distanceM}, ${after.id})
    ORDER BY distance_m, id
    LIMIT ${search.limit}
  `.execute(db);
  return rows;
}

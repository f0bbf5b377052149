import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import { SECOND_MS } from '../../clock.js';
import type { Database } from '../../db/database.js';
import { MAX_COUNTED_LEVEL } from './grid.js';

/** A search reads a cell with fewer places whole. */
export const MIN_DENSE_PLACE_COUNT = 2000;
const CACHE_TTL_MS = 10 * SECOND_MS;

/** The rows that a scan would read, by the key of each cell that is worth splitting. */
export type DenseCellCounts = Map<number, number>;

async function readDenseCellCounts(db: Database): Promise<DenseCellCounts> {
  const { rows } = await sql<{ counts: [cellKey: number, placeCount: number][] | null }>`
    SELECT to_json(array_agg(ARRAY[get_cell_key(level, x, y), place_count])) AS counts
    FROM place_cell_counts
    WHERE facet_id = 0 AND place_count >= ${MIN_DENSE_PLACE_COUNT} AND level < ${MAX_COUNTED_LEVEL}
  `.execute(db);
  return new Map(rows[0]?.counts);
}

const cache = new LRUCache({
  ttl: CACHE_TTL_MS,
  ttlAutopurge: true,
  fetchMethod: readDenseCellCounts,
});

/** Counts all places. The result can be out of date, which a search plan tolerates. */
export function getDenseCellCounts(db: Database): Promise<DenseCellCounts> {
  return cache.forceFetch(db);
}

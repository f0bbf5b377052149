import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { type DenseCellCounts, getDenseCellCounts, MIN_DENSE_PLACE_COUNT } from './denseCells.js';
import {
  type Condition,
  createFilterCondition,
  createNameCondition,
  hasFilters,
  joinConditions,
  type PlaceFilters,
} from './filterSql.js';
import { getCellKey, MAX_COUNTED_LEVEL } from './grid.js';
import type { PrefixGroups } from './nameRules.js';

const SAMPLE_INTERVAL = 64;
/** The predicate of `places_sample_index`. Runs of 32 consecutive IDs share few table pages. */
const sampleCondition = sql`deleted_at IS NULL AND id / 32 % ${sql.lit(SAMPLE_INTERVAL)} = 0`;

/** A search with this many sampled matches is taken to have matches wherever there are places. */
const MAX_SAMPLE_SIZE = 1500;
/** With fewer sampled matches, reading every match is quicker than narrowing the index scan. */
const MIN_SAMPLE_SIZE = 24;

/** A cell with fewer estimated matches is read whole. */
const MIN_DENSE_MATCH_COUNT = 2 * SAMPLE_INTERVAL;

/** A cell of level `MAX_COUNTED_LEVEL`. */
type SampledCell = [x: number, y: number];

/** A plan decides how fast a search is, never what it finds. */
interface SearchPlan {
  denseCellCounts: DenseCellCounts;
  firstBatchSize: number;
}

/** Runs the search on a sample of the places, which shows how many match and where they are. */
export async function planSearch(
  db: Database,
  prefixGroups: PrefixGroups,
  filters: PlaceFilters,
): Promise<SearchPlan> {
  if (prefixGroups.length === 0 && !hasFilters(filters)) {
    return planByPlaceCounts(db);
  }
  const conditions = [createNameCondition(prefixGroups), createFilterCondition(filters)];
  const sample = await readSample(db, joinConditions(conditions));
  if (sample.length === MAX_SAMPLE_SIZE) {
    return planByPlaceCounts(db);
  }
  if (sample.length >= MIN_SAMPLE_SIZE) {
    return planBySample(sample);
  }
  return { denseCellCounts: new Map(), firstBatchSize: Infinity };
}

async function readSample(db: Database, condition: Condition): Promise<SampledCell[]> {
  const { rows } = await sql<{ cells: SampledCell[] | null }>`
    SELECT to_json(array_agg(
      ARRAY[get_cell_x(lon, ${MAX_COUNTED_LEVEL}), get_cell_y(lat, ${MAX_COUNTED_LEVEL})]
    )) AS cells
    FROM (
      SELECT lat, lon FROM places WHERE ${sampleCondition} AND ${condition} LIMIT ${MAX_SAMPLE_SIZE}
    ) AS sample
  `.execute(db);
  return rows[0]?.cells ?? [];
}

function planBySample(sample: SampledCell[]): SearchPlan {
  const counts = new Map<number, number>();
  for (const [x, y] of sample) {
    for (let level = 0; level < MAX_COUNTED_LEVEL; level += 1) {
      const shift = MAX_COUNTED_LEVEL - level;
      const key = getCellKey({ level, x: x >> shift, y: y >> shift });
      counts.set(key, (counts.get(key) ?? 0) + SAMPLE_INTERVAL);
    }
  }
  return {
    denseCellCounts: new Map([...counts].filter(([, count]) => count >= MIN_DENSE_MATCH_COUNT)),
    firstBatchSize: 2 * MIN_DENSE_MATCH_COUNT,
  };
}

async function planByPlaceCounts(db: Database): Promise<SearchPlan> {
  return { denseCellCounts: await getDenseCellCounts(db), firstBatchSize: MIN_DENSE_PLACE_COUNT };
}

import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import {
  type Condition,
  createFacetCondition,
  createFilterCondition,
  createNameCondition,
  hasFilters,
  joinConditions,
  type PlaceFilters,
} from './filterSql.js';
import type { PrefixGroups } from './nameRules.js';

/** Reading one row takes about as long as scanning this many index entries. */
const INDEX_ENTRIES_PER_ROW = 400;

/** One word, the activities or the land types, in two equivalent forms. */
interface SearchCondition {
  indexTest: Condition;
  /** PostgreSQL cannot use an index for this form, so it tests the rows that it has read. */
  rowTest: Condition;
  placeCountQuery: RawBuilder<number>;
}

function createWordCondition(prefixes: string[]): SearchCondition {
  return {
    indexTest: createNameCondition([prefixes]),
    rowTest: sql`EXISTS (SELECT FROM unnest(name_words) AS word WHERE word ^@ ANY (${prefixes}))`,
    placeCountQuery: sql`
      SELECT sum(prefix_count) FROM place_prefix_counts WHERE prefix = ANY (${prefixes})
    `,
  };
}

function createFilterGroupCondition(filters: PlaceFilters): SearchCondition {
  const indexTest = createFilterCondition(filters);
  return {
    indexTest,
    rowTest: sql`(${indexTest}) IS TRUE`,
    placeCountQuery: sql`
      SELECT sum(place_count) FROM place_cell_counts
      WHERE level = 0 AND ${createFacetCondition(filters)}
    `,
  };
}

function listConditions(
  prefixGroups: PrefixGroups,
  { activities, landTypes }: PlaceFilters,
): SearchCondition[] {
  const filterGroups = [
    { activities, landTypes: [] },
    { activities: [], landTypes },
  ];
  return [
    ...prefixGroups.map(createWordCondition),
    ...filterGroups.filter(hasFilters).map(createFilterGroupCondition),
  ];
}

/**
 * Follows from the word conditions, and lets the index scan start from the few names that have two
 * of the words instead of merging the entries of each.
 */
function createWordPairTest(prefixGroups: PrefixGroups): Condition {
  const requiredPrefixes = prefixGroups.filter((group) => group.length === 1).flat();
  const pairs = sql`get_word_pairs(${requiredPrefixes})`;
  // PostgreSQL evaluates the first operand while planning. `@> '{}'` would scan the whole index.
  return sql`(${pairs} = '{}' OR get_word_pairs(name_words) @> ${pairs})`;
}

/** Returns the conditions with the share of the catalog that each matches, rarest first. */
async function sortBySelectivity(
  db: Database,
  conditions: SearchCondition[],
): Promise<(SearchCondition & { selectivity: number })[]> {
  const selectivities = conditions.map(
    ({ placeCountQuery }) => sql`coalesce((${placeCountQuery}) / nullif(total_count, 0), 0)`,
  );
  const { rows } = await sql<{ selectivities: number[] }>`
    SELECT ARRAY[${sql.join(selectivities)}] AS selectivities
    FROM (
      SELECT sum(place_count)::float8 AS total_count FROM place_cell_counts
      WHERE (level, x, y, facet_id) = (0, 0, 0, 0)
    ) AS catalog
  `.execute(db);
  return conditions
    .map((condition, index) => ({ ...condition, selectivity: rows[0]!.selectivities[index]! }))
    .sort((first, second) => first.selectivity - second.selectivity);
}

/**
 * Joins the quicker form of each condition. An index scan reads every entry of each of its
 * conditions, so a frequent one is tested on the rows when rarer ones leave few of them.
 */
export async function buildSearchCondition(
  db: Database,
  prefixGroups: PrefixGroups,
  filters: PlaceFilters,
): Promise<Condition> {
  const conditions = listConditions(prefixGroups, filters);
  if (conditions.length < 2) {
    return joinConditions(conditions.map((condition) => condition.indexTest));
  }

  const indexTests: Condition[] = [];
  const rowTests: Condition[] = [];
  let rowShare = 1;
  for (const { indexTest, rowTest, selectivity } of await sortBySelectivity(db, conditions)) {
    const excludedRowShare = rowShare * (1 - selectivity);
    if (indexTests.length === 0 || selectivity < excludedRowShare * INDEX_ENTRIES_PER_ROW) {
      indexTests.push(indexTest);
      rowShare *= selectivity;
    } else {
      rowTests.push(rowTest);
    }
  }
  return joinConditions([createWordPairTest(prefixGroups), ...indexTests, ...rowTests]);
}

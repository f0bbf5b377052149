import { type RawBuilder, sql } from 'kysely';

import { type BoundingBox, splitAtAntimeridian } from './boundingBox.js';
import type { PrefixGroups } from './nameRules.js';
import type { LandType } from './tables.js';

export type Condition = RawBuilder<boolean>;

/** Values are ORed within a list, and the lists are ANDed. An empty list matches everything. */
export interface PlaceFilters {
  activities: string[];
  landTypes: LandType[];
}

export function hasFilters({ activities, landTypes }: PlaceFilters): boolean {
  return activities.length > 0 || landTypes.length > 0;
}

export function joinConditions(conditions: Condition[]): Condition {
  return sql`${sql.join([sql`true`, ...conditions], sql` AND `)}`;
}

/** Applies to both `places` and `place_facets`, and uses the expressions of the search index. */
export function createFilterCondition({ activities, landTypes }: PlaceFilters): Condition {
  return joinConditions([
    activities.length > 0 ? sql`activities && ${activities}` : sql`true`,
    landTypes.length > 0 ? sql`ARRAY[land_type] && ${landTypes}` : sql`true`,
  ]);
}

/** Selects the rows of `place_cell_counts` that add up to the places that match `filters`. */
export function createFacetCondition(filters: PlaceFilters): Condition {
  if (!hasFilters(filters)) {
    return sql`facet_id = 0`;
  }
  // IS TRUE makes the subquery a hash lookup. As a join, it can be scanned again for every row.
  return sql`facet_id IN (SELECT id FROM place_facets WHERE ${createFilterCondition(filters)}) IS TRUE`;
}

export function createNameCondition(prefixGroups: PrefixGroups): Condition {
  return joinConditions(prefixGroups.map((group) => sql`get_prefixes(name_words) && ${group}`));
}

export function createBoxCondition(bbox: BoundingBox): Condition {
  const conditions = splitAtAntimeridian(bbox).map(
    ([west, south, east, north]) =>
      sql`lon BETWEEN ${west} AND ${east} AND lat BETWEEN ${south} AND ${north}`,
  );
  return sql`(${sql.join(conditions, sql` OR `)})`;
}

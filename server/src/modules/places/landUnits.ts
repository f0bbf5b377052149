import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { createPage, type Page } from '../../http/pagination.js';
import { createNameCondition } from './filterSql.js';
import { getQueryTerms, getTypoVariants } from './nameRules.js';
import { landUnitJson } from './queries.js';
import type { LandUnitSuggestion } from './schemas.js';

interface LandUnitSearch {
  query: string;
  cursor?: { area: number; id: number };
  limit: number;
}

/** Returns the largest units first. */
export async function searchLandUnits(
  db: Database,
  { query, cursor = { area: Number.MAX_VALUE, id: 0 }, limit }: LandUnitSearch,
): Promise<Page<LandUnitSuggestion>> {
  const terms = getQueryTerms(query);
  if (query !== '' && terms.length === 0) {
    return { items: [], nextCursor: null };
  }
  const rows = await db
    .selectFrom('landUnits')
    .select(['id', 'area', 'bbox', landUnitJson.as('landUnit')])
    .where('deletedAt', 'is', null)
    .where(createNameCondition(await findPrefixGroups(db, terms)))
    .where(sql<boolean>`(area, id) < (${cursor.area}, ${cursor.id})`)
    .orderBy('area', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, limit, ({ area, id }) => ({ area, id }));
  return { items: items.map(({ landUnit, bbox }) => ({ ...landUnit, bbox })), nextCursor };
}

/** Allows a typo in each term that starts no word in the name of any land unit or place. */
async function findPrefixGroups(db: Database, terms: string[]): Promise<string[][]> {
  const { rows } = await sql<{ term: string; isKnown: boolean }>`
    SELECT term,
      EXISTS (SELECT FROM place_prefix_counts WHERE prefix = term AND prefix_count > 0) OR
      EXISTS (
        SELECT FROM land_units WHERE deleted_at IS NULL AND get_prefixes(name_words) && ARRAY[term]
      ) AS is_known
    FROM unnest(${terms}::text[]) AS term
  `.execute(db);
  return rows.map(({ term, isKnown }) => (isKnown ? [term] : getTypoVariants(term)));
}

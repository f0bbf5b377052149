import type { Database } from '../../db/database.js';
import { createPage } from '../../http/pagination.js';
import type { Coordinates } from '../routing/distance.js';
import { type BoundingBox, getBoxCenter, WORLD_BOX } from './boundingBox.js';
import { hasFilters, type PlaceFilters } from './filterSql.js';
import { getQueryTerms, getTypoVariants, listFallbacks, type PrefixGroups } from './nameRules.js';
import { findNearestMatches, type Match, type MatchSearch } from './nearestMatches.js';
import { readPrefixDictionary } from './prefixDictionary.js';
import { findPlacesByIds } from './queries.js';
import type { PlaceSearchPage } from './schemas.js';

const UNITED_STATES_CENTER: Coordinates = { lat: 39.83, lon: -98.58 };

interface PlaceSearch extends PlaceFilters {
  query: string;
  bbox?: BoundingBox;
  /** Without it, places are sorted from the center of `bbox` and have no `distanceMi`. */
  origin?: Coordinates;
  after?: Match;
  limit: number;
}

export async function searchPlaces(db: Database, search: PlaceSearch): Promise<PlaceSearchPage> {
  const { matches, isQueryCorrected } = await findMatches(db, search);
  const { items, nextCursor } = createPage(matches, search.limit, (match) => match);
  const placeIds = items.map((match) => match.id);
  return {
    items: await findPlacesByIds(db, placeIds, search.origin),
    nextCursor,
    isQueryCorrected,
  };
}

async function findMatches(
  db: Database,
  search: PlaceSearch,
): Promise<{ matches: Match[]; isQueryCorrected: boolean }> {
  const terms = getQueryTerms(search.query);
  if (search.query !== '' && terms.length === 0) {
    return { matches: [], isQueryCorrected: false };
  }

  const typedGroups = terms.map((term) => [term]);
  const typedSearch = createMatchSearch(search, typedGroups);
  const typedMatches = await findMatchesIfNameExists(db, typedSearch);
  if (typedMatches) {
    return { matches: typedMatches, isQueryCorrected: false };
  }

  const dictionary = await readPrefixDictionary(db, [...terms, ...terms.flatMap(getTypoVariants)]);
  for (const prefixGroups of listFallbacks(terms, dictionary)) {
    const fallbackSearch = createMatchSearch(search, prefixGroups);
    const matches = await findMatchesIfNameExists(db, fallbackSearch);
    if (matches) {
      return { matches, isQueryCorrected: true };
    }
  }
  return { matches: [], isQueryCorrected: false };
}

function createMatchSearch(
  { activities, landTypes, bbox, origin, after, limit }: PlaceSearch,
  prefixGroups: PrefixGroups,
): MatchSearch {
  return {
    activities,
    landTypes,
    origin: origin ?? (bbox ? getBoxCenter(bbox) : UNITED_STATES_CENTER),
    bbox: bbox ?? WORLD_BOX,
    prefixGroups,
    after,
    limit: limit + 1,
  };
}

/**
 * Returns undefined when no name in the whole catalog matches. A name that only the filters, the
 * viewport or the cursor exclude gives an empty list, because it needs no correction.
 */
async function findMatchesIfNameExists(
  db: Database,
  search: MatchSearch,
): Promise<Match[] | undefined> {
  const { prefixGroups, bbox, after } = search;
  const matches = await findNearestMatches(db, search);
  if (matches.length > 0 || prefixGroups.length === 0) {
    return matches;
  }
  if (!hasFilters(search) && bbox === WORLD_BOX && !after) {
    return undefined;
  }
  const unrestricted = { activities: [], landTypes: [], bbox: WORLD_BOX, after: undefined };
  const excludedMatches = await findNearestMatches(db, { ...search, ...unrestricted, limit: 1 });
  return excludedMatches.length > 0 ? [] : undefined;
}

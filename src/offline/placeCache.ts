import { filterByName } from '../../server/src/modules/places/nameRules';
import type { Coordinates } from '../utils/coordinates';
import { sortByDistance } from '../utils/distance';
import type { MapBounds } from '../utils/mapCamera';

// Saved, opened and listed places are separate lists, so that one never evicts from another.
export const MAX_OPENED_PLACE_COUNT = 100;
export const MAX_LISTED_PLACE_COUNT = 500;

interface CachedPlace extends Coordinates {
  id: string;
  name: string;
  activities: string[];
  landType: string | null;
}

interface CacheSearch {
  query?: string;
  activities?: string[];
  landTypes?: string[];
  bbox?: MapBounds;
  origin?: Coordinates;
}

/** Keeps the first place with each ID. */
export function removeDuplicatePlaces<Place extends CachedPlace>(places: Place[]): Place[] {
  const placesById = new Map<string, Place>();
  for (const place of places) {
    placesById.set(place.id, placesById.get(place.id) ?? place);
  }
  return [...placesById.values()];
}

/** Puts `newPlaces` first, and evicts the least recently added places beyond `maxCount`. */
export function addRecentPlaces<Place extends CachedPlace>(
  places: Place[],
  newPlaces: Place[],
  maxCount: number,
): Place[] {
  return removeDuplicatePlaces([...newPlaces, ...places]).slice(0, maxCount);
}

function isInBounds({ lat, lon }: Coordinates, [west, south, east, north]: MapBounds): boolean {
  const isInLongitudes = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isInLongitudes && lat >= south && lat <= north;
}

/** Searches `places` by the rules of `GET /places`. */
export function searchCachedPlaces<Place extends CachedPlace>(
  places: Place[],
  { query = '', activities = [], landTypes = [], bbox, origin }: CacheSearch,
): Place[] {
  const matches = filterByName(places, query).filter(
    (place) =>
      (activities.length === 0 || activities.some((key) => place.activities.includes(key))) &&
      (landTypes.length === 0 || landTypes.some((landType) => landType === place.landType)) &&
      (!bbox || isInBounds(place, bbox)),
  );
  return origin ? sortByDistance(matches, origin) : matches;
}

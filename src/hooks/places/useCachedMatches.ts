import { useMemo } from 'react';
import type { Place, PlaceCriteria } from '../../lib/places';
import { removeDuplicatePlaces, searchCachedPlaces } from '../../offline/placeCache';
import { usePlaceCacheStore } from '../../stores/placeCacheStore';
import type { Coordinates } from '../../utils/coordinates';
import { readPosition, useHasPosition } from './usePosition';
import { useSavedPlaces } from './useSavedPlaces';

const NO_PLACES: Place[] = [];

export interface PlaceSearchOptions extends PlaceCriteria {
  /** Orders the results when the device has no position. */
  center?: Coordinates;
  isEnabled?: boolean;
}

/** Searches the places on the phone, nearest first. */
export function useCachedMatches(
  { query, activities, landTypes, bbox, center, isEnabled = true }: PlaceSearchOptions,
  scope: 'saved' | 'all' = 'all',
): Place[] {
  const savedPlaces = useSavedPlaces().data ?? NO_PLACES;
  const cache = usePlaceCacheStore((state) => (isEnabled && scope === 'all' ? state : null));
  const hasPosition = useHasPosition();
  return useMemo(() => {
    if (!isEnabled) {
      return NO_PLACES;
    }
    const places = cache
      ? removeDuplicatePlaces([...savedPlaces, ...cache.openedPlaces, ...cache.listedPlaces])
      : savedPlaces;
    const origin = (hasPosition && readPosition()) || center;
    return searchCachedPlaces(places, { query, activities, landTypes, bbox, origin }).filter(
      (place) => scope === 'saved' || !place.isRemoved,
    );
  }, [
    isEnabled,
    scope,
    cache,
    savedPlaces,
    hasPosition,
    center,
    query,
    activities,
    landTypes,
    bbox,
  ]);
}

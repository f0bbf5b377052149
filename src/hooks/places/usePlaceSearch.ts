import { useQuery } from '@tanstack/react-query';
import { fetchPlaces, MAX_PLACE_PAGE_SIZE, type Place } from '../../lib/places';
import { cacheListedPlaces } from '../../stores/placeCacheStore';
import { useApi } from '../useApi';
import { useCachedMatches, type PlaceSearchOptions } from './useCachedMatches';
import { readPosition, useHasPosition } from './usePosition';

export const SEARCH_DEBOUNCE_MS = 200;

export interface PlaceSearch {
  /** The server's matches or, until they arrive, those among the places on the phone. */
  places: Place[];
  isLoading: boolean;
  /** The phone is offline or the request failed, so `places` has only cached matches. */
  isFromCache: boolean;
  hasMoreMatches: boolean;
  isQueryCorrected: boolean;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Finds the 150 nearest matches. An empty `query` matches every name. The caller debounces it. */
export function usePlaceSearch(options: PlaceSearchOptions): PlaceSearch {
  const api = useApi();
  const { center, isEnabled = true, ...criteria } = options;
  const hasPosition = useHasPosition();
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['placeSearch', criteria, hasPosition || center],
    enabled: isEnabled,
    async queryFn({ signal }) {
      const request = { ...criteria, origin: readPosition() ?? center, limit: MAX_PLACE_PAGE_SIZE };
      const page = await fetchPlaces(api, request, signal);
      return { ...page, items: cacheListedPlaces(page.items) };
    },
  });
  const cachedMatches = useCachedMatches({ ...options, isEnabled: isEnabled && !data });
  return {
    places: data?.items ?? cachedMatches,
    isLoading,
    isFromCache: isEnabled && !data && !isLoading,
    hasMoreMatches: Boolean(data?.nextCursor),
    isQueryCorrected: data?.isQueryCorrected ?? false,
    error,
    refetch,
  };
}

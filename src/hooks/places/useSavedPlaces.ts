import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../lib/apiClient';
import type { Place } from '../../lib/places';
import { fetchSavedPlaces, SAVED_PLACES_KEY, sendSavedPlaceChange } from '../../lib/savedPlaces';
import { MINUTE_MS } from '../../utils/duration';
import { useApi } from '../useApi';
import {
  useChangeBookmark,
  useOptimisticBookmarks,
  type BookmarkChange,
  type BookmarkList,
} from '../useBookmarks';

const SAVED_PLACES: BookmarkList = {
  queryKey: SAVED_PLACES_KEY,
  offlineMessage: 'You’re offline. Changing your saved places needs a signal.',
  sendChange: sendSavedPlaceChange,
};

/** Only `usePlaceSync` enables the query, so that mounting a heart sends no request. */
export function createSavedPlacesOptions(api: ApiClient): UseQueryOptions<Place[]> {
  return {
    queryKey: SAVED_PLACES_KEY,
    queryFn: () => fetchSavedPlaces(api),
    staleTime: 5 * MINUTE_MS,
    gcTime: Infinity,
    enabled: false,
  };
}

type SavedPlacesQuery = Pick<UseQueryResult<Place[]>, 'data' | 'error' | 'isPaused' | 'refetch'>;

export function useSavedPlaces(): SavedPlacesQuery {
  const { data, error, isPaused, refetch } = useQuery(createSavedPlacesOptions(useApi()));
  return { data: useOptimisticBookmarks(SAVED_PLACES, data), error, isPaused, refetch };
}

export function useChangeSavedPlace(): (change: BookmarkChange<Place>) => void {
  return useChangeBookmark(SAVED_PLACES);
}

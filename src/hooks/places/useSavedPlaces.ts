import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  onlineManager,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ApiClient } from '../../lib/apiClient';
import { getErrorMessage } from '../../lib/apiErrors';
import type { Place } from '../../lib/places';
import {
  applySavedPlaceChange,
  fetchSavedPlaces,
  SAVED_PLACES_KEY,
  sendSavedPlaceChange,
  type SavedPlaceChange,
} from '../../lib/savedPlaces';
import { showToast } from '../../lib/toast';
import { useSessionStore } from '../../stores/sessionStore';
import { MINUTE_MS } from '../../utils/duration';
import { useApi } from '../useApi';
import { useUser } from '../useUser';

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

/** Returns the server's list with the pending changes applied, so a failed change rolls back. */
export function useSavedPlaces(): SavedPlacesQuery {
  const { data, error, isPaused, refetch } = useQuery(createSavedPlacesOptions(useApi()));
  const pendingChanges = useMutationState({
    filters: { mutationKey: SAVED_PLACES_KEY, status: 'pending' },
    select: ({ state }) => state.variables as SavedPlaceChange,
  });
  const places = useMemo(
    () =>
      pendingChanges.length === 0 ? data : pendingChanges.reduce(applySavedPlaceChange, data ?? []),
    [data, pendingChanges],
  );
  return { data: places, error, isPaused, refetch };
}

/** Returns a function that saves or removes a place, and offers Undo for a removal. */
export function useChangeSavedPlace(): (change: SavedPlaceChange) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const userId = useUser().id;
  const { mutate } = useMutation({
    mutationKey: SAVED_PLACES_KEY,
    // Changes reach the server in the order of the taps.
    scope: { id: 'savedPlaces' },
    mutationFn: (change: SavedPlaceChange) => sendSavedPlaceChange(api, change),
    async onSuccess(_result, change) {
      // A response that outlives sign-out must not change the next user's list.
      if (useSessionStore.getState().session?.user.id !== userId) {
        return;
      }
      const queryKey = SAVED_PLACES_KEY;
      const state = queryClient.getQueryState(queryKey);
      // A list that is still loading may predate the change.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Place[]>(
        queryKey,
        (places) => places && applySavedPlaceChange(places, change),
      );
      if (state?.status !== 'success' || state.fetchStatus !== 'idle') {
        await queryClient.invalidateQueries({ queryKey });
      }
    },
    onError(error, { place, isSaved }) {
      showToast(`${place.name} wasn’t ${isSaved ? 'saved' : 'removed'}. ${getErrorMessage(error)}`);
      // The server may have applied a change whose response was lost.
      void queryClient.invalidateQueries({ queryKey: SAVED_PLACES_KEY });
    },
  });

  return function changeSavedPlace({ place, isSaved }): void {
    if (!onlineManager.isOnline()) {
      showToast('You’re offline. Changing your saved places needs a signal.');
      return;
    }
    mutate({ place, isSaved });
    if (!isSaved) {
      const onPress = (): void => changeSavedPlace({ place, isSaved: true });
      showToast(`Removed ${place.name}`, { label: 'Undo', onPress });
    }
  };
}

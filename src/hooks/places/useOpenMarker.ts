import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getErrorMessage } from '../../lib/apiErrors';
import { findExpansionTarget, type PlaceMarker } from '../../lib/placeMarkers';
import { fetchPlaces, MAX_PLACE_PAGE_SIZE } from '../../lib/places';
import { showToast } from '../../lib/toast';
import { requestCamera, selectPlaces, useFinderStore } from '../../stores/finderStore';
import { useApi } from '../useApi';

/** Returns a stable function that zooms into a cluster, or previews one that no zoom can split. */
export function useOpenMarker(): (marker: PlaceMarker) => void {
  const api = useApi();
  const { mutate: fetchMembers } = useMutation({
    mutationFn(marker: PlaceMarker) {
      const { activities, landTypes } = useFinderStore.getState();
      const limit = Math.min(marker.placeCount, MAX_PLACE_PAGE_SIZE);
      return fetchPlaces(api, { activities, landTypes, origin: marker, limit });
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return useCallback(
    (marker) => {
      const target = findExpansionTarget(marker, useFinderStore.getState().viewport?.zoom ?? 0);
      if (target) {
        requestCamera(target);
      } else if (marker.places.length === marker.placeCount) {
        selectPlaces(marker.places);
      } else {
        fetchMembers(marker, { onSuccess: ({ items }) => selectPlaces(items) });
      }
    },
    [fetchMembers],
  );
}

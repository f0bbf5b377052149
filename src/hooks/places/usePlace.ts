import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchPlace, type Place, type PlaceDetail } from '../../lib/places';
import { cacheOpenedPlaces, usePlaceCacheStore } from '../../stores/placeCacheStore';
import { useApi } from '../useApi';
import { readPosition, usePositionKey } from './usePosition';
import { useSavedPlaces } from './useSavedPlaces';

/** A cached place is the data at once, without a drive time, and stays when the request fails. */
export function usePlace(placeId: string): UseQueryResult<PlaceDetail> {
  const api = useApi();
  const hasId = ({ id }: Place): boolean => id === placeId;
  const savedPlace = useSavedPlaces().data?.find(hasId);
  const recentPlace = usePlaceCacheStore(
    ({ openedPlaces, listedPlaces }) => openedPlaces.find(hasId) ?? listedPlaces.find(hasId),
  );
  const cachedPlace = savedPlace ?? recentPlace;
  const query = useQuery<PlaceDetail>({
    queryKey: ['place', placeId, usePositionKey()],
    queryFn: () => fetchPlace(api, placeId, readPosition()),
    initialData: cachedPlace && { ...cachedPlace, driveMinutes: null, isDistanceEstimated: false },
    initialDataUpdatedAt: 0,
  });

  useEffect(() => {
    if (query.data) {
      cacheOpenedPlaces([query.data]);
    }
  }, [query.data]);

  return query;
}

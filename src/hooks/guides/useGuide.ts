import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchGuide, type Guide, type GuidePage } from '../../lib/guides';
import { useLocationStore } from '../../stores/locationStore';
import { useApi } from '../useApi';
import { FAVORITE_GUIDES } from './useFavoriteGuides';
import { NEARBY_GUIDES_KEY } from './useNearbyGuides';

function findListedGuide(queryClient: QueryClient, guideId: string): Guide | undefined {
  const favorites = queryClient.getQueryData<Guide[]>(FAVORITE_GUIDES.queryKey) ?? [];
  const nearbyGuides = queryClient
    .getQueriesData<InfiniteData<GuidePage>>({ queryKey: [NEARBY_GUIDES_KEY] })
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? []);
  const guide = [...favorites, ...nearbyGuides].find(({ id }) => id === guideId);
  // A list can measure from a place instead of the explorer.
  return guide && { ...guide, distanceMi: null };
}

/** A guide from any cached list is the data at once, so the profile also opens offline. */
export function useGuide(guideId: string): UseQueryResult<Guide> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['guide', guideId],
    queryFn: () => fetchGuide(api, guideId, useLocationStore.getState().position),
    initialData: () => findListedGuide(queryClient, guideId),
    initialDataUpdatedAt: 0,
  });
}

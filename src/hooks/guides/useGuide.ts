import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '../../lib/apiErrors';
import { fetchGuide, type Guide, type GuidePage } from '../../lib/guides';
import { readPosition } from '../places/usePosition';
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
    async queryFn(): Promise<Guide> {
      try {
        return await fetchGuide(api, guideId, readPosition());
      } catch (error) {
        const listedGuide = findListedGuide(queryClient, guideId);
        // The server hides a guide whose background check no longer passes.
        if (listedGuide && hasErrorCode(error, 'not_found')) {
          return { ...listedGuide, backgroundCheck: null, isAvailable: false };
        }
        throw error;
      }
    },
    initialData: () => findListedGuide(queryClient, guideId),
    initialDataUpdatedAt: 0,
  });
}

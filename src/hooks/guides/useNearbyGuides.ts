import {
  skipToken,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { fetchNearbyGuides, type Guide, type GuidePage } from '../../lib/guides';
import { PERSISTED_QUERY_OPTIONS } from '../../offline/queryPersistence';
import type { Coordinates } from '../../utils/coordinates';
import { useApi } from '../useApi';

export const NEARBY_GUIDES_KEY = 'nearbyGuides';

export interface NearbyGuides {
  guides: Guide[];
  totalCount: number;
}

/** Pages are offsets into a list of moving guides, so a guide can appear on two of them. */
function mergePages({ pages }: InfiniteData<GuidePage>): NearbyGuides {
  const entries = pages.flatMap(({ items }) => items.map((guide) => [guide.id, guide] as const));
  return { guides: [...new Map(entries).values()], totalCount: pages[0]?.totalCount ?? 0 };
}

/** Lists the guides within 50 miles who offer one of `activities`, or any if it is empty. */
export function useNearbyGuides(
  origin: Coordinates | null,
  activities: string[],
): UseInfiniteQueryResult<NearbyGuides> {
  const api = useApi();
  const activityKey = activities.join();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    // Two decimals refetch about once per kilometer of movement.
    queryKey: [NEARBY_GUIDES_KEY, activityKey, origin?.lat.toFixed(2), origin?.lon.toFixed(2)],
    queryFn: origin
      ? ({ pageParam: cursor }) =>
          fetchNearbyGuides(api, { lat: origin.lat, lon: origin.lon, activity: activities, cursor })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: GuidePage) => page.nextCursor,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === activityKey ? previousData : undefined,
    select: mergePages,
  });
}

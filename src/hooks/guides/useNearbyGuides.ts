import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { fetchNearbyGuides, type Guide, type GuidePage } from '../../lib/guides';
import { PERSISTED_QUERY_OPTIONS } from '../../offline/queryPersistence';
import type { Coordinates } from '../../utils/coordinates';
import { calculateDistanceMi } from '../../utils/distance';
import { useApi } from '../useApi';

export const NEARBY_GUIDES_KEY = 'nearbyGuides';

const MAX_REUSE_DISTANCE_MI = 10;

type GuidePages = InfiniteData<GuidePage, string | undefined>;

interface NearbyGuides {
  guides: Guide[];
  totalCount: number;
}

/** Pages are offsets into a list of moving guides, so a guide can appear on two of them. */
function mergePages({ pages }: InfiniteData<GuidePage>): NearbyGuides {
  const entries = pages.flatMap(({ items }) => items.map((guide) => [guide.id, guide] as const));
  return { guides: [...new Map(entries).values()], totalCount: pages[0]?.totalCount ?? 0 };
}

/** Two decimals change about once per kilometer of movement. */
function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** Returns the latest list that was loaded within `MAX_REUSE_DISTANCE_MI` of `origin`. */
function findCachedPages(
  queryClient: QueryClient,
  activityKey: string,
  origin: Coordinates,
): GuidePages | undefined {
  const [latestQuery] = queryClient
    .getQueryCache()
    .findAll({ queryKey: [NEARBY_GUIDES_KEY, activityKey] })
    .filter(
      ({ queryKey: [, , listOrigin], state }) =>
        state.data &&
        calculateDistanceMi(origin, listOrigin as Coordinates) <= MAX_REUSE_DISTANCE_MI,
    )
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return latestQuery && queryClient.getQueryData<GuidePages>(latestQuery.queryKey);
}

/** Lists the guides within 50 miles who offer one of `activities`, or any if it is empty. */
export function useNearbyGuides(
  origin: Coordinates | null,
  activities: string[],
): UseInfiniteQueryResult<NearbyGuides> {
  const api = useApi();
  const queryClient = useQueryClient();
  const activityKey = activities.join();
  return useInfiniteQuery({
    // A drive creates a query per kilometer, so these keep the default `gcTime`.
    meta: PERSISTED_QUERY_OPTIONS.meta,
    queryKey: [NEARBY_GUIDES_KEY, activityKey, origin && roundCoordinates(origin)],
    enabled: useIsFocused(),
    queryFn: origin
      ? ({ pageParam: cursor }) =>
          fetchNearbyGuides(api, { lat: origin.lat, lon: origin.lon, activity: activities, cursor })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: GuidePage) => page.nextCursor,
    initialData: () => (origin ? findCachedPages(queryClient, activityKey, origin) : undefined),
    initialDataUpdatedAt: 0,
    select: mergePages,
  });
}

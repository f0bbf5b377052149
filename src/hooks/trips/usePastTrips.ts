import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { fetchTripPage, type Trip, type TripPage } from '../../lib/trips';
import { PERSISTED_QUERY_OPTIONS } from '../../offline/queryPersistence';
import { useApi } from '../useApi';
import { PAST_TRIPS_QUERY_KEY, reconcileTrip } from './tripCache';

function flattenPages({ pages }: InfiniteData<TripPage>): Trip[] {
  return pages.flatMap(({ items }) => items);
}

export function usePastTrips(): UseInfiniteQueryResult<Trip[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: PAST_TRIPS_QUERY_KEY,
    async queryFn({ pageParam }: { pageParam: string | null }): Promise<TripPage> {
      const page = await fetchTripPage(api, 'past', pageParam ?? undefined);
      return { ...page, items: page.items.map((trip) => reconcileTrip(queryClient, trip)) };
    },
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
  });
}

import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isPermanentError } from '../../lib/apiErrors';
import { fetchTrip, type Trip } from '../../lib/trips';
import { PERSISTED_QUERY_OPTIONS } from '../../offline/queryPersistence';
import { SECOND_MS } from '../../utils/duration';
import { useApi } from '../useApi';
import { buildTripQueryKey, findCachedTrip, storeTrip } from './tripCache';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

function useTripQueryOptions(tripId: string): UseQueryOptions<Trip> {
  const api = useApi();
  const queryClient = useQueryClient();
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: buildTripQueryKey(tripId),
    queryFn: async () => storeTrip(queryClient, await fetchTrip(api, tripId)),
    initialData: () => findCachedTrip(queryClient, tripId),
    initialDataUpdatedAt: 0,
    // A screen that shows a cached trip offers no Retry.
    retry: (_, error) =>
      !isPermanentError(error) && findCachedTrip(queryClient, tripId) !== undefined,
  };
}

/** Returns a trip that socket events keep current. A trip from any cached list opens offline. */
export function useTrip(tripId: string): UseQueryResult<Trip> {
  return useQuery(useTripQueryOptions(tripId));
}

export function useTripPolling(tripId: string, isEnabled: boolean): void {
  useQuery({
    ...useTripQueryOptions(tripId),
    subscribed: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchTripPage, type Trip } from '../../lib/trips';
import { PERSISTED_QUERY_OPTIONS } from '../../offline/queryPersistence';
import { SECOND_MS } from '../../utils/duration';
import { useApi } from '../useApi';
import { OPEN_TRIPS_QUERY_KEY, reconcileOpenTrips } from './tripCache';
import { useIsSocketConnected } from './useTripSocket';

const FALLBACK_POLL_INTERVAL_MS = 15 * SECOND_MS;

export interface OpenTrips {
  activeTrip: Trip | null;
  /** Soonest first. */
  upcomingTrips: Trip[];
}

function groupOpenTrips(trips: Trip[]): OpenTrips {
  const getStartMs = (trip: Trip): number => Date.parse(trip.scheduledFor ?? trip.createdAt);
  return {
    activeTrip: trips.find(({ status }) => status !== 'scheduled') ?? null,
    upcomingTrips: trips
      .filter(({ status }) => status === 'scheduled')
      .sort((first, second) => getStartMs(first) - getStartMs(second)),
  };
}

/** Returns the trips that have not ended. It polls while the socket cannot keep them current. */
export function useOpenTrips(): UseQueryResult<OpenTrips> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isConnected = useIsSocketConnected();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: OPEN_TRIPS_QUERY_KEY,
    async queryFn() {
      const pages = await Promise.all([
        fetchTripPage(api, 'upcoming'),
        fetchTripPage(api, 'active'),
      ]);
      return reconcileOpenTrips(
        queryClient,
        pages.flatMap(({ items }) => items),
      );
    },
    select: groupOpenTrips,
    refetchOnMount: !isConnected,
    refetchInterval: ({ state }) =>
      isConnected && !state.error ? false : FALLBACK_POLL_INTERVAL_MS,
  });
}

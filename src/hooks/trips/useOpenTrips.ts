import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchTripPage, type Trip } from '../../lib/trips';
import { PERSISTED_QUERY_OPTIONS } from '../../offline/queryPersistence';
import { useSessionStage } from '../../stores/sessionStore';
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
  const isSignedIn = useSessionStage() === 'ready';
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: OPEN_TRIPS_QUERY_KEY,
    queryFn: async () => reconcileOpenTrips(queryClient, (await fetchTripPage(api, 'open')).items),
    select: groupOpenTrips,
    // The Emergency screen also reads the cached trips after the session has expired.
    enabled: isSignedIn,
    refetchOnMount: !isConnected,
    refetchInterval: ({ state }) =>
      isConnected && !state.error ? false : FALLBACK_POLL_INTERVAL_MS,
  });
}

/** Returns whether both the socket and the poll fail, as on a weak signal that reports as online. */
export function useIsServerUnreachable(): boolean {
  const { isError } = useOpenTrips();
  return !useIsSocketConnected() && isError;
}

import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import type { Trip, TripPage } from '../../lib/trips';
import { getTripHeadline, isTripEnded } from '../../lib/tripStatus';
import { recordServerTime } from '../../stores/serverClockStore';
import { USER_QUERY_KEY } from '../account/useAccount';

const TRIPS_QUERY_KEY = ['trips'];

/** The trips that have not ended: the active one and the upcoming ones. */
export const OPEN_TRIPS_QUERY_KEY = [...TRIPS_QUERY_KEY, 'open'];
export const PAST_TRIPS_QUERY_KEY = [...TRIPS_QUERY_KEY, 'past'];

export function buildTripQueryKey(tripId: string): QueryKey {
  return [...TRIPS_QUERY_KEY, 'detail', tripId];
}

export function refetchTrips(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: TRIPS_QUERY_KEY });
}

function listOpenTrips(queryClient: QueryClient): Trip[] {
  return queryClient.getQueryData<Trip[]>(OPEN_TRIPS_QUERY_KEY) ?? [];
}

export function findCachedTrip(queryClient: QueryClient, tripId: string): Trip | undefined {
  const pastPages = queryClient.getQueryData<InfiniteData<TripPage>>(PAST_TRIPS_QUERY_KEY)?.pages;
  const pastTrips = pastPages?.flatMap(({ items }) => items) ?? [];
  return (
    queryClient.getQueryData<Trip>(buildTripQueryKey(tripId)) ??
    [...listOpenTrips(queryClient), ...pastTrips].find(({ id }) => id === tripId)
  );
}

/** The running fare and the guide's location change without a new version. */
function isOlder(trip: Trip, other: Trip): boolean {
  return trip.version === other.version
    ? trip.serverTime < other.serverTime
    : trip.version < other.version;
}

/** Returns the newer of `receivedTrip` and its cached copy, and updates an existing detail query. */
export function reconcileTrip(queryClient: QueryClient, receivedTrip: Trip): Trip {
  const cachedTrip = findCachedTrip(queryClient, receivedTrip.id);
  if (cachedTrip && isOlder(receivedTrip, cachedTrip)) {
    return cachedTrip;
  }
  recordServerTime(receivedTrip.serverTime);
  queryClient.setQueryData<Trip>(
    buildTripQueryKey(receivedTrip.id),
    (trip) => trip && receivedTrip,
  );
  if (cachedTrip && cachedTrip.status !== receivedTrip.status) {
    AccessibilityInfo.announceForAccessibility(getTripHeadline(receivedTrip));
  }
  const hasFailedCharge = [cachedTrip, receivedTrip].some(
    (trip) => trip?.chargeStatus === 'failed',
  );
  if (hasFailedCharge && cachedTrip?.version !== receivedTrip.version) {
    // A failed charge sets the user's `isPaymentBlocked`.
    void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
  }
  return receivedTrip;
}

/** Reconciles a fetched list of open trips, and refetches the trips that have left the list. */
export function reconcileOpenTrips(queryClient: QueryClient, receivedTrips: Trip[]): Trip[] {
  const trips = receivedTrips.map((trip) => reconcileTrip(queryClient, trip));
  const receivedIds = new Set(trips.map(({ id }) => id));
  for (const { id } of listOpenTrips(queryClient).filter((trip) => !receivedIds.has(trip.id))) {
    void queryClient.invalidateQueries({ queryKey: buildTripQueryKey(id) });
    void queryClient.invalidateQueries({ queryKey: PAST_TRIPS_QUERY_KEY });
  }
  return trips.filter((trip) => !isTripEnded(trip));
}

function writeToOpenTrips(queryClient: QueryClient, trip: Trip, isNewToList: boolean): void {
  const state = queryClient.getQueryState(OPEN_TRIPS_QUERY_KEY);
  const otherTrips = listOpenTrips(queryClient).filter(({ id }) => id !== trip.id);
  queryClient.setQueryData<Trip[]>(OPEN_TRIPS_QUERY_KEY, (trips) =>
    isTripEnded(trip) ? trips && otherTrips : [...otherTrips, trip],
  );
  // A response in flight may predate `trip`, and a list that never loaded lacks the other trips.
  if (isNewToList && (state?.fetchStatus !== 'idle' || state.status !== 'success')) {
    void queryClient.invalidateQueries({ queryKey: OPEN_TRIPS_QUERY_KEY });
  }
}

/** Writes a trip from a response or a frame to the cache, unless the cached copy is newer. */
export function storeTrip(queryClient: QueryClient, receivedTrip: Trip): Trip {
  const openTrip = listOpenTrips(queryClient).find(({ id }) => id === receivedTrip.id);
  // The open list's copy can be the older one, because the past list updates only the detail query.
  const previousTrip = openTrip ?? findCachedTrip(queryClient, receivedTrip.id);
  const trip = reconcileTrip(queryClient, receivedTrip);
  queryClient.setQueryData(buildTripQueryKey(trip.id), trip);
  if (trip.version === previousTrip?.version) {
    return trip;
  }
  writeToOpenTrips(queryClient, trip, !openTrip && !isTripEnded(trip));
  if (isTripEnded(trip)) {
    void queryClient.invalidateQueries({ queryKey: PAST_TRIPS_QUERY_KEY });
  }
  return trip;
}

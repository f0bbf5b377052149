import { useMemo } from 'react';
import type { Trip } from '../../lib/trips';
import { useOpenTrips, type OpenTrips } from './useOpenTrips';
import { usePastTrips } from './usePastTrips';

/** A section's title or a trip. */
export type TripListItem = string | Trip;

export interface TripListState {
  /** Undefined until there is a trip to show, or it is certain that there is none. */
  data: TripListItem[] | undefined;
  error: Error | null;
  isPaused: boolean;
  hasMore: boolean;
  refetch(): Promise<unknown>;
  loadMore(): void;
  retryRequest(): void;
}

function buildItems(openTrips?: OpenTrips, pastTrips?: Trip[]): TripListItem[] | undefined {
  const { activeTrip, upcomingTrips = [] } = openTrips ?? {};
  // The two lists load separately, so a trip that has just ended can be in both.
  const isOpen = (trip: Trip): boolean => !pastTrips?.some(({ id }) => id === trip.id);
  const sections = {
    Active: activeTrip && isOpen(activeTrip) ? [activeTrip] : [],
    Upcoming: upcomingTrips.filter(isOpen),
    Past: pastTrips ?? [],
  };
  const items = Object.entries(sections).flatMap(([title, trips]) =>
    trips.length > 0 ? [title, ...trips] : [],
  );
  return items.length > 0 || (openTrips && pastTrips) ? items : undefined;
}

export function useTripList(): TripListState {
  const openQuery = useOpenTrips();
  const pastQuery = usePastTrips();
  const data = useMemo(
    () => buildItems(openQuery.data, pastQuery.data),
    [openQuery.data, pastQuery.data],
  );
  const refetch = (): Promise<unknown> => Promise.all([openQuery.refetch(), pastQuery.refetch()]);

  function loadMore(): void {
    if (pastQuery.hasNextPage && !pastQuery.isFetchingNextPage) {
      void pastQuery.fetchNextPage();
    }
  }

  return {
    data,
    error: pastQuery.isFetching ? null : (pastQuery.error ?? openQuery.error),
    isPaused: openQuery.isPaused || pastQuery.isPaused,
    hasMore: pastQuery.hasNextPage || pastQuery.isPending,
    refetch,
    loadMore,
    retryRequest: pastQuery.isFetchNextPageError ? loadMore : refetch,
  };
}

import { skipToken, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { toSingleClusters } from '../../lib/placeMarkers';
import {
  fetchPlaceClusters,
  fetchPlaces,
  PLACE_PAGE_SIZE,
  type PlaceCluster,
  type PlaceCriteria,
} from '../../lib/places';
import type { FinderViewport } from '../../stores/finderStore';
import { cacheListedPlaces } from '../../stores/placeCacheStore';
import type { Coordinates } from '../../utils/coordinates';
import { useApi } from '../useApi';
import { useCachedMatches } from './useCachedMatches';
import type { PlaceSearch } from './usePlaceSearch';
import { readPosition, useHasPosition } from './usePosition';

export interface AreaPlaces extends Omit<PlaceSearch, 'hasMoreMatches' | 'isQueryCorrected'> {
  clusters: PlaceCluster[];
  totalCount: number;
  /** Absent when the list is complete. */
  nextPage?: { hasFailed: boolean; loadPage(): void };
}

/** A cursor is a distance, so every page needs the first page's origin. */
type PageParam = { origin?: Coordinates; cursor?: string };

const FIRST_PAGE_PARAM: PageParam = {};

function isUnanswered({ data, isPlaceholderData, isPaused, isError }: UseQueryResult): boolean {
  return (data === undefined || isPlaceholderData) && (isPaused || isError);
}

/** Finds every match of `filters` in `viewport`. Without a viewport it sends no request. */
export function useAreaPlaces(
  filters: Pick<PlaceCriteria, 'activities' | 'landTypes'>,
  viewport: FinderViewport | undefined,
  isListVisible: boolean,
): AreaPlaces {
  const api = useApi();
  const filterKey = JSON.stringify(filters);
  const clusterQuery = useQuery({
    queryKey: ['placeClusters', filterKey, viewport],
    queryFn: viewport
      ? async ({ signal }) => {
          const clusters = await fetchPlaceClusters(api, { ...filters, ...viewport }, signal);
          cacheListedPlaces(clusters.items.flatMap(({ place }) => place ?? []));
          return clusters;
        }
      : skipToken,
    placeholderData: (previousClusters, previousQuery) =>
      previousQuery?.queryKey.includes(filterKey) ? previousClusters : undefined,
  });

  // The server extends the viewport to whole cells. Listing that box gives the map's exact places.
  const bbox = clusterQuery.isPlaceholderData ? undefined : clusterQuery.data?.bbox;
  const isListEnabled = isListVisible && bbox !== undefined;
  const pageQuery = useInfiniteQuery({
    queryKey: ['placePages', filterKey, bbox, useHasPosition() || viewport?.center],
    enabled: isListEnabled,
    async queryFn({ pageParam: { origin = readPosition() ?? viewport?.center, cursor }, signal }) {
      const request = { ...filters, bbox, origin, cursor, limit: PLACE_PAGE_SIZE };
      const { items, nextCursor } = await fetchPlaces(api, request, signal);
      return { items: cacheListedPlaces(items), nextCursor, origin };
    },
    initialPageParam: FIRST_PAGE_PARAM,
    getNextPageParam: ({ origin, nextCursor }): PageParam | null =>
      nextCursor ? { origin, cursor: nextCursor } : null,
  });

  const isFromCache = isUnanswered(clusterQuery) || (isListEnabled && isUnanswered(pageQuery));
  const serverClusters = isFromCache ? undefined : clusterQuery.data;
  const isEnabled = viewport !== undefined && !serverClusters;
  const cachedMatches = useCachedMatches({ ...filters, ...viewport, isEnabled });
  const cachedClusters = useMemo(() => toSingleClusters(cachedMatches), [cachedMatches]);
  const listedPlaces = useMemo(
    () => pageQuery.data?.pages.flatMap((page) => page.items) ?? [],
    [pageQuery.data],
  );
  const nextPage = {
    hasFailed: pageQuery.isPaused || (pageQuery.isFetchNextPageError && !pageQuery.isFetching),
    loadPage(): void {
      if (!pageQuery.isFetchingNextPage) {
        void pageQuery.fetchNextPage();
      }
    },
  };

  return {
    clusters: serverClusters?.items ?? cachedClusters,
    totalCount: serverClusters?.totalCount ?? cachedMatches.length,
    places: isFromCache ? cachedMatches : listedPlaces,
    isLoading: !isFromCache && (bbox === undefined || pageQuery.isLoading),
    isFromCache,
    error: clusterQuery.error ?? pageQuery.error,
    nextPage: pageQuery.hasNextPage ? nextPage : undefined,
    refetch: () => Promise.all([clusterQuery.refetch(), isListEnabled && pageQuery.refetch()]),
  };
}

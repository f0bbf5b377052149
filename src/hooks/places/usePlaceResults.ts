import { useMemo } from 'react';
import { toSingleClusters } from '../../lib/placeMarkers';
import { useFinderStore } from '../../stores/finderStore';
import { useAreaPlaces, type AreaPlaces } from './useAreaPlaces';
import { useCachedMatches } from './useCachedMatches';
import { usePlaceSearch, type PlaceSearch } from './usePlaceSearch';
import { useSavedPlaces } from './useSavedPlaces';

export interface PlaceResults extends PlaceSearch, AreaPlaces {
  /** What defines the result set. `area` means chips without a name. */
  mode: 'idle' | 'area' | 'name' | 'saved';
}

const IDLE_RESULTS: PlaceResults = {
  mode: 'idle',
  places: [],
  clusters: [],
  totalCount: 0,
  isLoading: false,
  isFromCache: false,
  hasMoreMatches: false,
  isQueryCorrected: false,
  error: null,
  refetch: () => Promise.resolve(),
};

function useResultMode(): PlaceResults['mode'] {
  return useFinderStore(({ isSavedOnly, query, activities, landTypes }) => {
    if (isSavedOnly) {
      return 'saved';
    }
    if (query !== '') {
      return 'name';
    }
    return activities.length > 0 || landTypes.length > 0 ? 'area' : 'idle';
  });
}

/** Returns the one result set that the map and the list show. */
export function usePlaceResults(): PlaceResults {
  const mode = useResultMode();
  const activities = useFinderStore((state) => state.activities);
  const landTypes = useFinderStore((state) => state.landTypes);
  const query = useFinderStore((state) => state.query);
  const bbox = useFinderStore((state) => state.queryBbox);
  const queryCenter = useFinderStore((state) => state.queryCenter);
  const viewport = useFinderStore((state) => state.viewport);
  const isListVisible = useFinderStore((state) => state.view === 'list');

  const filters = { activities, landTypes };
  const area = useAreaPlaces(filters, mode === 'area' ? viewport : undefined, isListVisible);
  const search = usePlaceSearch({
    ...filters,
    query,
    bbox,
    center: queryCenter,
    isEnabled: mode === 'name',
  });
  const savedMatches = useCachedMatches(
    { ...filters, query, center: viewport?.center, isEnabled: mode === 'saved' },
    'saved',
  );
  const { refetch } = useSavedPlaces();
  const places = mode === 'saved' ? savedMatches : search.places;
  const clusters = useMemo(() => toSingleClusters(places), [places]);

  switch (mode) {
    case 'idle':
      return IDLE_RESULTS;
    case 'area':
      return { ...IDLE_RESULTS, ...area, mode };
    case 'name':
      return { ...search, mode, clusters, totalCount: places.length };
    case 'saved':
      return { ...IDLE_RESULTS, mode, places, clusters, totalCount: places.length, refetch };
  }
}

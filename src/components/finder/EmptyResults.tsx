import type { ReactElement } from 'react';
import type { PlaceResults } from '../../hooks/places/usePlaceResults';
import {
  clearChips,
  hasSelectedChips,
  searchEverywhere,
  setQuery,
  setView,
  useFinderStore,
} from '../../stores/finderStore';
import { CardListSkeleton } from '../common/Skeleton';
import { StateMessage } from '../common/StateMessage';
import { NoCachedMatches } from '../places/NoCachedMatches';
import { PLACE_THUMBNAIL_SIZE } from '../places/PlaceSummary';

export function EmptyResults({
  results: { mode, isLoading, isFromCache },
}: {
  results: PlaceResults;
}): ReactElement {
  const hasChips = useFinderStore(hasSelectedChips);
  const isAreaSearch = useFinderStore((state) => state.queryBbox !== undefined);
  if (isLoading) {
    return <CardListSkeleton imageSize={PLACE_THUMBNAIL_SIZE} />;
  }
  if (mode === 'idle') {
    return (
      <StateMessage
        icon="magnify"
        title="Where to?"
        message="Search or pick an activity to see places."
      />
    );
  }
  if (isFromCache) {
    return <NoCachedMatches />;
  }
  if (isAreaSearch) {
    return (
      <StateMessage
        icon="map-search-outline"
        title="No matches in this area"
        message="It may be farther away."
        action={{ label: 'Search everywhere', onPress: searchEverywhere }}
      />
    );
  }
  if (mode === 'area') {
    return (
      <StateMessage
        icon="map-search-outline"
        title="No places here"
        message="Zoom out, move the map or change your filters."
        action={{ label: 'Move the map', onPress: () => setView('map') }}
      />
    );
  }
  return (
    <StateMessage
      icon="map-search-outline"
      title="No places match"
      message={
        hasChips ? 'Your filters may be hiding it.' : 'Check the spelling or try fewer words.'
      }
      action={
        hasChips
          ? { label: 'Clear filters', onPress: clearChips }
          : { label: 'Start over', onPress: () => setQuery('') }
      }
    />
  );
}

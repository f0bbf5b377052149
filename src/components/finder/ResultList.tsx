import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceResults } from '../../hooks/places/usePlaceResults';
import { useHasPosition } from '../../hooks/places/usePosition';
import type { Place } from '../../lib/places';
import { clearChips, setQuery, setView, useFinderStore } from '../../stores/finderStore';
import { spacing } from '../../styles/tokens';
import { formatCount, joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { CardListSkeleton } from '../common/Skeleton';
import { StateMessage } from '../common/StateMessage';
import { SOS_BUTTON_SIZE } from '../emergency/SosButton';
import { PlaceList } from '../places/PlaceList';
import { PLACE_THUMBNAIL_SIZE } from '../places/PlaceSummary';

function ResultCount({ results }: { results: PlaceResults }): ReactElement | null {
  const order = useHasPosition() ? 'nearest first' : 'from the map’s center';
  const { isLoading, totalCount, hasMoreMatches, isQueryCorrected } = results;
  const count = formatCount(totalCount, 'place');
  const summary = joinDetails([
    isQueryCorrected && 'Similar spelling',
    ...(hasMoreMatches ? [`Nearest ${count}`, 'add a word to find others'] : [count, order]),
  ]);
  if (!isLoading && totalCount === 0) {
    return null;
  }
  return (
    <AppText aria-live="polite" variant="detail" color="textMuted" style={styles.count}>
      {isLoading ? 'Searching…' : summary}
    </AppText>
  );
}

function EmptyResults({
  results: { mode, isLoading, isFromCache },
}: {
  results: PlaceResults;
}): ReactElement {
  const hasChips = useFinderStore(
    ({ activities, landTypes, isSavedOnly }) =>
      isSavedOnly || activities.length + landTypes.length > 0,
  );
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
    return (
      <StateMessage
        icon="cloud-off-outline"
        title="No matches on your phone"
        message="The full search needs a connection."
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

export function ResultList({ results }: { results: PlaceResults }): ReactElement {
  const listRef = useRef<FlashListRef<Place>>(null);
  const criteriaKey = useFinderStore(({ query, activities, landTypes, isSavedOnly }) =>
    JSON.stringify([query, activities, landTypes, isSavedOnly]),
  );
  useEffect(() => listRef.current?.scrollToTop(), [criteriaKey]);

  const { nextPage } = results;
  const footer = (
    <View style={styles.footer}>
      {nextPage?.hasFailed === false && (
        <CardListSkeleton imageSize={PLACE_THUMBNAIL_SIZE} cardCount={1} />
      )}
      {nextPage?.hasFailed && (
        <Notice
          tone="warning"
          message="Couldn’t load more places. Check your signal."
          action={{ label: 'Retry', onPress: nextPage.loadPage }}
        />
      )}
    </View>
  );
  return (
    <PlaceList
      ref={listRef}
      places={results.places}
      header={<ResultCount results={results} />}
      footer={footer}
      emptyState={<EmptyResults results={results} />}
      onRefresh={results.refetch}
      onEndReached={nextPage?.loadPage}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { paddingBottom: SOS_BUTTON_SIZE + spacing.xxl },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceResults } from '../../hooks/places/usePlaceResults';
import { useHasPosition } from '../../hooks/places/usePosition';
import { useFinderStore } from '../../stores/finderStore';
import { spacing } from '../../styles/tokens';
import { formatCount, joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { CardListSkeleton } from '../common/Skeleton';
import { SOS_BUTTON_SIZE } from '../emergency/SosButton';
import { PlaceList } from '../places/PlaceList';
import { PLACE_THUMBNAIL_SIZE } from '../places/PlaceSummary';
import { EmptyResults } from './EmptyResults';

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

export function ResultList({ results }: { results: PlaceResults }): ReactElement {
  const criteriaKey = useFinderStore(({ query, activities, landTypes, isSavedOnly }) =>
    JSON.stringify([query, activities, landTypes, isSavedOnly]),
  );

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
      resultKey={criteriaKey}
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

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { Guide } from '../../lib/guides';
import { spacing } from '../../styles/tokens';
import { ErrorNotice } from '../common/ErrorNotice';
import { CardListSkeleton } from '../common/Skeleton';
import { GuideCard } from './GuideCard';

interface GuideListProps {
  guides: Guide[];
  query: { error: Error | null; refetch(): Promise<unknown> };
  emptyState: ReactElement;
  onEndReached?(): void;
}

function renderGuide({ item }: { item: Guide }): ReactElement {
  return (
    <View style={styles.item}>
      <GuideCard guide={item} />
    </View>
  );
}

export function GuideListSkeleton(): ReactElement {
  return <CardListSkeleton imageSize={56} isImageRound cardCount={5} style={styles.item} />;
}

export function GuideList({
  guides,
  query,
  emptyState,
  onEndReached,
}: GuideListProps): ReactElement {
  const refreshProps = usePullToRefresh(query.refetch);
  if (guides.length === 0) {
    return emptyState;
  }
  return (
    <>
      {query.error && (
        <View style={styles.item}>
          <ErrorNotice error={query.error} onRetry={refreshProps.onRefresh} />
        </View>
      )}
      <FlashList
        data={guides}
        renderItem={renderGuide}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        {...refreshProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { Place } from '../../lib/places';
import { spacing } from '../../styles/tokens';
import { PlaceCard } from './PlaceCard';

/** A new result set must start at its nearest place, not at the previously visible card. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface PlaceListProps {
  /** The list scrolls to the top when this changes. */
  resultKey?: string;
  places: Place[];
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** The default opens Place Detail. */
  onPressPlace?(place: Place): void;
  onRefresh(): Promise<unknown>;
  onEndReached?(): void;
}

function getPlaceId(place: Place): string {
  return place.id;
}

export function PlaceList({
  resultKey,
  places,
  header,
  footer,
  emptyState,
  onPressPlace,
  onRefresh,
  onEndReached,
}: PlaceListProps): ReactElement {
  const listRef = useRef<FlashListRef<Place>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [resultKey]);
  const refreshProps = usePullToRefresh(onRefresh);
  const renderItem = useCallback(
    ({ item }: { item: Place }) => (
      <View style={styles.item}>
        <PlaceCard place={item} onPress={onPressPlace} />
      </View>
    ),
    [onPressPlace],
  );

  return (
    <FlashList
      ref={listRef}
      testID="place-list"
      data={places}
      keyExtractor={getPlaceId}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...refreshProps}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  item: { paddingBottom: spacing.md },
});

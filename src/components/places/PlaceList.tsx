import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { Place } from '../../lib/places';
import { spacing } from '../../styles/tokens';
import { PlaceCard } from './PlaceCard';

/** A new result set must start at its nearest place, not at the previously visible card. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface PlaceListProps {
  ref?: Ref<FlashListRef<Place>>;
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
  ref,
  places,
  header,
  footer,
  emptyState,
  onPressPlace,
  onRefresh,
  onEndReached,
}: PlaceListProps): ReactElement {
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
      ref={ref}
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

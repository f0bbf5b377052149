import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TripListItem, TripListState } from '../../hooks/trips/useTripList';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { getErrorMessage } from '../../lib/apiErrors';
import { spacing } from '../../styles/tokens';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';
import { CardListSkeleton } from '../common/Skeleton';
import { StateMessage } from '../common/StateMessage';
import { PaymentBlockedNotice } from './PaymentBlockedNotice';
import { TripCard } from './TripCard';

function renderItem({ item }: { item: TripListItem }): ReactElement {
  return typeof item === 'string' ? <SectionTitle>{item}</SectionTitle> : <TripCard trip={item} />;
}

function ListFooter({ list }: { list: TripListState }): ReactElement | null {
  if (list.isPaused && list.hasMore) {
    return <Notice tone="neutral" message="Earlier trips will load when you’re back online." />;
  }
  if (list.error) {
    const action = { label: 'Retry', onPress: list.retryRequest };
    return <Notice tone="danger" message={getErrorMessage(list.error)} action={action} />;
  }
  return list.hasMore ? <CardListSkeleton imageSize={64} cardCount={1} /> : null;
}

export function TripList({ list }: { list: TripListState }): ReactElement {
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh(list.refetch);
  if (list.data?.length === 0) {
    return (
      <StateMessage
        icon="bag-personal-outline"
        title="No trips yet"
        message="Pick a place and request a guide, for right now or up to three days ahead."
        action={{
          label: 'Explore the map',
          onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
        }}
      />
    );
  }
  return (
    <FlashList
      testID="trip-list"
      data={list.data}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      // A new trip belongs in view at the top, not above the scroll position.
      maintainVisibleContentPosition={{ disabled: true }}
      {...refreshProps}
      onEndReached={list.loadMore}
      ListHeaderComponent={PaymentBlockedNotice}
      ListFooterComponent={<ListFooter list={list} />}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  footer: { paddingVertical: spacing.md },
});

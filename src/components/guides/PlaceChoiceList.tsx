import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  findSharedActivity,
  usePlaceChoices,
  type PlaceChoiceRow,
} from '../../hooks/guides/usePlaceChoices';
import type { Guide } from '../../lib/guides';
import type { Place } from '../../lib/places';
import { getGivenName } from '../../lib/tripStatus';
import { spacing } from '../../styles/tokens';
import { ErrorNotice } from '../common/ErrorNotice';
import { SearchField } from '../common/SearchField';
import { SectionTitle } from '../common/SectionTitle';
import { CardListSkeleton } from '../common/Skeleton';
import { Column } from '../common/Stack';
import { StateMessage } from '../common/StateMessage';
import { PlaceCard } from '../places/PlaceCard';

export function PlaceChoiceSkeleton(): ReactElement {
  return <CardListSkeleton imageSize={80} style={styles.row} />;
}

export function PlaceChoiceList({ guide }: { guide: Guide }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const { rows, isLoading, error, refetch } = usePlaceChoices(guide, searchText);

  const requestGuideAt = useCallback(
    (place: Place) =>
      navigation.navigate('RequestTrip', {
        placeId: place.id,
        requestedGuideId: guide.id,
        activity: findSharedActivity(place, guide),
      }),
    [navigation, guide],
  );

  function renderRow({ item }: { item: PlaceChoiceRow }): ReactElement {
    return (
      <View style={styles.row}>
        {typeof item === 'string' ? (
          <SectionTitle>{item}</SectionTitle>
        ) : (
          <PlaceCard place={item} onPress={requestGuideAt} />
        )}
      </View>
    );
  }

  return (
    <>
      <Column gap="sm" style={styles.row}>
        <SearchField
          label="Search places"
          placeholder="Search trails, camps, water"
          value={searchText}
          onChangeText={setSearchText}
        />
        <ErrorNotice error={error} onRetry={refetch} />
      </Column>
      {rows.length === 0 && !isLoading ? (
        <StateMessage
          icon="magnify"
          title={searchText ? 'No matching places' : 'Search for a place'}
          message={`Try the name of a trail, lake or campsite. We list places for the activities ${getGivenName(guide)} guides.`}
        />
      ) : (
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          ListFooterComponent={isLoading ? PlaceChoiceSkeleton : null}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';
import { usePlaceChoices, type PlaceSource } from '../../hooks/guides/usePlaceChoices';
import { useSearchOrigin } from '../../hooks/guides/useSearchOrigin';
import { SEARCH_DEBOUNCE_MS } from '../../hooks/places/usePlaceSearch';
import type { Guide } from '../../lib/guides';
import type { Place } from '../../lib/places';
import { spacing } from '../../styles/tokens';
import { ErrorNotice } from '../common/ErrorNotice';
import { SearchField } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { CardListSkeleton } from '../common/Skeleton';
import { Column } from '../common/Stack';
import { NoCachedMatches } from '../places/NoCachedMatches';
import { PlaceList } from '../places/PlaceList';
import { PLACE_THUMBNAIL_SIZE } from '../places/PlaceSummary';
import { NoPlaceChoices } from './NoPlaceChoices';

const SEGMENTS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'saved', label: 'Saved' },
] as const;

export function PlacePicker({ guide }: { guide: Guide }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasOrigin = useSearchOrigin() !== null;
  const [segment, setSegment] = useState<PlaceSource>(hasOrigin ? 'nearby' : 'saved');
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const source = query === '' ? segment : 'search';
  const { places, isLoading, isFromCache, error, refetch } = usePlaceChoices(guide, source, query);

  const requestGuideAt = useCallback(
    (place: Place) =>
      navigation.navigate('RequestTrip', {
        placeId: place.id,
        requestedGuideId: guide.id,
        activity: place.activities.find((activity) => guide.activities.includes(activity)),
      }),
    [navigation, guide],
  );

  function renderEmptyState(): ReactElement {
    if (isLoading) {
      return <CardListSkeleton imageSize={PLACE_THUMBNAIL_SIZE} />;
    }
    return isFromCache ? <NoCachedMatches /> : <NoPlaceChoices guide={guide} source={source} />;
  }

  return (
    <>
      <Column gap="md" style={styles.controls}>
        <SearchField
          label="Search places"
          placeholder="Search trails, camps, water"
          value={searchText}
          onChangeText={setSearchText}
        />
        {hasOrigin && source !== 'search' && (
          <SegmentedControl<PlaceSource>
            label="Places"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
        )}
        <ErrorNotice error={error} onRetry={refetch} />
      </Column>
      <PlaceList
        resultKey={`${source}:${query}`}
        places={places}
        footer={<View style={{ height: insets.bottom }} />}
        emptyState={renderEmptyState()}
        onPressPlace={requestGuideAt}
        onRefresh={refetch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});

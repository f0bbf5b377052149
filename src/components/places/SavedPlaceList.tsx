import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSavedPlaces } from '../../hooks/places/useSavedPlaces';
import { showSavedPlaces } from '../../stores/finderStore';
import { spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { QueryBoundary } from '../common/QueryBoundary';
import { ScreenBody } from '../common/ScreenBody';
import { CardListSkeleton } from '../common/Skeleton';
import { Row } from '../common/Stack';
import { StateMessage } from '../common/StateMessage';
import { PlaceList } from './PlaceList';
import { PLACE_THUMBNAIL_SIZE } from './PlaceSummary';

export function SavedPlaceList(): ReactElement {
  const navigation = useNavigation();
  const query = useSavedPlaces();
  const openMap = (): void => navigation.navigate('Tabs', { screen: 'Map' });

  function showOnMap(): void {
    showSavedPlaces();
    openMap();
  }

  if (!query.data?.length) {
    return (
      <ScreenBody>
        <QueryBoundary
          query={query}
          subject="your saved places"
          skeleton={<CardListSkeleton imageSize={PLACE_THUMBNAIL_SIZE} />}
        >
          {() => (
            <StateMessage
              icon="heart-outline"
              title="Nothing saved yet"
              message="Tap the heart on a place to keep it here, even when you have no signal."
              action={{ label: 'Explore the map', onPress: openMap }}
            />
          )}
        </QueryBoundary>
      </ScreenBody>
    );
  }
  const header = (
    <Row isWrapping justify="space-between" style={styles.header}>
      <AppText variant="detail" color="textMuted">
        {formatCount(query.data.length, 'saved place')}
      </AppText>
      <Chip role="button" icon="map-outline" label="Show on map" onPress={showOnMap} />
    </Row>
  );
  return <PlaceList places={query.data} header={header} onRefresh={query.refetch} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });

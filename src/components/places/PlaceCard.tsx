import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { Place } from '../../lib/places';
import { Card } from '../common/Card';
import { PlaceSummary } from './PlaceSummary';

interface PlaceCardProps {
  place: Place;
  /** The default opens Place Detail. */
  onPress?(place: Place): void;
}

export const PlaceCard = memo(function PlaceCardView({
  place,
  onPress,
}: PlaceCardProps): ReactElement {
  const navigation = useNavigation();

  function handlePress(): void {
    Keyboard.dismiss();
    if (onPress) {
      onPress(place);
    } else {
      navigation.navigate('PlaceDetail', { placeId: place.id });
    }
  }

  return (
    <Card style={styles.card}>
      <PlaceSummary place={place} onPress={handlePress} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { padding: 0 } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDistanceLabel } from '../../hooks/places/usePosition';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatPlaceCategory } from '../../lib/placeFacts';
import type { Place } from '../../lib/places';
import { spacing, type TextVariant } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { RatingLabel } from '../common/RatingLabel';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { PlaceThumbnail } from './PlaceThumbnail';
import { SavePlaceButton } from './SavePlaceButton';

export const PLACE_THUMBNAIL_SIZE = 92;

const NARROW_THUMBNAIL_SIZE = 72;

interface PlaceSummaryProps {
  place: Place;
  nameVariant?: TextVariant;
  driveTime?: string | null;
  onPress(): void;
}

/** The pressable content of a list card or of the map's preview, with the heart in its corner. */
export function PlaceSummary({
  place,
  nameVariant = 'bodyStrong',
  driveTime,
  onPress,
}: PlaceSummaryProps): ReactElement {
  const distance = useDistanceLabel(place);
  const isNarrow = useIsNarrowScreen();
  return (
    <View>
      <Touchable onPress={() => onPress()}>
        <Row gap="md" style={styles.content}>
          <PlaceThumbnail
            place={place}
            size={isNarrow ? NARROW_THUMBNAIL_SIZE : PLACE_THUMBNAIL_SIZE}
          />
          <Column isFlexible style={styles.texts}>
            <AppText variant={nameVariant} numberOfLines={2} style={styles.name}>
              {place.name}
            </AppText>
            <AppText variant="detail" color={place.isRemoved ? 'warning' : 'textMuted'}>
              {place.isRemoved ? 'No longer listed' : formatPlaceCategory(place)}
            </AppText>
            <RatingLabel
              rating={place.rating}
              ratingCount={place.ratingCount}
              details={[distance, driveTime]}
            />
          </Column>
        </Row>
      </Touchable>
      <View style={styles.heart}>
        <SavePlaceButton place={place} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: 10 },
  texts: { gap: 3 },
  name: { marginRight: spacing.xxl },
  heart: { position: 'absolute', top: 0, right: 0 },
});

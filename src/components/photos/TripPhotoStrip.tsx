import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTripPhotos } from '../../hooks/photos/useTripPhotos';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { PhotoTile } from './PhotoTile';
import { UploadNotices } from './UploadNotices';

const TILE_COUNT = 4;

/** A trip's newest photos and a link to its gallery. Renders nothing for a trip without photos. */
export function TripPhotoStrip({ tripId }: { tripId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { data: photos = [], error } = useTripPhotos(tripId);
  // After a failed request the link remains, because the gallery offers Retry.
  if (photos.length === 0 && !error) {
    return null;
  }
  return (
    <Column gap="xs">
      <Touchable
        aria-label="Trip photos"
        onPress={() => navigation.navigate('TripGallery', { tripId })}
      >
        <Row style={styles.header}>
          <AppText variant="subheading" style={styles.title}>
            Trip photos
          </AppText>
          <AppText variant="detailStrong" color="secondary">
            {photos.length > 0 ? formatCount(photos.length, 'photo') : 'Open'}
          </AppText>
          <Icon name="chevron-right" color="secondary" />
        </Row>
      </Touchable>
      <Row style={styles.tiles}>
        {photos.slice(0, TILE_COUNT).map((photo, index) => (
          <PhotoTile
            key={photo.clientId}
            tripId={tripId}
            photo={photo}
            index={index}
            style={styles.tile}
          />
        ))}
      </Row>
      <UploadNotices photos={photos} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE },
  title: { flex: 1 },
  tiles: { marginHorizontal: -spacing.xs, marginTop: -spacing.sm },
  tile: { width: `${100 / TILE_COUNT}%`, padding: spacing.xs },
});

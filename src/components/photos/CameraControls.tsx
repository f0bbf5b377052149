import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { CameraSettings } from '../../hooks/photos/useCameraSettings';
import { useTripPhotos } from '../../hooks/photos/useTripPhotos';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';

const SHUTTER_SIZE = 78;
const SIDE_CONTROL_SIZE = 52;

interface CameraControlsProps {
  tripId: string;
  settings: CameraSettings;
  canCapture: boolean;
  isCapturing: boolean;
  onCapture(): void;
}

/** The latest photo, the shutter and the lens switch. */
export function CameraControls({
  tripId,
  settings: { otherLens, selectLens },
  canCapture,
  isCapturing,
  onCapture,
}: CameraControlsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const latestPhoto = useTripPhotos(tripId).data?.[0];
  return (
    <Row justify="space-around">
      <Touchable
        aria-label="Trip photos"
        disabled={isCapturing}
        onPress={() => navigation.navigate('TripGallery', { tripId }, { pop: true })}
        style={styles.galleryButton}
      >
        {latestPhoto ? (
          <PhotoThumbnail photo={latestPhoto} />
        ) : (
          <Icon name="image-multiple-outline" size={24} />
        )}
      </Touchable>
      <Touchable
        aria-label="Take photo"
        aria-busy={isCapturing}
        disabled={!canCapture || isCapturing}
        onPress={() => onCapture()}
        style={[styles.shutterRing, !canCapture && styles.disabled]}
      >
        <View style={styles.shutter}>
          {isCapturing && <ActivityIndicator aria-hidden color={colors.onPrimary} />}
        </View>
      </Touchable>
      <View style={styles.sideControl}>
        {otherLens && (
          <IconButton
            icon="camera-flip-outline"
            label={`Switch to ${otherLens} camera`}
            isDisabled={isCapturing}
            onPress={() => selectLens(otherLens)}
            style={styles.sideControl}
          />
        )}
      </View>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  sideControl: { width: SIDE_CONTROL_SIZE, height: SIDE_CONTROL_SIZE },
  galleryButton: {
    width: SIDE_CONTROL_SIZE,
    minHeight: SIDE_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.primary,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  disabled: { opacity: 0.4 },
}));

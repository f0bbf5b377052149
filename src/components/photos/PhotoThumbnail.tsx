import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import type { GalleryPhoto } from '../../lib/photos';
import { createStyleHook, useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { TONES } from '../common/tones';
import { PHOTO_ASPECT_RATIO } from './photoLayout';
import { UPLOAD_STATUSES } from './uploadStatuses';

/** Is as wide as its parent, and has a status icon until the photo is uploaded. */
export function PhotoThumbnail({ photo }: { photo: GalleryPhoto }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, isError } = usePhotoUri(photo, 'thumbnail');
  const { icon, tone } = UPLOAD_STATUSES[photo.uploadStatus];
  return (
    <View aria-hidden style={styles.frame}>
      {uri === undefined ? (
        <Icon name={isError ? 'image-off-outline' : 'image-outline'} color="textMuted" />
      ) : (
        <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
      {photo.uploadStatus !== 'uploaded' && (
        <View style={[styles.status, { backgroundColor: colors[TONES[tone].fill] }]}>
          <Icon name={icon} size={16} color={TONES[tone].text} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.divider,
  },
  status: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
}));

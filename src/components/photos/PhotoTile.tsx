import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { GalleryPhoto } from '../../lib/photos';
import { Touchable } from '../common/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';
import { UPLOAD_STATUSES } from './uploadStatuses';

interface PhotoTileProps {
  tripId: string;
  photo: GalleryPhoto;
  index: number;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens its photo full screen. */
export function PhotoTile({ tripId, photo, index, style }: PhotoTileProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Photo ${index + 1}, ${UPLOAD_STATUSES[photo.uploadStatus].label}`}
      onPress={() => navigation.navigate('PhotoViewer', { tripId, clientId: photo.clientId })}
      style={style}
    >
      <PhotoThumbnail photo={photo} />
    </Touchable>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../lib/places';
import { radii } from '../../styles/tokens';
import { PlaceArtwork } from './PlaceArtwork';
import { PlacePhoto } from './PlacePhoto';

interface PlaceThumbnailProps {
  place: Pick<Place, 'id' | 'kind' | 'photos'>;
  size: number;
}

export function PlaceThumbnail({ place, size }: PlaceThumbnailProps): ReactElement {
  const [photoUrl] = place.photos;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <PlaceArtwork seed={place.id} kind={place.kind} />
      {photoUrl !== undefined && <PlacePhoto photoUrl={photoUrl} width={size} height={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radii.card } });

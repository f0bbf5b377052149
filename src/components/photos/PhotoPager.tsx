import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { usePhotoUri } from '../../hooks/photos/usePhotoUri';
import type { GalleryPhoto } from '../../lib/photos';
import { spacing } from '../../styles/tokens';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
import { UPLOAD_STATUSES } from './uploadStatuses';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoPageProps {
  photo: GalleryPhoto;
  /** The thumbnail is shown while this is absent. */
  fullUri: string | undefined;
}

function PhotoPage({ photo, fullUri }: PhotoPageProps): ReactElement {
  const thumbnailUri = usePhotoUri(photo, 'thumbnail').data;
  return <ZoomablePhoto uri={fullUri ?? thumbnailUri} label="Trip photo" />;
}

interface PhotoPagerProps {
  photos: GalleryPhoto[];
  selectedPhoto: GalleryPhoto;
  onSelect(clientId: string): void;
}

/** Pages through `photos`. To spare a weak signal, only the selected one loads at full size. */
export function PhotoPager({ photos, selectedPhoto, onSelect }: PhotoPagerProps): ReactElement {
  const listRef = useRef<FlatList<GalleryPhoto>>(null);
  const { width } = useSafeAreaFrame();
  const [height, setHeight] = useState<number>();
  const selectedIndex = photos.indexOf(selectedPhoto);
  const [initialIndex] = useState(selectedIndex);
  const fullUri = usePhotoUri(selectedPhoto, 'full').data;

  function selectIndex(index: number): void {
    onSelect((photos[index] ?? selectedPhoto).clientId);
  }

  function showPage(index: number): void {
    listRef.current?.scrollToIndex({ index, animated: false });
    selectIndex(index);
  }

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={({ clientId }) => clientId}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => selectIndex(Math.round(nativeEvent.contentOffset.x / width))}
        style={styles.list}
        renderItem={({ item }) => (
          <View aria-hidden={item !== selectedPhoto} style={{ width, height }}>
            <PhotoPage photo={item} fullUri={item === selectedPhoto ? fullUri : undefined} />
          </View>
        )}
      />
      <Row justify="space-between" style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label="Previous photo"
          variant="plain"
          isDisabled={selectedIndex === 0}
          onPress={() => showPage(selectedIndex - 1)}
        />
        <Badge {...UPLOAD_STATUSES[selectedPhoto.uploadStatus]} />
        <IconButton
          icon="chevron-right"
          label="Next photo"
          variant="plain"
          isDisabled={selectedIndex === photos.length - 1}
          onPress={() => showPage(selectedIndex + 1)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  controls: { paddingHorizontal: spacing.xs },
});

import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Place } from '../../lib/places';
import { darkPalette } from '../../styles/colors';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { PlaceArtwork } from './PlaceArtwork';
import { PlacePhoto } from './PlacePhoto';
import { StatusBarScrim } from '../common/StatusBarScrim';

/** Shows the place's photos, or its artwork when it has none or they cannot load. */
export function PlacePhotoPager({ place, height }: { place: Place; height: number }): ReactElement {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const [pageIndex, setPageIndex] = useState(0);
  const photoCount = place.photos.length;
  return (
    <View style={{ height }}>
      <PlaceArtwork seed={place.id} kind={place.kind} />
      <FlatList
        testID="photo-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={place.photos}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        renderItem={({ item, index }) => (
          <View accessible role="img" aria-label={`Photo ${index + 1} of ${photoCount}`}>
            <PlacePhoto photoUrl={item} width={width} height={height} />
          </View>
        )}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      />
      {photoCount > 0 && <StatusBarScrim color={darkPalette.background} />}
      {photoCount > 1 && (
        <View aria-hidden style={styles.counter}>
          <AppText variant="captionStrong" color="onInverseSurface">
            {pageIndex + 1} / {photoCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  counter: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radii.sheet + spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
}));

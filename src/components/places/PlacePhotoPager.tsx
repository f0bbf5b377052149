import { useId, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Place } from '../../lib/places';
import { darkPalette } from '../../styles/colors';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { PlaceArtwork } from './PlaceArtwork';
import { PlacePhoto } from './PlacePhoto';

/** Keeps the light status bar readable over a bright photo. */
function StatusBarScrim(): ReactElement {
  const gradientId = useId();
  const height = useSafeAreaInsets().top * 2;
  return (
    <View style={useStyles().scrim}>
      <Svg aria-hidden width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={darkPalette.background} stopOpacity={0.7} />
            <Stop offset="1" stopColor={darkPalette.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Shows the place's photos, or its artwork when it has none or they cannot load. */
export function PlacePhotoPager({ place, height }: { place: Place; height: number }): ReactElement {
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const [pageIndex, setPageIndex] = useState(0);
  const photoCount = place.photos.length;
  return (
    <View style={{ height }}>
      <PlaceArtwork placeId={place.id} kind={place.kind} />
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
      {photoCount > 0 && <StatusBarScrim />}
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
  scrim: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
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

import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { PlaceKind } from '../../lib/places';
import { useTheme } from '../../styles/theme';
import { createScene } from './artwork/createScene';
import { SCENE_HEIGHT, SCENE_WIDTH } from './artwork/shapes';

const MIRROR_TRANSFORM = `translate(${SCENE_WIDTH} 0) scale(-1 1)`;

interface PlaceArtworkProps {
  seed: string;
  kind: PlaceKind;
}

/** Fills its parent with a landscape that stands in for a photo. */
export const PlaceArtwork = memo(function PlaceArtworkView({
  seed,
  kind,
}: PlaceArtworkProps): ReactElement {
  const gradientId = useId();
  const { sky, shapes, isMirrored } = createScene(seed, kind, useTheme().scheme);
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky[0]} />
          <Stop offset="0.62" stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#${gradientId})`} />
      <G transform={isMirrored ? MIRROR_TRANSFORM : 'scale(1)'}>
        {shapes.map((shape, index) => (
          <Path key={index} {...shape} />
        ))}
      </G>
    </Svg>
  );
});

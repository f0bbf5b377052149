import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../styles/theme';

const SIZE = 44;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 19, strokeWidth: 5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function SearchSpinner(): ReactElement {
  const { colors } = useTheme();
  const degrees = useSharedValue(-90);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  useEffect(() => {
    degrees.set(withRepeat(withTiming(270, { duration: 1400, easing: Easing.linear }), -1));
  }, [degrees]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Searching" style={rotation}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.primaryContainer} />
        <Circle
          {...RING}
          stroke={colors.secondary}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * 0.3, CIRCUMFERENCE]}
        />
      </Svg>
    </Animated.View>
  );
}

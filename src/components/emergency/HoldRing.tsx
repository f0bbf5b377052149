import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { HOLD_DURATION_MS, type HoldGesture } from '../../hooks/emergency/useHoldGesture';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { r: 47, strokeWidth: 5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const RELEASE_DURATION_MS = 200;

/** A cold or shaking finger may drift this far without cancelling the hold. */
const PRESS_RETENTION_OFFSET = 80;

interface HoldRingProps {
  size: number;
  gesture: HoldGesture;
  /** A screen reader cannot hold, so its activation asks for a confirmation instead. */
  onScreenReaderActivate(): void;
}

export function HoldRing({ size, gesture, onScreenReaderActivate }: HoldRingProps): ReactElement {
  const { colors } = useTheme();
  const { isHolding } = gesture;
  const progress = useSharedValue(0);
  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(
      withTiming(isHolding ? 1 : 0, {
        duration: isHolding ? HOLD_DURATION_MS : RELEASE_DURATION_MS,
        easing: Easing.linear,
        // The ring reports the remaining time, so it also fills under Reduce Motion.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, isHolding]);

  return (
    <Pressable
      role="button"
      aria-label="Hold to dial 911"
      accessibilityActions={[{ name: 'activate', label: 'Dial 911' }]}
      onAccessibilityAction={onScreenReaderActivate}
      onAccessibilityTap={onScreenReaderActivate}
      cancelable={false}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={gesture.startHold}
      onPressOut={gesture.cancelHold}
      style={[styles.button, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.dangerContainer} />
        <AnimatedCircle
          {...RING}
          stroke={colors.sos}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          transform="rotate(-90)"
          animatedProps={progressProps}
        />
        <Circle r={isHolding ? 37 : 39} fill={colors.sos} />
      </Svg>
      <AppText
        variant="display"
        color="onSos"
        allowFontScaling={false}
        selectable={false}
        style={{ fontSize: size * 0.21, lineHeight: size * 0.28 }}
      >
        SOS
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});

import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;

interface ZoomablePhotoProps {
  uri: string | undefined;
  label: string;
}

/** Shows a whole photo. A pinch magnifies the point between the fingers until they lift. */
export function ZoomablePhoto({ uri, label }: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue({ x: 0, y: 0 });
  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .onStart(({ focalX, focalY }) => focalPoint.set({ x: focalX, y: focalY }))
        .onUpdate((event) => scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale))))
        .onFinalize(() => scale.set(withTiming(1))),
    [scale, focalPoint],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalPoint.get().x * (1 - scale.get()) },
      { translateY: focalPoint.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));
  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.content, animatedStyle]}>
          {uri !== undefined && (
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              fadeDuration={0}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'top left' },
});

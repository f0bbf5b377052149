import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Fades from `color` to transparent, to keep the status bar readable over a photo or the map. */
export function StatusBarScrim({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  const height = useSafeAreaInsets().top * 2;
  return (
    <View style={styles.scrim}>
      <Svg aria-hidden width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.8} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});

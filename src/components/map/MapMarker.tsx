import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInterpolatedPoint } from '../../hooks/map/useInterpolatedPoint';
import { useServices } from '../../services/appServices';
import { TOUCH_TARGET_SIZE } from '../../styles/tokens';
import type { Coordinates } from '../../utils/coordinates';

const PRESS_ACTIONS = [{ name: 'activate' }];

interface MapMarkerProps {
  /** The children are centered on this point. */
  point: Coordinates;
  accessibilityLabel: string;
  /** The time in which the marker moves to a new `point`. Only the marker re-renders meanwhile. */
  transitionMs?: number;
  zIndex?: number;
  onPress?(): void;
  /** Plain views. MapLibre handles the press, so a `Pressable` child would not be reliable. */
  children: ReactNode;
}

export function MapMarker({
  point,
  accessibilityLabel,
  transitionMs = 0,
  zIndex = 1,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const { map } = useServices();
  const displayedPoint = useInterpolatedPoint(point, transitionMs);

  return (
    <map.MarkerView point={displayedPoint} zIndex={zIndex} onPress={onPress}>
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        accessibilityActions={onPress && PRESS_ACTIONS}
        onAccessibilityAction={() => onPress?.()}
        style={styles.target}
      >
        {children}
      </View>
    </map.MarkerView>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useMapAssets } from '../../hooks/map/useMapAssets';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import type { MapCanvasHandle, MapViewport } from '../../hooks/map/useMapCamera';
import { createStyleHook, useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import type { CameraTarget } from '../../utils/mapCamera';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { MapAttribution } from './MapAttribution';
import { ThemedMapView } from './ThemedMapView';

export type { MapCanvasHandle, MapViewport };

interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  /** Read once. Move the camera later through `ref`. */
  initialCamera: CameraTarget;
  /** When false, touches pass through to the parent view. */
  isInteractive?: boolean;
  /** The height of what covers the map's bottom edge. The attribution stays above it. */
  bottomInset?: number;
  /** The default fills the parent. */
  style?: StyleProp<ViewStyle>;
  /** Called for the initial viewport, after each move and after a resize. */
  onViewportChange?(viewport: MapViewport): void;
  /** Called for a press that is not on a marker. */
  onPress?(): void;
  /** `MapMarker` and the `…Overlay` components of this directory, at any depth, but no `View`. */
  children?: ReactNode;
}

export function MapCanvas({
  ref,
  initialCamera,
  isInteractive = true,
  bottomInset = 0,
  style,
  onViewportChange,
  onPress,
  children,
}: MapCanvasProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const assets = useMapAssets();
  const camera = useMapCamera({ ref, initialCamera, onViewportChange });

  return (
    <View
      testID="map-canvas"
      style={[styles.container, style ?? styles.fill, !isInteractive && styles.inert]}
      onLayout={camera.handleLayout}
    >
      {assets.status === 'ready' && (
        // A style change on Android drops layers that were added at runtime, so remount instead.
        <ThemedMapView
          key={scheme}
          assetUrl={assets.assetUrl}
          camera={camera}
          isInteractive={isInteractive}
          onPress={onPress}
        >
          {children}
        </ThemedMapView>
      )}
      {assets.status === 'failed' && (
        <View style={styles.failure}>
          <AppText color="textMuted" style={styles.failureText}>
            The map couldn’t load. Check that your phone has free storage.
          </AppText>
          {isInteractive && <Button label="Retry" onPress={assets.retry} />}
        </View>
      )}
      <MapAttribution bottomInset={bottomInset} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { backgroundColor: colors.mapLand, overflow: 'hidden' },
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  failureText: { textAlign: 'center' },
}));

import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UNITED_STATES_CAMERA, useFinderCamera } from '../../hooks/places/useFinderCamera';
import type { PlaceResults } from '../../hooks/places/usePlaceResults';
import { closeTopLayer, setViewport, useFinderStore } from '../../stores/finderStore';
import { useTheme } from '../../styles/theme';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { SOS_BUTTON_SIZE } from '../emergency/SosButton';
import { LandTintOverlay } from '../map/LandTintOverlay';
import { MapCanvas, type MapCanvasHandle } from '../map/MapCanvas';
import { UserPositionOverlay } from '../map/UserPositionOverlay';
import { StatusBarScrim } from '../common/StatusBarScrim';
import { FINDER_HEADER_HEIGHT } from './FinderHeader';
import { ResultMarkers } from './ResultMarkers';

interface FinderMapProps {
  results: PlaceResults;
  /** The height of the open preview, or 0. */
  bottomInset: number;
}

/** Stays mounted behind the list, whose places depend on its viewport. */
export function FinderMap({ results, bottomInset }: FinderMapProps): ReactElement {
  const { colors } = useTheme();
  const mapRef = useRef<MapCanvasHandle>(null);
  const landTypes = useFinderStore((state) => state.landTypes);
  const isCovered = useFinderStore((state) => state.view === 'list');
  useFinderCamera(mapRef, results, {
    top: useSafeAreaInsets().top + FINDER_HEADER_HEIGHT + spacing.xxl,
    // Without a preview, the recenter button sits above SOS.
    bottom: (bottomInset || TOUCH_TARGET_SIZE) + SOS_BUTTON_SIZE + 2 * spacing.xl,
    left: spacing.xxl,
    right: spacing.xxl,
  });
  return (
    <View aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
      <MapCanvas
        ref={mapRef}
        initialCamera={UNITED_STATES_CAMERA}
        bottomInset={bottomInset}
        onViewportChange={setViewport}
        onPress={closeTopLayer}
      >
        <LandTintOverlay landTypes={landTypes} />
        <UserPositionOverlay />
        {!isCovered && <ResultMarkers clusters={results.clusters} />}
      </MapCanvas>
      <StatusBarScrim color={colors.mapLand} />
    </View>
  );
}

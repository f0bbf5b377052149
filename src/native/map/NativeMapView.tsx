import { Camera, Map } from '@maplibre/maplibre-react-native';
import type {
  CameraRef,
  InitialViewState,
  ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { NativeSyntheticEvent } from 'react-native';

import type { MapViewProps } from '../../services/mapView';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '../../utils/mapCamera';
import { toPosition } from '../../utils/mapGeometry';

function isUserGesture({ userInteraction, animated }: ViewStateChangeEvent): boolean {
  // Android also sets userInteraction for a programmatic move; only that move is `animated`.
  return Platform.OS === 'android' ? userInteraction && !animated : userInteraction;
}

export function NativeMapView({
  ref,
  mapStyle,
  initialCamera,
  isInteractive,
  onReady,
  onCameraIdle,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState<InitialViewState>({
    center: toPosition(initialCamera.center),
    zoom: initialCamera.zoom,
  });

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom }, durationMs) {
      cameraRef.current?.easeTo({ center: toPosition(center), zoom, duration: durationMs });
    },
  }));

  function handleRegionChange({ nativeEvent }: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    const [lon, lat] = nativeEvent.center;
    onCameraIdle({ center: { lat, lon }, zoom: nativeEvent.zoom }, isUserGesture(nativeEvent));
  }

  return (
    <Map
      testID="map-view"
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={onReady}
      onRegionDidChange={handleRegionChange}
      onPress={() => onPress?.()}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_MAP_ZOOM}
        maxZoom={MAX_MAP_ZOOM}
      />
      {children}
    </Map>
  );
}

import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { MapCameraController } from '../../hooks/map/useMapCamera';
import { useServices } from '../../services/appServices';
import { createMapStyle } from '../../styles/map/createMapStyle';
import { useTheme } from '../../styles/theme';

interface ThemedMapViewProps {
  assetUrl: string;
  camera: MapCameraController;
  isInteractive: boolean;
  onPress?(): void;
  children?: ReactNode;
}

/** One MapLibre view with one style. The camera and children attach once that style has loaded. */
export function ThemedMapView({
  assetUrl,
  camera,
  isInteractive,
  onPress,
  children,
}: ThemedMapViewProps): ReactElement {
  const { map, apiUrl } = useServices();
  const theme = useTheme();
  const [mapStyle] = useState(() => createMapStyle({ theme, assetUrl, apiUrl }));
  const [initialCamera] = useState(camera.getCamera);
  const [isReady, setIsReady] = useState(false);

  const handleReady = useEffectEvent(camera.handleReady);
  useEffect(() => {
    if (isReady) {
      handleReady();
    }
  }, [isReady]);

  return (
    <map.MapView
      ref={isReady ? camera.viewRef : null}
      mapStyle={mapStyle}
      initialCamera={initialCamera}
      isInteractive={isInteractive}
      onReady={() => setIsReady(true)}
      onCameraIdle={camera.handleCameraIdle}
      onPress={onPress}
    >
      {isReady && children}
    </map.MapView>
  );
}

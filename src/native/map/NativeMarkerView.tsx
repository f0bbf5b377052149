import { Marker } from '@maplibre/maplibre-react-native';
import type { MarkerEvent } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import type { MarkerViewProps } from '../../services/mapView';
import { toPosition } from '../../utils/mapGeometry';

export function NativeMarkerView({
  point,
  zIndex,
  onPress,
  children,
}: MarkerViewProps): ReactElement {
  function handlePress(event: NativeSyntheticEvent<MarkerEvent>): void {
    // The event would otherwise bubble to the map's onPress.
    event.stopPropagation();
    onPress?.();
  }

  return (
    <Marker lngLat={toPosition(point)} style={{ zIndex }} onPress={handlePress}>
      {children}
    </Marker>
  );
}

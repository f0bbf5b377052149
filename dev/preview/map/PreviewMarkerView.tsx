import { Marker } from 'maplibre-gl';
import { useLayoutEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';

import type { MarkerViewProps } from '../../../src/services/mapView';
import { useMap } from './mapContext';

function createMarker(): Marker {
  return new Marker({ element: document.createElement('div'), subpixelPositioning: true });
}

export function PreviewMarkerView({
  point: { lat, lon },
  zIndex,
  onPress,
  children,
}: MarkerViewProps): ReactElement {
  const map = useMap();
  const [marker] = useState(createMarker);

  useLayoutEffect(() => {
    marker.setLngLat([lon, lat]);
    marker.getElement().style.zIndex = String(zIndex);
  }, [marker, lat, lon, zIndex]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);

  return createPortal(<div onClick={() => onPress?.()}>{children}</div>, marker.getElement());
}

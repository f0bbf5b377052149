import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import type { ReactNode } from 'react';

import type { OverlayProps } from '../../services/mapView';

export function NativeOverlay({ id, data, layers, beforeLayerId }: OverlayProps): ReactNode {
  const layerElements = layers.map((layer) => (
    <Layer key={layer.id} {...layer} beforeId={beforeLayerId} />
  ));

  return data ? (
    <GeoJSONSource id={id} data={data}>
      {layerElements}
    </GeoJSONSource>
  ) : (
    layerElements
  );
}

import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { useMemo } from 'react';
import type { ReactNode } from 'react';

import type { OverlayProps } from '../../services/mapView';

export function NativeOverlay({ id, data, layers, beforeLayerId }: OverlayProps): ReactNode {
  // GeoJSONSource serializes an object on every render, but passes a string through.
  const dataJson = useMemo(() => data && JSON.stringify(data), [data]);
  const layerElements = layers.map((layer) => (
    <Layer key={layer.id} {...layer} beforeId={beforeLayerId} />
  ));

  return dataJson ? (
    <GeoJSONSource id={id} data={dataJson}>
      {layerElements}
    </GeoJSONSource>
  ) : (
    layerElements
  );
}

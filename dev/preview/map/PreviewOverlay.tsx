import type { GeoJSONSource, Map } from 'maplibre-gl';
import { useEffectEvent, useLayoutEffect } from 'react';

import type { OverlayProps } from '../../../src/services/mapView';
import { useMap } from './mapContext';

type PaintPropertyName = Parameters<Map['setPaintProperty']>[1];

// Layout effects are cleaned up before PreviewMapView's passive effect removes the map.
export function PreviewOverlay({ id, data, layers, beforeLayerId }: OverlayProps): null {
  const map = useMap();

  const addOverlay = useEffectEvent(() => {
    if (data) {
      map.addSource(id, { type: 'geojson', data });
    }
    layers.forEach((layer) => map.addLayer(layer, beforeLayerId));
    return () => {
      layers.forEach((layer) => map.removeLayer(layer.id));
      if (data) {
        map.removeSource(id);
      }
    };
  });
  useLayoutEffect(() => addOverlay(), []);

  useLayoutEffect(() => {
    if (data) {
      map.getSource<GeoJSONSource>(id)?.setData(data);
    }
  }, [map, id, data]);

  useLayoutEffect(() => {
    for (const layer of layers) {
      map.setFilter(layer.id, layer.filter);
      for (const [name, value] of Object.entries(layer.paint ?? {})) {
        map.setPaintProperty(layer.id, name as PaintPropertyName, value);
      }
    }
  }, [map, layers]);

  return null;
}

import type { Map } from 'maplibre-gl';
import { createContext, useContext } from 'react';

export const MapContext = createContext<Map | null>(null);

export function useMap(): Map {
  const map = useContext(MapContext);
  if (!map) {
    throw new Error('useMap must be called inside PreviewMapView');
  }
  return map;
}

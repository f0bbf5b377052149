import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { Protocol } from 'pmtiles';

import type { MapService } from '../../../src/services/mapView';
import { PreviewMapView } from './PreviewMapView';
import { PreviewMarkerView } from './PreviewMarkerView';
import { PreviewOverlay } from './PreviewOverlay';

export function createPreviewMapService(): MapService {
  setWorkerUrl(workerUrl);
  addProtocol('pmtiles', new Protocol().tile);

  return {
    // src/assets/map is Vite's public directory.
    prepareAssets: () => Promise.resolve(window.location.origin),
    MapView: PreviewMapView,
    MarkerView: PreviewMarkerView,
    Overlay: PreviewOverlay,
  };
}

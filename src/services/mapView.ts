import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSON } from 'geojson';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';

import type { Coordinates } from '../utils/coordinates';
import type { MapCamera } from '../utils/mapCamera';

export interface MapViewHandle {
  moveCamera(camera: MapCamera, durationMs: number): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  /** Must not change. Remount the view for another style. */
  mapStyle: StyleSpecification;
  initialCamera: MapCamera;
  isInteractive: boolean;
  /** Called when the style has loaded. `moveCamera` and children require it. */
  onReady(): void;
  onCameraIdle(camera: MapCamera, isUserGesture: boolean): void;
  /** Called for a press that no marker handles. */
  onPress?(): void;
  children?: ReactNode;
}

export interface MarkerViewProps {
  /** The child view is centered on this point. */
  point: Coordinates;
  zIndex: number;
  onPress?(): void;
  children: ReactElement;
}

type OverlayLayer = CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification;

export interface OverlayProps {
  /** Unique within a map. With `data`, it is also the ID of the GeoJSON source. */
  id: string;
  /** Omit it to draw `layers` from a source of the map style. */
  data?: GeoJSON;
  /** Bottom to top. After mounting, only `paint` values and `filter` may change. */
  layers: OverlayLayer[];
  /** The style layer to draw below. The default is above every layer. */
  beforeLayerId?: string;
}

/**
 * Renders a north-up, flat MapLibre map. Styles, camera calculations and animation
 * are shared code: screens use `MapCanvas` and its children, not this interface.
 */
export interface MapService {
  /** Resolves to the URL of the directory that contains the bundled basemap. */
  prepareAssets(): Promise<string>;
  MapView: ComponentType<MapViewProps>;
  MarkerView: ComponentType<MarkerViewProps>;
  Overlay: ComponentType<OverlayProps>;
}

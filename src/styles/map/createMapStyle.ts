import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../theme';
import { CATALOG_SOURCE_ID, FIRST_LABEL_LAYER_ID, FIRST_WATER_LAYER_ID } from './layerIds';

interface MapStyleOptions {
  theme: Theme;
  /** The URL of the directory that contains the bundled basemap. */
  assetUrl: string;
  apiUrl: string;
}

export function createMapStyle({ theme, apiUrl }: MapStyleOptions): StyleSpecification {
  return {
    version: 8,
    sources: {
      [CATALOG_SOURCE_ID]: { type: 'vector', tiles: [`${apiUrl}/tiles/{z}/{x}/{y}`], maxzoom: 14 },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': theme.colors.mapLand } },
      { id: FIRST_WATER_LAYER_ID, type: 'background', paint: { 'background-opacity': 0 } },
      { id: FIRST_LABEL_LAYER_ID, type: 'background', paint: { 'background-opacity': 0 } },
    ],
  };
}

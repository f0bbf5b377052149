import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../theme';
import basemapManifest from './basemapManifest.json';
import { createLandUnitLayers, createRoadLayers } from './catalogLayers';
import { createLabelLayers } from './labelLayers';
import {
  CATALOG_SOURCE_ID,
  NATIONAL_RELIEF_SOURCE_ID,
  NATIONAL_VECTOR_SOURCE_ID,
} from './layerIds';
import { mapColors, reliefPaints } from './mapColors';
import { createBorderLayers, createContourLayer, createWaterLayers } from './terrainLayers';

const CATALOG_MAX_ZOOM = 14;

/** A bundled source's ID is also the name of its archive. */
const REGION_VECTOR_SOURCE_IDS = basemapManifest.regions.map(({ id }) => `${id}-vectors`);
const VECTOR_SOURCE_IDS = [NATIONAL_VECTOR_SOURCE_ID, ...REGION_VECTOR_SOURCE_IDS];
const RELIEF_SOURCE_IDS = [
  NATIONAL_RELIEF_SOURCE_ID,
  ...basemapManifest.regions.map(({ id }) => `${id}-relief`),
];

interface MapStyleOptions {
  theme: Theme;
  /** The URL of the directory that contains the bundled basemap. */
  assetUrl: string;
  apiUrl: string;
}

function createSources({ assetUrl, apiUrl }: MapStyleOptions): Record<string, SourceSpecification> {
  const sources: Record<string, SourceSpecification> = {
    [CATALOG_SOURCE_ID]: {
      type: 'vector',
      tiles: [`${apiUrl}/tiles/{z}/{x}/{y}`],
      maxzoom: CATALOG_MAX_ZOOM,
    },
  };
  for (const id of VECTOR_SOURCE_IDS) {
    sources[id] = { type: 'vector', url: `pmtiles://${assetUrl}/${id}.pmtiles` };
  }
  for (const id of RELIEF_SOURCE_IDS) {
    sources[id] = { type: 'raster', url: `pmtiles://${assetUrl}/${id}.pmtiles`, tileSize: 512 };
  }
  return sources;
}

export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const { scheme } = options.theme;
  const colors = mapColors[scheme];
  const reliefLayers = RELIEF_SOURCE_IDS.map((source): LayerSpecification => ({
    id: source,
    type: 'raster',
    source,
    paint: reliefPaints[scheme],
  }));

  return {
    version: 8,
    glyphs: `${options.assetUrl}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${options.assetUrl}/sprite`,
    sources: createSources(options),
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      ...reliefLayers,
      ...createLandUnitLayers(colors),
      ...REGION_VECTOR_SOURCE_IDS.map((source) => createContourLayer(source, colors)),
      ...createWaterLayers(colors),
      ...createBorderLayers(colors),
      ...createRoadLayers(colors),
      ...createLabelLayers(REGION_VECTOR_SOURCE_IDS, colors),
    ],
  };
}

import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  FilterSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { lightPalette, type Palette } from '../colors';
import type { Theme } from '../theme';
import { interpolateByZoom, matchLandType } from './expressions';
import { CATALOG_SOURCE_ID } from './layerIds';

export const RADIUS_RING_COUNT = 3;
export const PULSE_STEP_MS = 550;

type AreaLayer = FillLayerSpecification | LineLayerSpecification;

export function createUserPositionLayers(
  source: string,
  { colors }: Theme,
): CircleLayerSpecification[] {
  const color = colors.placeKind.water_access;
  return [
    {
      id: `${source}-halo`,
      type: 'circle',
      source,
      paint: { 'circle-color': color, 'circle-opacity': 0.18, 'circle-radius': 22 },
    },
    {
      id: `${source}-dot`,
      type: 'circle',
      source,
      paint: {
        'circle-color': color,
        'circle-radius': 7,
        'circle-stroke-color': lightPalette.background,
        'circle-stroke-width': 3,
      },
    },
  ];
}

/** Both line variants always exist, because a native layer cannot unset its dash pattern. */
export function createRouteLineLayers(
  source: string,
  { colors }: Theme,
  isDashed: boolean,
): LineLayerSpecification[] {
  const line = {
    type: 'line',
    source,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  const paint = { 'line-color': colors.secondary, 'line-width': 5 };
  return [
    {
      ...line,
      id: `${source}-casing`,
      paint: {
        'line-color': colors.background,
        'line-width': 9,
        'line-opacity': isDashed ? 0.5 : 1,
      },
    },
    { ...line, id: `${source}-solid`, paint: { ...paint, 'line-opacity': isDashed ? 0 : 1 } },
    {
      ...line,
      id: `${source}-dashed`,
      paint: { ...paint, 'line-opacity': isDashed ? 1 : 0, 'line-dasharray': [1, 2] },
    },
  ];
}

export function createRadiusLayers(
  source: string,
  { colors }: Theme,
  highlightedIndex: number | null,
): AreaLayer[] {
  const fills = Array.from({ length: RADIUS_RING_COUNT }, (_, index): FillLayerSpecification => ({
    id: `${source}-fill-${index}`,
    type: 'fill',
    source,
    filter: ['==', ['get', 'index'], index],
    paint: {
      'fill-color': colors.primary,
      'fill-opacity': index === highlightedIndex ? 0.32 : 0.12,
      'fill-opacity-transition': { duration: PULSE_STEP_MS, delay: 0 },
    },
  }));
  return [
    ...fills,
    {
      id: `${source}-outline`,
      type: 'line',
      source,
      paint: {
        'line-color': colors.secondary,
        'line-width': 1.2,
        'line-opacity': ['match', ['get', 'index'], RADIUS_RING_COUNT - 1, 1, 0.25],
      },
    },
  ];
}

export function createLandTintLayers(
  { colors }: Theme,
  landTypes: readonly (keyof Palette['landType'])[],
): AreaLayer[] {
  const filter: FilterSpecification = ['in', ['get', 'landType'], ['literal', [...landTypes]]];
  const landUnits = { source: CATALOG_SOURCE_ID, 'source-layer': 'land_units', filter };
  const color = matchLandType(colors.landType);
  return [
    {
      ...landUnits,
      id: 'land-tint-fill',
      type: 'fill',
      paint: { 'fill-color': color, 'fill-opacity': interpolateByZoom([5, 0.3], [12, 0.1]) },
    },
    {
      ...landUnits,
      id: 'land-tint-outline',
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': color, 'line-width': interpolateByZoom([4, 0.4], [11, 2]) },
    },
  ];
}

import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, matchLandType } from './expressions';
import { CATALOG_SOURCE_ID, FIRST_LABEL_LAYER_ID, NATIONAL_VECTOR_SOURCE_ID } from './layerIds';
import type { MapColors } from './mapColors';

/** The name of the directory in the bundled `glyphs`. */
export const LABEL_FONT = 'label';

const LINE_LAYOUT = {
  'symbol-placement': 'line',
  'text-max-angle': 35,
  'text-letter-spacing': 0.03,
} as const;
const AREA_LAYOUT = { 'text-transform': 'uppercase', 'text-letter-spacing': 0.16 } as const;

interface Label extends Omit<SymbolLayerSpecification, 'type'> {
  color: string | ExpressionSpecification;
}

function hasKind(kind: string): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

function createWaterLabels(colors: MapColors): Label[] {
  const water = { source: NATIONAL_VECTOR_SOURCE_ID, color: colors.waterLabel };
  return [
    {
      ...water,
      id: FIRST_LABEL_LAYER_ID,
      'source-layer': 'rivers',
      minzoom: 6,
      maxzoom: 12,
      layout: { ...LINE_LAYOUT, 'text-offset': [0, -0.7] },
    },
    {
      ...water,
      id: 'water-label',
      'source-layer': 'area_labels',
      filter: hasKind('water'),
      layout: { 'text-letter-spacing': 0.1, 'text-max-width': 5 },
      paint: { 'text-halo-color': colors.water },
    },
  ];
}

function createRegionLabels(source: string, colors: MapColors): Label[] {
  const terrain = { source, color: colors.terrainLabel };
  return [
    {
      ...terrain,
      id: `${source}-contour-label`,
      'source-layer': 'contours',
      minzoom: 12,
      filter: ['all', ['get', 'isIndex'], ['==', ['get', 'opacity'], 1]],
      layout: { ...LINE_LAYOUT, 'text-size': 9.5, 'text-padding': 12 },
      paint: { 'text-halo-width': 1, 'text-opacity': 0.85 },
    },
    {
      ...terrain,
      id: `${source}-area-label`,
      'source-layer': 'landmarks',
      filter: hasKind('area'),
      layout: { ...AREA_LAYOUT, 'text-size': 10 },
    },
    {
      ...terrain,
      id: `${source}-peak-label`,
      'source-layer': 'landmarks',
      filter: hasKind('peak'),
      layout: {
        'icon-image': 'peak',
        'symbol-sort-key': ['get', 'minZoom'],
        'text-size': interpolateByZoom([8, 10.5], [13, 12.5]),
        'text-variable-anchor': ['top', 'bottom'],
        'text-radial-offset': 0.6,
      },
    },
  ];
}

function createCatalogLabels(colors: MapColors): Label[] {
  const source = CATALOG_SOURCE_ID;
  const layout = { ...LINE_LAYOUT, 'text-size': interpolateByZoom([9, 10], [15, 12.5]) };
  return [
    {
      id: 'road-label',
      source,
      'source-layer': 'roads',
      minzoom: 8,
      color: colors.roadLabel,
      layout,
    },
    {
      id: 'trail-label',
      source,
      'source-layer': 'trails',
      minzoom: 12,
      color: colors.trail,
      layout: { ...layout, 'text-offset': [0, -0.9] },
    },
    {
      id: 'land-unit-label',
      source,
      'source-layer': 'land_unit_labels',
      minzoom: 6,
      // A unit is named once it is about 45 points across.
      filter: ['>=', ['*', ['get', 'areaKm2'], ['^', 4, ['zoom']]], 8_000_000],
      color: matchLandType(colors.landLabel),
      layout: {
        'symbol-sort-key': ['*', -1, ['get', 'areaKm2']],
        'text-size': interpolateByZoom([6, 10], [11, 13]),
        'text-padding': 6,
      },
    },
  ];
}

function createSettlementLabels(colors: MapColors): Label[] {
  const source = NATIONAL_VECTOR_SOURCE_ID;
  // `magnitude` is the base-10 logarithm of the population.
  const townSize: ExpressionSpecification = [
    'interpolate',
    ['linear'],
    ['get', 'magnitude'],
    3,
    12,
    6,
    17,
  ];
  return [
    {
      id: 'state-label',
      source,
      'source-layer': 'area_labels',
      maxzoom: 7,
      filter: hasKind('state'),
      color: colors.stateLabel,
      layout: {
        ...AREA_LAYOUT,
        'text-size': interpolateByZoom([3, 8.5], [6, 14]),
        'text-variable-anchor': ['center', 'top', 'bottom'],
        'text-radial-offset': 0.5,
      },
    },
    {
      id: 'town-label',
      source,
      'source-layer': 'towns',
      color: colors.townLabel,
      layout: {
        'icon-image': 'town',
        'icon-padding': 0,
        'symbol-sort-key': ['*', -1, ['get', 'magnitude']],
        'text-size': interpolateByZoom(
          [2, 10.5],
          [6, ['*', 0.85, townSize]],
          [11, ['*', 1.1, townSize]],
        ),
        'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
        'text-radial-offset': 0.45,
        'text-justify': 'auto',
        'text-padding': 5,
      },
    },
  ];
}

/** Later layers win label collisions. */
export function createLabelLayers(
  regionSourceIds: string[],
  colors: MapColors,
): SymbolLayerSpecification[] {
  const labels = [
    ...createWaterLabels(colors),
    ...regionSourceIds.flatMap((source) => createRegionLabels(source, colors)),
    ...createCatalogLabels(colors),
    ...createSettlementLabels(colors),
  ];
  return labels.map(({ color, layout, paint, ...layer }) => ({
    ...layer,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [LABEL_FONT],
      'text-size': 11,
      'text-max-width': 8,
      'text-line-height': 1.15,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': colors.labelHalo,
      'text-halo-width': 1.3,
      ...paint,
    },
  }));
}

import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom } from './expressions';
import { FIRST_WATER_LAYER_ID, NATIONAL_VECTOR_SOURCE_ID } from './layerIds';
import type { MapColors } from './mapColors';

/** A contour's own `opacity` property fades it toward the edge of its region. */
function getContourOpacity(indexOpacity: number, otherOpacity: number): ExpressionSpecification {
  return ['*', ['get', 'opacity'], ['case', ['get', 'isIndex'], indexOpacity, otherOpacity]];
}

export function createContourLayer(source: string, colors: MapColors): LayerSpecification {
  return {
    id: `${source}-contour`,
    type: 'line',
    source,
    'source-layer': 'contours',
    minzoom: 10,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': colors.contour,
      'line-width': interpolateByZoom([10, 0.5], [13, ['case', ['get', 'isIndex'], 1.1, 0.6]]),
      'line-opacity': interpolateByZoom(
        [10, getContourOpacity(0.18, 0)],
        [12.5, getContourOpacity(0.45, 0.3)],
      ),
    },
  };
}

export function createWaterLayers(colors: MapColors): LayerSpecification[] {
  const water = { source: NATIONAL_VECTOR_SOURCE_ID, 'source-layer': 'water' };
  // A small lake's outline is up to a kilometer off, so it fades where roads and pins would show that.
  const isSmallLake: ExpressionSpecification = ['>=', ['get', 'minZoom'], 6];
  return [
    {
      id: FIRST_WATER_LAYER_ID,
      type: 'line',
      source: NATIONAL_VECTOR_SOURCE_ID,
      'source-layer': 'rivers',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.river,
        'line-width': interpolateByZoom([3, 0.5], [8, 1.5], [12, 3]),
        // The rivers are generalized by up to a mile, which would mislead at trail scale.
        'line-opacity': interpolateByZoom([11.5, 1], [12.5, 0]),
      },
    },
    {
      ...water,
      id: 'shoreline',
      type: 'line',
      minzoom: 5,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.shoreline,
        'line-width': interpolateByZoom([5, 0.6], [11, 2.4]),
        'line-opacity': interpolateByZoom([10, 1], [11, ['case', isSmallLake, 0, 1]]),
      },
    },
    {
      ...water,
      id: 'water',
      type: 'fill',
      paint: {
        'fill-color': colors.water,
        'fill-opacity': interpolateByZoom([11, 1], [13, ['case', isSmallLake, 0.5, 1]]),
      },
    },
  ];
}

function createBorderLayer(
  kind: string,
  paint: LineLayerSpecification['paint'],
): LayerSpecification {
  return {
    id: `${kind}-border`,
    type: 'line',
    source: NATIONAL_VECTOR_SOURCE_ID,
    'source-layer': 'borders',
    filter: ['==', ['get', 'kind'], kind],
    layout: { 'line-join': 'round' },
    paint,
  };
}

export function createBorderLayers(colors: MapColors): LayerSpecification[] {
  return [
    createBorderLayer('county', {
      'line-color': colors.stateBorder,
      'line-width': 0.7,
      'line-dasharray': [5, 4],
      'line-opacity': interpolateByZoom([7, 0.25], [9, 0.5]),
    }),
    createBorderLayer('state', {
      'line-color': colors.stateBorder,
      'line-width': interpolateByZoom([2, 0.4], [6, 1], [10, 1.6]),
      'line-opacity': 0.8,
    }),
    createBorderLayer('country', {
      'line-color': colors.countryBorder,
      'line-width': interpolateByZoom([2, 0.8], [10, 2.2]),
    }),
  ];
}

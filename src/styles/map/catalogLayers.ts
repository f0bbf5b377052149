import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, matchLandType } from './expressions';
import { CATALOG_SOURCE_ID } from './layerIds';
import type { MapColors } from './mapColors';

const IS_TRACK: ExpressionSpecification = ['==', ['get', 'roadClass'], 'track'];
const IS_HIGHWAY: ExpressionSpecification = ['==', ['get', 'roadClass'], 'highway'];

function createLineLayer(
  id: string,
  sourceLayer: string,
  options: Pick<LineLayerSpecification, 'filter' | 'layout' | 'minzoom' | 'paint'>,
): LayerSpecification {
  return {
    id,
    type: 'line',
    source: CATALOG_SOURCE_ID,
    'source-layer': sourceLayer,
    layout: { 'line-join': 'round' },
    ...options,
  };
}

export function createLandUnitLayers(colors: MapColors): LayerSpecification[] {
  const outlineColor = matchLandType(colors.landOutline);
  return [
    {
      id: 'land-unit',
      type: 'fill',
      source: CATALOG_SOURCE_ID,
      'source-layer': 'land_units',
      paint: {
        'fill-color': matchLandType(colors.landFill),
        'fill-opacity': interpolateByZoom([3, 0.12], [7, 0.16], [9, 0.11], [12, 0.05]),
        'fill-antialias': false,
      },
    },
    createLineLayer('land-unit-band', 'land_units', {
      minzoom: 8,
      paint: {
        'line-color': outlineColor,
        'line-width': interpolateByZoom([8, 1], [12, 7]),
        'line-opacity': 0.07,
      },
    }),
    createLineLayer('land-unit-outline', 'land_units', {
      minzoom: 5,
      paint: {
        'line-color': outlineColor,
        'line-width': interpolateByZoom([5, 0.4], [12, 1]),
        'line-opacity': interpolateByZoom([5, 0.1], [9, 0.32]),
      },
    }),
  ];
}

function getRoadWidth(casingWidth: number): ExpressionSpecification {
  const classScale: ExpressionSpecification = [
    'match',
    ['get', 'roadClass'],
    'highway',
    1.3,
    'primary',
    1.1,
    'secondary',
    0.9,
    0.65,
  ];
  return interpolateByZoom(
    [6, ['+', casingWidth / 2, ['*', 0.9, classScale]]],
    [11, ['+', casingWidth, ['*', 3, classScale]]],
    [16, ['+', casingWidth, ['*', 10, classScale]]],
  );
}

export function createRoadLayers(colors: MapColors): LayerSpecification[] {
  const pavedRoad: Pick<LineLayerSpecification, 'filter' | 'layout'> = {
    filter: ['!', IS_TRACK],
    layout: {
      'line-cap': 'round',
      'line-join': 'round',
      'line-sort-key': ['case', IS_HIGHWAY, 1, 0],
    },
  };
  const pathWidth = interpolateByZoom([10, 1], [15, 2.4]);
  const pathCasing = {
    'line-color': colors.labelHalo,
    'line-width': interpolateByZoom([10, 2], [15, 5.5]),
    'line-opacity': 0.7,
  };

  return [
    createLineLayer('track-casing', 'roads', { filter: IS_TRACK, paint: pathCasing }),
    createLineLayer('track', 'roads', {
      filter: IS_TRACK,
      paint: { 'line-color': colors.track, 'line-width': pathWidth, 'line-dasharray': [5, 1.5] },
    }),
    createLineLayer('trail-casing', 'trails', { paint: pathCasing }),
    createLineLayer('trail', 'trails', {
      paint: { 'line-color': colors.trail, 'line-width': pathWidth, 'line-dasharray': [2.5, 1.5] },
    }),
    createLineLayer('road-casing', 'roads', {
      ...pavedRoad,
      paint: {
        'line-color': ['case', IS_HIGHWAY, colors.highwayCasing, colors.roadCasing],
        'line-width': getRoadWidth(1.6),
      },
    }),
    createLineLayer('road', 'roads', {
      ...pavedRoad,
      paint: {
        'line-color': ['case', IS_HIGHWAY, colors.highway, colors.road],
        'line-width': getRoadWidth(0),
      },
    }),
  ];
}

import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Palette } from '../colors';

type ZoomStop = [zoom: number, value: number | ExpressionSpecification];

export function interpolateByZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

export function matchLandType(colors: Palette['landType']): ExpressionSpecification {
  return [
    'match',
    ['get', 'landType'],
    'national_park',
    colors.national_park,
    'national_forest',
    colors.national_forest,
    'blm',
    colors.blm,
    'tribal',
    colors.tribal,
    colors.state_park,
  ];
}

import type { RasterLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { darkPalette, lightPalette } from '../colors';
import type { ColorScheme } from '../theme';

const lightMapColors = {
  land: lightPalette.mapLand,
  water: lightPalette.mapWater,
  shoreline: '#8DBBDB',
  river: '#8FBFE0',
  waterLabel: '#2C6188',
  contour: '#8A6F45',
  terrainLabel: '#65502E',
  countryBorder: '#857B8A',
  stateBorder: '#978D9B',
  stateLabel: '#6B6370',
  townLabel: '#2A3634',
  roadLabel: '#4F5957',
  labelHalo: 'rgba(255, 253, 247, 0.88)',
  highway: '#FFDF9E',
  highwayCasing: '#C99B4E',
  road: '#FFFFFF',
  roadCasing: '#9C937F',
  track: '#8C7A5C',
  trail: '#9A3D1E',
  landFill: {
    national_park: '#B9A24E',
    national_forest: '#4E9E58',
    blm: '#EBD25A',
    tribal: '#D99AAE',
    state_park: '#6F9FD8',
  },
  landOutline: lightPalette.landType,
  landLabel: {
    national_park: '#6E4304',
    national_forest: '#1E5B36',
    blm: '#665804',
    tribal: '#8E3265',
    state_park: '#254CB0',
  },
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: darkPalette.mapLand,
  water: darkPalette.mapWater,
  shoreline: '#21485F',
  river: '#285673',
  waterLabel: '#86B6D6',
  contour: '#B4C2AE',
  terrainLabel: '#CDC3A9',
  countryBorder: '#8B9796',
  stateBorder: '#748180',
  stateLabel: '#9FADAB',
  townLabel: '#E2EBE9',
  roadLabel: '#BCC8C6',
  labelHalo: 'rgba(15, 20, 21, 0.85)',
  highway: '#94835C',
  highwayCasing: '#14191A',
  road: '#697573',
  roadCasing: '#14191A',
  track: '#9A9078',
  trail: '#F0A27E',
  landFill: {
    national_park: '#6B5A26',
    national_forest: '#1F6B48',
    blm: '#5C5726',
    tribal: '#634356',
    state_park: '#39508A',
  },
  landOutline: darkPalette.landType,
  landLabel: {
    national_park: '#F0B27A',
    national_forest: '#8FD8B4',
    blm: '#DDD58A',
    tribal: '#D9AACB',
    state_park: '#B2BFFF',
  },
};

export const mapColors: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: darkMapColors,
};

/** The relief tiles are light. MapLibre recolors them for the dark map, which halves their size. */
export const reliefPaints: Record<ColorScheme, RasterLayerSpecification['paint']> = {
  light: {},
  dark: {
    'raster-hue-rotate': 55,
    'raster-saturation': -0.2,
    'raster-contrast': 0.5,
    'raster-brightness-max': 0.155,
  },
};

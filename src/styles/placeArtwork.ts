import type { ColorScheme } from './theme';

export interface ArtworkPalette {
  sky: [top: string, horizon: string];
  /** Ordered from the farthest land to the nearest. */
  land: [string, string, string, string, string];
  water: string;
}

export type ArtworkPaletteName = 'teal' | 'green' | 'blue' | 'amber' | 'rose';

export const artworkPalettes: Record<ColorScheme, Record<ArtworkPaletteName, ArtworkPalette>> = {
  light: {
    teal: {
      sky: ['#A8E6E2', '#FFF6DD'],
      land: ['#A2DAD3', '#66BDB7', '#2A968F', '#11706B', '#06423F'],
      water: '#8FE3E0',
    },
    green: {
      sky: ['#B5E2F0', '#F7FAD9'],
      land: ['#B0D5CB', '#7FB5AE', '#6BAA6A', '#3B8552', '#17492F'],
      water: '#9ADBE8',
    },
    blue: {
      sky: ['#A5CDF8', '#F0F6FF'],
      land: ['#B4CBF0', '#82A4DE', '#4F7BBE', '#2E5896', '#17305C'],
      water: '#8CCBF5',
    },
    amber: {
      sky: ['#FFC48C', '#FFF1CF'],
      land: ['#F5C193', '#E59A68', '#C66E47', '#8F4531', '#4D2320'],
      water: '#FFDDAE',
    },
    rose: {
      sky: ['#D2B8EE', '#FFDCC6'],
      land: ['#E3B1CB', '#BD86B5', '#8C5C9C', '#5C3D78', '#2F2148'],
      water: '#F3C6D6',
    },
  },
  dark: {
    teal: {
      sky: ['#0A2229', '#27666A'],
      land: ['#28605F', '#337773', '#1A5552', '#10403D', '#052221'],
      water: '#2F8587',
    },
    green: {
      sky: ['#0C1F2B', '#34615A'],
      land: ['#315B55', '#41746A', '#27573E', '#19412D', '#092115'],
      water: '#387B80',
    },
    blue: {
      sky: ['#0B1533', '#31518C'],
      land: ['#2F4A80', '#42619E', '#243E72', '#182C56', '#0A1530'],
      water: '#3869AD',
    },
    amber: {
      sky: ['#241A33', '#B0603F'],
      land: ['#7E4739', '#8F5240', '#5E302A', '#421F1F', '#210F12'],
      water: '#A56547',
    },
    rose: {
      sky: ['#171336', '#7A4677'],
      land: ['#5C3C6D', '#704C85', '#452F63', '#2F204A', '#170F29'],
      water: '#7D5590',
    },
  },
};

/** Colors that every palette of a scheme shares. */
export const artworkAccents = {
  light: {
    sun: '#FFFBEA',
    highlight: '#FFFFFF',
    path: '#F8E6BD',
    gear: '#FFC24B',
    gearShade: '#F0793B',
  },
  dark: {
    sun: '#F3EBD0',
    highlight: '#DCE8F0',
    path: '#B9AE8F',
    gear: '#FFC24B',
    gearShade: '#DD7434',
  },
} satisfies Record<ColorScheme, Record<string, string>>;

export type ArtworkColors = ArtworkPalette & (typeof artworkAccents)[ColorScheme];

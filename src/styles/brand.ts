import type { ColorScheme } from './theme';

/** The mark is a map pin around two peaks and a sun. `shapes` are clipped to `outlinePath`. */
export const brandMark = {
  width: 64,
  height: 80,
  outlinePath: 'M32 0C14.3 0 0 14 0 31.5C0 52 22 72 32 80C42 72 64 52 64 31.5C64 14 49.7 0 32 0Z',
  shapes: [
    { color: '#40E0D0', path: 'M0 0H64V80H0Z' },
    { color: '#FFFFFF', path: 'M38 20A7 7 0 1 0 52 20A7 7 0 1 0 38 20Z' },
    { color: '#0E9C98', path: 'M24 58L46 35L68 60V80H24Z' },
    { color: '#04504A', path: 'M-4 54L22 23L60 68V80H-4Z' },
  ],
} as const;

interface LandscapeColors {
  sky: string;
  sun: string;
  /** Ordered from the farthest ridge to the nearest. */
  ridges: readonly [string, string, string];
  ground: string;
}

export const landscapeColors: Record<ColorScheme, LandscapeColors> = {
  light: {
    sky: '#E6FAF7',
    sun: '#FFE0A3',
    ridges: ['#A9E7DF', '#4FC4BA', '#0F817B'],
    ground: '#04302C',
  },
  dark: {
    sky: '#10282A',
    sun: '#F3EBD0',
    ridges: ['#1F5654', '#166562', '#0B4A46'],
    ground: '#04211E',
  },
};

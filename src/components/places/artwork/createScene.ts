import type { PlaceKind } from '../../../lib/places';
import {
  artworkAccents,
  artworkPalettes,
  type ArtworkPalette,
  type ArtworkPaletteName,
} from '../../../styles/placeArtwork';
import type { ColorScheme } from '../../../styles/theme';
import { createSeededRandom } from '../../../utils/seededRandom';
import { FOREGROUND_FACTORIES } from './foregrounds';
import { CIRCLE, CLOUD, DOUBLE_PEAK, MESA, PEAK, type Mountain } from './paths';
import { buildTransform, SCENE_WIDTH, type SceneContext, type Shape } from './shapes';

const STAR_COUNT = 22;
const HORIZON_Y = 86;

const PALETTE_NAMES: Record<PlaceKind, [ArtworkPaletteName, ...ArtworkPaletteName[]]> = {
  trail: ['green', 'teal', 'amber', 'blue'],
  trailhead: ['teal', 'green', 'blue', 'rose'],
  water_access: ['blue', 'teal', 'green'],
  campsite: ['amber', 'rose', 'blue', 'green'],
  overlook: ['rose', 'amber', 'blue', 'teal'],
};

interface Scene {
  sky: ArtworkPalette['sky'];
  /** Ordered from back to front. */
  shapes: Shape[];
  isMirrored: boolean;
}

function createClouds({ colors, random }: SceneContext): Shape[] {
  return [random.getNumber(22, 48), random.getNumber(112, 142)].map((x) => ({
    d: CLOUD,
    fill: colors.highlight,
    opacity: 0.7,
    transform: buildTransform(x, random.getNumber(20, 42), random.getNumber(11, 17)),
  }));
}

function createStars({ colors, random }: SceneContext): Shape[] {
  const stars = Array.from({ length: STAR_COUNT }, (_, index) => {
    const x = ((index + random.getNumber(0, 1)) * SCENE_WIDTH) / STAR_COUNT;
    const radius = random.getNumber(0.25, 0.6).toFixed(2);
    return `M${x.toFixed(1)} ${random.getNumber(3, 50).toFixed(1)}a${radius} ${radius} 0 1 0 0.1 0Z`;
  });
  return [{ d: stars.join(''), fill: colors.highlight, opacity: 0.8 }];
}

function createSun({ colors, random }: SceneContext): Shape[] {
  const x = random.getNumber(38, 56);
  const y = random.getNumber(26, 42);
  const radius = random.getNumber(7, 11);
  return [
    { d: CIRCLE, fill: colors.sun, opacity: 0.16, transform: buildTransform(x, y, radius * 1.7) },
    { d: CIRCLE, fill: colors.sun, transform: buildTransform(x, y, radius) },
  ];
}

function createMountains({ colors, random }: SceneContext, mountain: Mountain): Shape[] {
  const distantShapes = [random.getNumber(10, 42), random.getNumber(128, 156)].map((x) => ({
    d: mountain.body,
    fill: colors.land[0],
    transform: buildTransform(x, HORIZON_Y, random.getNumber(36, 46)),
  }));
  const transform = buildTransform(random.getNumber(76, 104), HORIZON_Y, random.getNumber(50, 64));
  return [
    ...distantShapes,
    { d: mountain.body, fill: colors.land[1], transform },
    ...(mountain.snow ? [{ d: mountain.snow, fill: colors.highlight, transform }] : []),
    { d: mountain.shade, fill: colors.land[3], opacity: 0.24, transform },
  ];
}

/** `kind` chooses the subject. `seed` varies the palette, the skyline and the layout. */
export function createScene(seed: string, kind: PlaceKind, scheme: ColorScheme): Scene {
  const random = createSeededRandom(seed);
  const paletteName = random.pickItem(PALETTE_NAMES[kind]);
  const colors = { ...artworkPalettes[scheme][paletteName], ...artworkAccents[scheme] };
  const context = { colors, random };
  const isMirrored = random.pickItem([true, false]);
  const mountain = random.pickItem([PEAK, paletteName === 'amber' ? MESA : DOUBLE_PEAK]);
  const landscape = [
    ...createSun(context),
    ...createMountains(context, mountain),
    ...FOREGROUND_FACTORIES[kind](context),
  ];
  // The sky takes its random numbers last, so both schemes show the same landscape.
  const skyShapes = scheme === 'dark' ? createStars(context) : createClouds(context);
  return { sky: colors.sky, shapes: [...skyShapes, ...landscape], isMirrored };
}

import type { ArtworkColors } from '../../../styles/placeArtwork';
import type { SeededRandom } from '../../../utils/seededRandom';
import { PINE } from './paths';

/** A square thumbnail shows x from 20 to 140, so subjects stay within that range. */
export const SCENE_WIDTH = 160;
export const SCENE_HEIGHT = 120;

export interface Shape {
  d: string;
  fill: string;
  opacity?: number;
  transform?: string;
}

export interface SceneContext {
  colors: ArtworkColors;
  random: SeededRandom;
}

/** Moves a path's origin to (`x`, `y`), and scales 100 of its units to `size`. */
export function buildTransform(x: number, y: number, size: number): string {
  return `translate(${x.toFixed(1)} ${y.toFixed(1)}) scale(${(size / 100).toFixed(3)})`;
}

/** Returns rolling land whose outline passes through the scene's center line at `y`. */
export function createHill({ random }: SceneContext, y: number, fill: string): Shape {
  const getY = (min: number, max: number): string => (y + random.getNumber(min, max)).toFixed(1);
  const outline = `M0 ${getY(-9, 0)}Q36 ${getY(-10, -3)} 80 ${y}T160 ${getY(-12, -3)}`;
  return { d: `${outline}V${SCENE_HEIGHT}H0Z`, fill };
}

/** Returns a jagged outline around `y`. A small `stepWidth` makes a forest, a large one a ridge. */
export function createRidge(
  { random }: SceneContext,
  y: number,
  stepWidth: number,
  fill: string,
): Shape {
  const points = Array.from({ length: Math.ceil(SCENE_WIDTH / stepWidth) + 1 }, (_, index) => {
    const height = index % 2 === 0 ? random.getNumber(4, 10) : random.getNumber(-1, 1);
    return `L${index * stepWidth} ${(y - height).toFixed(1)}`;
  });
  return { d: `M0 ${SCENE_HEIGHT}${points.join('')}V${SCENE_HEIGHT}Z`, fill };
}

/** Returns a tall pine at `x` between two shorter ones. */
export function createPines(
  { colors, random }: SceneContext,
  x: number,
  y: number,
  height: number,
): Shape[] {
  return [-1, 0, 1].map((side) => {
    const scale = side === 0 ? random.getNumber(0.9, 1.15) : random.getNumber(0.5, 0.8);
    const transform = buildTransform(x + side * height * 0.34, y, height * scale);
    return { d: PINE, fill: colors.land[4], transform };
  });
}

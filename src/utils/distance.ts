import { calculateDistanceM, METERS_PER_MILE } from '../../server/src/modules/routing/distance';
import type { Coordinates } from './coordinates';

/** Returns the straight-line distance, by the server's formula. */
export function calculateDistanceMi(from: Coordinates, to: Coordinates): number {
  return calculateDistanceM(from, to) / METERS_PER_MILE;
}

export function sortByDistance<Point extends Coordinates>(
  points: Point[],
  origin: Coordinates,
): Point[] {
  return points
    .map((point) => ({ point, distanceMi: calculateDistanceMi(origin, point) }))
    .sort((first, second) => first.distanceMi - second.distanceMi)
    .map(({ point }) => point);
}

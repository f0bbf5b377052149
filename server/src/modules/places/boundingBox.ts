import { calculateDistanceM, type Coordinates, METERS_PER_DEGREE } from '../routing/distance.js';

/** Edges are inclusive. The box crosses the antimeridian when `west` is greater than `east`. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

export const WORLD_BOX: BoundingBox = [-180, -90, 180, 90];

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Returns one or two boxes, neither of which crosses the antimeridian. */
export function splitAtAntimeridian(box: BoundingBox): BoundingBox[] {
  const [west, south, east, north] = box;
  if (west <= east) {
    return [box];
  }
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

export function getBoxCenter([west, south, east, north]: BoundingBox): Coordinates {
  const lon = (west + east + (west > east ? 360 : 0)) / 2;
  return { lat: (south + north) / 2, lon: lon > 180 ? lon - 360 : lon };
}

// The functions below take boxes that do not cross the antimeridian.

export function intersectBoxes(first: BoundingBox, second: BoundingBox): BoundingBox | undefined {
  const west = Math.max(first[0], second[0]);
  const south = Math.max(first[1], second[1]);
  const east = Math.min(first[2], second[2]);
  const north = Math.min(first[3], second[3]);
  return west <= east && south <= north ? [west, south, east, north] : undefined;
}

/** Returns the great-circle distance from `origin` to the nearest point of the box. */
export function calculateMinDistanceM(
  origin: Coordinates,
  [west, south, east, north]: BoundingBox,
): number {
  const getLonCosine = (lon: number): number => Math.cos((lon - origin.lon) / DEGREES_PER_RADIAN);
  const nearestEdge = getLonCosine(west) > getLonCosine(east) ? west : east;
  const lon = origin.lon >= west && origin.lon <= east ? origin.lon : nearestEdge;

  // The nearest point of a meridian lies poleward of the origin's own latitude.
  const nearestLat =
    Math.atan2(Math.tan(origin.lat / DEGREES_PER_RADIAN), getLonCosine(lon)) * DEGREES_PER_RADIAN;
  const candidateLats = nearestLat > south && nearestLat < north ? [nearestLat] : [south, north];
  return Math.min(...candidateLats.map((lat) => calculateDistanceM(origin, { lat, lon })));
}

/** The point farthest from `origin` is the point nearest to its antipode. */
export function calculateMaxDistanceM({ lat, lon }: Coordinates, box: BoundingBox): number {
  const antipode = { lat: -lat, lon: lon > 0 ? lon - 180 : lon + 180 };
  return 180 * METERS_PER_DEGREE - calculateMinDistanceM(antipode, box);
}

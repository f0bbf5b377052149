import { calculateDistanceM, type Coordinates, METERS_PER_DEGREE } from '../routing/distance.js';
import { estimateRoute } from '../routing/service.js';
import type { TripRouteRow } from './tables.js';

/** Wider than GPS error plus the gap between the two sides of a divided highway. */
const ROAD_TOLERANCE_M = 100;
/** No real road follows a straight line, so a narrow tolerance would re-route at every point. */
const ESTIMATED_LINE_TOLERANCE_M = 1000;

/** A route's vertices in typed arrays, because an instance caches thousands of routes. */
export interface MeasuredRoute {
  lons: Float64Array;
  lats: Float64Array;
  /** The distance along the route from each vertex to the destination. */
  remainingDistancesM: Float64Array;
  isDistanceEstimated: boolean;
}

interface RouteProgress {
  remainingDistanceM: number;
  isDistanceEstimated: boolean;
  isOffRoute: boolean;
}

function getVertex({ lats, lons }: MeasuredRoute, index: number): Coordinates {
  return { lat: lats[index]!, lon: lons[index]! };
}

export function measureRoute({
  geometry: { coordinates },
  distanceM,
  isDistanceEstimated,
}: Pick<TripRouteRow, 'geometry' | 'distanceM' | 'isDistanceEstimated'>): MeasuredRoute {
  const route = {
    lons: new Float64Array(coordinates.map((position) => position[0]!)),
    lats: new Float64Array(coordinates.map((position) => position[1]!)),
    remainingDistancesM: new Float64Array(coordinates.length),
    isDistanceEstimated,
  };
  let lineLengthM = 0;
  for (let index = coordinates.length - 2; index >= 0; index--) {
    lineLengthM += calculateDistanceM(getVertex(route, index), getVertex(route, index + 1));
    route.remainingDistancesM[index] = lineLengthM;
  }
  // The line is simplified and measured on a sphere, so it is scaled to the router's distance.
  const scale = lineLengthM > 0 ? distanceM / lineLengthM : 0;
  route.remainingDistancesM = route.remainingDistancesM.map((lengthM) => lengthM * scale);
  return route;
}

/** Returns `lon - originLon` in [-180, 180], which is continuous across the antimeridian. */
function subtractLongitudes(lon: number, originLon: number): number {
  const difference = lon - originLon;
  return Math.abs(difference) <= 180 ? difference : difference - 360 * Math.sign(difference);
}

/** Finds the route's nearest point, in a plane whose origin is `position` and unit one degree. */
function projectOntoRoute(
  { lons, lats, remainingDistancesM }: MeasuredRoute,
  position: Coordinates,
): { offsetM: number; remainingDistanceM: number } {
  const lonScale = Math.cos((position.lat * Math.PI) / 180);
  const nearest = { squaredOffset: Infinity, index: 0, fraction: 0 };
  for (let index = 0; index < lons.length - 1; index++) {
    const startX = subtractLongitudes(lons[index]!, position.lon) * lonScale;
    const startY = lats[index]! - position.lat;
    const deltaX = subtractLongitudes(lons[index + 1]!, lons[index]!) * lonScale;
    const deltaY = lats[index + 1]! - lats[index]!;
    const dotProduct = -(startX * deltaX + startY * deltaY);
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const fraction =
      dotProduct <= 0 ? 0 : dotProduct >= squaredLength ? 1 : dotProduct / squaredLength;
    const offsetX = startX + fraction * deltaX;
    const offsetY = startY + fraction * deltaY;
    const squaredOffset = offsetX * offsetX + offsetY * offsetY;
    if (squaredOffset < nearest.squaredOffset) {
      nearest.squaredOffset = squaredOffset;
      nearest.index = index;
      nearest.fraction = fraction;
    }
  }
  const startDistanceM = remainingDistancesM[nearest.index]!;
  const endDistanceM = remainingDistancesM[nearest.index + 1]!;
  return {
    offsetM: Math.sqrt(nearest.squaredOffset) * METERS_PER_DEGREE,
    remainingDistanceM: startDistanceM + nearest.fraction * (endDistanceM - startDistanceM),
  };
}

export function calculateRouteProgress(route: MeasuredRoute, position: Coordinates): RouteProgress {
  const { offsetM, remainingDistanceM } = projectOntoRoute(route, position);
  if (route.isDistanceEstimated) {
    return {
      remainingDistanceM: estimateRoute(position, getVertex(route, route.lons.length - 1))
        .distanceM,
      isDistanceEstimated: true,
      isOffRoute: offsetM > ESTIMATED_LINE_TOLERANCE_M,
    };
  }
  // Until a new route exists, a guide who has left this one is assumed to return to it.
  const isOffRoute = offsetM > ROAD_TOLERANCE_M;
  return {
    remainingDistanceM: isOffRoute ? offsetM + remainingDistanceM : remainingDistanceM,
    isDistanceEstimated: false,
    isOffRoute,
  };
}

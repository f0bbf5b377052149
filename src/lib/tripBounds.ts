import type { Coordinates } from '../utils/coordinates';
import { calculateDistanceMi } from '../utils/distance';
import { calculateBounds, type MapBounds } from '../utils/mapCamera';
import { createCirclePoints } from '../utils/mapGeometry';
import type { GuideLocation, Trip } from './trips';
import { isGuideTraveling } from './tripStatus';

/** Returns the route's points that are at most `remainingDistanceMi` before its end. */
function listRemainingRoutePoints(trip: Trip, remainingDistanceMi: number): Coordinates[] {
  const routePoints = (trip.routeGeometry?.coordinates ?? []).map(([lon = 0, lat = 0]) => ({
    lat,
    lon,
  }));
  const remainingPoints: Coordinates[] = [];
  let distanceMi = 0;
  for (const point of routePoints.reverse()) {
    distanceMi += calculateDistanceMi(point, remainingPoints.at(-1) ?? point);
    if (distanceMi > remainingDistanceMi) {
      break;
    }
    remainingPoints.push(point);
  }
  return remainingPoints;
}

/** Returns the bounds of the search radius, or of the place, the guide and the road between them. */
export function calculateTripBounds(trip: Trip, location: GuideLocation | null): MapBounds {
  if (!trip.guide) {
    return calculateBounds(createCirclePoints(trip.place, trip.searchRadiusMi));
  }
  const isOnRoadRoute = location && isGuideTraveling(trip) && !location.isDistanceEstimated;
  const routePoints = isOnRoadRoute ? listRemainingRoutePoints(trip, location.distanceMi) : [];
  return calculateBounds([trip.place, location ?? trip.place, ...routePoints]);
}

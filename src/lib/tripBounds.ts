import type { Coordinates } from '../utils/coordinates';
import { calculateBounds, type MapBounds } from '../utils/mapCamera';
import { createCirclePoints } from '../utils/mapGeometry';
import type { Trip } from './trips';
import { isGuideTraveling } from './tripStatus';

/** Returns the bounds of the search radius, or of the place, the guide and the guide's route. */
export function calculateTripBounds(trip: Trip, guidePoint: Coordinates | null): MapBounds {
  if (!trip.guide) {
    return calculateBounds(createCirclePoints(trip.place, trip.searchRadiusMi));
  }
  const positions = isGuideTraveling(trip) ? (trip.routeGeometry?.coordinates ?? []) : [];
  const routePoints = positions.map(([lon = 0, lat = 0]) => ({ lat, lon }));
  return calculateBounds([trip.place, guidePoint ?? trip.place, ...routePoints]);
}

// The app imports this file for offline distances, so it has no imports.

export const METERS_PER_MILE = 1609.344;
const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** The length of a degree of latitude. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + lonScale * lonTerm)));
}

export function convertMphToMps(speedMph: number): number {
  return (speedMph * METERS_PER_MILE) / 3600;
}

import type { FeatureCollection, Polygon } from 'geojson';
import type { Coordinates } from './coordinates';

const EARTH_RADIUS_MI = 3958.8;
const CIRCLE_SEGMENT_COUNT = 128;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Converts a point to GeoJSON's coordinate order. */
export function toPosition({ lat, lon }: Coordinates): [lon: number, lat: number] {
  return [lon, lat];
}

/** Returns a closed ring of the points that are `radiusMi` from `center` on the sphere. */
export function createCirclePoints(center: Coordinates, radiusMi: number): Coordinates[] {
  const angularRadius = radiusMi / EARTH_RADIUS_MI;
  const centerLat = center.lat * RADIANS_PER_DEGREE;

  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const bearing = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    const lat = Math.asin(
      Math.sin(centerLat) * Math.cos(angularRadius) +
        Math.cos(centerLat) * Math.sin(angularRadius) * Math.cos(bearing),
    );
    const lonOffset = Math.atan2(
      Math.sin(bearing) * Math.sin(angularRadius) * Math.cos(centerLat),
      Math.cos(angularRadius) - Math.sin(centerLat) * Math.sin(lat),
    );
    return { lat: lat / RADIANS_PER_DEGREE, lon: center.lon + lonOffset / RADIANS_PER_DEGREE };
  });
}

/** Returns evenly spaced circles up to `radiusMi`. Their `index` property counts outward. */
export function createConcentricCircles(
  center: Coordinates,
  radiusMi: number,
  circleCount: number,
): FeatureCollection<Polygon> {
  return {
    type: 'FeatureCollection',
    features: Array.from({ length: circleCount }, (_, index) => {
      const points = createCirclePoints(center, (radiusMi * (index + 1)) / circleCount);
      return {
        type: 'Feature',
        properties: { index },
        geometry: { type: 'Polygon', coordinates: [points.map(toPosition)] },
      };
    }),
  };
}

import Supercluster from 'supercluster';
import type { Coordinates } from '../utils/coordinates';
import { calculateDistanceMi } from '../utils/distance';
import {
  calculateBounds,
  calculateLongitudeSpan,
  MAX_MAP_ZOOM,
  type CameraTarget,
  type MapBounds,
} from '../utils/mapCamera';
import { toPosition } from '../utils/mapGeometry';
import type { Place, PlaceCluster } from './places';

/** Markers closer than this many points would overlap. */
const MIN_MARKER_SPACING = 46;
const WORLD_BOUNDS: MapBounds = [-180, -90, 180, 90];
/** A server cell is at most 128 points wide, so two more levels spread it over the screen. */
const CELL_ZOOM_STEP = 2;
const ZOOM_TOLERANCE = 0.01;
const RESULT_REGION_RADIUS_MI = 100;

export interface PlaceMarker extends Coordinates {
  placeCount: number;
  /** Shorter than `placeCount` when the server sent only a count for some of them. */
  places: Place[];
}

export function toSingleClusters(places: Place[]): PlaceCluster[] {
  return places.map((place) => ({ lat: place.lat, lon: place.lon, placeCount: 1, place }));
}

/** Doubles the viewport, so that a pan reveals mounted markers. Supercluster wraps the result. */
export function addOverscan([west, south, east, north]: MapBounds): MapBounds {
  const lonSpan = calculateLongitudeSpan(west, east);
  const latMargin = (north - south) / 2;
  return [west - lonSpan / 2, south - latMargin, west + 1.5 * lonSpan, north + latMargin];
}

/** Merges the `clusters` that would overlap at `zoom`, and returns the markers within `bounds`. */
export function createPlaceMarkers(
  clusters: PlaceCluster[],
  zoom: number,
  bounds = WORLD_BOUNDS,
): PlaceMarker[] {
  const level = Math.floor(zoom);
  const radius = MIN_MARKER_SPACING / 2 ** (zoom - level);
  const index = new Supercluster<PlaceCluster>({ minZoom: level, maxZoom: level, radius }).load(
    clusters.map((cluster) => ({
      type: 'Feature',
      properties: cluster,
      geometry: { type: 'Point', coordinates: toPosition(cluster) },
    })),
  );
  return index.getClusters(bounds, level).map(({ properties, geometry }) => {
    const [lon = 0, lat = 0] = geometry.coordinates;
    const members =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    return {
      lat,
      lon,
      placeCount: members.reduce((sum, member) => sum + member.placeCount, 0),
      places: members.flatMap((member) => member.place ?? []),
    };
  });
}

/** Returns the camera that splits `marker`, or null when its places overlap at every zoom. */
export function findExpansionTarget(marker: PlaceMarker, zoom: number): CameraTarget | null {
  const { lat, lon, placeCount, places } = marker;
  if (zoom > MAX_MAP_ZOOM - ZOOM_TOLERANCE) {
    return null;
  }
  if (places.length < placeCount) {
    return { center: { lat, lon }, zoom: Math.floor(zoom) + CELL_ZOOM_STEP };
  }
  const canSplit = createPlaceMarkers(toSingleClusters(places), MAX_MAP_ZOOM).length > 1;
  return canSplit ? { bounds: calculateBounds(places), maxZoom: MAX_MAP_ZOOM } : null;
}

/** Frames the places around the first, because one match in Alaska would shrink the rest to a dot. */
export function calculateResultBounds(nearestPlace: Place, places: Place[]): MapBounds {
  return calculateBounds(
    places.filter((place) => calculateDistanceMi(nearestPlace, place) <= RESULT_REGION_RADIUS_MI),
  );
}

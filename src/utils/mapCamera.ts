import type { Coordinates } from './coordinates';

/** `west` is greater than `east` when the bounds cross the antimeridian. */
export type MapBounds = [west: number, south: number, east: number, north: number];

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** The edges of the map that other views cover, in points. */
export interface MapPadding {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
}

export interface CenterTarget extends MapCamera {
  padding?: MapPadding;
}

export interface BoundsTarget {
  bounds: MapBounds;
  padding?: MapPadding;
  maxZoom?: number;
}

export type CameraTarget = CenterTarget | BoundsTarget;

export const MIN_MAP_ZOOM = 1.5;
export const MAX_MAP_ZOOM = 16;

const DEFAULT_FIT_MAX_ZOOM = 13;
const TILE_SIZE = 512;

function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

export function calculateLongitudeSpan(west: number, east: number): number {
  return east >= west ? east - west : east - west + 360;
}

function clampZoom(zoom: number): number {
  return Math.min(MAX_MAP_ZOOM, Math.max(MIN_MAP_ZOOM, zoom));
}

/** Returns the Web Mercator y coordinate: 0 at the north edge, 1 at the south edge. */
function projectLatitude(lat: number): number {
  return 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

/** Returns the point that is drawn `offsetX` right of and `offsetY` below the center. */
function getPointAtOffset(
  { center, zoom }: MapCamera,
  offsetX: number,
  offsetY: number,
): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: unprojectLatitude(projectLatitude(center.lat) + offsetY / worldSize),
    lon: wrapLongitude(center.lon + (360 * offsetX) / worldSize),
  };
}

function fitCameraToBounds(
  { bounds: [west, south, east, north], maxZoom = DEFAULT_FIT_MAX_ZOOM }: BoundsTarget,
  size: MapSize,
): MapCamera {
  const lonSpan = calculateLongitudeSpan(west, east);
  const northY = projectLatitude(north);
  const southY = projectLatitude(south);
  const worldSize = Math.min(size.width / (lonSpan / 360), size.height / (southY - northY));
  return {
    center: { lat: unprojectLatitude((northY + southY) / 2), lon: west + lonSpan / 2 },
    zoom: Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE)),
  };
}

/**
 * Returns the unpadded camera that shows `target` inside its padding. MapLibre's own
 * padding is not used, because it persists after a move and differs between platforms.
 */
export function calculateCamera(target: CameraTarget, size: MapSize): MapCamera {
  const { top = 0, right = 0, bottom = 0, left = 0 } = target.padding ?? {};
  const innerSize = {
    width: Math.max(1, size.width - left - right),
    height: Math.max(1, size.height - top - bottom),
  };
  const innerCamera = 'bounds' in target ? fitCameraToBounds(target, innerSize) : target;
  const zoom = clampZoom(innerCamera.zoom);
  const center = getPointAtOffset(
    { center: innerCamera.center, zoom },
    (right - left) / 2,
    (bottom - top) / 2,
  );
  return { center, zoom };
}

export function calculateVisibleBounds(camera: MapCamera, { width, height }: MapSize): MapBounds {
  const southWest = getPointAtOffset(camera, -width / 2, height / 2);
  const northEast = getPointAtOffset(camera, width / 2, -height / 2);
  const showsAllLongitudes = width >= TILE_SIZE * 2 ** camera.zoom;
  return showsAllLongitudes
    ? [-180, southWest.lat, 180, northEast.lat]
    : [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

/** Returns the bounds of `points`, which must lie within 180 degrees of the first. */
export function calculateBounds(points: readonly Coordinates[]): MapBounds {
  const [firstPoint] = points;
  if (!firstPoint) {
    throw new RangeError('points must contain at least one point');
  }
  const lats = points.map((point) => point.lat);
  const lonOffsets = points.map((point) => wrapLongitude(point.lon - firstPoint.lon));
  return [
    wrapLongitude(firstPoint.lon + Math.min(...lonOffsets)),
    Math.min(...lats),
    wrapLongitude(firstPoint.lon + Math.max(...lonOffsets)),
    Math.max(...lats),
  ];
}

/** Interpolates linearly; `fraction` is 0 at `start` and 1 at `end`. */
export function interpolatePoint(
  start: Coordinates,
  end: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: wrapLongitude(start.lon + wrapLongitude(end.lon - start.lon) * fraction),
  };
}

import { SECOND_MS } from '../../src/clock.js';
import {
  calculateDistanceM,
  convertMphToMps,
  type Coordinates,
} from '../../src/modules/routing/distance.js';
import { ROAD_DISTANCE_FACTOR } from '../../src/modules/routing/service.js';
import type { RouteGeometry } from '../../src/modules/tracking/schemas.js';

/** Keeps a mile of dirt road from taking most of a five-minute demonstration. */
const MIN_SPEED_MPS = convertMphToMps(25);

export interface Drive {
  durationMs: number;
  speedMps: number;
  /** Returns the route's start for 0, and its end from `durationMs` on. */
  getPosition(elapsedMs: number): Coordinates;
}

interface Segment {
  start: Coordinates;
  end: Coordinates;
  lengthM: number;
}

function listSegments({ coordinates }: RouteGeometry): Segment[] {
  const vertices = coordinates.map(([lon, lat]) => ({ lat: lat!, lon: lon! }));
  return vertices.slice(1).map((end, index) => {
    const start = vertices[index]!;
    return { start, end, lengthM: calculateDistanceM(start, end) };
  });
}

function interpolatePosition(segments: Segment[], distanceM: number): Coordinates {
  let remainingM = distanceM;
  for (const { start, end, lengthM } of segments) {
    if (remainingM < lengthM) {
      const fraction = remainingM / lengthM;
      return {
        lat: start.lat + fraction * (end.lat - start.lat),
        lon: start.lon + fraction * (end.lon - start.lon),
      };
    }
    remainingM -= lengthM;
  }
  return segments.at(-1)!.end;
}

/** Plans a drive along `geometry` at the route's mean speed. */
export function planDrive(
  geometry: RouteGeometry,
  driveSeconds: number,
  isDistanceEstimated: boolean,
): Drive {
  const segments = listSegments(geometry);
  const lineLengthM = segments.reduce((sum, { lengthM }) => sum + lengthM, 0);
  const lineSpeedMps = Math.max(MIN_SPEED_MPS, driveSeconds > 0 ? lineLengthM / driveSeconds : 0);
  return {
    durationMs: (lineLengthM / lineSpeedMps) * SECOND_MS,
    // An estimated route is longer than its line, and the ETA divides that length by this speed.
    speedMps: isDistanceEstimated ? lineSpeedMps * ROAD_DISTANCE_FACTOR : lineSpeedMps,
    getPosition: (elapsedMs) =>
      interpolatePosition(segments, (lineSpeedMps * elapsedMs) / SECOND_MS),
  };
}

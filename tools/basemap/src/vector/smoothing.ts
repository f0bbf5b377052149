import type { Position } from 'geojson';
import { isInCoverage } from './geometry';

const ITERATION_COUNT = 3;

/** Limits how far a corner between long segments moves. */
const MAX_CUT_DEGREES = 0.006;

function cutToward([lon = 0, lat = 0]: Position, [nextLon = 0, nextLat = 0]: Position): Position {
  const fraction = Math.min(0.25, MAX_CUT_DEGREES / Math.hypot(nextLon - lon, nextLat - lat));
  return [lon + (nextLon - lon) * fraction, lat + (nextLat - lat) * fraction];
}

function cutCorners(positions: Position[], isClosed: boolean): Position[] {
  return positions.flatMap((position, index) => {
    const previous = isClosed ? positions.at(index - 1) : positions[index - 1];
    const next = positions[isClosed ? (index + 1) % positions.length : index + 1];
    return previous && next && isInCoverage(position)
      ? [cutToward(position, previous), cutToward(position, next)]
      : [position];
  });
}

function smoothPositions(positions: Position[], isClosed: boolean): Position[] {
  let smoothedPositions = positions;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    smoothedPositions = cutCorners(smoothedPositions, isClosed);
  }
  return smoothedPositions;
}

/** Applies Chaikin's algorithm to the corners inside the coverage. The endpoints do not move. */
export function smoothLine(line: Position[]): Position[] {
  return smoothPositions(line, false);
}

export function smoothRing(ring: Position[]): Position[] {
  const positions = smoothPositions(ring.slice(1), true);
  return positions.concat(positions.slice(0, 1));
}

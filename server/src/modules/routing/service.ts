import type { LineString } from 'geojson';

import type { Database } from '../../db/database.js';
import {
  calculateDistanceM,
  convertMphToMps,
  type Coordinates,
  METERS_PER_MILE,
} from './distance.js';
import { findRoadPath, findSnapPoints, type RoadPath, type SnapPoints } from './queries.js';

export const ROAD_DISTANCE_FACTOR = 1.3;
const LOCAL_SPEED_MPS = convertMphToMps(35);
const HIGHWAY_SPEED_MPS = convertMphToMps(60);
/** An estimate assumes that the part of a drive beyond this distance is on highways. */
const LOCAL_DISTANCE_M = 50 * METERS_PER_MILE;

const ACCESS_SPEED_MPS = convertMphToMps(15);
const MAX_ROUTED_DISTANCE_M = 200 * METERS_PER_MILE;

const MIN_MARGIN_M = 5000;
const BASE_EDGE_COUNT = 4500;
const EDGE_COUNT_PER_MILE = 35;
const WIDENING_FACTORS = [1, 4, 16];

export interface Route {
  /** Starts at `from` and ends at `to`. */
  geometry: LineString;
  distanceM: number;
  driveSeconds: number;
  isDistanceEstimated: boolean;
}

/** Returns the quickest route on imported roads, or an estimate when none connects the points. */
export async function findRoute(db: Database, from: Coordinates, to: Coordinates): Promise<Route> {
  return (await findRoadRoute(db, from, to)) ?? estimateRoute(from, to);
}

export function estimateRoute(from: Coordinates, to: Coordinates): Route {
  const distanceM = calculateDistanceM(from, to) * ROAD_DISTANCE_FACTOR;
  const localDistanceM = Math.min(distanceM, LOCAL_DISTANCE_M);
  return {
    geometry: createLine(from, [], to),
    distanceM,
    driveSeconds:
      localDistanceM / LOCAL_SPEED_MPS + (distanceM - localDistanceM) / HIGHWAY_SPEED_MPS,
    isDistanceEstimated: true,
  };
}

async function findRoadRoute(
  db: Database,
  from: Coordinates,
  to: Coordinates,
): Promise<Route | undefined> {
  const straightDistanceM = calculateDistanceM(from, to);
  if (straightDistanceM > MAX_ROUTED_DISTANCE_M) {
    return undefined;
  }
  const snapPoints = await findSnapPoints(db, from, to);
  if (!snapPoints) {
    return undefined;
  }
  // Two points that are nearer to each other than to the road are not connected by it.
  const { origin, destination } = snapPoints;
  if (Math.min(origin.distanceM, destination.distanceM) > straightDistanceM) {
    return undefined;
  }

  const path = await findPathInWideningBox(db, snapPoints, straightDistanceM);
  const accessDistanceM = origin.distanceM + destination.distanceM;
  return (
    path && {
      geometry: createLine(from, path.geometry.coordinates, to),
      distanceM: path.distanceM + accessDistanceM,
      driveSeconds: path.driveSeconds + accessDistanceM / ACCESS_SPEED_MPS,
      isDistanceEstimated: false,
    }
  );
}

/** pgRouting's time is proportional to the edges that it loads, so the search starts small. */
async function findPathInWideningBox(
  db: Database,
  snapPoints: SnapPoints,
  straightDistanceM: number,
): Promise<RoadPath | undefined> {
  const marginM = Math.max(MIN_MARGIN_M, straightDistanceM / 5);
  const maxEdgeCount =
    BASE_EDGE_COUNT + EDGE_COUNT_PER_MILE * Math.round(straightDistanceM / METERS_PER_MILE);
  for (const factor of WIDENING_FACTORS) {
    const path = await findRoadPath(db, snapPoints, {
      marginM: factor * marginM,
      maxEdgeCount: factor * maxEdgeCount,
    });
    if (path) {
      return path;
    }
  }
  return undefined;
}

function createLine(from: Coordinates, positions: number[][], to: Coordinates): LineString {
  return {
    type: 'LineString',
    coordinates: [[from.lon, from.lat], ...positions, [to.lon, to.lat]],
  };
}

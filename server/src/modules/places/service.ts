import type { Database } from '../../db/database.js';
import { createNotFoundError } from '../../http/problem.js';
import type { Coordinates } from '../routing/distance.js';
import { findRoute } from '../routing/service.js';
import { findPlacesByIds } from './queries.js';
import type { Place, PlaceDetail } from './schemas.js';

export async function getPlace(
  db: Database,
  placeId: number,
  origin?: Coordinates,
): Promise<Place> {
  const [place] = await findPlacesByIds(db, [placeId], origin);
  if (!place) {
    throw createNotFoundError('place', String(placeId));
  }
  return place;
}

export async function getPlaceDetail(
  db: Database,
  placeId: number,
  origin?: Coordinates,
): Promise<PlaceDetail> {
  const place = await getPlace(db, placeId, origin);
  if (!origin) {
    return { ...place, driveMinutes: null, isDistanceEstimated: false };
  }
  const { driveSeconds, isDistanceEstimated } = await findRoute(db, origin, place);
  return { ...place, driveMinutes: Math.ceil(driveSeconds / 60), isDistanceEstimated };
}

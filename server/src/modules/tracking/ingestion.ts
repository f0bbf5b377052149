import type { DatabaseTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { publishEvents, type RealtimeEvent } from '../../realtime/events.js';
import { createBatchWriter, type WriteItems } from './batchWriter.js';
import {
  lockTrackedTrips,
  runNondurableTransaction,
  updateGuidePositions,
  updateTrackingStates,
} from './ingestionQueries.js';
import { applyPoint, isPlausiblePoint, type TrackingState } from './pointRules.js';
import { RouteCache } from './routeCache.js';
import type { GuidePoint } from './schemas.js';

const TRACKING_WRITE_INTERVAL_MS = 10;
/** Longer, because no frame waits for the positions that matching reads. */
const POSITION_WRITE_INTERVAL_MS = 30;
const POINTS_PER_PARTITION = 250;
const MAX_PARTITION_COUNT = 4;

/** Splits a large batch, so that PostgreSQL writes one part while this process computes another. */
function partitionByGuide(points: GuidePoint[]): GuidePoint[][] {
  const length = Math.min(MAX_PARTITION_COUNT, Math.ceil(points.length / POINTS_PER_PARTITION));
  const partitionIndexes = new Map(points.map(({ guideId }, index) => [guideId, index % length]));
  return Array.from({ length }, (_, partitionIndex) =>
    points.filter(({ guideId }) => partitionIndexes.get(guideId) === partitionIndex),
  );
}

/** Applies `points` in order to their guides' trips, and publishes one location for each. */
async function trackPoints(
  transaction: DatabaseTransaction,
  routeCache: RouteCache,
  points: GuidePoint[],
): Promise<void> {
  const guideIds = points.map((point) => point.guideId);
  const trips = await lockTrackedTrips(transaction, guideIds);
  const tripsByGuideId = new Map(trips.map((trip) => [trip.guideId, trip]));
  const routeIds = trips.map((trip) => trip.routeId);
  const routes = await routeCache.getRoutes(transaction, routeIds);

  const newStates = new Map<string, TrackingState & { tripId: string }>();
  const events: RealtimeEvent[] = [];
  for (const point of points) {
    const trip = tripsByGuideId.get(point.guideId);
    const route = trip && routes.get(trip.routeId);
    if (!route) {
      continue;
    }
    const { tripId, userId } = trip;
    const state = applyPoint(route, (newStates.get(tripId) ?? trip).speedHistory, point);
    if (state) {
      newStates.set(tripId, { tripId, ...state });
      events.push({ type: 'location', tripId, userId, guideLocation: state.guideLocation });
    }
  }

  if (events.length > 0) {
    await updateTrackingStates(transaction, [...newStates.values()]);
    await publishEvents(transaction, events);
  }
}

/** Creates an instance's writer of guide points. Concurrent requests share transactions. */
export function createPointIngester({ db, clock }: Dependencies): WriteItems<GuidePoint> {
  const routeCache = new RouteCache();
  const trackPartition: WriteItems<GuidePoint> = (points) =>
    runNondurableTransaction(db, (transaction) => trackPoints(transaction, routeCache, points));
  const writeTracking = createBatchWriter<GuidePoint>(async (points) => {
    await Promise.all(partitionByGuide(points).map(trackPartition));
  }, TRACKING_WRITE_INTERVAL_MS);
  const writePositions = createBatchWriter<GuidePoint>(
    (points) =>
      runNondurableTransaction(db, (transaction) => updateGuidePositions(transaction, points)),
    POSITION_WRITE_INTERVAL_MS,
  );

  return async (reportedPoints) => {
    const now = clock.now();
    const points = reportedPoints
      .filter((point) => isPlausiblePoint(point, now))
      .sort((first, second) => first.at.getTime() - second.at.getTime());
    await writeTracking(points);
    await writePositions(points);
  };
}

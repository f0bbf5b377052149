import { SECOND_MS } from '../../clock.js';
import { METERS_PER_MILE } from '../routing/distance.js';
import { calculateEtaSeconds, recordSpeed, type SpeedHistory } from './eta.js';
import { calculateRouteProgress, type MeasuredRoute } from './routeProgress.js';
import type { GuideLocation, GuidePoint } from './schemas.js';
import type { TripTrackingRow } from './tables.js';

const MAX_CLOCK_SKEW_MS = 60 * SECOND_MS;

export type TrackingState = Pick<TripTrackingRow, 'guideLocation' | 'speedHistory' | 'isOffRoute'>;

/** Rejects a point from the future, and (0, 0), which a receiver reports without a fix. */
export function isPlausiblePoint({ lat, lon, at }: GuidePoint, now: Date): boolean {
  return (lat !== 0 || lon !== 0) && at.getTime() - now.getTime() <= MAX_CLOCK_SKEW_MS;
}

export function calculateTrackingState(
  route: MeasuredRoute,
  { lat, lon, speedMps, at }: Pick<GuideLocation, 'lat' | 'lon' | 'speedMps' | 'at'>,
  speedHistory: SpeedHistory,
): TrackingState {
  const progress = calculateRouteProgress(route, { lat, lon });
  const { remainingDistanceM, isDistanceEstimated, isOffRoute } = progress;
  const distanceMi = Math.round((remainingDistanceM / METERS_PER_MILE) * 100) / 100;
  const etaSeconds = calculateEtaSeconds(remainingDistanceM, speedHistory);
  return {
    guideLocation: { lat, lon, speedMps, at, distanceMi, etaSeconds, isDistanceEstimated },
    speedHistory,
    isOffRoute,
  };
}

/** Returns the state after `point`, or null when the point is not newer than the last one. */
export function applyPoint(
  route: MeasuredRoute,
  speedHistory: SpeedHistory,
  { lat, lon, speedMps, at }: GuidePoint,
): TrackingState | null {
  if (at.getTime() <= (speedHistory.lastPointAtMs ?? -Infinity)) {
    return null;
  }
  return calculateTrackingState(
    route,
    { lat, lon, speedMps, at: at.toISOString() },
    recordSpeed(speedHistory, at.getTime(), speedMps),
  );
}

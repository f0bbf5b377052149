import { SECOND_MS } from '../../src/clock.js';
import type { Coordinates } from '../../src/modules/routing/distance.js';
import type { ReportedStatus } from '../../src/modules/trips/requestSchemas.js';
import type { PartnerTrip } from '../../src/modules/trips/schemas.js';
import { type Drive, planDrive } from './drive.js';

// What a guide does is a function of the trip and the time, so a restart loses no progress.

export const ACCEPT_DELAY_MS = 4 * SECOND_MS;
export const REPLY_DELAY_MS = 2 * SECOND_MS;
const DEPARTURE_DELAY_MS = 4 * SECOND_MS;
const START_DELAY_MS = 15 * SECOND_MS;
const TRIP_DURATION_MS = 60 * SECOND_MS;
const POINT_INTERVAL_MS = 5 * SECOND_MS;

/** Returns null for a trip without a guide. */
export function planTripDrive({
  routeGeometry,
  routeDriveSeconds,
  guideLocation,
}: PartnerTrip): Drive | null {
  if (!routeGeometry || !guideLocation || routeDriveSeconds === null) {
    return null;
  }
  return planDrive(routeGeometry, routeDriveSeconds, guideLocation.isDistanceEstimated);
}

function parseInstantMs(instant: string | null): number {
  return instant ? Date.parse(instant) : 0;
}

export function getNextStep(
  trip: PartnerTrip,
  drive: Drive,
): { status: ReportedStatus; dueAtMs: number } {
  switch (trip.status) {
    case 'accepted':
      return {
        status: 'guide_en_route',
        dueAtMs: parseInstantMs(trip.acceptedAt) + DEPARTURE_DELAY_MS,
      };
    case 'guide_en_route':
      return { status: 'arrived', dueAtMs: parseInstantMs(trip.departedAt) + drive.durationMs };
    case 'arrived': {
      const readyAtMs = parseInstantMs(trip.arrivedAt) + START_DELAY_MS;
      return {
        status: 'in_progress',
        dueAtMs: Math.max(readyAtMs, parseInstantMs(trip.scheduledFor)),
      };
    }
    default:
      return { status: 'completed', dueAtMs: parseInstantMs(trip.startedAt) + TRIP_DURATION_MS };
  }
}

/** Compares fixed intervals, so that the polling delay does not add up between points. */
export function isPointDue(trip: PartnerTrip, now: Date): boolean {
  const lastPointAtMs = parseInstantMs(trip.guideLocation?.at ?? null);
  return (
    Math.floor(now.getTime() / POINT_INTERVAL_MS) > Math.floor(lastPointAtMs / POINT_INTERVAL_MS)
  );
}

export function getDrivingPoint(
  trip: PartnerTrip,
  drive: Drive,
  now: Date,
): Coordinates & { speedMps: number } {
  return {
    ...drive.getPosition(now.getTime() - parseInstantMs(trip.departedAt)),
    speedMps: drive.speedMps,
  };
}

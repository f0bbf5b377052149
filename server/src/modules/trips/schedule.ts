import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../clock.js';

export const MAX_SCHEDULED_TRIP_COUNT = 5;
const MIN_SCHEDULE_LEAD_MS = HOUR_MS;
const MAX_SCHEDULE_LEAD_MS = 72 * HOUR_MS;
const MATCHING_LEAD_MS = 30 * MINUTE_MS;
const ARRIVAL_TIMEOUT_MS = 60 * MINUTE_MS;

/** Compares elapsed time, because three calendar days are 71 or 73 hours across a clock change. */
export function isSchedulable(scheduledFor: Date, now: Date): boolean {
  const leadMs = scheduledFor.getTime() - now.getTime();
  return leadMs >= MIN_SCHEDULE_LEAD_MS && leadMs <= MAX_SCHEDULE_LEAD_MS;
}

export function calculateMatchingStart(scheduledFor: Date): Date {
  return addMilliseconds(scheduledFor, -MATCHING_LEAD_MS);
}

/** A guide who arrives early waits from the planned start, not from the arrival. */
export function calculateArrivalExpiry(arrivedAt: Date, plannedStartAt: Date): Date {
  return addMilliseconds(
    arrivedAt > plannedStartAt ? arrivedAt : plannedStartAt,
    ARRIVAL_TIMEOUT_MS,
  );
}

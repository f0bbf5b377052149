import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import type { TripRow } from './tables.js';

const FREE_CANCEL_WINDOW_MS = 5 * MINUTE_MS;
const MIN_CANCEL_FEE_CENTS = 1000;
const CANCEL_FEE_HOURS = 0.25;

type CancelFeeInput = Pick<TripRow, 'createdAt' | 'hourlyRateCents' | 'hasGuideWithdrawn'>;

/** Returns the last instant at which cancelling is free with a guide assigned. */
export function calculateFreeCancelDeadline(createdAt: Date): Date {
  return addMilliseconds(createdAt, FREE_CANCEL_WINDOW_MS);
}

/** Returns the fee after the free window: 0 without an assigned guide or after a withdrawal. */
export function calculateLateCancelFeeCents({
  hourlyRateCents,
  hasGuideWithdrawn,
}: CancelFeeInput): number {
  if (hourlyRateCents === null || hasGuideWithdrawn) {
    return 0;
  }
  return Math.max(MIN_CANCEL_FEE_CENTS, Math.round(hourlyRateCents * CANCEL_FEE_HOURS));
}

export function calculateCancelFeeCents(trip: CancelFeeInput, now: Date): number {
  return now <= calculateFreeCancelDeadline(trip.createdAt) ? 0 : calculateLateCancelFeeCents(trip);
}

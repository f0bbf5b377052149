import { clamp } from 'date-fns/clamp';
import { HOUR_MS, MINUTE_MS } from './duration';

export const SLOT_MINUTES = 15;
const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
const MIN_LEAD_MS = HOUR_MS;
const MAX_LEAD_MS = 72 * HOUR_MS;

/** Keeps the suggested slot valid while the explorer completes the form. */
const FORM_COMPLETION_MS = 10 * MINUTE_MS;

interface SlotRange {
  start: Date;
  end: Date;
}

interface SlotSelection {
  slot: Date;
  /** The limit that the requested instant was moved to, if any. */
  appliedLimit: 'earliest' | 'latest' | null;
}

/** Every US time zone is whole hours from UTC, so rounding the instant rounds the local time. */
function roundToSlot(instantMs: number, round: (value: number) => number): Date {
  return new Date(round(instantMs / SLOT_MS) * SLOT_MS);
}

/** Uses elapsed time, because three calendar days are 71 or 73 hours across a clock change. */
export function getSlotRange(now: Date): SlotRange {
  return {
    start: roundToSlot(now.getTime() + MIN_LEAD_MS, Math.ceil),
    end: roundToSlot(now.getTime() + MAX_LEAD_MS, Math.floor),
  };
}

export function getDefaultSlot(now: Date): Date {
  return roundToSlot(now.getTime() + MIN_LEAD_MS + FORM_COMPLETION_MS, Math.ceil);
}

export function isTooSoonToSchedule(instant: Date, now: Date): boolean {
  return instant.getTime() - now.getTime() < MIN_LEAD_MS;
}

export function selectNearestSlot(instant: Date, now: Date): SlotSelection {
  const roundedInstant = roundToSlot(instant.getTime(), Math.round);
  const slot = clamp(roundedInstant, getSlotRange(now));
  if (slot.getTime() === roundedInstant.getTime()) {
    return { slot, appliedLimit: null };
  }
  return { slot, appliedLimit: slot > roundedInstant ? 'earliest' : 'latest' };
}

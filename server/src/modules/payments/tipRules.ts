import { addMilliseconds, HOUR_MS } from '../../clock.js';

export const MIN_TIP_CENTS = 100;
export const MAX_TIP_CENTS = 50_000;
const TIP_WINDOW_MS = 48 * HOUR_MS;
const TIP_PRESET_PERCENTS = [15, 20, 25];

interface TipPreset {
  percent: number;
  amountCents: number;
}

/** Returns the last instant at which a tip is accepted. */
export function calculateTipDeadline(endedAt: Date): Date {
  return addMilliseconds(endedAt, TIP_WINDOW_MS);
}

/** Omits a preset whose amount is outside the tip limits. */
export function calculateTipPresets(fareCents: number): TipPreset[] {
  return TIP_PRESET_PERCENTS.map((percent) => ({
    percent,
    amountCents: Math.round((fareCents * percent) / 100),
  })).filter(({ amountCents }) => amountCents >= MIN_TIP_CENTS && amountCents <= MAX_TIP_CENTS);
}

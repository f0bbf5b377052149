import { SECOND_MS } from '../../clock.js';
import { convertMphToMps } from '../routing/distance.js';

export const UNKNOWN_SPEED_MPS = -1;
const RECENT_SPEED_WINDOW_MS = 60 * SECOND_MS;
/** Bounds the stored samples if a partner reports more than twice a second. */
const MAX_SAMPLE_COUNT = 120;
/** A higher speed is a receiver error. */
const MAX_VALID_SPEED_MPS = 100;
const MIN_MOVING_SPEED_MPS = 1;
const FALLBACK_SPEED_MPS = convertMphToMps(35);

/** The recent valid speeds, oldest first. Flat arrays of small numbers keep its JSON cheap. */
export interface SpeedHistory {
  lastPointAtMs: number | null;
  /** The age of each speed at the last point. */
  agesMs: number[];
  speedsMps: number[];
}

export function createSpeedHistory(lastPointAt: Date | null): SpeedHistory {
  return { lastPointAtMs: lastPointAt?.getTime() ?? null, agesMs: [], speedsMps: [] };
}

/** Adds the speed of the newest point, if it is valid, and removes those that are no longer recent. */
export function recordSpeed(history: SpeedHistory, atMs: number, speedMps: number): SpeedHistory {
  const elapsedMs = atMs - (history.lastPointAtMs ?? atMs);
  const agesMs = history.agesMs.map((ageMs) => ageMs + elapsedMs);
  const speedsMps = history.speedsMps.slice();
  if (speedMps >= 0 && speedMps <= MAX_VALID_SPEED_MPS) {
    agesMs.push(0);
    speedsMps.push(speedMps);
  }
  const expiredCount = agesMs.findLastIndex((ageMs) => ageMs > RECENT_SPEED_WINDOW_MS) + 1;
  const startIndex = Math.max(expiredCount, agesMs.length - MAX_SAMPLE_COUNT);
  return {
    lastPointAtMs: atMs,
    agesMs: agesMs.slice(startIndex),
    speedsMps: speedsMps.slice(startIndex),
  };
}

export function calculateEtaSeconds(distanceM: number, { speedsMps }: SpeedHistory): number {
  const speedSum = speedsMps.reduce((sum, speedMps) => sum + speedMps, 0);
  const meanSpeedMps = speedsMps.length > 0 ? speedSum / speedsMps.length : 0;
  const speedMps = meanSpeedMps < MIN_MOVING_SPEED_MPS ? FALLBACK_SPEED_MPS : meanSpeedMps;
  return Math.round(distanceM / speedMps);
}

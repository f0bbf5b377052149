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

export type SpeedSample = [atMs: number, speedMps: number];

/** Appends the newest sample and removes those that are no longer recent. */
export function appendSpeedSample(samples: SpeedSample[], newSample: SpeedSample): SpeedSample[] {
  const [newestAtMs] = newSample;
  return [...samples, newSample]
    .filter(([atMs]) => newestAtMs - atMs <= RECENT_SPEED_WINDOW_MS)
    .slice(-MAX_SAMPLE_COUNT);
}

/** Returns the mean of the valid speeds, or 0 when there is none. */
function calculateMeanSpeedMps(samples: SpeedSample[]): number {
  const validSpeeds = samples
    .map(([, speedMps]) => speedMps)
    .filter((speedMps) => speedMps >= 0 && speedMps <= MAX_VALID_SPEED_MPS);
  const speedSum = validSpeeds.reduce((sum, speedMps) => sum + speedMps, 0);
  return validSpeeds.length > 0 ? speedSum / validSpeeds.length : 0;
}

export function calculateEtaSeconds(distanceM: number, recentSamples: SpeedSample[]): number {
  const meanSpeedMps = calculateMeanSpeedMps(recentSamples);
  const speedMps = meanSpeedMps < MIN_MOVING_SPEED_MPS ? FALLBACK_SPEED_MPS : meanSpeedMps;
  return Math.round(distanceM / speedMps);
}

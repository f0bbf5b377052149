import { describe, expect, it } from 'vitest';

import { SECOND_MS } from '../../clock.js';
import { METERS_PER_MILE } from '../routing/distance.js';
import { calculateEtaSeconds, createSpeedHistory, recordSpeed } from './eta.js';

/** Returns the ETA for ten miles after one point every 5 s at each of `speedsMps`. */
function calculateTenMileEta(...speedsMps: number[]) {
  const history = speedsMps.reduce(
    (previous, speedMps, index) => recordSpeed(previous, index * 5 * SECOND_MS, speedMps),
    createSpeedHistory(null),
  );
  return calculateEtaSeconds(10 * METERS_PER_MILE, history);
}

describe('calculateEtaSeconds', () => {
  it('gives 805 s for ten miles at 20 m/s', () => {
    expect(calculateTenMileEta(20)).toBe(805);
  });

  it('uses the mean of the recent speeds, stops included', () => {
    expect(calculateTenMileEta(30, 0, 30)).toBe(805);
  });

  it('ignores a speed that is more than 60 s old', () => {
    expect(calculateTenMileEta(2, ...Array(13).fill(20))).toBe(805);
  });

  it.each([-1, 1e300])('leaves the invalid speed %d out of the mean', (speedMps) => {
    expect(calculateTenMileEta(20, speedMps)).toBe(805);
  });

  it.each([-1, 0, 0.99])('gives 1,029 s at 35 mph when the only speed is %d m/s', (speedMps) => {
    expect(calculateTenMileEta(speedMps)).toBe(1029);
  });

  it('uses a speed of exactly 1 m/s', () => {
    expect(calculateTenMileEta(1)).toBe(16_093);
  });
});

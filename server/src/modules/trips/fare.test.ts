import { describe, expect, it } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../../clock.js';
import { calculateFare, calculateRunningFare } from './fare.js';

describe('calculateFare', () => {
  it.each([
    { minutes: 0, seconds: 0, groupSize: 1, expectedCents: 1500 },
    { minutes: 70, seconds: 0, groupSize: 1, expectedCents: 7500 },
    { minutes: 75, seconds: 0, groupSize: 1, expectedCents: 7500 },
    { minutes: 75, seconds: 1, groupSize: 1, expectedCents: 9000 },
    { minutes: 70, seconds: 0, groupSize: 8, expectedCents: 12750 },
    { minutes: 15, seconds: 0, groupSize: 2, expectedCents: 1650 },
  ])(
    'bills $minutes min $seconds s for a group of $groupSize as $expectedCents cents',
    ({ minutes, seconds, groupSize, expectedCents }) => {
      const durationMs = minutes * MINUTE_MS + seconds * SECOND_MS;

      const fare = calculateFare({ durationMs, hourlyRateCents: 6000, groupSize });

      expect(fare.totalCents).toBe(expectedCents);
    },
  );

  it('splits the total into the base fare and the group surcharge', () => {
    const fare = calculateFare({ durationMs: 70 * MINUTE_MS, hourlyRateCents: 6000, groupSize: 2 });

    expect(fare).toEqual({
      billedHours: 1.25,
      baseCents: 7500,
      extraPersonCount: 1,
      groupSurchargePercent: 10,
      groupSurchargeCents: 750,
      totalCents: 8250,
    });
  });

  it('rounds the total once and keeps the sum of its lines equal to it', () => {
    const fare = calculateFare({ durationMs: MINUTE_MS, hourlyRateCents: 4550, groupSize: 2 });

    expect(fare).toMatchObject({ baseCents: 1138, groupSurchargeCents: 113, totalCents: 1251 });
  });
});

describe('calculateRunningFare', () => {
  const terms = { hourlyRateCents: 6000, groupSize: 1 };
  const startedAt = new Date('2027-01-09T18:00:00Z');

  it('keeps the fare through the instant of its step', () => {
    const now = new Date('2027-01-09T18:15:00Z');

    expect(calculateRunningFare(terms, startedAt, now)).toEqual({
      fareCents: 1500,
      nextStepAt: now,
    });
  });

  it('adds a quarter hour after that instant', () => {
    const now = new Date('2027-01-09T18:15:01Z');

    expect(calculateRunningFare(terms, startedAt, now)).toEqual({
      fareCents: 3000,
      nextStepAt: new Date('2027-01-09T18:30:00Z'),
    });
  });
});

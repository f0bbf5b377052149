import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { setUpTripScenario } from './tripScenario.js';

const { advanceTime, createGuide, createTripInStatus, getInstantIn } = await setUpTripScenario();

describe('POST /partner/trips/:id/status', () => {
  it('bills 70 minutes from startedAt as 7500 cents', async () => {
    const trip = await createTripInStatus('arrived');
    await advanceTime(20 * MINUTE_MS);
    await trip.reportStatus('in_progress');
    await advanceTime(70 * MINUTE_MS);

    await trip.reportStatus('completed');

    expect(await trip.getState()).toMatchObject({ fareCents: 7500, chargeStatus: 'pending' });
    expect(await trip.listCharges()).toEqual([{ kind: 'fare', amountCents: 7500 }]);
  });

  it('bills the rate stored on acceptance', async () => {
    const trip = await createTripInStatus('in_progress');
    await createGuide({ id: 'maya', baseRateCents: 12_000 });
    await advanceTime(HOUR_MS);

    const response = await trip.reportStatus('completed');

    expect(response.body.fareCents).toBe(6000);
  });

  it('changes nothing when the current status is repeated', async () => {
    const trip = await createTripInStatus('in_progress');
    const { version, startedAt } = await trip.getState();
    await advanceTime(MINUTE_MS);

    const response = await trip.reportStatus('in_progress');

    expect(response.body).toMatchObject({ version, startedAt });
  });

  it.each([
    { from: 'matching', to: 'guide_en_route' },
    { from: 'accepted', to: 'completed' },
    { from: 'in_progress', to: 'arrived' },
    { from: 'completed', to: 'in_progress' },
  ] as const)('returns 409 from $from to $to', async ({ from, to }) => {
    const trip = await createTripInStatus(from);

    expect((await trip.reportStatus(to)).body).toMatchObject({
      status: 409,
      code: 'illegal_transition',
    });
  });
});

describe('POST /trips/:id/end', () => {
  it('stops the fare although the guide reports completion later', async () => {
    const trip = await createTripInStatus('in_progress', { groupSize: 2 });
    await advanceTime(15 * MINUTE_MS);

    await trip.end();
    await advanceTime(3 * HOUR_MS);
    await trip.reportStatus('completed');

    expect(await trip.listCharges()).toEqual([{ kind: 'fare', amountCents: 1650 }]);
  });

  it('charges once when the explorer and the guide end the trip together', async () => {
    const trip = await createTripInStatus('in_progress');

    const responses = await Promise.all([trip.end(), trip.reportStatus('completed')]);

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect(await trip.listCharges()).toHaveLength(1);
  });

  it('returns 409 before the trip has started', async () => {
    const trip = await createTripInStatus('arrived');

    expect((await trip.end()).status).toBe(409);
  });
});

describe('amounts in a Trip', () => {
  it('carries the running fare and its next step while in progress', async () => {
    const trip = await createTripInStatus('in_progress');

    await advanceTime(20 * MINUTE_MS);

    expect((await trip.getState()).runningFare).toEqual({
      fareCents: 3000,
      nextStepAt: getInstantIn(10 * MINUTE_MS),
    });
  });

  it('carries the receipt and the tip terms once completed', async () => {
    const trip = await createTripInStatus('in_progress', { groupSize: 2 });
    await advanceTime(70 * MINUTE_MS);

    const response = await trip.end();

    expect(response.body).toMatchObject({
      runningFare: null,
      fareCents: 8250,
      fareBreakdown: { billedHours: 1.25, baseCents: 7500, groupSurchargeCents: 750 },
      chargedCard: { brand: 'Visa', last4: '4242' },
      tipPresets: [{ amountCents: 1238 }, { amountCents: 1650 }, { amountCents: 2063 }],
      tipDeadlineAt: getInstantIn(48 * HOUR_MS),
    });
  });
});

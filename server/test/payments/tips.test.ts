import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '../../src/clock.js';
import { addCard } from '../support/accountFlows.js';
import { setUpTestApp } from '../support/testApp.js';
import { createTripFixture } from '../support/tripFixture.js';
import {
  completePaidTrip,
  declinePendingCharge,
  listCapturedAmounts,
  postTip,
  requestNextTrip,
} from './paymentScenario.js';

const app = await setUpTestApp();

describe('POST /trips/:id/tip', () => {
  it('charges the tip separately from the fare', async () => {
    const trip = await completePaidTrip(app);

    await postTip(app, trip, 1500);
    await app.runJobs();

    expect(await trip.getTrip()).toMatchObject({ tipStatus: 'succeeded', tipCents: 1500 });
    expect(await listCapturedAmounts(app, trip)).toEqual([7500, 1500]);
  });

  it.each([
    [400, 99],
    [200, 100],
    [200, 50_000],
    [400, 50_001],
  ])('returns %i for %i cents', async (expectedStatus, amountCents) => {
    const trip = await completePaidTrip(app);

    expect((await postTip(app, trip, amountCents)).status).toBe(expectedStatus);
  });

  it.each([
    [200, 0],
    [409, 1],
  ])('returns %i at 48 hours and %i ms', async (expectedStatus, extraMs) => {
    const trip = await completePaidTrip(app);

    app.clock.advance(48 * HOUR_MS + extraMs);

    expect((await postTip(app, trip)).status).toBe(expectedStatus);
  });

  it('returns 409 before the trip is completed', async () => {
    const trip = await createTripFixture(app, { status: 'in_progress' });

    expect((await postTip(app, trip)).body.code).toBe('trip_not_completed');
  });

  it('returns the first tip for a repeated clientId', async () => {
    const trip = await completePaidTrip(app);
    const clientId = randomUUID();
    await postTip(app, trip, 1500, clientId);

    const response = await postTip(app, trip, 2000, clientId);

    expect(response.body.tipCents).toBe(1500);
  });

  it('accepts one of two simultaneous tips', async () => {
    const trip = await completePaidTrip(app);

    const responses = await Promise.all([postTip(app, trip), postTip(app, trip)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('a declined tip', () => {
  async function rateAndDeclineTip() {
    const trip = await completePaidTrip(app);
    await app.request('POST', '/ratings', {
      token: trip.user.token,
      body: { tripId: trip.id, stars: 5 },
    });
    await postTip(app, trip);
    await declinePendingCharge(app);
    return trip;
  }

  it('keeps the rating and the paid fare', async () => {
    const trip = await rateAndDeclineTip();

    expect(await trip.getTrip()).toMatchObject({
      tipStatus: 'failed',
      chargeStatus: 'succeeded',
      rating: { stars: 5 },
    });
  });

  it('blocks no request', async () => {
    const trip = await rateAndDeclineTip();

    expect((await requestNextTrip(app, trip)).status).toBe(201);
  });

  it('is not retried by a card update', async () => {
    const trip = await rateAndDeclineTip();

    await addCard(app, trip.user.token);
    await app.runJobs();

    expect(await listCapturedAmounts(app, trip)).toEqual([7500]);
  });

  it('can be replaced by a new tip', async () => {
    const trip = await rateAndDeclineTip();

    await postTip(app, trip, 1000);
    await app.runJobs();

    expect(await listCapturedAmounts(app, trip)).toEqual([7500, 1000]);
  });
});

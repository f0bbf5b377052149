import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/clock.js';
import { setUpTripScenario, type TripClient } from './tripScenario.js';

const { advanceTime, createGuide, createTripInStatus, getInstantIn, requestTrip } =
  await setUpTripScenario();

async function expectFreeCancellation(trip: TripClient, cancelReason = 'explorer') {
  expect(await trip.getState()).toMatchObject({
    status: 'cancelled',
    cancelReason,
    cancelFeeCents: 0,
    chargeStatus: 'none',
  });
}

describe('without a guide', () => {
  it('is free after nine minutes of matching', async () => {
    const trip = await requestTrip();
    await advanceTime(9 * MINUTE_MS);

    await trip.cancel();

    await expectFreeCancellation(trip);
  });

  it('is free for a trip scheduled a day earlier', async () => {
    const trip = await requestTrip({ scheduledFor: getInstantIn(26 * HOUR_MS) });
    await advanceTime(24 * HOUR_MS);

    await trip.cancel();

    await expectFreeCancellation(trip);
  });

  it('returns 409 after no_match', async () => {
    const trip = await requestTrip();
    await advanceTime(10 * MINUTE_MS);

    expect((await trip.cancel()).body.code).toBe('illegal_transition');
  });
});

describe('with a guide', () => {
  it('states when free cancellation ends and the fee after it', async () => {
    const trip = await createTripInStatus('accepted');

    expect(await trip.getState()).toMatchObject({
      canCancel: true,
      freeCancelEndsAt: getInstantIn(5 * MINUTE_MS),
      lateCancelFeeCents: 1500,
    });
  });

  it.each([4.5, 5])('is free at %s minutes, even when a fee was expected', async (minutes) => {
    const trip = await createTripInStatus('guide_en_route');
    await advanceTime(minutes * MINUTE_MS);

    await trip.cancel(1500);

    await expectFreeCancellation(trip);
  });

  it.each([
    { baseRateCents: 6000, expectedFeeCents: 1500 },
    { baseRateCents: 3000, expectedFeeCents: 1000 },
  ])(
    'charges $expectedFeeCents cents at 5:01 for a rate of $baseRateCents',
    async ({ baseRateCents, expectedFeeCents }) => {
      await createGuide({ baseRateCents });
      const trip = await requestTrip();
      await trip.advanceTo('accepted');
      await advanceTime(5 * MINUTE_MS + SECOND_MS);

      const response = await trip.cancel(expectedFeeCents);

      expect(response.body).toMatchObject({
        status: 'cancelled',
        cancelFeeCents: expectedFeeCents,
      });
      expect(await trip.listCharges()).toEqual([
        { kind: 'cancel_fee', amountCents: expectedFeeCents },
      ]);
    },
  );

  it('returns 409 with the fee, and changes nothing, when expectedFeeCents is below it', async () => {
    const trip = await createTripInStatus('accepted');
    await advanceTime(6 * MINUTE_MS);

    const response = await trip.cancel(1499);

    expect(response.body).toMatchObject({
      status: 409,
      code: 'cancel_fee_changed',
      cancelFeeCents: 1500,
    });
    expect(await trip.getState()).toMatchObject({ status: 'accepted', chargeStatus: 'none' });
  });

  it('counts the five minutes from createdAt, not from the acceptance', async () => {
    await createGuide();
    const trip = await requestTrip({ scheduledFor: getInstantIn(HOUR_MS) });
    await advanceTime(30 * MINUTE_MS);
    await trip.advanceTo('accepted');

    expect((await trip.cancel()).body).toMatchObject({ status: 409, cancelFeeCents: 1500 });
  });

  it('charges once when the request is repeated', async () => {
    const trip = await createTripInStatus('accepted');
    await advanceTime(6 * MINUTE_MS);

    const responses = await Promise.all([trip.cancel(1500), trip.cancel(1500)]);

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect(await trip.listCharges()).toHaveLength(1);
  });

  it('is free with a second guide after the first one withdrew', async () => {
    await createGuide({ id: 'second', distanceMi: 5 });
    const trip = await createTripInStatus('accepted');
    await trip.withdrawGuide();
    await trip.advanceTo('guide_en_route');
    await advanceTime(20 * MINUTE_MS);

    await trip.cancel();

    await expectFreeCancellation(trip);
  });

  it.each(['arrived', 'in_progress', 'completed'] as const)(
    'returns 409 once the trip is %s',
    async (status) => {
      const trip = await createTripInStatus(status);
      await advanceTime(6 * MINUTE_MS);

      expect((await trip.cancel()).body).toMatchObject({ status: 409, code: 'illegal_transition' });
    },
  );
});

describe('expiry of arrived', () => {
  it('cancels without a fee 60 minutes after the arrival', async () => {
    const trip = await createTripInStatus('guide_en_route');
    await advanceTime(20 * MINUTE_MS);
    await trip.advanceTo('arrived');

    await advanceTime(HOUR_MS - SECOND_MS);
    expect((await trip.getState()).status).toBe('arrived');
    await advanceTime(SECOND_MS);

    await expectFreeCancellation(trip, 'arrival_expired');
  });

  it('counts from the scheduled start when the guide is early', async () => {
    await createGuide();
    const trip = await requestTrip({ scheduledFor: getInstantIn(HOUR_MS) });
    await advanceTime(30 * MINUTE_MS);
    await trip.advanceTo('arrived');

    await advanceTime(90 * MINUTE_MS - SECOND_MS);
    expect((await trip.getState()).status).toBe('arrived');
    await advanceTime(SECOND_MS);

    await expectFreeCancellation(trip, 'arrival_expired');
  });

  it('does not apply once the trip has started', async () => {
    const trip = await createTripInStatus('in_progress');

    await advanceTime(2 * HOUR_MS);

    expect((await trip.getState()).status).toBe('in_progress');
  });
});

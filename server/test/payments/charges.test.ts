import { afterEach, describe, expect, it } from 'vitest';

import { DECLINED_RESULT } from '../../dev/cardProcessor/processorStore.js';
import { MINUTE_MS, SECOND_MS } from '../../src/clock.js';
import { addCard } from '../support/accountFlows.js';
import { setUpTestApp } from '../support/testApp.js';
import {
  completePaidTrip,
  completeTrip,
  declinePendingCharge,
  listCapturedAmounts,
  requestNextTrip,
} from './paymentScenario.js';

const app = await setUpTestApp();

// A charge left pending would consume the next test's queued outcome.
afterEach(() => app.runJobs());

describe('a fare', () => {
  it.each([
    { duration: '75:00', durationMs: 75 * MINUTE_MS, groupSize: 1, expectedCents: 7500 },
    {
      duration: '75:01',
      durationMs: 75 * MINUTE_MS + SECOND_MS,
      groupSize: 1,
      expectedCents: 9000,
    },
    { duration: '70:00', durationMs: 70 * MINUTE_MS, groupSize: 8, expectedCents: 12750 },
    { duration: '15:00', durationMs: 15 * MINUTE_MS, groupSize: 2, expectedCents: 1650 },
  ])(
    'captures $expectedCents cents for $duration and a group of $groupSize',
    async ({ durationMs, groupSize, expectedCents }) => {
      const trip = await completeTrip(app, durationMs, groupSize);

      await app.runJobs();

      expect(await listCapturedAmounts(app, trip)).toEqual([expectedCents]);
    },
  );

  it("reports its success in the trip's next version", async () => {
    const trip = await completeTrip(app);
    const { version } = await trip.getTrip();

    await app.runJobs();

    expect(await trip.getTrip()).toMatchObject({ chargeStatus: 'succeeded', version: version + 1 });
  });

  it('is captured once by simultaneous workers', async () => {
    const trip = await completeTrip(app);

    await Promise.all([app.runJobs(), app.runJobs(), app.runJobs()]);

    expect(await listCapturedAmounts(app, trip)).toEqual([7500]);
  });

  it('blocks no request while it is pending', async () => {
    const trip = await completeTrip(app);

    expect((await requestNextTrip(app, trip)).status).toBe(201);
  });

  it('is not charged again when the card is updated', async () => {
    const trip = await completePaidTrip(app);

    await addCard(app, trip.user.token);
    await app.runJobs();

    expect(await listCapturedAmounts(app, trip)).toEqual([7500]);
  });
});

describe('a declined fare', () => {
  async function completeDeclinedTrip() {
    const trip = await completeTrip(app);
    await declinePendingCharge(app);
    return trip;
  }

  it("shows the processor's message on the trip", async () => {
    const trip = await completeDeclinedTrip();

    expect(await trip.getTrip()).toMatchObject({
      chargeStatus: 'failed',
      declineMessage: DECLINED_RESULT.declineMessage,
    });
  });

  it('blocks new requests', async () => {
    const trip = await completeDeclinedTrip();

    expect((await requestNextTrip(app, trip)).body.code).toBe('payment_blocked');
  });

  it('stops blocking when the card is updated', async () => {
    const trip = await completeDeclinedTrip();

    await addCard(app, trip.user.token);

    expect((await requestNextTrip(app, trip)).status).toBe(201);
  });

  it('is retried on the new card without a delay', async () => {
    const trip = await completeDeclinedTrip();

    const { body: user } = await addCard(app, trip.user.token);
    await app.runJobs();

    expect(await app.processor.store.listCaptures(trip.id)).toMatchObject([
      { amountCents: 7500, paymentMethodId: user.paymentMethodId },
    ]);
  });

  it('blocks again when the new card declines too', async () => {
    const { user } = await completeDeclinedTrip();

    await addCard(app, user.token);
    await declinePendingCharge(app);

    expect((await app.request('GET', '/me', { token: user.token })).body.isPaymentBlocked).toBe(
      true,
    );
  });

  it('is retried when the card was updated while it was pending', async () => {
    const trip = await completeTrip(app);
    await addCard(app, trip.user.token);

    await declinePendingCharge(app);
    await app.runJobs();

    expect(await listCapturedAmounts(app, trip)).toEqual([7500]);
  });
});

import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/clock.js';
import { setUpTripScenario } from './tripScenario.js';

const {
  app,
  advanceTime,
  createExplorer,
  createGuide,
  getInstantIn,
  insertFareCharge,
  requestTrip,
} = await setUpTripScenario();

describe('limits', () => {
  it.each([
    { lead: '59:59', leadMs: HOUR_MS - SECOND_MS, expectedStatus: 400 },
    { lead: '1 hour', leadMs: HOUR_MS, expectedStatus: 201 },
    { lead: '72 hours', leadMs: 72 * HOUR_MS, expectedStatus: 201 },
    { lead: '72:00:01', leadMs: 72 * HOUR_MS + SECOND_MS, expectedStatus: 400 },
  ])('returns $expectedStatus for a start in $lead', async ({ leadMs, expectedStatus }) => {
    const response = await (
      await createExplorer()
    ).postTrip({ scheduledFor: getInstantIn(leadMs) });

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses three calendar days that are 73 hours in New York', async () => {
    app.clock.setTime('2027-11-05T09:00:00-04:00');

    const response = await (
      await createExplorer()
    ).postTrip({ scheduledFor: '2027-11-08T09:00:00-05:00' });

    expect(response.body.errors).toMatchObject([{ field: 'scheduledFor' }]);
  });

  it('accepts five of six simultaneous scheduled trips', async () => {
    const explorer = await createExplorer();

    const responses = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((hours) =>
        explorer.postTrip({ scheduledFor: getInstantIn(hours * HOUR_MS) }),
      ),
    );

    const refusals = responses.filter((response) => response.status !== 201);
    expect(refusals).toMatchObject([{ body: { code: 'scheduled_trip_limit' } }]);
  });

  it('allows scheduling during an active trip', async () => {
    const explorer = await createExplorer();
    await explorer.requestTrip();

    const response = await explorer.postTrip({ scheduledFor: getInstantIn(HOUR_MS) });

    expect(response.body.status).toBe('scheduled');
  });
});

describe('start of matching', () => {
  it('stays scheduled, without an offer, until 30 minutes before the start', async () => {
    await createGuide();
    const trip = await requestTrip({ scheduledFor: getInstantIn(2 * HOUR_MS) });

    await advanceTime(90 * MINUTE_MS - SECOND_MS);

    expect(await trip.getState()).toMatchObject({
      status: 'scheduled',
      matchingStartsAt: getInstantIn(SECOND_MS),
    });
    expect(await trip.findOfferedGuideId()).toBeUndefined();
  });

  it('starts the ten minutes and the first offer 30 minutes before the start', async () => {
    await createGuide();
    const trip = await requestTrip({ scheduledFor: getInstantIn(2 * HOUR_MS) });

    await advanceTime(90 * MINUTE_MS);

    expect(await trip.getState()).toMatchObject({
      status: 'matching',
      matchingExpiresAt: getInstantIn(10 * MINUTE_MS),
      offerIndex: 1,
    });
  });

  it("cancels a blocked user's trip without a fee", async () => {
    const explorer = await createExplorer();
    const trip = await explorer.requestTrip({ scheduledFor: getInstantIn(HOUR_MS) });
    await insertFareCharge(explorer.id, 'failed');

    await advanceTime(30 * MINUTE_MS);

    expect(await trip.getState()).toMatchObject({
      status: 'cancelled',
      cancelReason: 'payment_blocked',
      cancelFeeCents: 0,
    });
  });

  it('starts one of several trips that fall due together', async () => {
    const explorer = await createExplorer();
    const trips = await Promise.all(
      [1, 2, 3].map(() => explorer.requestTrip({ scheduledFor: getInstantIn(HOUR_MS) })),
    );

    await advanceTime(30 * MINUTE_MS);

    const states = await Promise.all(trips.map((trip) => trip.getState()));
    expect(states.map((state) => state.status).sort()).toEqual([
      'matching',
      'scheduled',
      'scheduled',
    ]);
  });
});

describe('falling due during another trip', () => {
  async function createOverlappingTrips() {
    await createGuide();
    const explorer = await createExplorer();
    const scheduledTrip = await explorer.requestTrip({ scheduledFor: getInstantIn(HOUR_MS) });
    const activeTrip = await explorer.requestTrip();
    await activeTrip.advanceTo('in_progress');
    await advanceTime(45 * MINUTE_MS);
    return { scheduledTrip, activeTrip };
  }

  it('waits while the other trip is active', async () => {
    const { scheduledTrip } = await createOverlappingTrips();

    expect((await scheduledTrip.getState()).status).toBe('scheduled');
  });

  it('starts matching within a second of its end', async () => {
    const { scheduledTrip, activeTrip } = await createOverlappingTrips();

    await activeTrip.end();
    await advanceTime(SECOND_MS);

    expect((await scheduledTrip.getState()).status).toBe('matching');
  });

  it('is cancelled without a fee when its start time passes first', async () => {
    const { scheduledTrip } = await createOverlappingTrips();

    await advanceTime(15 * MINUTE_MS);

    expect(await scheduledTrip.getState()).toMatchObject({
      status: 'cancelled',
      cancelReason: 'start_time_passed',
      cancelFeeCents: 0,
    });
  });
});

import { describe, expect, it } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../../src/clock.js';
import { getPositionNorthOfTrailhead } from '../support/guideFixture.js';
import { setUpTripScenario } from '../trips/tripScenario.js';

const { app, advanceTime, createGuide, createTripInStatus, getInstantIn, requestTrip } =
  await setUpTripScenario();

async function requestTripNearTwoGuides() {
  await createGuide({ id: 'first', distanceMi: 1 });
  await createGuide({ id: 'second', distanceMi: 2 });
  return requestTrip();
}

describe('sequential offers', () => {
  it('makes the first offer as the trip is created', async () => {
    const trip = await requestTripNearTwoGuides();

    expect(await trip.getState()).toMatchObject({
      status: 'matching',
      offerIndex: 1,
      eligibleGuideCount: 2,
      offerExpiresAt: getInstantIn(60 * SECOND_MS),
      matchingStartsAt: getInstantIn(0),
      matchingExpiresAt: getInstantIn(10 * MINUTE_MS),
    });
  });

  it('keeps an offer for 59 seconds', async () => {
    const trip = await requestTripNearTwoGuides();

    await advanceTime(59 * SECOND_MS);

    expect(await trip.findOfferedGuideId()).toBe('first');
  });

  it('asks the next guide at 60 seconds', async () => {
    const trip = await requestTripNearTwoGuides();

    await advanceTime(60 * SECOND_MS);

    expect(await trip.findOfferedGuideId()).toBe('second');
  });

  it('makes the next offer, in a new version, as soon as one is declined', async () => {
    const trip = await requestTripNearTwoGuides();
    const { version } = await trip.getState();

    await trip.declineOffer();

    expect(await trip.getState()).toMatchObject({
      offerIndex: 2,
      eligibleGuideCount: 2,
      version: version + 1,
    });
  });

  it('does not ask a guide again after their offer expired', async () => {
    const trip = await createTripInStatus('matching');

    await advanceTime(MINUTE_MS);
    await advanceTime(MINUTE_MS);

    expect(await trip.getState()).toMatchObject({ status: 'matching', offerIndex: null });
  });
});

describe('guides who become free', () => {
  it("skips a guide who holds another trip's offer", async () => {
    await requestTripNearTwoGuides();

    const trip = await requestTrip({ requestedGuideId: 'first' });

    expect(await trip.findOfferedGuideId()).toBe('second');
  });

  it.each(['declineOffer', 'cancel'] as const)(
    'reconsiders a skipped guide after %s',
    async (action) => {
      const earlierTrip = await createTripInStatus('matching');
      const trip = await requestTrip();

      await earlierTrip[action]();
      await advanceTime(0);

      expect(await trip.findOfferedGuideId()).toBe('maya');
    },
  );

  it('asks a guide who finishes another trip', async () => {
    const earlierTrip = await createTripInStatus('in_progress');
    const trip = await requestTrip();

    await earlierTrip.end();
    await advanceTime(0);

    expect(await trip.findOfferedGuideId()).toBe('maya');
  });

  it('asks a guide who becomes available in the ninth minute', async () => {
    await createGuide({ id: 'maya', isAvailable: false });
    const trip = await requestTrip();
    await advanceTime(9 * MINUTE_MS);

    await createGuide({ id: 'maya', isAvailable: true });
    await advanceTime(0);

    expect(await trip.findOfferedGuideId()).toBe('maya');
  });

  it('asks a guide who drives into the radius within 5 seconds', async () => {
    await createGuide({ id: 'maya', distanceMi: 26 });
    const trip = await requestTrip();

    await app.requestAsPartner('POST', '/partner/locations', {
      points: [
        { guideId: 'maya', ...getPositionNorthOfTrailhead(24), speedMps: 20, at: getInstantIn(0) },
      ],
    });
    await advanceTime(5 * SECOND_MS);

    expect(await trip.findOfferedGuideId()).toBe('maya');
  });

  it('stops counting a skipped guide who accepts the other trip', async () => {
    const earlierTrip = await createTripInStatus('matching');
    const trip = await requestTrip();
    expect((await trip.getState()).eligibleGuideCount).toBe(1);

    await earlierTrip.advanceTo('accepted');
    await advanceTime(5 * SECOND_MS);

    expect((await trip.getState()).eligibleGuideCount).toBe(0);
  });

  it('offers a free guide the trip that has waited longest', async () => {
    const olderTrip = await requestTrip();
    await advanceTime(SECOND_MS);
    await requestTrip();

    await createGuide({ id: 'maya' });
    await advanceTime(0);

    expect(await olderTrip.findOfferedGuideId()).toBe('maya');
  });
});

describe('matching timeout', () => {
  it('reports at once that there are no candidates', async () => {
    const trip = await requestTrip();

    expect(await trip.getState()).toMatchObject({
      status: 'matching',
      eligibleGuideCount: 0,
      offerIndex: null,
    });
  });

  it('is still matching, in the same version, at 9:59', async () => {
    const trip = await requestTrip();
    const { version } = await trip.getState();

    await advanceTime(10 * MINUTE_MS - SECOND_MS);

    expect(await trip.getState()).toMatchObject({ status: 'matching', version });
  });

  it('ends as no_match at 10:00', async () => {
    const trip = await requestTrip();

    await advanceTime(10 * MINUTE_MS - SECOND_MS);
    await advanceTime(SECOND_MS);

    expect((await trip.getState()).status).toBe('no_match');
  });

  it('ends an offer made at 9:30 at 10:00', async () => {
    const trip = await requestTrip();
    await createGuide();

    await advanceTime(9.5 * MINUTE_MS);

    expect((await trip.getOffer()).expiresAt).toBe(getInstantIn(30 * SECOND_MS));
  });
});

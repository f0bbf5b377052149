import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../../src/clock.js';
import type { GuideOverrides } from '../support/guideFixture.js';
import { setUpTripScenario, type TripClient } from '../trips/tripScenario.js';

const {
  app,
  advanceTime,
  createGuide,
  createTripInStatus,
  getInstantIn,
  requestTrip,
  respondToOffer,
} = await setUpTripScenario();

async function expectAcceptanceRefused(trip: TripClient, offerId: string) {
  const response = await respondToOffer(offerId, 'accept');

  expect(response.status).toBe(409);
  expect((await trip.getState()).guideId).toBeNull();
}

describe('POST /partner/offers/:id/accept', () => {
  it('assigns the guide at their current rate', async () => {
    const trip = await createTripInStatus('matching');
    await advanceTime(59 * SECOND_MS);

    await respondToOffer((await trip.getOffer()).id, 'accept');

    expect(await trip.getState()).toMatchObject({
      status: 'accepted',
      guide: { id: 'maya' },
      hourlyRateCents: 6000,
      acceptedAt: getInstantIn(0),
      offerExpiresAt: null,
    });
  });

  it('returns 409 at 61 seconds, before the worker has expired the offer', async () => {
    const trip = await createTripInStatus('matching');
    const offer = await trip.getOffer();

    app.clock.advance(61 * SECOND_MS);

    await expectAcceptanceRefused(trip, offer.id);
  });

  it('returns 409 at 10:01 for an offer made at 9:30', async () => {
    const trip = await requestTrip();
    await createGuide();
    await advanceTime(9.5 * MINUTE_MS);
    const offer = await trip.getOffer();

    app.clock.advance(31 * SECOND_MS);

    await expectAcceptanceRefused(trip, offer.id);
  });

  it.each(['cancel', 'declineOffer'] as const)('returns 409 after %s', async (action) => {
    const trip = await createTripInStatus('matching');
    const offer = await trip.getOffer();

    await trip[action]();

    await expectAcceptanceRefused(trip, offer.id);
  });

  it.each<GuideOverrides>([
    { backgroundCheck: 'failed' },
    { isAvailable: false },
    { activities: ['camping'] },
    { tier: 2, baseRateCents: 8001 },
  ])('returns 409 and asks the next guide after a change to %j', async (change) => {
    await createGuide({ id: 'next', distanceMi: 5 });
    const trip = await createTripInStatus('matching', {
      acceptHigherTier: true,
      maxRateCents: 8000,
    });
    const offer = await trip.getOffer();

    await createGuide({ id: 'maya', ...change });

    await expectAcceptanceRefused(trip, offer.id);
    expect(await trip.findOfferedGuideId()).toBe('next');
  });

  it('lets one of two simultaneous responses succeed', async () => {
    const offer = await (await createTripInStatus('matching')).getOffer();

    const responses = await Promise.all([
      respondToOffer(offer.id, 'accept'),
      respondToOffer(offer.id, 'decline'),
    ]);

    expect(responses.filter((response) => response.status === 409)).toHaveLength(1);
  });

  it('returns 404 for an unknown offer', async () => {
    expect((await respondToOffer(randomUUID(), 'accept')).status).toBe(404);
  });
});

describe('POST /partner/offers/:id/decline', () => {
  it("leaves the next guide's offer pending when it is repeated", async () => {
    await createGuide({ id: 'next', distanceMi: 5 });
    const trip = await createTripInStatus('matching');
    const offer = await trip.getOffer();
    await respondToOffer(offer.id, 'decline');

    const response = await respondToOffer(offer.id, 'decline');

    expect(response.status).toBe(409);
    expect(await trip.findOfferedGuideId()).toBe('next');
  });
});

describe('GET /partner/offers', () => {
  async function createTwoOffers() {
    await createGuide({ id: 'other', distanceMi: 5 });
    return [await createTripInStatus('matching'), await requestTrip()] as const;
  }

  it('filters by guideId', async () => {
    const [, trip] = await createTwoOffers();

    const response = await app.requestAsPartner('GET', '/partner/offers?guideId=other');

    expect(response.body.items).toMatchObject([{ tripId: trip.id, guideId: 'other' }]);
  });

  it('pages through the pending offers', async () => {
    await createTwoOffers();

    const { body: firstPage } = await app.requestAsPartner('GET', '/partner/offers?limit=1');
    const { body: lastPage } = await app.requestAsPartner(
      'GET',
      `/partner/offers?cursor=${firstPage.nextCursor}`,
    );

    const guideIds = [...firstPage.items, ...lastPage.items].map((offer) => offer.guideId);
    expect(guideIds.sort()).toEqual(['maya', 'other']);
  });
});

describe('POST /partner/trips/:id/decline', () => {
  it.each(['accepted', 'guide_en_route', 'arrived'] as const)(
    'returns a trip that is %s to matching for ten more minutes',
    async (status) => {
      const trip = await createTripInStatus(status);
      await advanceTime(20 * MINUTE_MS);

      await trip.withdrawGuide();

      expect(await trip.getState()).toMatchObject({
        status: 'matching',
        matchingExpiresAt: getInstantIn(10 * MINUTE_MS),
        guide: null,
        guideLocation: null,
        hourlyRateCents: null,
      });
    },
  );

  it('excludes the guide who withdrew, even as the chosen guide', async () => {
    await createGuide({ id: 'next', distanceMi: 5 });
    const trip = await createTripInStatus('accepted', { requestedGuideId: 'maya' });

    await trip.withdrawGuide();

    expect(await trip.findOfferedGuideId()).toBe('next');
    expect(await trip.getState()).toMatchObject({ offerIndex: 1, eligibleGuideCount: 1 });
  });

  it('returns 409 once the trip is in progress', async () => {
    const trip = await createTripInStatus('in_progress');

    expect((await trip.withdrawGuide()).status).toBe(409);
  });

  it('does not withdraw the successor of the guide in guideId', async () => {
    await createGuide({ id: 'next', distanceMi: 5 });
    const trip = await createTripInStatus('accepted');
    await trip.withdrawGuide();
    await trip.advanceTo('accepted');

    const response = await app.requestAsPartner(
      'POST',
      `/partner/trips/${trip.id}/decline?guideId=maya`,
    );

    expect(response.body.code).toBe('guide_not_assigned');
    expect((await trip.getState()).guideId).toBe('next');
  });
});

import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../src/clock.js';
import type { GuideOverrides } from '../support/guideFixture.js';
import { setUpTripScenario, type TripClient } from '../trips/tripScenario.js';

const { app, advanceTime, createExplorer, createGuide, createTripInStatus, requestTrip } =
  await setUpTripScenario();

/** Declines each offer and returns the guides in the order in which they were asked. */
async function declineAllOffers(trip: TripClient) {
  const guideIds = [];
  while (await trip.findOfferedGuideId()) {
    guideIds.push(await trip.findOfferedGuideId());
    await trip.declineOffer();
  }
  return guideIds;
}

describe('order', () => {
  it('asks the referral guide, then the chosen guide, then the others', async () => {
    await createGuide({ id: 'nearest', distanceMi: 1 });
    await createGuide({ id: 'chosen', distanceMi: 10 });
    await createGuide({ id: 'referral', distanceMi: 20, referralCode: 'MAYA24' });

    const trip = await requestTrip({ referralCode: 'MAYA24', requestedGuideId: 'chosen' });

    expect(await declineAllOffers(trip)).toEqual(['referral', 'chosen', 'nearest']);
  });

  it('orders the others by distance, then rating, then ID', async () => {
    await createGuide({ id: 'a', distanceMi: 3, rating: 5, ratingCount: 9 });
    await createGuide({ id: 'c', distanceMi: 2, rating: 4, ratingCount: 9 });
    await createGuide({ id: 'b', distanceMi: 2, rating: 4, ratingCount: 9 });
    await createGuide({ id: 'd', distanceMi: -2, rating: 4.5, ratingCount: 9 });

    expect(await declineAllOffers(await requestTrip())).toEqual(['d', 'b', 'c', 'a']);
  });

  it('asks a guide who is both the referral and the chosen guide once', async () => {
    await createGuide({ id: 'maya', referralCode: 'MAYA24' });

    const trip = await requestTrip({ referralCode: 'MAYA24', requestedGuideId: 'maya' });

    expect(await declineAllOffers(trip)).toEqual(['maya']);
  });

  it('ignores case and surrounding spaces in a referral code', async () => {
    await createGuide({ id: 'nearest', distanceMi: 1 });
    await createGuide({ id: 'referral', distanceMi: 20, referralCode: 'Maya24' });

    const trip = await requestTrip({ referralCode: '  mAYa24 ' });

    expect(await trip.findOfferedGuideId()).toBe('referral');
  });
});

describe('radius', () => {
  it('asks other guides within 25 miles only', async () => {
    await createGuide({ id: 'inside', distanceMi: 24.9 });
    await createGuide({ id: 'outside', distanceMi: 25.1 });

    expect(await declineAllOffers(await requestTrip())).toEqual(['inside']);
  });

  it.each([
    { fields: { referralCode: 'MAYA24' }, distanceMi: 49.9, expectedGuideId: 'maya' },
    { fields: { referralCode: 'MAYA24' }, distanceMi: 50.1, expectedGuideId: undefined },
    { fields: { requestedGuideId: 'maya' }, distanceMi: 49.9, expectedGuideId: 'maya' },
    { fields: { requestedGuideId: 'maya' }, distanceMi: 50.1, expectedGuideId: undefined },
  ])(
    'asks $expectedGuideId for $fields at $distanceMi miles',
    async ({ fields, distanceMi, expectedGuideId }) => {
      await createGuide({ id: 'maya', referralCode: 'MAYA24', distanceMi });

      const trip = await requestTrip(fields);

      expect(await trip.findOfferedGuideId()).toBe(expectedGuideId);
    },
  );
});

describe('eligibility', () => {
  it.each<GuideOverrides>([
    { backgroundCheck: 'pending' },
    { backgroundCheck: 'failed' },
    { isAvailable: false },
    { activities: ['camping'] },
    { tier: 2 },
    { lat: null, lon: null },
  ])('does not ask a guide with %j, even as the referral and chosen guide', async (overrides) => {
    await createGuide({ id: 'maya', referralCode: 'MAYA24', ...overrides });
    await createGuide({ id: 'eligible', distanceMi: 5 });

    const trip = await requestTrip({ referralCode: 'MAYA24', requestedGuideId: 'maya' });

    expect(await declineAllOffers(trip)).toEqual(['eligible']);
  });

  it('does not ask a guide who is on a trip', async () => {
    await createTripInStatus('in_progress');

    const trip = await requestTrip();

    expect(await trip.findOfferedGuideId()).toBeUndefined();
  });
});

describe('tier and rate', () => {
  it('sends no offer and ends as no_match when only higher-tier guides are near', async () => {
    await createGuide({ tier: 2 });
    const trip = await requestTrip();

    await advanceTime(10 * MINUTE_MS);

    expect((await trip.getState()).status).toBe('no_match');
    expect(await app.db.selectFrom('offers').selectAll().execute()).toEqual([]);
  });

  it("asks guides up to the explorer's tier", async () => {
    for (const tier of [1, 2, 3]) {
      await createGuide({ id: `tier-${tier}`, tier });
    }
    const explorer = await createExplorer({ tier: 2 });

    expect(await declineAllOffers(await explorer.requestTrip())).toEqual(['tier-1', 'tier-2']);
  });

  it('asks higher-tier guides whose rate is at most maxRateCents', async () => {
    await createGuide({ id: 'at-limit', tier: 3, baseRateCents: 8000 });
    await createGuide({ id: 'above-limit', tier: 2, baseRateCents: 8001 });

    const trip = await requestTrip({ acceptHigherTier: true, maxRateCents: 8000 });

    expect(await declineAllOffers(trip)).toEqual(['at-limit']);
  });

  it("does not apply maxRateCents to guides of the explorer's tier", async () => {
    await createGuide({ id: 'maya', tier: 1, baseRateCents: 9000 });

    const trip = await requestTrip({ acceptHigherTier: true, maxRateCents: 8000 });

    expect(await trip.findOfferedGuideId()).toBe('maya');
  });

  it('ignores maxRateCents while acceptHigherTier is false', async () => {
    await createGuide({ tier: 2, baseRateCents: 6000 });

    const trip = await requestTrip({ acceptHigherTier: false, maxRateCents: 8000 });

    expect(await trip.findOfferedGuideId()).toBeUndefined();
  });
});

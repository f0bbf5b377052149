import { describe, expect, it } from 'vitest';

import type { GuideOverrides } from '../support/guideFixture.js';
import { setUpTripScenario } from './tripScenario.js';

const { createExplorer, createGuide, createTripInStatus } = await setUpTripScenario();

async function getEstimate(fields?: object) {
  const explorer = await createExplorer({ paymentMethodId: null });
  return (await explorer.postEstimate(fields)).body;
}

describe('fare range', () => {
  it("spans the eligible guides' rates for two hours by default", async () => {
    await createGuide({ baseRateCents: 4500 });
    await createGuide({ baseRateCents: 8000 });
    await createGuide({ baseRateCents: 2000, isAvailable: false });
    await createGuide({ baseRateCents: 12_000, tier: 2 });

    expect(await getEstimate({ groupSize: 2 })).toMatchObject({
      durationMinutes: 120,
      eligibleGuideCount: 2,
      minFareCents: 9900,
      maxFareCents: 17_600,
    });
  });

  it('uses durationMinutes', async () => {
    await createGuide();

    expect(await getEstimate({ durationMinutes: 180 })).toMatchObject({ minFareCents: 18_000 });
  });

  it('is null without an eligible guide', async () => {
    expect(await getEstimate()).toMatchObject({
      eligibleGuideCount: 0,
      minFareCents: null,
      maxFareCents: null,
    });
  });
});

describe('higher-tier guides', () => {
  it('counts those whom the toggle would add, with their lowest rate', async () => {
    await createGuide({ tier: 2, baseRateCents: 8000 });
    await createGuide({ tier: 3, baseRateCents: 12_000 });
    await createGuide({ tier: 2, baseRateCents: 7000, activities: ['camping'] });

    expect(await getEstimate()).toMatchObject({
      higherTierGuideCount: 2,
      higherTierMinRateCents: 8000,
    });
  });

  it('counts those above maxRateCents while the toggle is on', async () => {
    await createGuide({ tier: 2, baseRateCents: 8000 });
    await createGuide({ tier: 3, baseRateCents: 12_000 });

    expect(await getEstimate({ acceptHigherTier: true, maxRateCents: 8000 })).toMatchObject({
      eligibleGuideCount: 1,
      higherTierGuideCount: 1,
      higherTierMinRateCents: 12_000,
    });
  });
});

describe('referral guide and chosen guide', () => {
  it('counts an eligible referral guide 40 miles away', async () => {
    await createGuide({ id: 'maya', referralCode: 'MAYA24', distanceMi: 40 });

    expect(await getEstimate({ referralCode: 'maya24' })).toMatchObject({
      eligibleGuideCount: 1,
      referralGuide: {
        guide: { id: 'maya', distanceMi: 40 },
        isEligible: true,
        ineligibilityReason: null,
      },
    });
  });

  it('has no referral guide for an unknown code', async () => {
    expect((await getEstimate({ referralCode: 'UNKNOWN' })).referralGuide).toBeNull();
  });

  it.each<[string, GuideOverrides, object?]>([
    ['unavailable', { isAvailable: false }],
    ['unavailable', { backgroundCheck: 'failed' }],
    ['activity_not_offered', { activities: ['camping'] }],
    ['too_far', { distanceMi: 51 }],
    ['higher_tier', { tier: 2 }],
    ['rate_above_maximum', { tier: 2 }, { acceptHigherTier: true, maxRateCents: 5000 }],
  ])(
    'reports %s for a chosen guide with %j',
    async (ineligibilityReason, overrides, fields = {}) => {
      await createGuide({ id: 'maya', ...overrides });

      const { requestedGuide } = await getEstimate({ requestedGuideId: 'maya', ...fields });

      expect(requestedGuide).toMatchObject({ isEligible: false, ineligibilityReason });
    },
  );

  it('reports on_trip for a chosen guide who holds a trip', async () => {
    await createTripInStatus('accepted');

    const { requestedGuide } = await getEstimate({ requestedGuideId: 'maya' });

    expect(requestedGuide.ineligibilityReason).toBe('on_trip');
  });
});

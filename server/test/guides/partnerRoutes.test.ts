import { expect, it } from 'vitest';

import { createGuideInput, type GuideOverrides } from '../support/guideFixture.js';
import { setUpTripScenario } from '../trips/tripScenario.js';

const { app, createGuide } = await setUpTripScenario();

async function putGuide(overrides: GuideOverrides) {
  return (await app.requestAsPartner('PUT', '/partner/guides/maya', createGuideInput(overrides)))
    .body;
}

it('replaces the profile of an existing guide', async () => {
  await putGuide({ tier: 1 });

  await putGuide({ tier: 2, backgroundCheck: 'failed', referralCode: 'maya24' });

  const response = await app.requestAsPartner('GET', '/partner/guides/maya');
  expect(response.body).toMatchObject({
    tier: 2,
    backgroundCheck: 'failed',
    referralCode: 'MAYA24',
  });
});

it('uses rating and ratingCount only when it creates the guide', async () => {
  await putGuide({ rating: 4.9, ratingCount: 212 });

  expect(await putGuide({ rating: 5, ratingCount: 1 })).toMatchObject({
    rating: 4.9,
    ratingCount: 212,
  });
});

it('keeps the position when lat and lon are omitted', async () => {
  await putGuide({ lat: 37.5, lon: -105.5 });

  expect(await putGuide({ lat: undefined, lon: undefined })).toMatchObject({
    lat: 37.5,
    lon: -105.5,
  });
});

it("returns 409 for another guide's referral code in any letter case", async () => {
  await createGuide({ id: 'other', referralCode: 'MAYA24' });

  expect(await putGuide({ referralCode: 'maya24' })).toMatchObject({
    status: 409,
    code: 'referral_code_taken',
  });
});

it.each<[string, GuideOverrides]>([
  ['activities', { activities: ['skydiving'] }],
  ['baseRateCents', { baseRateCents: 0 }],
  ['photoUrl', { photoUrl: 'http://example.com/maya.jpg' }],
  ['photoUrl', { photoUrl: '//example.com/maya.jpg' }],
  ['photoUrl', { photoUrl: '/\\example.com/maya.jpg' }],
  ['referralCode', { referralCode: ' ' }],
  ['rating', { rating: 4.5, ratingCount: 0 }],
  ['lon', { lon: null }],
  ['lon', { lat: null, lon: undefined }],
])('names %s in the refusal of %j', async (field, overrides) => {
  expect(await putGuide(overrides)).toMatchObject({ status: 400, errors: [{ field }] });
});

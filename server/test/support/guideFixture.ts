import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import type { GuideInput } from '../../src/modules/guides/schemas.js';
import { METERS_PER_DEGREE, METERS_PER_MILE } from '../../src/modules/routing/distance.js';
import type { TestApp } from './testApp.js';

/** The position of the place in `createTripFixture`. */
export const TRAILHEAD = { lat: 37.6215, lon: -105.5595 };

/** `distanceMi` puts the guide that far north of `TRAILHEAD`. */
export type GuideOverrides = Partial<GuideInput> & { id?: string; distanceMi?: number };

export function getPositionNorthOfTrailhead(distanceMi: number) {
  return { ...TRAILHEAD, lat: TRAILHEAD.lat + (distanceMi * METERS_PER_MILE) / METERS_PER_DEGREE };
}

/** Describes an eligible tier 1 hiking guide at $60 an hour. */
export function createGuideInput({
  id = randomUUID(),
  distanceMi = 1,
  ...overrides
}: GuideOverrides = {}) {
  return {
    id,
    name: 'Maya R.',
    bio: 'Knows every creek crossing in the valley.',
    photoUrl: 'https://example.com/maya.jpg',
    tier: 1,
    activities: ['hiking'],
    backgroundCheck: 'passed' as const,
    referralCode: `CODE-${id}`,
    baseRateCents: 6000,
    isAvailable: true,
    ...getPositionNorthOfTrailhead(distanceMi),
    ...overrides,
  };
}

/** Creates a guide through the partner API, or replaces the one with `overrides.id`. */
export async function createGuideFixture(
  app: Pick<TestApp, 'requestAsPartner'>,
  overrides: GuideOverrides = {},
) {
  const { id, ...input } = createGuideInput(overrides);
  const response = await app.requestAsPartner('PUT', `/partner/guides/${id}`, input);
  assert.equal(response.status, 200, response.body.detail);
  return response.body;
}

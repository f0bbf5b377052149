import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import type { Offer } from '../../src/modules/matching/schemas.js';
import type { Trip } from '../../src/modules/trips/schemas.js';
import { createGuideFixture, type GuideOverrides, TRAILHEAD } from './guideFixture.js';
import { createPlaceFixture } from './placeFixtures.js';
import type { TestApp } from './testApp.js';
import { createUserFixture, type UserFixture } from './userFixture.js';

const STATUS_SEQUENCE = [
  'matching',
  'accepted',
  'guide_en_route',
  'arrived',
  'in_progress',
  'completed',
] as const;

export type ReachableStatus = (typeof STATUS_SEQUENCE)[number];

interface TripFixtureOptions {
  status?: ReachableStatus;
  user?: UserFixture;
  guide?: GuideOverrides;
  /** Fields of POST /trips. */
  request?: object;
}

export async function findPendingOffer(app: TestApp, tripId: string): Promise<Offer | undefined> {
  const response = await app.requestAsPartner('GET', `/partner/offers?tripId=${tripId}`);
  return response.body.items[0];
}

/** Acts as the guide to move a trip from its current status through each step to `status`. */
export async function advanceTripFixture(app: TestApp, tripId: string, status: ReachableStatus) {
  const { body: trip } = await app.requestAsPartner('GET', `/partner/trips/${tripId}`);
  const steps = STATUS_SEQUENCE.slice(
    STATUS_SEQUENCE.indexOf(trip.status) + 1,
    STATUS_SEQUENCE.indexOf(status) + 1,
  );
  for (const step of steps) {
    const path =
      step === 'accepted'
        ? `/partner/offers/${(await findPendingOffer(app, tripId))?.id}/accept`
        : `/partner/trips/${tripId}/status`;
    const response = await app.requestAsPartner('POST', path, { status: step });
    assert.equal(response.status, 200, response.body.detail);
  }
}

/** Creates a user, a place and a guide, and takes their trip through the API to `status`. */
export async function createTripFixture(app: TestApp, options: TripFixtureOptions = {}) {
  const user = options.user ?? (await createUserFixture(app));
  const place = await createPlaceFixture(app.db, TRAILHEAD);
  const guide = await createGuideFixture(app, options.guide);
  const response = await app.request('POST', '/trips', {
    token: user.token,
    body: {
      clientId: randomUUID(),
      placeId: String(place.id),
      activity: 'hiking',
      groupSize: 1,
      requestedGuideId: guide.id,
      ...options.request,
    },
  });
  assert.equal(response.status, 201, response.body.detail);
  const id: string = response.body.id;

  const advanceTo = (status: ReachableStatus) => advanceTripFixture(app, id, status);
  if (options.status) {
    await advanceTo(options.status);
  }
  const getTrip = async (): Promise<Trip> =>
    (await app.request('GET', `/trips/${id}`, { token: user.token })).body;
  return { id, user, place, guide, advanceTo, getTrip };
}

export type TripFixture = Awaited<ReturnType<typeof createTripFixture>>;

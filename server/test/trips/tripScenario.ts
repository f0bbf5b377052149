import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { beforeEach } from 'vitest';

import { addMilliseconds } from '../../src/clock.js';
import { runJobsOnce } from '../../src/jobs.js';
import { insertCharge } from '../../src/modules/payments/charges.js';
import { tripJobs } from '../../src/modules/trips/jobs.js';
import type { Trip } from '../../src/modules/trips/schemas.js';
import type { UserRow } from '../../src/modules/users/tables.js';
import { createGuideFixture, type GuideOverrides, TRAILHEAD } from '../support/guideFixture.js';
import { createPlaceFixture } from '../support/placeFixtures.js';
import { setUpTestApp } from '../support/testApp.js';
import {
  advanceTripFixture,
  findPendingOffer,
  type ReachableStatus,
} from '../support/tripFixture.js';
import { createUserFixture } from '../support/userFixture.js';

/** Starts a test app with one place. Each test begins without users, guides or trips. */
export async function setUpTripScenario() {
  const app = await setUpTestApp();
  const place = await createPlaceFixture(app.db, {
    ...TRAILHEAD,
    activities: ['hiking', 'camping'],
  });
  const defaultForm = { placeId: String(place.id), activity: 'hiking', groupSize: 1 };
  const startTime = app.clock.now();

  async function resetScenario() {
    app.clock.setTime(startTime);
    for (const table of ['charges', 'users', 'guides'] as const) {
      await app.db.deleteFrom(table).execute();
    }
  }
  beforeEach(resetScenario);

  const respondToOffer = (offerId: string, action: 'accept' | 'decline') =>
    app.requestAsPartner('POST', `/partner/offers/${offerId}/${action}`);

  function createTripClient(id: string, token: string) {
    async function getOffer() {
      const offer = await findPendingOffer(app, id);
      assert(offer, `trip ${id} has no pending offer`);
      return offer;
    }
    return {
      id,
      token,
      getOffer,
      getState: async (): Promise<Trip> =>
        (await app.request('GET', `/trips/${id}`, { token })).body,
      findOfferedGuideId: async () => (await findPendingOffer(app, id))?.guideId,
      declineOffer: async () => respondToOffer((await getOffer()).id, 'decline'),
      advanceTo: (status: ReachableStatus) => advanceTripFixture(app, id, status),
      reportStatus: (status: string) =>
        app.requestAsPartner('POST', `/partner/trips/${id}/status`, { status }),
      withdrawGuide: () => app.requestAsPartner('POST', `/partner/trips/${id}/decline`),
      cancel: (expectedFeeCents = 0) =>
        app.request('POST', `/trips/${id}/cancel`, { token, body: { expectedFeeCents } }),
      end: () => app.request('POST', `/trips/${id}/end`, { token }),
      listCharges: () =>
        app.db
          .selectFrom('charges')
          .select(['kind', 'amountCents'])
          .where('tripId', '=', id)
          .execute(),
    };
  }

  async function createExplorer(overrides: Partial<UserRow> = {}) {
    const { id, token } = await createUserFixture(app, overrides);
    const request = (method: string, path: string, body?: unknown) =>
      app.request(method, path, { token, body });
    const postTrip = (fields: object = {}) =>
      request('POST', '/trips', { clientId: randomUUID(), ...defaultForm, ...fields });
    async function requestTrip(fields: object = {}) {
      const response = await postTrip(fields);
      assert.equal(response.status, 201, response.body.detail);
      return createTripClient(response.body.id, token);
    }
    const postEstimate = (fields: object = {}) =>
      request('POST', '/trips/estimate', { ...defaultForm, ...fields });
    return { id, token, request, postTrip, requestTrip, postEstimate };
  }

  const createGuide = (overrides?: GuideOverrides) => createGuideFixture(app, overrides);

  /** Requests a trip as a new explorer. */
  const requestTrip = async (fields?: object) => (await createExplorer()).requestTrip(fields);

  /** Creates a guide at $60 an hour and takes a new explorer's trip to `status`. */
  async function createTripInStatus(status: ReachableStatus, fields?: object) {
    await createGuide({ id: 'maya' });
    const trip = await requestTrip(fields);
    await trip.advanceTo(status);
    return trip;
  }

  async function insertFareCharge(userId: string, status: 'pending' | 'failed') {
    const tripId = randomUUID();
    await insertCharge(
      app.db,
      { userId, tripId, kind: 'fare', amountCents: 1500 },
      app.clock.now(),
    );
    await app.db.updateTable('charges').set({ status }).where('tripId', '=', tripId).execute();
  }

  /** Moves the clock and processes the trip deadlines that are then due. */
  async function advanceTime(durationMs: number) {
    app.clock.advance(durationMs);
    await runJobsOnce(app.dependencies, tripJobs);
  }

  const getInstantIn = (durationMs: number) =>
    addMilliseconds(app.clock.now(), durationMs).toISOString();

  return {
    app,
    defaultForm,
    advanceTime,
    createExplorer,
    createGuide,
    createTripInStatus,
    getInstantIn,
    insertFareCharge,
    requestTrip,
    resetScenario,
    respondToOffer,
  };
}

type TripScenario = Awaited<ReturnType<typeof setUpTripScenario>>;
export type TripClient = Awaited<ReturnType<TripScenario['requestTrip']>>;

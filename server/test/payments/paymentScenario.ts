import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '../../src/clock.js';
import type { TestApp } from '../support/testApp.js';
import { createTripFixture, type TripFixture } from '../support/tripFixture.js';

/** Completes a trip at $60 an hour and leaves its fare pending. */
export async function completeTrip(app: TestApp, durationMs = 70 * MINUTE_MS, groupSize = 1) {
  const trip = await createTripFixture(app, { status: 'in_progress', request: { groupSize } });
  app.clock.advance(durationMs);
  await trip.advanceTo('completed');
  return trip;
}

export async function completePaidTrip(app: TestApp) {
  const trip = await completeTrip(app);
  await app.runJobs();
  return trip;
}

export async function declinePendingCharge(app: TestApp) {
  await app.processor.store.enqueueChargeOutcome('decline');
  await app.runJobs();
}

export function postTip(
  app: TestApp,
  trip: TripFixture,
  amountCents = 1500,
  clientId = randomUUID(),
) {
  return app.request('POST', `/trips/${trip.id}/tip`, {
    token: trip.user.token,
    body: { clientId, amountCents },
  });
}

export function requestNextTrip(app: TestApp, { user, place }: TripFixture) {
  const body = {
    clientId: randomUUID(),
    placeId: String(place.id),
    activity: 'hiking',
    groupSize: 1,
  };
  return app.request('POST', '/trips', { token: user.token, body });
}

export async function listCapturedAmounts(app: TestApp, trip: TripFixture) {
  const captures = await app.processor.store.listCaptures(trip.id);
  return captures.map((capture) => capture.amountCents);
}

import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { FakePushGateway } from '../../dev/fakePushGateway.js';
import { MINUTE_MS } from '../../src/clock.js';
import type { TripNotification } from '../../src/modules/notifications/schemas.js';
import { setUpTestApp } from '../support/testApp.js';
import { openExplorerSocket } from '../support/testSocket.js';
import { createTripFixture } from '../support/tripFixture.js';

const pushGateway = new FakePushGateway();
const app = await setUpTestApp({ pushGateway });
await app.startInstance([]);

async function createNotifiedTrip() {
  const trip = await createTripFixture(app);
  const socket = await openExplorerSocket(app, trip.user);
  return {
    ...trip,
    socket,
    readNotification: async (title: string): Promise<TripNotification> =>
      (await socket.readMatchingFrame((frame) => frame.notification?.title === title)).notification,
    sendGuideMessage: (body: string) =>
      app.requestAsPartner('POST', `/partner/trips/${trip.id}/messages`, {
        clientId: randomUUID(),
        body,
      }),
  };
}

/** Collects a user's pushes, through the development route, until one has `lastTitle`. */
async function collectPushes(userId: string, lastTitle: string) {
  const pushes: TripNotification[] = [];
  await vi.waitUntil(async () => {
    const response = await pushGateway.router.request(`/dev/push/${userId}/drain`, {
      method: 'POST',
    });
    pushes.push(...JSON.parse(await response.text()).items);
    return pushes.some(({ title }) => title === lastTitle);
  }, 20_000);
  return pushes;
}

describe('the push gateway', () => {
  it('receives each step of a trip once, although two instances listen', async () => {
    const trip = await createNotifiedTrip();

    await trip.advanceTo('completed');

    const pushes = await collectPushes(trip.user.id, 'Your trip has ended');
    expect(pushes.map(({ title }) => title).sort()).toEqual([
      'Maya has arrived',
      'You have a guide',
      'Your trip has ended',
      'Your trip has started',
    ]);
  });

  it('receives the same notification as the socket', async () => {
    const trip = await createNotifiedTrip();

    await trip.advanceTo('accepted');

    const notification = await trip.readNotification('You have a guide');
    expect(await collectPushes(trip.user.id, 'You have a guide')).toEqual([notification]);
  });
});

describe('the explorer is notified', () => {
  it("of the guide's message", async () => {
    const trip = await createNotifiedTrip();
    await trip.advanceTo('accepted');

    const { body: message } = await trip.sendGuideMessage('Leaving now');

    expect(await trip.readNotification('Maya')).toEqual({
      id: `message:${message.id}`,
      tripId: trip.id,
      screen: 'Chat',
      title: 'Maya',
      body: 'Leaving now',
    });
  });

  it('of a withdrawal', async () => {
    const trip = await createNotifiedTrip();
    await trip.advanceTo('accepted');

    await app.requestAsPartner('POST', `/partner/trips/${trip.id}/decline`);

    expect(await trip.readNotification('Your guide can’t make it')).toMatchObject({
      tripId: trip.id,
    });
  });

  it('of no match', async () => {
    const trip = await createNotifiedTrip();

    app.clock.advance(11 * MINUTE_MS);
    await app.runJobs();

    expect(await trip.readNotification('No guide available')).toMatchObject({ tripId: trip.id });
  });

  it('of a cancellation by the server', async () => {
    const trip = await createNotifiedTrip();
    await trip.advanceTo('arrived');

    app.clock.advance(61 * MINUTE_MS);
    await app.runJobs();

    expect((await trip.readNotification('Trip cancelled')).body).toContain('no fee');
  });

  it('of a declined charge under one ID, however often the trip changes', async () => {
    const trip = await createNotifiedTrip();
    await app.runJobs();
    await app.processor.store.enqueueChargeOutcome('decline');
    await trip.advanceTo('completed');
    await app.runJobs();
    const { id } = await trip.readNotification('Payment didn’t go through');

    await app.request('POST', '/ratings', {
      token: trip.user.token,
      body: { tripId: trip.id, stars: 5 },
    });

    const frame = await trip.socket.readMatchingFrame((next) => next.trip?.rating);
    expect(frame.notification).toMatchObject({ id });
  });
});

describe('the explorer is not notified', () => {
  it('of their own cancellation', async () => {
    const trip = await createNotifiedTrip();

    await app.request('POST', `/trips/${trip.id}/cancel`, {
      token: trip.user.token,
      body: { expectedFeeCents: 0 },
    });

    const frame = await trip.socket.readMatchingFrame((next) => next.trip?.status === 'cancelled');
    expect(frame.notification).toBeNull();
  });

  it('of a successful charge', async () => {
    const trip = await createNotifiedTrip();
    await trip.advanceTo('completed');
    await trip.readNotification('Your trip has ended');

    await app.runJobs();

    const frame = await trip.socket.readMatchingFrame(
      (next) => next.trip?.chargeStatus === 'succeeded',
    );
    expect(frame.notification).toBeNull();
  });
});

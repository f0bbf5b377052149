import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { issueToken } from '../../src/modules/auth/tokens.js';
import { setUpTestApp } from '../support/testApp.js';
import { openExplorerSocket, openPartnerSocket, openTestSocket } from '../support/testSocket.js';
import { createUserFixture } from '../support/userFixture.js';
import { createTrackingFixture, postPoints } from '../tracking/trackingFixture.js';

const app = await setUpTestApp();
const otherInstance = await app.startInstance([]);
const user = await createUserFixture(app);
const expiredToken = await issueToken(app.db, user.id, 'session', new Date('2020-01-01'));

const UNAUTHORIZED = 'Unexpected server response: 401';

describe('the explorer socket', () => {
  it('selects the bearer subprotocol and does not echo the token', async () => {
    const socket = await openExplorerSocket(app, user);

    expect(socket.raw.protocol).toBe('bearer');
  });

  it.each([
    ['no subprotocol', []],
    ['no token', ['bearer']],
    ['an unknown token', ['bearer', 'unknown']],
    ['an expired token', ['bearer', expiredToken]],
    ['the emergency token', ['bearer', user.emergencyToken]],
    ['the partner key', ['bearer', app.dependencies.partnerApiKey]],
    ['the token before bearer', [user.token, 'bearer']],
  ])('refuses %s', async (_description, protocols) => {
    await expect(openTestSocket(`${app.url}/ws`, protocols)).rejects.toThrow(UNAUTHORIZED);
  });

  it("receives nothing of another user's trip, location, chat or alert", async () => {
    const socket = await openExplorerSocket(app, user);
    const trip = await createTrackingFixture(app);

    await postPoints(app, trip.createPoint(5));
    await app.request('POST', '/emergency', { token: trip.user.token, body: {} });
    await Promise.all([trip.readLocationFrame(), trip.socket.readFrame('emergency.status')]);

    socket.sendFrame({ type: 'ping' });
    await socket.readFrame('pong');
    expect(socket.unreadFrames).toEqual([]);
  });
});

describe('the partner socket', () => {
  it.each([
    ['no key', ''],
    ['a wrong key', 'wrong'],
    ['a session token', user.token],
    ['an emergency token', user.emergencyToken],
  ])('refuses %s', async (_description, token) => {
    await expect(openPartnerSocket(app, token)).rejects.toThrow(UNAUTHORIZED);
  });

  it('answers a request without an upgrade with 426', async () => {
    expect((await app.requestAsPartner('GET', '/partner/ws')).status).toBe(426);
  });

  it("refuses to send the explorer's chat frame", async () => {
    const trip = await createTrackingFixture(app);
    const partner = await openPartnerSocket(app);

    partner.sendFrame({
      type: 'chat.send',
      tripId: trip.id,
      clientId: randomUUID(),
      body: 'Hello',
    });

    expect(await partner.readFrame('error')).toMatchObject({ code: 'validation_failed' });
  });
});

describe('revocation', () => {
  it.each([
    ['POST', '/auth/logout'],
    ['DELETE', '/me'],
  ])('by %s %s closes the socket on another instance with 4401', async (method, path) => {
    const { token } = await createUserFixture(app);
    const socket = await openExplorerSocket(otherInstance, { token });
    socket.sendFrame({ type: 'ping' });
    await socket.readFrame('pong');

    await app.request(method, path, { token });

    expect(await socket.closeCode).toBe(4401);
  });

  it("leaves the socket of the user's other session open", async () => {
    const { id, token } = await createUserFixture(app);
    const otherToken = await issueToken(app.db, id, 'session', app.clock.now());
    const revokedSocket = await openExplorerSocket(app, { token });
    const otherSocket = await openExplorerSocket(app, { token: otherToken });

    await app.request('POST', '/auth/logout', { token });
    await revokedSocket.closeCode;

    otherSocket.sendFrame({ type: 'ping' });
    expect(await otherSocket.readFrame('pong')).toMatchObject({ tripId: null });
  });
});

import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../../src/clock.js';
import { ALERT_PAGE_SIZE } from '../../src/modules/emergency/queries.js';
import { setUpTestApp } from '../support/testApp.js';
import { openExplorerSocket, openPartnerSocket } from '../support/testSocket.js';
import { createTripFixture } from '../support/tripFixture.js';
import { createUserFixture, type UserFixture } from '../support/userFixture.js';

const app = await setUpTestApp();
const otherInstance = await app.startInstance([]);

const POSITION = { lat: 37.6215, lon: -105.5595, accuracyM: 9 };
const NO_POSITION = { lat: null, lon: null, accuracyM: null };
const CREATED_AT = '2027-01-09T17:00:00.000Z';
const LATER_POSITION = { ...POSITION, lat: 37.63, locatedAt: '2027-01-09T17:00:30.000Z' };

/** Returns a function that posts one user's alert, always with the same `clientId`. */
async function createAlertSender(existingUser?: UserFixture) {
  const user = existingUser ?? (await createUserFixture(app));
  const body = { clientId: randomUUID(), createdAt: CREATED_AT, ...POSITION };
  return async (overrides: object = {}, { request }: Pick<typeof app, 'request'> = app) => {
    const options = { token: user.emergencyToken, body: { ...body, ...overrides } };
    const response = await request('POST', '/emergency', options);
    expect(response.status).toBe(200);
    return response.body;
  };
}

async function listAlerts(query = '') {
  return (await app.requestAsPartner('GET', `/partner/emergency-alerts${query}`)).body;
}

function acknowledgeAlert(id: string) {
  return app.requestAsPartner('POST', `/partner/emergency-alerts/${id}/acknowledge`);
}

describe('a new alert', () => {
  it("is listed with the user's name, phone and position", async () => {
    const { id } = await (await createAlertSender())();

    expect((await listAlerts()).items).toContainEqual(
      expect.objectContaining({
        id,
        name: 'Riley Morgan',
        phone: '+17195550142',
        ...POSITION,
        createdAt: CREATED_AT,
        deliveredAt: app.clock.now().toISOString(),
        acknowledgedAt: null,
      }),
    );
  });

  it('reaches the partner socket once when two instances receive it together', async () => {
    const partner = await openPartnerSocket(otherInstance);
    const sendAlert = await createAlertSender();

    const [alert] = await Promise.all([sendAlert(), sendAlert({}, otherInstance), sendAlert()]);
    await acknowledgeAlert(alert.id);

    await partner.readMatchingFrame((frame) => frame.alert?.acknowledgedAt);
    const frames = partner.unreadFrames.filter((frame) => frame.alert.userId === alert.userId);
    expect(frames).toMatchObject([{ type: 'emergency.alert', alert: { id: alert.id } }]);
  });

  it('is accepted after sign-out and the expiry of the session', async () => {
    const user = await createUserFixture(app);
    await app.request('POST', '/auth/logout', { token: user.token });
    app.clock.advance(365 * DAY_MS);

    expect(await (await createAlertSender(user))()).toMatchObject({ userId: user.id });
  });

  it('is accepted from a user who is over the rate limit', async () => {
    const rateLimits = { userRequestsPerMinute: 1, authRequestsPerMinute: 1 };
    const limitedInstance = await app.startInstance([], { rateLimits });
    const { token } = await createUserFixture(app);
    await limitedInstance.request('GET', '/me', { token });

    const response = await limitedInstance.request('POST', '/emergency', { token, body: POSITION });

    expect(response.status).toBe(200);
  });

  it('keeps the ID of a trip that has ended', async () => {
    const trip = await createTripFixture(app, { status: 'completed' });
    const sendAlert = await createAlertSender(trip.user);

    expect(await sendAlert({ tripId: trip.id })).toMatchObject({ tripId: trip.id });
  });
});

describe('an unusable field', () => {
  it.each([
    [{ lat: 0, lon: 0 }, NO_POSITION],
    [{ lat: 91 }, NO_POSITION],
    [{ lon: null }, NO_POSITION],
    [{ accuracyM: -1 }, { ...POSITION, accuracyM: null }],
    [{ locatedAt: '2027-02-30T00:00:00Z' }, { ...POSITION, locatedAt: CREATED_AT }],
    [{ createdAt: 'yesterday' }, POSITION],
    [{ clientId: 'a\0b' }, POSITION],
    [{ tripId: 'none' }, { ...POSITION, tripId: null }],
    [{ tripId: '00000000-0000-4000-8000-000000000000' }, { ...POSITION, tripId: null }],
  ])('%j is discarded and the alert is kept', async (fields, expectedAlert) => {
    const sendAlert = await createAlertSender();

    expect(await sendAlert(fields)).toMatchObject(expectedAlert);
  });

  it("is discarded when it is another user's trip", async () => {
    const trip = await createTripFixture(app, { status: 'accepted' });
    const sendAlert = await createAlertSender();

    expect(await sendAlert({ tripId: trip.id })).toMatchObject({ tripId: null });
  });

  it('does not duplicate the alert on a retry when it is clientId', async () => {
    const sendAlert = await createAlertSender();
    const { id } = await sendAlert({ clientId: null });

    expect(await sendAlert({ clientId: null })).toMatchObject({ id });
  });

  it('still raises an alert when it is the whole body', async () => {
    const user = await createUserFixture(app);

    const response = await fetch(`${app.url}/emergency`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' },
      body: '{"clientId":"trunc',
    });

    expect(await response.json()).toMatchObject({ userId: user.id, ...NO_POSITION });
  });
});

describe('a repeated alert', () => {
  it('adds a position to an alert that had none', async () => {
    const sendAlert = await createAlertSender();
    const { id } = await sendAlert(NO_POSITION);

    expect(await sendAlert(LATER_POSITION)).toMatchObject({ id, ...LATER_POSITION });
  });

  it('sends a newer position to the partner socket', async () => {
    const sendAlert = await createAlertSender();
    const { id } = await sendAlert();
    const partner = await openPartnerSocket(otherInstance);

    await sendAlert(LATER_POSITION);

    const { alert } = await partner.readMatchingFrame(
      (frame) => frame.type === 'emergency.update' && frame.alert.id === id,
    );
    expect(alert).toMatchObject(LATER_POSITION);
  });

  it.each([
    ['an older position', POSITION],
    ['no position', NO_POSITION],
  ])('keeps the position when it has %s', async (_description, position) => {
    const sendAlert = await createAlertSender();
    await sendAlert(LATER_POSITION);

    expect(await sendAlert(position)).toMatchObject(LATER_POSITION);
  });

  it('reports the acknowledgment to the holder of the emergency token', async () => {
    const sendAlert = await createAlertSender();

    await acknowledgeAlert((await sendAlert()).id);

    expect(await sendAlert()).toMatchObject({ acknowledgedAt: app.clock.now().toISOString() });
  });
});

describe('acknowledgment', () => {
  it('removes the alert from the list', async () => {
    const { id } = await (await createAlertSender())();

    await acknowledgeAlert(id);

    expect((await listAlerts()).items).not.toContainEqual(expect.objectContaining({ id }));
  });

  it("reaches the explorer's socket", async () => {
    const user = await createUserFixture(app);
    const { id } = await (await createAlertSender(user))();
    const socket = await openExplorerSocket(otherInstance, user);

    await acknowledgeAlert(id);

    const frame = await socket.readMatchingFrame((next) => next.alert?.acknowledgedAt);
    expect(frame).toMatchObject({ type: 'emergency.status', alert: { id } });
  });

  it('keeps its first time when repeated', async () => {
    const { id } = await (await createAlertSender())();
    const firstResponse = await acknowledgeAlert(id);
    app.clock.advance(DAY_MS);

    expect((await acknowledgeAlert(id)).body).toEqual(firstResponse.body);
  });

  it('answers 404 for an unknown alert', async () => {
    expect((await acknowledgeAlert(randomUUID())).status).toBe(404);
  });
});

describe('account deletion', () => {
  async function createDeletableAlert() {
    const user = await createUserFixture(app);
    const { id } = await (await createAlertSender(user))();
    return {
      id,
      deleteAccount: () => app.request('DELETE', '/me', { token: user.token }),
      getAlert: () => app.requestAsPartner('GET', `/partner/emergency-alerts/${id}`),
    };
  }

  it('keeps the identity in an unacknowledged alert', async () => {
    const { deleteAccount, getAlert } = await createDeletableAlert();

    await deleteAccount();

    const { body } = await getAlert();
    expect(body).toMatchObject({ userId: null, name: 'Riley Morgan', phone: '+17195550142' });
  });

  it('leaves no identity or position after a later acknowledgment', async () => {
    const { id, deleteAccount, getAlert } = await createDeletableAlert();
    await deleteAccount();

    await acknowledgeAlert(id);

    expect((await getAlert()).body).toMatchObject({ name: null, phone: null, ...NO_POSITION });
  });

  it('deletes an acknowledged alert', async () => {
    const { id, deleteAccount, getAlert } = await createDeletableAlert();
    await acknowledgeAlert(id);

    await deleteAccount();

    expect((await getAlert()).status).toBe(404);
  });
});

it('pages through alerts that share a delivery time', async () => {
  const now = app.clock.now();
  const alerts = Array.from({ length: ALERT_PAGE_SIZE + 1 }, () => ({
    clientId: randomUUID(),
    createdAt: now,
    deliveredAt: now,
  }));
  await app.db.deleteFrom('emergencyAlerts').execute();
  await app.db.insertInto('emergencyAlerts').values(alerts).execute();

  const firstPage = await listAlerts();
  const secondPage = await listAlerts(`?cursor=${firstPage.nextCursor}`);

  const listedIds = [...firstPage.items, ...secondPage.items].map((alert) => alert.clientId);
  expect(listedIds.sort()).toEqual(alerts.map((alert) => alert.clientId).sort());
});

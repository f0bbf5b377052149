import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../../src/clock.js';
import { openPartnerSocket } from '../support/testSocket.js';
import { createTripFixture } from '../support/tripFixture.js';
import { createUserFixture } from '../support/userFixture.js';
import { CREATED_AT, NO_POSITION, POSITION, setUpAlertScenario } from './alertScenario.js';

const { app, otherInstance, createAlertSender, listAlerts, acknowledgeAlert } =
  await setUpAlertScenario();

const LATER_POSITION = { ...POSITION, lat: 37.63, locatedAt: '2027-01-09T17:00:30.000Z' };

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

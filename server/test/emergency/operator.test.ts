import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../../src/clock.js';
import { ALERT_PAGE_SIZE } from '../../src/modules/emergency/queries.js';
import { openExplorerSocket } from '../support/testSocket.js';
import { createUserFixture } from '../support/userFixture.js';
import { NO_POSITION, setUpAlertScenario } from './alertScenario.js';

const { app, otherInstance, createAlertSender, listAlerts, acknowledgeAlert } =
  await setUpAlertScenario();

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

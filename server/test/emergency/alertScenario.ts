import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { setUpTestApp } from '../support/testApp.js';
import { createUserFixture, type UserFixture } from '../support/userFixture.js';

export const POSITION = { lat: 37.6215, lon: -105.5595, accuracyM: 9 };
export const NO_POSITION = { lat: null, lon: null, accuracyM: null };
export const CREATED_AT = '2027-01-09T17:00:00.000Z';

export async function setUpAlertScenario() {
  const app = await setUpTestApp();
  const otherInstance = await app.startInstance([]);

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

  return { app, otherInstance, createAlertSender, listAlerts, acknowledgeAlert };
}

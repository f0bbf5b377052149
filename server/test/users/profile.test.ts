import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { setUpTestApp } from '../support/testApp.js';
import { createUserFixture } from '../support/userFixture.js';

const app = await setUpTestApp();

async function patchProfile(body: object) {
  const { token } = await createUserFixture(app, { name: 'Riley Morgan', phone: null });
  return app.request('PATCH', '/me', { token, body });
}

describe('GET /me', () => {
  it('omits the password hash', async () => {
    const { token } = await createUserFixture(app);

    const response = await app.request('GET', '/me', { token });

    expect(response.body).not.toHaveProperty('passwordHash');
  });
});

describe('PATCH /me', () => {
  it('keeps the fields that the request omits', async () => {
    const response = await patchProfile({});

    expect(response.body.name).toBe('Riley Morgan');
  });

  it.each([
    '(719) 555-0142',
    '719.555.0142',
    '7195550142',
    ' 1-719-555-0142 ',
    '\u202a+1 719 555 0142\u202c',
  ])('stores the phone number %j as E.164', async (phone) => {
    const response = await patchProfile({ phone });

    expect(response.body.phone).toBe('+17195550142');
  });

  it("accepts a visitor's number with its country code", async () => {
    const response = await patchProfile({ phone: '+44 20 7946 0958' });

    expect(response.body.phone).toBe('+442079460958');
  });

  it.each(['555-0142', '310-0142', '719 555 01423', 'none'])(
    'refuses the phone number %j',
    async (phone) => {
      const response = await patchProfile({ phone });

      expect(response.body.errors).toMatchObject([{ field: 'phone' }]);
    },
  );

  it.each(['Pacific/Honolulu', 'Pacific/Guam'])(
    'keeps the calendar date of birth in %s',
    async (timeZone) => {
      const response = await patchProfile({ birthDate: '1990-07-04', timeZone });

      expect(response.body.birthDate).toBe('1990-07-04');
    },
  );

  it('accepts 2009-01-09 on 2027-01-09', async () => {
    const response = await patchProfile({ birthDate: '2009-01-09' });

    expect(response.status).toBe(200);
  });

  it.each(['2009-01-10', '1990-02-30', '0190-07-04'])(
    'refuses %s on 2027-01-09',
    async (birthDate) => {
      const response = await patchProfile({ birthDate });

      expect(response.body.errors).toMatchObject([{ field: 'birthDate' }]);
    },
  );

  it.each(['', 'Riley\0', 'Riley\ud83d'])('refuses the name %j', async (name) => {
    const response = await patchProfile({ name });

    expect(response.body.errors).toMatchObject([{ field: 'name' }]);
  });

  it('ignores a tier', async () => {
    const response = await patchProfile({ tier: 3 });

    expect(response.body.tier).toBe(1);
  });
});

describe('PATCH /partner/users/:id', () => {
  it('sets the tier', async () => {
    const { id, token } = await createUserFixture(app);

    await app.requestAsPartner('PATCH', `/partner/users/${id}`, { tier: 3 });

    expect((await app.request('GET', '/me', { token })).body.tier).toBe(3);
  });

  it('returns 404 for an unknown user', async () => {
    const response = await app.requestAsPartner('PATCH', `/partner/users/${randomUUID()}`, {
      tier: 2,
    });

    expect(response.status).toBe(404);
  });
});

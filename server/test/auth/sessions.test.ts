import { describe, expect, it } from 'vitest';

import { TOKEN_LIFETIME_MS } from '../../src/modules/auth/tokens.js';
import { createUniqueEmail, signUpUser, TEST_PASSWORD } from '../support/accountFlows.js';
import { findTablesContaining } from '../support/databaseSearch.js';
import { setUpTestApp } from '../support/testApp.js';

const app = await setUpTestApp();

function postSignUp(email: string, password = TEST_PASSWORD) {
  return app.request('POST', '/auth/signup', { body: { email, password } });
}

function postLogin(email: string, password = TEST_PASSWORD) {
  return app.request('POST', '/auth/login', { body: { email, password } });
}

async function getProfileStatus(token: string) {
  return (await app.request('GET', '/me', { token })).status;
}

describe('POST /auth/signup', () => {
  it('returns a tier 1 user without details or a card', async () => {
    const response = await postSignUp(createUniqueEmail());

    expect(response.status).toBe(201);
    expect(response.body.user).toMatchObject({ tier: 1, name: null, cardLast4: null });
  });

  it('returns an unpadded base64url token', async () => {
    const { token } = await signUpUser(app);

    expect(token).toMatch(/^[\w-]{43}$/);
  });

  it('returns 409 for an email that differs only in case and surrounding spaces', async () => {
    const { email } = await signUpUser(app);

    const response = await postSignUp(` ${email.toUpperCase()} `);

    expect(response.body).toMatchObject({ status: 409, code: 'email_taken' });
  });

  it('creates one account from simultaneous requests', async () => {
    const email = createUniqueEmail();

    const responses = await Promise.all([postSignUp(email), postSignUp(email)]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['email', 'riley@', TEST_PASSWORD],
    ['password', 'riley@example.com', '1234567'],
  ])('names an invalid %s', async (field, email, password) => {
    const response = await postSignUp(email, password);

    expect(response.body.errors).toMatchObject([{ field, userMessage: expect.any(String) }]);
  });

  it('hashes the password with Argon2id', async () => {
    const { id } = await signUpUser(app);

    const rows = await app.db.selectFrom('users').selectAll().where('id', '=', id).execute();

    expect(rows[0]?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('stores neither token in plain text', async () => {
    const { token, emergencyToken } = await signUpUser(app);

    expect(await findTablesContaining(app.db, [token, emergencyToken])).toEqual([]);
  });
});

describe('POST /auth/login', () => {
  it('ignores the case and surrounding spaces of the email', async () => {
    const { email, id } = await signUpUser(app);

    const response = await postLogin(` ${email.toUpperCase()} `);

    expect(response.body.user.id).toBe(id);
  });

  it('accepts the decomposed form of an accented password', async () => {
    const { email, password } = await signUpUser(app, 'cañón del oro');

    const response = await postLogin(email, password.normalize('NFD'));

    expect(response.status).toBe(200);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await signUpUser(app);

    const wrongPassword = await postLogin(email, 'another password');
    const unknownEmail = await postLogin(createUniqueEmail());

    expect(wrongPassword.status).toBe(401);
    expect(unknownEmail.body).toEqual({ ...wrongPassword.body, requestId: expect.any(String) });
  });
});

describe('POST /auth/logout', () => {
  it('revokes the token', async () => {
    const { token } = await signUpUser(app);

    await app.request('POST', '/auth/logout', { token });

    expect(await getProfileStatus(token)).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const { email, token } = await signUpUser(app);
    const { body: otherSession } = await postLogin(email);

    await app.request('POST', '/auth/logout', { token });

    expect(await getProfileStatus(otherSession.token)).toBe(200);
  });
});

it('refuses an expired token', async () => {
  const { token } = await signUpUser(app);

  app.clock.advance(TOKEN_LIFETIME_MS.session);

  expect(await getProfileStatus(token)).toBe(401);
});

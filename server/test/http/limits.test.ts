import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { MAX_BODY_BYTES } from '../../src/middleware/bodyLimit.js';
import {
  MAX_FAILED_LOGIN_COUNT,
  MAX_PASSWORD_RESET_COUNT,
} from '../../src/middleware/rateLimits.js';
import { createUniqueEmail, signUpUser } from '../support/accountFlows.js';
import { setUpTestApp } from '../support/testApp.js';
import { createUserFixture } from '../support/userFixture.js';

const rateLimits = { userRequestsPerMinute: 1, authRequestsPerMinute: 1 };

const app = await setUpTestApp();
const directInstance = await app.startInstance([], { rateLimits });
const proxiedInstance = await app.startInstance([], { rateLimits, trustedProxies: ['127.0.0.1'] });

beforeEach(() => app.db.deleteFrom('rateLimits').execute());

describe('the body limit', () => {
  const oversizedText = 'x'.repeat(MAX_BODY_BYTES);

  it('returns 413 for a declared length', async () => {
    const response = await app.request('POST', '/auth/login', { body: oversizedText });

    expect(response.body).toMatchObject({ status: 413, code: 'body_too_large' });
  });

  it('returns 413 for a chunked body', async () => {
    const response = await fetch(`${app.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: new Blob([JSON.stringify(oversizedText)]).stream(),
      duplex: 'half',
    });

    expect(response.status).toBe(413);
  });
});

describe('the limit per user', () => {
  async function createUserAtLimit() {
    const user = await createUserFixture(app);
    await directInstance.request('GET', '/me', { token: user.token });
    return user;
  }

  it('returns 429 with Retry-After', async () => {
    const { token } = await createUserAtLimit();

    const response = await directInstance.request('GET', '/me', { token });

    expect(response.body).toMatchObject({
      status: 429,
      userMessage: 'Too many tries. Try again in 1 minute.',
    });
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('does not affect another user at the same address', async () => {
    await createUserAtLimit();
    const { token } = await createUserFixture(app);

    expect((await directInstance.request('GET', '/me', { token })).status).toBe(200);
  });

  it('does not apply to an emergency alert', async () => {
    const { token } = await createUserAtLimit();
    const body = { clientId: randomUUID(), createdAt: app.clock.now() };

    expect((await directInstance.request('POST', '/emergency', { token, body })).status).toBe(200);
  });
});

describe('the sign-in limit per address', () => {
  async function isRateLimited(instance: typeof directInstance, forwardedFor?: string) {
    const response = await instance.request('POST', '/auth/login', {
      body: {},
      headers: forwardedFor ? { 'X-Forwarded-For': forwardedFor } : {},
    });
    return response.status === 429;
  }

  it('is shared by the instances', async () => {
    await isRateLimited(directInstance);

    expect(await isRateLimited(proxiedInstance)).toBe(true);
  });

  it('ignores X-Forwarded-For from an untrusted peer', async () => {
    await isRateLimited(directInstance, '192.0.2.1');

    expect(await isRateLimited(directInstance, '192.0.2.2')).toBe(true);
  });

  it.each([
    ['separates two clients', '192.0.2.1', '192.0.2.2', false],
    ['ignores an entry that the client supplied', '192.0.2.1', '192.0.2.2, 192.0.2.1', true],
    ['counts an IPv6 /64 as one client', '2001:db8::1', '2001:db8::2', true],
    ['separates two IPv6 /64s', '2001:db8::1', '2001:db8:0:1::1', false],
  ])('%s behind a trusted proxy', async (_description, firstHeader, secondHeader, expected) => {
    await isRateLimited(proxiedInstance, firstHeader);

    expect(await isRateLimited(proxiedInstance, secondHeader)).toBe(expected);
  });
});

describe('the limits per email', () => {
  async function postRepeatedly(path: string, body: object, requestCount: number) {
    const statuses = [];
    for (let index = 0; index < requestCount; index++) {
      statuses.push((await app.request('POST', path, { body })).status);
    }
    return statuses;
  }

  it('refuses the right password after ten wrong ones', async () => {
    const { email, password } = await signUpUser(app);
    await postRepeatedly('/auth/login', { email, password: 'wrong' }, MAX_FAILED_LOGIN_COUNT);

    const response = await app.request('POST', '/auth/login', { body: { email, password } });

    expect(response.status).toBe(429);
  });

  it('does not count successful logins', async () => {
    const { email, password } = await signUpUser(app);

    const statuses = await postRepeatedly(
      '/auth/login',
      { email, password },
      MAX_FAILED_LOGIN_COUNT + 1,
    );

    expect(statuses.at(-1)).toBe(200);
  });

  it('refuses the eleventh password reset of a day', async () => {
    const body = { email: createUniqueEmail() };

    const statuses = await postRepeatedly(
      '/auth/password-reset',
      body,
      MAX_PASSWORD_RESET_COUNT + 1,
    );

    expect(statuses.slice(-2)).toEqual([204, 429]);
  });
});

import { expect, it } from 'vitest';

import { MINUTE_MS } from '../../src/clock.js';
import { runJobsOnce } from '../../src/jobs.js';
import { createUniqueEmail, signUpUser } from '../support/accountFlows.js';
import { setUpTestApp } from '../support/testApp.js';

const NEW_PASSWORD = 'a new password';

const app = await setUpTestApp();

function postReset(email: string) {
  return app.request('POST', '/auth/password-reset', { body: { email } });
}

function postConfirmation(email: string, code: string) {
  const body = { email, code, password: NEW_PASSWORD };
  return app.request('POST', '/auth/password-reset/confirm', { body });
}

async function getLoginStatus(email: string, password: string) {
  return (await app.request('POST', '/auth/login', { body: { email, password } })).status;
}

async function requestCode(email: string) {
  await postReset(email);
  await app.runJobs();
  return app.mailServer.listMessages(email)[0]!.text.match(/\d{6}/)![0];
}

async function signUpAndRequestCode() {
  const user = await signUpUser(app);
  return { ...user, code: await requestCode(user.email) };
}

it('replaces the password', async () => {
  const { email, password, code } = await signUpAndRequestCode();

  await postConfirmation(email, code);

  expect(await getLoginStatus(email, NEW_PASSWORD)).toBe(200);
  expect(await getLoginStatus(email, password)).toBe(401);
});

it('returns a session that replaces the earlier ones', async () => {
  const { email, token, code } = await signUpAndRequestCode();

  const { body: session } = await postConfirmation(email, code);

  expect((await app.request('GET', '/me', { token: session.token })).status).toBe(200);
  expect((await app.request('GET', '/me', { token })).status).toBe(401);
});

it('accepts a code that is pasted with spaces', async () => {
  const { email, code } = await signUpAndRequestCode();

  const response = await postConfirmation(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(response.status).toBe(200);
});

it('answers an unknown email like a known one, and sends no mail', async () => {
  const email = createUniqueEmail();

  const response = await postReset(email);
  await app.runJobs();

  expect(response.status).toBe(204);
  expect(app.mailServer.listMessages(email)).toEqual([]);
});

it('accepts a code once, even from simultaneous requests', async () => {
  const { email, code } = await signUpAndRequestCode();

  const responses = await Promise.all([
    postConfirmation(email, code),
    postConfirmation(email, code),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
});

it('refuses a code after 15 minutes', async () => {
  const { email, code } = await signUpAndRequestCode();

  app.clock.advance(15 * MINUTE_MS);

  expect((await postConfirmation(email, code)).body.code).toBe('invalid_reset_code');
});

it.each([
  [200, 4],
  [400, 5],
])('returns %i for the right code after %i wrong ones', async (expectedStatus, attemptCount) => {
  const { email, code } = await signUpAndRequestCode();
  const wrongCode = code === '000000' ? '111111' : '000000';

  await Promise.all(Array.from({ length: attemptCount }, () => postConfirmation(email, wrongCode)));

  expect((await postConfirmation(email, code)).status).toBe(expectedStatus);
});

it('refuses a code once another is requested', async () => {
  const { email, code } = await signUpAndRequestCode();

  await postReset(email);

  expect((await postConfirmation(email, code)).status).toBe(400);
});

it('sends the mail a minute after the SMTP server fails', async () => {
  const { email } = await signUpUser(app);
  const mailGateway = { sendMail: () => Promise.reject(new Error('SMTP is down')) };
  await postReset(email);
  await expect(runJobsOnce({ ...app.dependencies, mailGateway })).rejects.toThrow('SMTP is down');

  app.clock.advance(MINUTE_MS);
  await app.runJobs();

  expect(app.mailServer.listMessages(email)).toHaveLength(1);
});

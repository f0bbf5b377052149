import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { fileURLToPath } from 'node:url';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { replaceDatabaseName } from '../../dev/databaseAdmin.js';
import { createUniqueEmail, TEST_PASSWORD } from '../support/accountFlows.js';
import { setUpTestApp } from '../support/testApp.js';

const app = await setUpTestApp();

const PRODUCTION_ENV = {
  DATABASE_URL: app.dependencies.databaseUrl,
  PORT: '0',
  PARTNER_API_KEY: app.dependencies.partnerApiKey,
  PAYMENT_API_URL: app.processor.url,
  PAYMENT_API_KEY: 'unused',
  SMTP_URL: app.mailServer.url,
  PHOTO_DIRECTORY: app.photoDirectory,
};

/** Runs src/main.ts in a directory without a `.env` file. */
function spawnServer(env: NodeJS.ProcessEnv) {
  const mainPath = fileURLToPath(new URL('../../src/main.ts', import.meta.url));
  const child = spawn(process.execPath, ['--import', import.meta.resolve('tsx'), mainPath], {
    env,
    cwd: app.photoDirectory,
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  return {
    child,
    exit: once(child, 'close').then(([exitCode]) => ({
      exitCode,
      lines: output.trim().split('\n'),
    })),
    waitForOutput: (pattern: RegExp) => vi.waitUntil(() => output.match(pattern)?.[0], 50_000),
  };
}

describe('the production entry point', () => {
  it.each([
    [
      'missing settings',
      {},
      /DATABASE_URL.*PARTNER_API_KEY.*PAYMENT_API_URL.*PAYMENT_API_KEY.*SMTP_URL.*PHOTO_DIRECTORY/,
    ],
    [
      'an unusable database',
      {
        ...PRODUCTION_ENV,
        DATABASE_URL: replaceDatabaseName(PRODUCTION_ENV.DATABASE_URL, 'trailhail_test_absent'),
      },
      /correct DATABASE_URL/,
    ],
    ['a port in use', { ...PRODUCTION_ENV, PORT: new URL(app.url).port }, /another HOST or PORT/],
  ])('explains %s in one line', async (_description, env, expectedPattern) => {
    expect(await spawnServer(env).exit).toEqual({
      exitCode: 1,
      lines: [expect.stringMatching(expectedPattern)],
    });
  });

  it('finishes a request in progress after SIGTERM, then exits with 0', async () => {
    const { child, exit, waitForOutput } = spawnServer(PRODUCTION_ENV);
    const url = await waitForOutput(/http:[^"]+/);
    const signUpRequest = request(`${url}/auth/signup`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(signUpRequest, 'continue');

    child.kill('SIGTERM');
    await waitForOutput(/draining/);
    signUpRequest.end(JSON.stringify({ email: createUniqueEmail(), password: TEST_PASSWORD }));

    const [response] = await once(signUpRequest, 'response');
    expect(response.statusCode).toBe(201);
    expect((await exit).exitCode).toBe(0);
  });
});

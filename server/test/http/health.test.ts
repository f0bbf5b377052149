import { expect, it } from 'vitest';

import { setUpTestApp } from '../support/testApp.js';

const app = await setUpTestApp();

it('returns 200 without a token when the database is ready', async () => {
  const response = await app.request('GET', '/health');

  expect(response.status).toBe(200);
});

it('returns a problem document for an unknown route', async () => {
  const response = await app.request('GET', '/unknown');

  expect(response.headers.get('Content-Type')).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, code: 'route_not_found' });
});

import { expect, it } from 'vitest';

import type { Activity } from '../../src/modules/places/schemas.js';
import { createPlaceFixture } from '../support/placeFixtures.js';
import { setUpTestApp } from '../support/testApp.js';
import { createExplorerClient } from './explorerClient.js';

const app = await setUpTestApp();
const explorer = await createExplorerClient(app);

async function listActivities(): Promise<Activity[]> {
  return (await explorer.get('/activities')).body.items;
}

it('starts with the twelve activities', async () => {
  const keys = (await listActivities()).map((activity) => activity.key);

  expect(keys.slice(0, 12)).toEqual([
    'hiking',
    'walking',
    'trail_running',
    'camping',
    'cycling',
    'mountain_biking',
    'rock_climbing',
    'kayaking',
    'rafting',
    'boating',
    'scuba_diving',
    'nature_wildlife',
  ]);
});

it('changes a label without changing the order', async () => {
  await app.requestAsPartner('PUT', '/partner/activities/walking', { label: 'Nature walks' });

  expect((await listActivities())[1]).toEqual({ key: 'walking', label: 'Nature walks' });
});

it('filters places by an activity that the partner added', async () => {
  await app.requestAsPartner('PUT', '/partner/activities/sandboarding', { label: 'Sandboarding' });
  await createPlaceFixture(app.db, { name: 'High Dune', activities: ['sandboarding'] });

  expect(await explorer.listNames('/places', { activity: 'sandboarding' })).toEqual(['High Dune']);
});

it('returns 400 for a blank label', async () => {
  const { body } = await app.requestAsPartner('PUT', '/partner/activities/skiing', { label: ' ' });

  expect(body).toMatchObject({ status: 400, errors: [{ field: 'label' }] });
});

it('returns 401 when an explorer edits an activity', async () => {
  expect((await explorer.request('PUT', '/partner/activities/hiking')).status).toBe(401);
});

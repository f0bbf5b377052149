import { expect, it } from 'vitest';

import { createLandUnitFixture, createPlaceFixture } from '../support/placeFixtures.js';
import { setUpTestApp } from '../support/testApp.js';
import { createExplorerClient } from './explorerClient.js';

const app = await setUpTestApp();
const explorer = await createExplorerClient(app);

await createLandUnitFixture(app.db, { name: 'Great Sand Dunes National Park' });
await createLandUnitFixture(app.db, { name: 'Former National Park', deletedAt: app.clock.now() });
await createLandUnitFixture(app.db, {
  name: 'Aleutian National Preserve',
  geometry:
    'MULTIPOLYGON(((172 52, 174 52, 174 53, 172 52)), ((-177 51, -176 51, -176 52, -177 51)))',
});

it('returns a unit with its bbox', async () => {
  const { body } = await explorer.get('/land-units', { query: 'dunes gre' });

  expect(body.items).toMatchObject([
    { name: 'Great Sand Dunes National Park', bbox: [-105.7, 37.5, -105.4, 37.8] },
  ]);
});

it('returns a bbox that crosses the antimeridian', async () => {
  const { body } = await explorer.get('/land-units', { query: 'aleutian' });

  expect(body.items[0].bbox).toEqual([172, 51, -176, 53]);
});

it('pages from the largest unit to the smallest', async () => {
  const { body } = await explorer.get('/land-units', { query: 'national', limit: 1 });

  const names = await explorer.listNames('/land-units', {
    query: 'national',
    cursor: body.nextCursor,
  });

  expect([body.items[0].name, ...names]).toEqual([
    'Aleutian National Preserve',
    'Great Sand Dunes National Park',
  ]);
});

it('omits a soft-deleted unit', async () => {
  expect(await explorer.listNames('/land-units', { query: 'former' })).toEqual([]);
});

it('corrects a typo', async () => {
  expect(await explorer.listNames('/land-units', { query: 'aluetian' })).toEqual([
    'Aleutian National Preserve',
  ]);
});

it('does not correct a word from the name of a place', async () => {
  await createPlaceFixture(app.db, { name: 'Dukes Creek' });

  expect(await explorer.listNames('/land-units', { query: 'dukes' })).toEqual([]);
});

it('does not treat % as a wildcard', async () => {
  expect(await explorer.listNames('/land-units', { query: '%' })).toEqual([]);
});

import { beforeEach, expect, it } from 'vitest';

import { MAX_SAVED_PLACE_COUNT } from '../../src/modules/places/savedPlaces.js';
import { createPlaceFixture, createPlaceValues } from '../support/placeFixtures.js';
import { setUpTestApp } from '../support/testApp.js';
import { createExplorerClient } from './explorerClient.js';

const app = await setUpTestApp();
const lake = await createPlaceFixture(app.db, { name: 'Lake' });
const ridge = await createPlaceFixture(app.db, { name: 'Ridge' });

let explorer = await createExplorerClient(app);
beforeEach(async () => {
  explorer = await createExplorerClient(app);
});

it('lists the most recently saved place first', async () => {
  await explorer.request('PUT', `/saved/${ridge.id}`);
  app.clock.advance(1);
  await explorer.request('PUT', `/saved/${lake.id}`);

  expect(await explorer.listNames('/saved')).toEqual(['Lake', 'Ridge']);
});

it('pages through places that were saved at the same instant', async () => {
  await explorer.request('PUT', `/saved/${lake.id}`);
  await explorer.request('PUT', `/saved/${ridge.id}`);
  const { body } = await explorer.get('/saved', { limit: 1 });

  const names = await explorer.listNames('/saved', { cursor: body.nextCursor });

  expect([body.items[0].name, ...names]).toEqual(['Ridge', 'Lake']);
});

it('saves a place once when the request repeats', async () => {
  await explorer.request('PUT', `/saved/${lake.id}`);

  const { status } = await explorer.request('PUT', `/saved/${lake.id}`);

  expect(status).toBe(204);
  expect(await explorer.listNames('/saved')).toEqual(['Lake']);
});

it('removes a saved place for that user only', async () => {
  const otherExplorer = await createExplorerClient(app);
  await otherExplorer.request('PUT', `/saved/${lake.id}`);
  await explorer.request('PUT', `/saved/${lake.id}`);

  await explorer.request('DELETE', `/saved/${lake.id}`);

  expect(await explorer.listNames('/saved')).toEqual([]);
  expect(await otherExplorer.listNames('/saved')).toEqual(['Lake']);
});

it('accepts the removal of a place that is not saved', async () => {
  expect((await explorer.request('DELETE', `/saved/${lake.id}`)).status).toBe(204);
});

it('keeps a saved place that has left the catalog', async () => {
  const { id } = await createPlaceFixture(app.db);
  await explorer.request('PUT', `/saved/${id}`);

  await app.db
    .updateTable('places')
    .set({ deletedAt: app.clock.now() })
    .where('id', '=', id)
    .execute();

  const { body } = await explorer.get('/saved');
  expect(body.items).toMatchObject([{ id: String(id), isRemoved: true }]);
});

it('returns 404 when the place does not exist', async () => {
  expect((await explorer.request('PUT', '/saved/999999')).status).toBe(404);
});

it('returns 409 when the user has saved the maximum number of places', async () => {
  const placeValues = Array.from({ length: MAX_SAVED_PLACE_COUNT }, () => createPlaceValues());
  const places = await app.db
    .insertInto('places')
    .values(placeValues)
    .returning('id as placeId')
    .execute();
  const savedPlaces = places.map((place) => ({
    ...place,
    userId: explorer.userId,
    createdAt: app.clock.now(),
  }));
  await app.db.insertInto('savedPlaces').values(savedPlaces).execute();

  const { status, body } = await explorer.request('PUT', `/saved/${lake.id}`);

  expect(status).toBe(409);
  expect(body.userMessage).toBe('You can save up to 1,000 places. Remove one to save this place.');
});

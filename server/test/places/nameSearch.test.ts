import { expect, it } from 'vitest';

import { getNameWords } from '../../src/modules/places/nameRules.js';
import { createPlaceFixture } from '../support/placeFixtures.js';
import { setUpTestApp } from '../support/testApp.js';
import { createExplorerClient } from './explorerClient.js';
import { NAME_SEARCH_CASES, SEARCHABLE_NAMES } from './nameSearchCases.js';

const app = await setUpTestApp();
const explorer = await createExplorerClient(app);
for (const name of SEARCHABLE_NAMES) {
  await createPlaceFixture(app.db, { name });
}

it.each(NAME_SEARCH_CASES)('%s: %s', async (_rule, query, expectedNames) => {
  const names = await explorer.listNames('/places', { query });

  expect(names.sort()).toEqual(expectedNames);
});

it.each([
  ['zapeta', true],
  ['zapata', false],
  ['xyzzy', false],
])('sets isQueryCorrected for %s to %s', async (query, expected) => {
  const { body } = await explorer.get('/places', { query });

  expect(body.isQueryCorrected).toBe(expected);
});

it('does not correct a name that only a filter excludes', async () => {
  await createPlaceFixture(app.db, { name: 'Moose Pond', activities: ['hiking'] });
  await createPlaceFixture(app.db, { name: 'Goose Pond', activities: ['kayaking'] });

  expect(await explorer.listNames('/places', { query: 'moose', activity: 'kayaking' })).toEqual([]);
});

it('pages through the matches of a corrected query', async () => {
  const params = { query: 'lkae', limit: 1 };
  const { body } = await explorer.get('/places', params);

  const names = await explorer.listNames('/places', { ...params, cursor: body.nextCursor });

  expect([body.items[0].name, ...names]).toEqual(['Bear Lake', 'Stone Lake']);
});

it('finds a renamed place by its new name only', async () => {
  const { id } = await createPlaceFixture(app.db, { name: 'Evans Summit' });
  const name = 'Blue Sky Summit';

  await app.db
    .updateTable('places')
    .set({ name, nameWords: getNameWords(name) })
    .where('id', '=', id)
    .execute();

  expect(await explorer.listNames('/places', { query: 'blue sky' })).toEqual([name]);
  expect(await explorer.listNames('/places', { query: 'evans' })).toEqual([]);
});

import { describe, expect, it } from 'vitest';

import { createPlaceValues } from '../support/placeFixtures.js';
import { setUpTestApp } from '../support/testApp.js';
import { createExplorerClient } from './explorerClient.js';

/** Enough that "trail" and hiking are tested on the rows of a rare word, and not in the index. */
const COMMON_PLACE_COUNT = 3000;

const app = await setUpTestApp();
const explorer = await createExplorerClient(app);
const places = [
  ...Array.from({ length: COMMON_PLACE_COUNT }, () => ({ name: 'Creek Trail' })),
  { name: 'Zapata Trail' },
  { name: 'Zapata Contrail Camp', activities: ['camping'] },
  { name: 'Mount Mountain View' },
  { name: 'Øvre Ålesund 北海道 Overlook' },
];
await app.db.insertInto('places').values(places.map(createPlaceValues)).execute();

describe('a rare word', () => {
  it('combines with the prefix of a frequent word', async () => {
    expect(await explorer.listNames('/places', { query: 'zapata trai' })).toEqual(['Zapata Trail']);
  });

  it('combines with a frequent activity', async () => {
    const names = await explorer.listNames('/places', { query: 'zapata', activity: 'hiking' });

    expect(names).toEqual(['Zapata Trail']);
  });
});

describe('word pairs', () => {
  it.each([
    ['two terms that start the same word', 'zap zapata trail', 'Zapata Trail'],
    ['two words with the same first letters', 'mountain mount', 'Mount Mountain View'],
    ['a term of two letters', 'camp za', 'Zapata Contrail Camp'],
    ['words that are not adjacent, in reverse', 'camp zapata', 'Zapata Contrail Camp'],
    ['words outside ASCII', '北海道 ålesund', 'Øvre Ålesund 北海道 Overlook'],
  ])('exclude no match for %s', async (_description, query, name) => {
    const { body } = await explorer.get('/places', { query });

    expect(body).toMatchObject({ items: [{ name }], isQueryCorrected: false });
  });
});

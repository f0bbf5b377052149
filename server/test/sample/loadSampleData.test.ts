import { expect, it, vi } from 'vitest';

import { loadSampleData } from '../../dev/sample/loadSampleData.js';
import { setUpTestApp, type TestApp } from '../support/testApp.js';

const loadedApp = await setUpTestApp();
const interruptedApp = await setUpTestApp();
const concurrentApp = await setUpTestApp();
await loadSampleData(loadedApp.dependencies);

/** Reads the loaded rows without their generated IDs. */
async function readSnapshot({ db }: TestApp) {
  return {
    places: await db.selectFrom('places').select('sourceId').orderBy('sourceId').execute(),
    guides: await db.selectFrom('guides').select(['id', 'ratingCount']).orderBy('id').execute(),
    users: await db.selectFrom('users').select(['email', 'cardLast4']).orderBy('email').execute(),
    trips: await db
      .selectFrom('trips')
      .select(['status', 'guideId'])
      .orderBy('createdAt')
      .execute(),
    charges: await db
      .selectFrom('charges')
      .select(['status', 'amountCents'])
      .orderBy('amountCents')
      .execute(),
  };
}

it('keeps the accounts of a database that already has the sample', async () => {
  const userQuery = loadedApp.db.selectFrom('users').select('id').orderBy('id');
  const expectedUsers = await userQuery.execute();

  await loadSampleData(loadedApp.dependencies);

  expect(await userQuery.execute()).toEqual(expectedUsers);
});

it('loads the complete sample after a load that failed with a trip still active', async () => {
  const originalFetch = globalThis.fetch;
  const fetchSpy = vi
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      String(url).endsWith('/cancel')
        ? Promise.reject(new Error('interrupted'))
        : originalFetch(url, options),
    );
  await expect(loadSampleData(interruptedApp.dependencies)).rejects.toThrow('interrupted');
  fetchSpy.mockRestore();

  await loadSampleData(interruptedApp.dependencies);

  expect(await readSnapshot(interruptedApp)).toEqual(await readSnapshot(loadedApp));
});

it('loads the sample once when two instances start together', async () => {
  const { dependencies } = concurrentApp;

  await Promise.all([loadSampleData(dependencies), loadSampleData(dependencies)]);

  expect(await readSnapshot(concurrentApp)).toEqual(await readSnapshot(loadedApp));
});

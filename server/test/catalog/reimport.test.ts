import { describe, expect, it } from 'vitest';

import { waitForBlockedConnection } from '../support/databaseLocks.js';
import { setUpTestApp } from '../support/testApp.js';
import { createUserFixture } from '../support/userFixture.js';
import {
  createPointFeature,
  formatFeatureCollection,
  setUpImportFixture,
} from './importFixture.js';

const app = await setUpTestApp();
const { token } = await createUserFixture(app);
const { importPlaces, listPlaces, listPlaceNames } = await setUpImportFixture(app);

const WITH_SOURCE_ID = { columnMappings: { sourceId: 'id', name: 'name' } };
const NAMES = ['Aspen', 'Birch', 'Cedar', 'Dogwood', 'Elm'];
const features = NAMES.map((name, id) => createPointFeature({ id, name }));

async function listPlaceIds() {
  return (await listPlaces()).map((place) => place.id);
}

async function requestNames(path: string) {
  const response = await app.request('GET', path, { token });
  return response.body.items.map((place: { name: string }) => place.name);
}

describe('place IDs', () => {
  it.each([WITH_SOURCE_ID, {}])('are unchanged by a second import with %j', async (overrides) => {
    await importPlaces(features, overrides);
    const expectedPlaces = await listPlaces();

    const summary = await importPlaces(features.toReversed(), overrides);

    expect(summary).toMatchObject({ insertedCount: 0, updatedCount: 0, unchangedCount: 5 });
    expect(await listPlaces()).toEqual(expectedPlaces);
  });

  it('follow the sourceId through a new name and position', async () => {
    await importPlaces([createPointFeature({ id: 1, name: 'Aspen' })], WITH_SOURCE_ID);
    const [id] = await listPlaceIds();

    await importPlaces([createPointFeature({ id: '1', name: 'Fir' }, [-106, 38])], WITH_SOURCE_ID);

    expect(await listPlaces()).toMatchObject([{ id, name: 'Fir', lat: 38 }]);
  });

  it('follow the nearest place of equal name when positions move slightly', async () => {
    const createCamps = (latitudes: number[]) =>
      latitudes.map((lat) => createPointFeature({ name: 'River Camp' }, [-105.5, lat]));
    const listIdsByLatitude = () =>
      app.db.selectFrom('places').select('id').orderBy('lat').execute();
    await importPlaces(createCamps([37.5, 37.501]));
    const expectedIds = await listIdsByLatitude();

    await importPlaces(createCamps([37.5012, 37.5002]));

    expect(await listIdsByLatitude()).toEqual(expectedIds);
  });

  it('are not shared with a distant place of equal name', async () => {
    await importPlaces([createPointFeature({ name: 'Aspen' })]);

    const summary = await importPlaces(
      [createPointFeature({ name: 'Aspen' }, [-105.5, 37.51])],
      {},
      { force: true },
    );

    expect(summary).toMatchObject({ insertedCount: 1, deletedCount: 1 });
  });

  it('survive the addition of a sourceId mapping', async () => {
    await importPlaces(features);
    const expectedIds = await listPlaceIds();

    await importPlaces(features, WITH_SOURCE_ID);

    expect(await listPlaceIds()).toEqual(expectedIds);
  });
});

describe('a row that has disappeared', () => {
  it('leaves search', async () => {
    await importPlaces(features);

    await importPlaces(features.slice(1));

    expect(await requestNames('/places?query=aspen&lat=37&lon=-105')).toEqual([]);
  });

  it('stays in Saved', async () => {
    await importPlaces(features);
    const [aspenId] = await listPlaceIds();
    await app.request('PUT', `/saved/${aspenId}`, { token });

    await importPlaces(features.slice(1));

    expect(await requestNames('/saved')).toEqual(['Aspen']);
  });

  it('regains its ID when it returns', async () => {
    await importPlaces(features);
    const expectedIds = await listPlaceIds();
    await importPlaces(features.slice(1));

    await importPlaces(features);

    expect(await listPlaceIds()).toEqual(expectedIds);
  });

  it('does not affect another source', async () => {
    await importPlaces(features, { source: 'other' });

    await importPlaces([createPointFeature({ name: 'Fir' })]);

    expect(await listPlaceNames()).toEqual([...NAMES, 'Fir']);
  });

  it('is deleted with over 20% of its source when forced', async () => {
    await importPlaces(features);

    await importPlaces([], {}, { force: true });

    expect(await listPlaces()).toEqual([]);
  });
});

describe('a failed import', () => {
  const newFeatures = [createPointFeature({ id: 9, name: 'Fir' }), ...features];

  it.each([
    ['would delete 2 of the 5 rows', features.slice(2)],
    ['the file has no rows', []],
    [
      'sourceId column "id" is not unique: features 1 and 7',
      [...newFeatures, createPointFeature({ id: 9, name: 'Oak' })],
    ],
    ['column "id" of columnMappings.sourceId is missing', [createPointFeature({ name: 'Fir' })]],
    ['is truncated', formatFeatureCollection(newFeatures).slice(0, -2)],
  ])('reports "%s" and changes nothing', async (expectedMessage, rows) => {
    await importPlaces(features, WITH_SOURCE_ID);
    const expectedPlaces = await listPlaces();

    await expect(importPlaces(rows, WITH_SOURCE_ID)).rejects.toThrow(expectedMessage);

    expect(await listPlaces()).toEqual(expectedPlaces);
  });
});

describe('concurrency', () => {
  it('serves the previous catalog until the import commits', async () => {
    await importPlaces(features, WITH_SOURCE_ID);
    const changedFeatures = [createPointFeature({ id: 1, name: 'Beech' }), ...features.slice(2)];
    // The row lock pauses the import after it has deleted Aspen, at the update of Birch.
    const blocker = await app.db.startTransaction().execute();
    await blocker
      .selectFrom('places')
      .select('id')
      .where('name', '=', 'Birch')
      .forUpdate()
      .execute();
    const pendingImport = importPlaces(changedFeatures, WITH_SOURCE_ID);
    await waitForBlockedConnection(app.db);

    const names = await requestNames('/places?query=aspen&lat=37&lon=-105');
    await blocker.rollback().execute();
    await pendingImport;

    expect(names).toEqual(['Aspen']);
  });

  it('inserts each row once when a source is imported twice at the same time', async () => {
    await Promise.all([
      importPlaces(features, { file: 'first.geojson' }),
      importPlaces(features, { file: 'second.geojson' }),
    ]);

    expect(await listPlaceNames()).toEqual(NAMES);
  });
});

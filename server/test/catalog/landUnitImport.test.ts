import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../../src/clock.js';
import { setUpTestDatabase } from '../support/testDatabase.js';
import {
  createFeature,
  createPointFeature,
  createSquareFeature,
  createSquareRing,
  parsePositions,
  setUpImportFixture,
} from './importFixture.js';

const { db } = await setUpTestDatabase();
const { clock, importLandUnits, importPlaces, listLandUnits, listPlaces } =
  await setUpImportFixture({ db });

const park = createSquareFeature({ name: 'Elk State Park' });
const importPark = () => importLandUnits([park]);
const importPlace = () => importPlaces([createPointFeature({ name: 'Elk Trailhead' })]);
const importForest = () =>
  importLandUnits([createSquareFeature({ name: 'Pine National Forest' }, 1)], {
    source: 'test-forests',
    defaults: { type: 'national_forest', agency: 'U.S. Forest Service' },
  });

async function getPlaceLandType() {
  const [place] = await listPlaces();
  return place?.landType;
}

function importField(field: string, value: unknown) {
  const feature = createSquareFeature({ name: 'Elk State Park', value });
  return importLandUnits([feature], { columnMappings: { name: 'name', [field]: 'value' } });
}

describe('fields', () => {
  it('advances lastVerifiedAt to the date of each import', async () => {
    await importPark();
    const [landUnit] = await listLandUnits();
    clock.advance(30 * DAY_MS);

    await importPark();

    expect(await listLandUnits()).toEqual([{ ...landUnit, lastVerifiedAt: '2027-02-08' }]);
  });

  it.each([
    ['lastVerifiedAt', '2026/12/01 00:00:00', '2026-12-01'],
    ['authorizationMayBeRequired', 'No', false],
    ['authorizationMayBeRequired', false, false],
    ['authorizationMayBeRequired', null, true],
  ])('reads %s %j as %j', async (field, value, expectedValue) => {
    await importField(field, value);

    expect(await listLandUnits()).toMatchObject([{ [field]: expectedValue }]);
  });

  it.each(['01/02/2027', '2027-02-30'])('fails on the date %s', async (date) => {
    await expect(importField('lastVerifiedAt', date)).rejects.toThrow('YYYY-MM-DD');
  });
});

describe('boundaries', () => {
  it.each([
    [
      'crosses itself',
      [[parsePositions('-105.6 37.4, -105 37.6, -105 37.4, -105.6 37.6, -105.6 37.4')]],
    ],
    ['is not closed', [[createSquareRing(0.1).slice(0, -1)]]],
    ['has overlapping parts', [[createSquareRing(0.1)], [createSquareRing(0.1, -105.45)]]],
  ])('repairs a polygon that %s', async (_description, coordinates) => {
    await importLandUnits([createFeature({ name: 'Elk State Park' }, 'MultiPolygon', coordinates)]);

    await importPlace();

    expect(await getPlaceLandType()).toBe('state_park');
  });

  it('skips a polygon without area', async () => {
    const ring = parsePositions('-105 37, -105 38, -105 37, -105 37');

    const summary = await importLandUnits([
      park,
      createFeature({ name: 'Sliver' }, 'Polygon', [ring]),
    ]);

    expect(summary.skippedRows).toEqual({
      'polygon without area': { rowCount: 1, examples: ['feature 2 "Sliver"'] },
    });
  });

  it('fails on a point', async () => {
    await expect(importLandUnits([createPointFeature({ name: 'Elk State Park' })])).rejects.toThrow(
      'geometry type must be Polygon or MultiPolygon, received "Point"',
    );
  });

  it('combines nearby parcels of one name', async () => {
    await importLandUnits([park, createSquareFeature({ name: 'Elk State Park' }, 0.01, -105.3)]);

    expect(await listLandUnits()).toHaveLength(1);
  });

  it('keeps distant parks of one name apart', async () => {
    await importLandUnits([park, createSquareFeature({ name: 'Elk State Park' }, 0.1, -90)]);

    expect(await listLandUnits()).toHaveLength(2);
  });

  it('keeps the ID of a unit without a sourceId whose boundary changes', async () => {
    await importPark();

    const summary = await importLandUnits([
      createSquareFeature({ name: 'Elk State Park' }, 0.2, -105.4),
    ]);

    expect(summary).toMatchObject({ insertedCount: 0, updatedCount: 1, deletedCount: 0 });
  });
});

describe("a place's land unit", () => {
  it.each([
    ['first', [importPlace, importForest, importPark]],
    ['between the units', [importPark, importPlace, importForest]],
    ['last', [importForest, importPark, importPlace]],
  ])('is the smallest that contains it when the place is imported %s', async (_order, imports) => {
    for (const runImport of imports) {
      await runImport();
    }

    expect(await getPlaceLandType()).toBe('state_park');
  });

  it('is null inside a hole of the boundary', async () => {
    const rings = [createSquareRing(0.2), createSquareRing(0.1)];
    await importLandUnits([createFeature({ name: 'Elk State Park' }, 'Polygon', rings)]);

    await importPlace();

    expect(await getPlaceLandType()).toBeNull();
  });

  it('becomes null when the boundary moves away', async () => {
    await importPark();
    await importPlace();

    await importLandUnits([createSquareFeature({ name: 'Elk State Park' }, 0.1, -105.35)]);

    expect(await getPlaceLandType()).toBeNull();
  });

  it('becomes the enclosing unit when the smaller one is deleted', async () => {
    await importForest();
    await importPark();
    await importPlace();

    await importLandUnits([], {}, { force: true });

    expect(await getPlaceLandType()).toBe('national_forest');
  });

  it('follows a change of type', async () => {
    await importPark();
    await importPlace();

    await importLandUnits([park], { defaults: { type: 'blm', agency: 'BLM' } });

    expect(await getPlaceLandType()).toBe('blm');
  });
});

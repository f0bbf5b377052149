import { describe, expect, it } from 'vitest';

import { setUpTestDatabase } from '../support/testDatabase.js';
import {
  createFeature,
  createPointFeature,
  createSquareFeature,
  parsePositions,
  setUpImportFixture,
} from './importFixture.js';

const { importPlaces, listPlaces, listPlaceNames } = await setUpImportFixture(
  await setUpTestDatabase(),
);

/** Imports one place, with each of `fields` mapped to a column of its own name. */
async function importPlace(fields: object, overrides = {}) {
  const properties = { name: 'Elk Park', ...fields };
  const columnMappings = Object.fromEntries(Object.keys(properties).map((field) => [field, field]));
  await importPlaces([createPointFeature(properties)], { columnMappings, ...overrides });
  const [place] = await listPlaces();
  return place;
}

describe('mappings', () => {
  const valueMappings = { kind: { Campground: 'campsite' } };

  it('stores every mapped field', async () => {
    const fields = {
      sourceId: 'A-17',
      kind: 'trail',
      activities: ['cycling'],
      photos: ['https://example.com/a.jpg'],
      rating: 4.5,
      ratingCount: 12,
      trailMiles: 3.2,
      elevationGainFt: 800,
      parkingDistanceMi: 0,
    };

    expect(await importPlace(fields)).toMatchObject(fields);
  });

  it.each(['Campground', ' CAMPGROUND ', 'Campground.'])(
    'translates the value "%s"',
    async (kind) => {
      expect(await importPlace({ kind }, { valueMappings })).toMatchObject({ kind: 'campsite' });
    },
  );

  it.each([null, ' ', 'Picnic Area', 'constructor'])(
    'gives the value %j its default',
    async (kind) => {
      expect(await importPlace({ kind }, { valueMappings })).toMatchObject({ kind: 'trailhead' });
    },
  );

  it('reports an unmapped value that took a default', async () => {
    const feature = createPointFeature({ name: 'Elk Park', type: 'Picnic Area' });

    const summary = await importPlaces([feature], {
      columnMappings: { name: 'name', kind: 'type' },
      valueMappings,
    });

    expect(summary.adjustedRows).toEqual({
      'unmapped kind': { rowCount: 1, examples: ['feature 1 "Elk Park" "Picnic Area"'] },
    });
  });

  it('defaults activities by kind', async () => {
    expect(await importPlace({ kind: 'Water Access' })).toMatchObject({
      activities: ['boating', 'kayaking'],
    });
  });

  it('reads activities from a text list of keys and labels', async () => {
    const place = await importPlace({ activities: 'Nature & wildlife; hiking|Hiking' });

    expect(place?.activities).toEqual(['hiking', 'nature_wildlife']);
  });

  it('translates each item of a list', async () => {
    const activities = { HIKE: 'hiking', PADDLE: ['kayaking', 'rafting'] };

    const place = await importPlace(
      { activities: 'PADDLE, HIKE, GOLF' },
      { valueMappings: { activities } },
    );

    expect(place?.activities).toEqual(['hiking', 'kayaking', 'rafting']);
  });

  it('splits a photo list only between URLs', async () => {
    const place = await importPlace({ photos: 'https://example.com/a,b.jpg, /photos/c.jpg' });

    expect(place?.photos).toEqual(['https://example.com/a,b.jpg', '/photos/c.jpg']);
  });

  it.each([' ', 'N/A', '<Null>'])('stores the text %j as null', async (trailMiles) => {
    expect(await importPlace({ trailMiles })).toMatchObject({ trailMiles: null });
  });

  it('drops a ratingCount without a rating', async () => {
    expect(await importPlace({ ratingCount: 12 })).toMatchObject({ rating: 0, ratingCount: 0 });
  });

  it('keeps quotes and backslashes in a name', async () => {
    const name = `O'Neil's "Big" {Camp} \\ 100%`;

    expect(await importPlace({ name })).toMatchObject({ name });
  });

  it('collapses whitespace and control characters in a name', async () => {
    expect(await importPlace({ name: ' Elk\0 \r\n Park ' })).toMatchObject({ name: 'Elk Park' });
  });

  it.each([
    [{ rating: 7 }, 'feature 1: rating 7 is invalid'],
    [{ trailMiles: '3 km' }, 'feature 1: trailMiles "3 km" is invalid'],
    [{ activities: 'golf' }, 'feature 1: activities ["golf"] is invalid'],
    [{ photos: 'http://example.com/a.jpg' }, 'must be an https URL'],
    [{ name: 'x'.repeat(201) }, '200 characters'],
  ])('fails on an invalid value (%#)', async (fields, expectedMessage) => {
    await expect(importPlace(fields)).rejects.toThrow(expectedMessage);
  });
});

describe('geometry', () => {
  const trailDefaults = { defaults: { kind: 'trail' } };
  const trail = createFeature(
    { name: 'Ridge Trail' },
    'LineString',
    parsePositions('-105.5 37.6, -105.5 37.5'),
  );

  it('drops the Z coordinate', async () => {
    await importPlaces([createPointFeature({ name: 'Elk Park' }, [-105.25, 37.75, 2500])]);

    expect(await listPlaces()).toMatchObject([{ lat: 37.75, lon: -105.25 }]);
  });

  it('gives a place the time zone of its position', async () => {
    await importPlaces([createPointFeature({ name: 'Fredonia' }, [-112.526, 36.946])]);

    expect(await listPlaces()).toMatchObject([{ timeZone: 'America/Phoenix' }]);
  });

  it('keeps the line of a trail, with its mileage and a pin at its start', async () => {
    await importPlaces([trail], trailDefaults);

    expect(await listPlaces()).toMatchObject([
      { trailGeometry: expect.any(String), trailMiles: 6.9, lat: 37.6, lon: -105.5 },
    ]);
  });

  it('prefers a stated mileage to the length of the line', async () => {
    await importPlaces([trail], { defaults: { kind: 'trail', trailMiles: 13.8 } });

    expect(await listPlaces()).toMatchObject([{ trailMiles: 13.8 }]);
  });

  it.each([trail, createSquareFeature({ name: 'Elk Park' })])(
    'fails on a trailhead that is a $geometry.type',
    async (feature) => {
      await expect(importPlaces([feature])).rejects.toThrow(
        'feature 1: geometry type must be Point',
      );
    },
  );
});

describe('skipped rows', () => {
  const overrides = { columnMappings: { name: 'name', kind: 'kind' }, defaults: {} };
  const validFeature = createPointFeature({ name: 'Elk Park', kind: 'campsite' });
  const properties = { name: 'Far Camp', kind: 'campsite' };

  it.each([
    ['no name', createPointFeature({ name: ' ', kind: 'campsite' })],
    ['no kind', createPointFeature({ name: 'Far Camp', kind: 'Restroom' })],
    ['no position', { type: 'Feature', properties, geometry: null }],
    ['unreadable coordinates', createPointFeature(properties, [])],
    ['position outside the US', createPointFeature(properties, [-115.57, 51.18])],
    ['position out of range', createPointFeature(properties, [37.5, -105.5])],
    ['duplicate name and position', validFeature],
  ])('skips a row for the reason "%s"', async (reason, feature) => {
    const summary = await importPlaces([validFeature, feature], overrides);

    expect(Object.keys(summary.skippedRows)).toEqual([expect.stringContaining(reason)]);
    expect(await listPlaceNames()).toEqual(['Elk Park']);
  });

  it('counts every row of a reason and names the first three', async () => {
    const restrooms = ['A', 'B', 'C', 'D'].map((name) => createPointFeature({ name, kind: 'WC' }));

    const summary = await importPlaces([...restrooms, validFeature], overrides);

    expect(summary.skippedRows['no kind']).toEqual({
      rowCount: 4,
      examples: ['feature 1 "A" "WC"', 'feature 2 "B" "WC"', 'feature 3 "C" "WC"'],
    });
  });

  it('fails with the reasons when every row is skipped', async () => {
    const swappedFeature = createPointFeature(properties, [37.5, -105.5]);

    await expect(importPlaces([swappedFeature])).rejects.toThrow('lat and lon are swapped');
  });
});

describe('manifest validation', () => {
  it.each([
    [{ entityType: 'lakes' }, 'at entityType'],
    [{ columnMapping: {} }, 'Unrecognized key: "columnMapping"'],
    [{ columnMappings: { name: 'name', title: 'name' } }, 'at columnMappings.title'],
    [{ defaults: {} }, 'kind needs a column mapping or a default'],
    [{ defaults: { kind: 'lake' } }, 'defaults: kind "lake" is invalid'],
    [{ valueMappings: { kind: { Camp: 'campsite' } } }, 'kind has no column mapping'],
    [
      { columnMappings: { name: 'name', kind: 'name' }, valueMappings: { kind: { Camp: 'camp' } } },
      'valueMappings: kind "camp" is invalid',
    ],
  ])('rejects %j', async (overrides, expectedMessage) => {
    const features = [createPointFeature({ name: 'Elk Park' })];

    await expect(importPlaces(features, overrides)).rejects.toThrow(expectedMessage);
  });
});

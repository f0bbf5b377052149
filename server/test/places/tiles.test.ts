import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { expect, it } from 'vitest';

import { replaceRoads } from '../routing/roadFixture.js';
import { createLandUnitFixture, createPlaceFixture } from '../support/placeFixtures.js';
import { setUpTestApp } from '../support/testApp.js';

// Each of these tiles contains (37.65, -105.55).
const NATIONAL_TILE = '/tiles/4/3/6';
const STATE_TILE = '/tiles/7/26/49';
const TRAILHEAD_TILE = '/tiles/12/847/1584';

const app = await setUpTestApp();

const landUnit = await createLandUnitFixture(app.db);
await createLandUnitFixture(app.db, { deletedAt: app.clock.now() });

const trailGeometry = 'MULTILINESTRING((-105.55 37.65, -105.54 37.66))';
const trail = await createPlaceFixture(app.db, { kind: 'trail', trailGeometry });
await createPlaceFixture(app.db, { kind: 'trail', trailGeometry, deletedAt: app.clock.now() });

const junction = { lat: 37.65, lon: -105.55 };
await replaceRoads(app.db, [
  { roadClass: 'highway', points: [junction, { lat: 37.75, lon: -105.55 }] },
  { roadClass: 'local', points: [junction, { lat: 37.65, lon: -105.45 }] },
]);

async function fetchFeatures(path: string, layerName: string) {
  const { body } = await app.request('GET', path);
  const layer = new VectorTile(new PbfReader(body)).layers[layerName];
  return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
}

async function fetchProperties(path: string, layerName: string) {
  return (await fetchFeatures(path, layerName)).map((feature) => feature.properties);
}

it.each([NATIONAL_TILE, STATE_TILE, TRAILHEAD_TILE])(
  'draws the current land units in %s',
  async (path) => {
    expect(await fetchProperties(path, 'land_units')).toEqual([
      { name: landUnit.name, landType: 'blm' },
    ]);
  },
);

it('labels a land unit at a point inside it', async () => {
  const labels = await fetchFeatures(TRAILHEAD_TILE, 'land_unit_labels');

  expect(labels.map((label) => label.toGeoJSON(847, 1584, 12).geometry)).toEqual([
    { type: 'Point', coordinates: [expect.closeTo(-105.55, 4), expect.closeTo(37.65, 4)] },
  ]);
});

it('draws only major roads at state zoom', async () => {
  expect(await fetchProperties(STATE_TILE, 'roads')).toEqual([{ roadClass: 'highway' }]);
});

it('draws every road at trailhead zoom', async () => {
  expect(await fetchFeatures(TRAILHEAD_TILE, 'roads')).toHaveLength(2);
});

it('draws the current trails at trailhead zoom', async () => {
  expect(await fetchProperties(TRAILHEAD_TILE, 'trails')).toEqual([
    { name: trail.name, placeId: String(trail.id) },
  ]);
});

it('omits trails at state zoom', async () => {
  expect(await fetchFeatures(STATE_TILE, 'trails')).toEqual([]);
});

it('lets any cache keep a tile for an hour', async () => {
  const { headers } = await app.request('GET', STATE_TILE);

  expect(headers.get('Cache-Control')).toContain('public, max-age=3600');
});

it('returns 304 when the ETag matches', async () => {
  const { headers } = await app.request('GET', STATE_TILE);

  const { status } = await app.request('GET', STATE_TILE, {
    headers: { 'If-None-Match': headers.get('ETag') ?? '' },
  });

  expect(status).toBe(304);
});

it('returns a cacheable 204 for a tile without features', async () => {
  const { status, headers } = await app.request('GET', '/tiles/4/15/15');

  expect(status).toBe(204);
  expect(headers.get('Cache-Control')).toContain('public');
});

it.each([
  ['/tiles/4/16/0', 404],
  ['/tiles/23/0/0', 400],
  ['/tiles/4/1.5/0', 400],
])('answers %s with %i', async (path, expectedStatus) => {
  expect((await app.request('GET', path)).status).toBe(expectedStatus);
});

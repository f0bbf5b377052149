import { describe, expect, it } from 'vitest';

import { encodeCursor } from '../../src/http/pagination.js';
import { replaceRoads } from '../routing/roadFixture.js';
import { createLandUnitFixture, createPlaceFixture } from '../support/placeFixtures.js';
import { setUpTestApp } from '../support/testApp.js';
import { createExplorerClient } from './explorerClient.js';

const app = await setUpTestApp();
const explorer = await createExplorerClient(app);

const blmUnit = await createLandUnitFixture(app.db);
const forestUnit = await createLandUnitFixture(app.db, { type: 'national_forest' });
const inBlm = { landUnitId: blmUnit.id, landType: blmUnit.type };
const inForest = { landUnitId: forestUnit.id, landType: forestUnit.type };

const blmTrail = await createPlaceFixture(app.db, {
  name: 'BLM Trail',
  lat: 37.1,
  trailMiles: 0.9,
  ...inBlm,
});
await createPlaceFixture(app.db, { name: 'Forest Trail', lat: 37.2, ...inForest });
await createPlaceFixture(app.db, {
  name: 'Forest Camp',
  lat: 37.3,
  activities: ['camping'],
  ...inForest,
});
const cityRamp = await createPlaceFixture(app.db, {
  name: 'City Ramp',
  lat: 37.4,
  activities: ['boating'],
});
const closedTrail = await createPlaceFixture(app.db, {
  name: 'Closed Trail',
  deletedAt: app.clock.now(),
});

await createPlaceFixture(app.db, { name: 'Attu', lat: 52.85, lon: 173.18 });
await createPlaceFixture(app.db, { name: 'Adak', lat: 51.88, lon: -176.658 });
await createPlaceFixture(app.db, { name: 'Unalaska', lat: 53.87, lon: -166.54 });

const bbox = '-106,37,-105,38';
const origin = { lat: 37, lon: blmTrail.lon };

describe('GET /places', () => {
  it('sorts by distance from lat and lon', async () => {
    const names = await explorer.listNames('/places', { bbox, ...origin });

    expect(names).toEqual(['BLM Trail', 'Forest Trail', 'Forest Camp', 'City Ramp']);
  });

  it('sorts from the center of bbox and omits the distance without lat and lon', async () => {
    const { body } = await explorer.get('/places', { bbox });

    expect(body.items[0]).toMatchObject({ name: 'City Ramp', distanceMi: null });
  });

  it('combines activities with OR', async () => {
    const names = await explorer.listNames('/places', {
      ...origin,
      activity: ['camping', 'boating'],
    });

    expect(names).toEqual(['Forest Camp', 'City Ramp']);
  });

  it('combines land types with OR', async () => {
    const names = await explorer.listNames('/places', {
      ...origin,
      landType: ['blm', 'national_forest'],
    });

    expect(names).toEqual(['BLM Trail', 'Forest Trail', 'Forest Camp']);
  });

  it('combines activities and land types with AND', async () => {
    const names = await explorer.listNames('/places', {
      activity: 'hiking',
      landType: 'national_forest',
    });

    expect(names).toEqual(['Forest Trail']);
  });

  it('accepts a bbox that crosses the antimeridian', async () => {
    expect(await explorer.listNames('/places', { bbox: '172,51,-175,54' })).toEqual([
      'Adak',
      'Attu',
    ]);
  });

  it('searches names nationwide without a bbox', async () => {
    expect(await explorer.listNames('/places', { query: 'attu', ...origin })).toEqual(['Attu']);
  });

  it('limits a name search to bbox', async () => {
    expect(await explorer.listNames('/places', { query: 'attu', bbox })).toEqual([]);
  });

  it('omits a soft-deleted place', async () => {
    expect(await explorer.listNames('/places', { query: 'closed' })).toEqual([]);
  });

  it('has no nextCursor when the last page is exactly full', async () => {
    const { body } = await explorer.get('/places', { bbox, limit: 4 });

    expect(body.nextCursor).toBeNull();
  });

  it('compresses the response', async () => {
    const { headers } = await explorer.get('/places', { bbox });

    expect(headers.get('Content-Encoding')).toBe('gzip');
  });

  it.each([
    ['bbox', { bbox: '-106,37,-105' }],
    ['bbox', { bbox: '-106,38,-105,37' }],
    ['bbox', { bbox: '-106,,-105,38' }],
    ['lat', { lat: 91, lon: 0 }],
    ['lon', { lat: 37 }],
    ['limit', { limit: 151 }],
    ['activity', { activity: 'skiing' }],
    ['landType.0', { landType: 'city_park' }],
    ['cursor', { cursor: 'garbage' }],
    ['cursor', { cursor: encodeCursor({ distanceM: 1, id: 1e300 }) }],
    ['query', { query: 'a\0b' }],
    ['query', { query: 'a'.repeat(201) }],
  ])('returns 400 naming %s for %j', async (field, params) => {
    const { status, body } = await explorer.get('/places', params);

    expect(status).toBe(400);
    expect(body.errors[0].field).toBe(field);
  });
});

describe('GET /places/clusters', () => {
  it('merges nearby places into one cluster at their centroid', async () => {
    const { body } = await explorer.get('/places/clusters', { bbox, zoom: 3 });

    expect(body.items).toMatchObject([
      { lat: 37.25, lon: blmTrail.lon, placeCount: 4, place: null },
    ]);
  });

  it('includes the place of a cell that has one match', async () => {
    const { body } = await explorer.get('/places/clusters', { bbox, zoom: 3, landType: 'blm' });

    expect(body.items).toMatchObject([{ lat: 37.1, placeCount: 1, place: { name: 'BLM Trail' } }]);
  });

  it('counts across the antimeridian', async () => {
    const { body } = await explorer.get('/places/clusters', { bbox: '172,51,-175,54', zoom: 5.4 });

    expect(body.totalCount).toBe(2);
  });

  it('uses larger cells when bbox is too large for zoom', async () => {
    const { body } = await explorer.get('/places/clusters', { bbox: '-180,-90,180,90', zoom: 22 });

    expect(body).toMatchObject({ bbox: [-180, -90, 180, 90], totalCount: 7 });
  });
});

describe('GET /places/:id', () => {
  it('returns the facts and the land unit', async () => {
    const { body } = await explorer.get(`/places/${blmTrail.id}`);

    expect(body).toMatchObject({
      id: String(blmTrail.id),
      trailMiles: 0.9,
      elevationGainFt: null,
      timeZone: 'America/Denver',
      landType: 'blm',
      landUnit: {
        id: String(blmUnit.id),
        agency: 'Bureau of Land Management',
        authorizationMayBeRequired: true,
        lastVerifiedAt: '2027-01-02',
      },
    });
  });

  it('returns a null land unit when the manager is unknown', async () => {
    const { body } = await explorer.get(`/places/${cityRamp.id}`);

    expect(body).toMatchObject({ landUnitId: null, landType: null, landUnit: null });
  });

  it('estimates the drive as 1.3 times the straight line at 35 mph where no road connects', async () => {
    const { body } = await explorer.get(`/places/${blmTrail.id}`, origin);

    expect(body).toMatchObject({ distanceMi: 6.909, driveMinutes: 16, isDistanceEstimated: true });
  });

  it('takes the drive time from imported roads', async () => {
    const roadStart = { lat: 37.5, lon: cityRamp.lon };
    await replaceRoads(app.db, [{ points: [roadStart, cityRamp], speedMph: 60 }]);

    const { body } = await explorer.get(`/places/${cityRamp.id}`, roadStart);

    expect(body).toMatchObject({ distanceMi: 6.909, driveMinutes: 7, isDistanceEstimated: false });
  });

  it('omits distance and drive time without lat and lon', async () => {
    const { body } = await explorer.get(`/places/${blmTrail.id}`);

    expect(body).toMatchObject({ distanceMi: null, driveMinutes: null });
  });

  it('returns a soft-deleted place with isRemoved', async () => {
    const { body } = await explorer.get(`/places/${closedTrail.id}`);

    expect(body.isRemoved).toBe(true);
  });

  it('returns 404 for an unknown ID', async () => {
    expect((await explorer.get('/places/999999')).status).toBe(404);
  });
});

describe('GET /service-area', () => {
  it.each([
    ['Molasses Reef', { lat: 25.01, lon: -80.375 }, true],
    ['Vancouver', { lat: 49.28, lon: -123.12 }, false],
  ])('reports the availability in %s', async (_name, position, isAvailable) => {
    expect((await explorer.get('/service-area', position)).body).toEqual({ isAvailable });
  });
});

it.each(['/places', '/places/1', '/places/clusters', '/land-units', '/saved', '/activities'])(
  'returns 401 for %s without a token',
  async (path) => {
    expect((await app.request('GET', path)).status).toBe(401);
  },
);

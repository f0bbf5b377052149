import { expect, it } from 'vitest';

import { METERS_PER_MILE } from '../../src/modules/routing/distance.js';
import { findRoute } from '../../src/modules/routing/service.js';
import { setUpTestDatabase } from '../support/testDatabase.js';
import {
  createFeature,
  createPointFeature,
  parsePositions,
  setUpImportFixture,
} from './importFixture.js';

const { db } = await setUpTestDatabase();
const { importRoads } = await setUpImportFixture({ db });

function createRoadFeature(positions: string, properties = {}) {
  return createFeature(properties, 'LineString', parsePositions(positions));
}

/** 5.5 miles of the main road and all 6.9 miles of the spur lie on this route. */
const findSpurRoute = () => findRoute(db, { lat: 37.5, lon: -105.6 }, { lat: 37.6, lon: -105.5 });
const mainRoad = createRoadFeature('-105.6 37.5, -105.4 37.5', { oneway: ' ' });
const spur = createRoadFeature('-105.5 37.5, -105.5 37.6', { oneway: 'Against' });

it('makes the roads routable', async () => {
  await importRoads([mainRoad, spur]);

  expect((await findSpurRoute()).distanceM / METERS_PER_MILE).toBeCloseTo(12.4, 1);
});

it('joins the roads of different sources', async () => {
  await importRoads([mainRoad], { source: 'test-highways' });

  await importRoads([spur]);

  expect(await findSpurRoute()).toMatchObject({ isDistanceEstimated: false });
});

it('applies a mapped direction', async () => {
  await importRoads([mainRoad, spur], {
    columnMappings: { direction: 'oneway' },
    valueMappings: { direction: { Against: 'backward' } },
  });

  expect(await findSpurRoute()).toMatchObject({ isDistanceEstimated: true });
});

it.each([
  [{}, 25],
  [{ roadClass: 'highway' }, 65],
  [{ roadClass: 'highway', speedMph: 0 }, 65],
  [{ roadClass: 'highway', speedMph: 45 }, 45],
])('gives a road with %j the speed %i mph', async (defaults, speedMph) => {
  await importRoads([mainRoad], { defaults });

  expect(await db.selectFrom('roads').select('speedMph').execute()).toEqual([{ speedMph }]);
});

it('tolerates a line without length and a duplicated line', async () => {
  await importRoads([mainRoad, mainRoad, spur, createRoadFeature('-105.55 37.5, -105.55 37.5')]);

  expect((await findSpurRoute()).distanceM / METERS_PER_MILE).toBeCloseTo(12.4, 1);
});

it('changes nothing on a second import', async () => {
  await importRoads([mainRoad, spur]);

  const summary = await importRoads([mainRoad, spur]);

  expect(summary).toMatchObject({ insertedCount: 0, deletedCount: 0, unchangedCount: 2 });
});

it('refuses to shrink a source by over 20%', async () => {
  await importRoads([mainRoad, spur]);

  await expect(importRoads([mainRoad])).rejects.toThrow('pass --force');
});

it('removes a deleted road from routes', async () => {
  await importRoads([mainRoad, spur]);

  await importRoads([mainRoad], {}, { force: true });

  expect(await findSpurRoute()).toMatchObject({ isDistanceEstimated: true });
});

it('deletes every road when an empty file is forced', async () => {
  await importRoads([mainRoad, spur]);

  expect(await importRoads([], {}, { force: true })).toMatchObject({ deletedCount: 2 });
});

it('fails on a point', async () => {
  await expect(importRoads([createPointFeature({})])).rejects.toThrow('must be LineString');
});

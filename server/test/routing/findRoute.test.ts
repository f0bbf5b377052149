import { describe, expect, it } from 'vitest';

import { METERS_PER_DEGREE, METERS_PER_MILE } from '../../src/modules/routing/distance.js';
import { findRoute } from '../../src/modules/routing/service.js';
import { setUpTestDatabase } from '../support/testDatabase.js';
import { replaceRoads, type RoadFixture } from './roadFixture.js';

const { db } = await setUpTestDatabase();

const DEGREES_PER_MILE = METERS_PER_MILE / METERS_PER_DEGREE;
const LON_SCALE = Math.cos((37.5 * Math.PI) / 180);

/** Parses "3,4" as 3 miles east and 4 miles north of a point in Colorado. */
function parsePoint(text: string) {
  const [eastMi = 0, northMi = 0] = text.split(',').map(Number);
  return {
    lat: 37.5 + northMi * DEGREES_PER_MILE,
    lon: -105.5 + (eastMi * DEGREES_PER_MILE) / LON_SCALE,
  };
}

function createRoad(points: string, overrides: Partial<RoadFixture> = {}) {
  return { points: points.split(' ').map(parsePoint), ...overrides };
}

async function findRouteOn(roads: RoadFixture[], from: string, to: string) {
  await replaceRoads(db, roads);
  const route = await findRoute(db, parsePoint(from), parsePoint(to));
  return {
    ...route,
    distanceMi: Number((route.distanceM / METERS_PER_MILE).toFixed(1)),
    driveMinutes: Math.round(route.driveSeconds / 60),
  };
}

describe('a route on roads', () => {
  it('follows the road', async () => {
    const route = await findRouteOn([createRoad('0,0 3,0 3,4')], '0,0', '3,4');

    expect(route).toMatchObject({ distanceMi: 7, isDistanceEstimated: false });
  });

  it('takes its drive time from the speed of each road', async () => {
    const roads = [
      createRoad('0,0 6,0', { speedMph: 60 }),
      createRoad('6,0 6,2', { speedMph: 10 }),
    ];

    expect(await findRouteOn(roads, '0,0', '6,2')).toMatchObject({ driveMinutes: 18 });
  });

  it('prefers a quicker road to a shorter one', async () => {
    const track = createRoad('0,0 4,0', { speedMph: 10 });
    const highway = createRoad('0,0 0,1 4,1 4,0', { speedMph: 60 });

    expect(await findRouteOn([track, highway], '0,0', '4,0')).toMatchObject({ distanceMi: 6 });
  });

  it('orders the geometry from origin to destination against the lines', async () => {
    const roads = [createRoad('0,0 1,1 2,0'), createRoad('2,0 3,1 4,0'), createRoad('6,0 5,1 4,0')];

    const { geometry } = await findRouteOn(roads, '5.5,0.5', '0.5,0.5');

    const longitudes = geometry.coordinates.map(([lon = 0]) => Number(lon.toFixed(4)));
    expect(longitudes).toEqual(longitudes.toSorted((a, b) => b - a));
    expect(new Set(longitudes).size).toBe(7);
  });

  it('widens the bounding box to find a long detour', async () => {
    const roads = ['0,0 0,10', '0,10 0,20', '0,20 2,20', '2,20 2,10', '2,10 2,0'];

    const route = await findRouteOn(
      roads.map((points) => createRoad(points)),
      '0,0',
      '2,0',
    );

    expect(route.distanceMi).toBeCloseTo(42, 0);
  });
});

describe('snapping', () => {
  it('drives only the part of an edge between the two points', async () => {
    expect(await findRouteOn([createRoad('0,0 10,0')], '6,0', '4,0')).toMatchObject({
      distanceMi: 2,
    });
  });

  it('adds the distance from each point to the road', async () => {
    const route = await findRouteOn([createRoad('0,0 10,0')], '2,0.5', '6,-0.3');

    expect(route).toMatchObject({ distanceMi: 4.8, isDistanceEstimated: false });
  });

  it('passes over a nearer road that is not connected', async () => {
    const roads = [createRoad('0,0 10,0'), createRoad('4.9,0.2 5.1,0.2')];

    expect(await findRouteOn(roads, '0,0', '5,0.2')).toMatchObject({ distanceMi: 5.2 });
  });

  it('returns zero for equal points', async () => {
    const route = await findRouteOn([createRoad('0,0 10,0')], '0,0', '0,0');

    expect(route).toMatchObject({ distanceMi: 0, driveMinutes: 0 });
  });
});

describe('noding', () => {
  it('joins a road that ends in the middle of another', async () => {
    const roads = [createRoad('0,0 10,0'), createRoad('5,0 5,3')];

    expect(await findRouteOn(roads, '0,0', '5,3')).toMatchObject({ distanceMi: 8 });
  });

  it('joins roads that cross', async () => {
    const roads = [createRoad('0,0 10,0'), createRoad('5,-3 5,3')];

    expect(await findRouteOn(roads, '0,0', '5,3')).toMatchObject({ distanceMi: 8 });
  });

  it('closes a gap of 10 m', async () => {
    const roads = [createRoad('0,0 10,0'), createRoad('5,0.0062 5,3')];

    expect(await findRouteOn(roads, '0,0', '5,3')).toMatchObject({ distanceMi: 8 });
  });

  it('leaves a gap of 30 m open', async () => {
    const roads = [createRoad('0,0 10,0'), createRoad('5,0.0186 5,3')];

    expect(await findRouteOn(roads, '0,0', '5,3')).toMatchObject({ isDistanceEstimated: true });
  });

  it('keeps a loop that starts and ends at one junction', async () => {
    const roads = [createRoad('0,0 2,0'), createRoad('2,0 5,0 5,3 2,3 2,0')];

    expect(await findRouteOn(roads, '0,0', '4,3')).toMatchObject({ distanceMi: 7 });
  });
});

describe('one-way roads', () => {
  const detour = createRoad('0,0 0,2 4,2 4,0');

  it.each([
    { direction: 'forward', from: '1,0', to: '3,0', distanceMi: 2 },
    { direction: 'forward', from: '3,0', to: '1,0', distanceMi: 10 },
    { direction: 'backward', from: '1,0', to: '3,0', distanceMi: 10 },
    { direction: 'backward', from: '3,0', to: '1,0', distanceMi: 2 },
  ] as const)(
    'drives $distanceMi miles from $from to $to on a $direction road',
    async ({ direction, from, to, distanceMi }) => {
      const roads = [createRoad('0,0 4,0', { direction }), detour];

      expect(await findRouteOn(roads, from, to)).toMatchObject({ distanceMi });
    },
  );

  it('estimates when the only road runs the other way', async () => {
    const roads = [createRoad('0,0 4,0', { direction: 'forward' })];

    expect(await findRouteOn(roads, '3,0', '1,0')).toMatchObject({ isDistanceEstimated: true });
  });
});

describe('an estimated route', () => {
  it('is the straight line times 1.3, at 35 mph', async () => {
    const route = await findRouteOn([], '0,0', '0,10');

    expect(route).toMatchObject({ distanceMi: 13, driveMinutes: 22, isDistanceEstimated: true });
  });

  it('assumes 60 mph after the first 50 miles', async () => {
    expect(await findRouteOn([], '0,0', '0,500')).toMatchObject({ driveMinutes: 86 + 600 });
  });

  it('applies when a point is over a mile from every road', async () => {
    const route = await findRouteOn([createRoad('0,0 10,0')], '0,0', '8,1.1');

    expect(route.isDistanceEstimated).toBe(true);
  });

  it('applies when the points are nearer to each other than to the road', async () => {
    const route = await findRouteOn([createRoad('0,0 10,0')], '5,0.8', '5.1,0.8');

    expect(route).toMatchObject({ distanceMi: 0.1, isDistanceEstimated: true });
  });

  it('takes the short way across the antimeridian', async () => {
    const route = await findRoute(db, { lat: 52, lon: 179.9 }, { lat: 52, lon: -179.9 });

    expect(route.distanceM / METERS_PER_MILE).toBeCloseTo(11.1, 1);
  });
});

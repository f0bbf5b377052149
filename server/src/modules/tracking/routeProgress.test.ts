import { describe, expect, it } from 'vitest';

import { type Coordinates, METERS_PER_DEGREE } from '../routing/distance.js';
import { estimateRoute } from '../routing/service.js';
import { calculateRouteProgress, measureRoute } from './routeProgress.js';

/** At latitude 60, a degree of longitude is half as long as a degree of latitude. */
function createPosition(eastM: number, northM: number, originLon = -150) {
  const lon = originLon + (2 * eastM) / METERS_PER_DEGREE;
  return { lat: 60 + northM / METERS_PER_DEGREE, lon: lon > 180 ? lon - 360 : lon };
}

function createRoadRoute(distanceM: number, vertices: Coordinates[]) {
  const coordinates = vertices.map(({ lat, lon }) => [lon, lat]);
  const geometry = { type: 'LineString' as const, coordinates };
  return measureRoute({ geometry, distanceM, isDistanceEstimated: false });
}

const START = createPosition(0, 0);
const CORNER = createPosition(1000, 0);
const END = createPosition(1000, 2000);

describe('on a road route', () => {
  const route = createRoadRoute(3000, [START, CORNER, END]);

  it.each([
    ['the start', START, 3000],
    ['the middle of the first segment', createPosition(500, 0), 2500],
    ['the middle of the last segment', createPosition(1000, 1000), 1000],
    ['30 m beside the road', createPosition(500, 30), 2500],
    ['30 m past the destination', createPosition(1000, 2030), 0],
  ])('measures along the road from %s', (_description, position, expectedDistanceM) => {
    expect(calculateRouteProgress(route, position)).toEqual({
      remainingDistanceM: expect.closeTo(expectedDistanceM, 0),
      isDistanceEstimated: false,
      isOffRoute: false,
    });
  });

  it('adds the way back for a guide who is 200 m off the road', () => {
    expect(calculateRouteProgress(route, createPosition(500, -200))).toMatchObject({
      remainingDistanceM: expect.closeTo(2700, 0),
      isOffRoute: true,
    });
  });

  it("scales a simplified line to the router's distance", () => {
    const simplifiedRoute = createRoadRoute(1200, [START, CORNER]);

    const progress = calculateRouteProgress(simplifiedRoute, createPosition(500, 0));

    expect(progress.remainingDistanceM).toBeCloseTo(600, 0);
  });

  it('gives 0 for a guide who starts at the place', () => {
    const emptyRoute = createRoadRoute(0, [END, END]);

    expect(calculateRouteProgress(emptyRoute, END).remainingDistanceM).toBe(0);
  });

  it('follows a road across the antimeridian', () => {
    const ends = [createPosition(0, 0, 179.99), createPosition(2000, 0, 179.99)];

    const progress = calculateRouteProgress(
      createRoadRoute(2000, ends),
      createPosition(1500, 0, 179.99),
    );

    expect(progress.remainingDistanceM).toBeCloseTo(500, 0);
  });
});

describe('on an estimated route', () => {
  const route = measureRoute(estimateRoute(createPosition(0, 10_000), START));

  it('gives the straight line from the guide times 1.3', () => {
    expect(calculateRouteProgress(route, createPosition(600, 800))).toEqual({
      remainingDistanceM: expect.closeTo(1300, 0),
      isDistanceEstimated: true,
      isOffRoute: false,
    });
  });

  it('reports a guide who is 2 km from the line as off the route', () => {
    expect(calculateRouteProgress(route, createPosition(2000, 5000)).isOffRoute).toBe(true);
  });
});

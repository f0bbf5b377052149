import { describe, expect, it } from 'vitest';

import { MIN_REROUTE_INTERVAL_MS } from '../../src/modules/tracking/rerouting.js';
import { replaceRoads } from '../routing/roadFixture.js';
import { getPositionNorthOfTrailhead, TRAILHEAD } from '../support/guideFixture.js';
import { setUpTestApp } from '../support/testApp.js';
import { createTrackingFixture, postPoints } from './trackingFixture.js';

const app = await setUpTestApp();

// The main road runs south to the place. The side road runs 7 miles south, then 4.1 miles back.
const SIDE_ROAD_LON = TRAILHEAD.lon + 0.05;
const SIDE_ROAD_START = { ...getPositionNorthOfTrailhead(4), lon: SIDE_ROAD_LON };
const SIDE_ROAD_BEND = { ...getPositionNorthOfTrailhead(-3), lon: SIDE_ROAD_LON };
await replaceRoads(app.db, [
  { points: [getPositionNorthOfTrailhead(12), TRAILHEAD] },
  { points: [SIDE_ROAD_START, SIDE_ROAD_BEND, TRAILHEAD] },
]);

// The router measures on the ellipsoid, where the fixture's ten miles are 0.2% shorter.
describe('on the route', () => {
  it('has a distance and an ETA at 35 mph before the first point', async () => {
    const trip = await createTrackingFixture(app);

    expect(await trip.getGuideLocation()).toMatchObject({
      ...getPositionNorthOfTrailhead(10),
      at: app.clock.now().toISOString(),
      distanceMi: expect.closeTo(10, 1),
      etaSeconds: expect.closeTo(1029, -1),
      isDistanceEstimated: false,
    });
  });

  it('divides the road distance by the reported speed', async () => {
    const trip = await createTrackingFixture(app);

    await postPoints(app, trip.createPoint(10));

    expect((await trip.readLocationFrame()).etaSeconds).toBeCloseTo(805, -1);
  });

  it('moves the marker for a point with an unknown speed', async () => {
    const trip = await createTrackingFixture(app);

    await postPoints(app, trip.createPoint(5, 0, { speedMps: -1 }));

    expect(await trip.readLocationFrame()).toMatchObject({
      ...getPositionNorthOfTrailhead(5),
      distanceMi: expect.closeTo(5, 1),
    });
  });

  it('keeps the route and the version', async () => {
    const trip = await createTrackingFixture(app);
    const { version, routeGeometry } = await trip.getTrip();

    await postPoints(app, trip.createPoint(5));
    await app.runJobs();

    expect(await trip.getTrip()).toMatchObject({ version, routeGeometry });
  });
});

describe('off the route', () => {
  it('sends the trip with a new route from the guide', async () => {
    const trip = await createTrackingFixture(app);
    const { version } = await trip.getTrip();

    await postPoints(app, trip.createPoint(4, 0, SIDE_ROAD_START));
    await app.runJobs();

    const frame = await trip.socket.readMatchingFrame((next) => next.trip?.version > version);
    expect(frame.trip.routeGeometry.coordinates[0]).toEqual([SIDE_ROAD_LON, SIDE_ROAD_START.lat]);
    expect(frame.trip.guideLocation.distanceMi).toBeCloseTo(11.05, 1);
  });

  it('measures later points along the new route', async () => {
    const trip = await createTrackingFixture(app);
    await postPoints(app, trip.createPoint(4, 0, SIDE_ROAD_START));
    await app.runJobs();

    await postPoints(app, trip.createPoint(1, 1, { lon: SIDE_ROAD_LON }));

    expect((await trip.getGuideLocation())?.distanceMi).toBeCloseTo(8.05, 1);
  });

  it('routes again only after the minimum interval', async () => {
    const trip = await createTrackingFixture(app);
    await postPoints(app, trip.createPoint(4, 0, SIDE_ROAD_START));
    await app.runJobs();
    const { version } = await trip.getTrip();
    await postPoints(app, trip.createPoint(8, 1));

    app.clock.advance(MIN_REROUTE_INTERVAL_MS - 1);
    await app.runJobs();
    expect((await trip.getTrip()).version).toBe(version);

    app.clock.advance(1);
    await app.runJobs();
    expect((await trip.getTrip()).version).toBe(version + 1);
  });

  it('keeps the route of a guide who walks away after arriving', async () => {
    const trip = await createTrackingFixture(app);
    await trip.advanceTo('in_progress');
    const { version } = await trip.getTrip();

    await postPoints(app, trip.createPoint(4, 0, SIDE_ROAD_START));
    await app.runJobs();

    expect((await trip.getTrip()).version).toBe(version);
  });
});

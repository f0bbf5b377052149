import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { SECOND_MS } from '../../src/clock.js';
import { waitForBlockedConnection } from '../support/databaseLocks.js';
import { createGuideFixture, TRAILHEAD } from '../support/guideFixture.js';
import { setUpTestApp } from '../support/testApp.js';
import { createTripFixture } from '../support/tripFixture.js';
import { createTrackingFixture, postPoints } from './trackingFixture.js';

const app = await setUpTestApp();
const otherInstance = await app.startInstance([]);

function getGuidePosition(guideId: string) {
  return app.db
    .selectFrom('guides')
    .select(['lat', 'lon'])
    .where('id', '=', guideId)
    .executeTakeFirst();
}

describe('an accepted point', () => {
  it('reaches a socket on another instance, at 1.3 times the straight line without roads', async () => {
    const trip = await createTrackingFixture(app);
    const { guideId, ...point } = trip.createPoint(5);

    await postPoints(otherInstance, { guideId, ...point });

    expect(await trip.readLocationFrame()).toEqual({
      type: 'guide.location',
      tripId: trip.id,
      serverTime: app.clock.now().toISOString(),
      ...point,
      distanceMi: 6.5,
      etaSeconds: 523,
      isDistanceEstimated: true,
    });
  });

  it('keeps its own time in the trip, so that its age shows after a restart of the app', async () => {
    const trip = await createTrackingFixture(app);
    await postPoints(app, trip.createPoint(5, -SECOND_MS));
    app.clock.advance(60 * SECOND_MS);

    const { serverTime, guideLocation } = await trip.getTrip();

    expect(Date.parse(serverTime) - Date.parse(guideLocation!.at)).toBe(61 * SECOND_MS);
  });

  it('shares the recent speed with the points that reached another instance', async () => {
    const trip = await createTrackingFixture(app);

    await postPoints(app, trip.createPoint(6, 0, { speedMps: 10 }));
    await postPoints(otherInstance, trip.createPoint(5, 5 * SECOND_MS, { speedMps: 30 }));

    expect(await trip.getGuideLocation()).toMatchObject({ etaSeconds: 523 });
  });

  it('is published in time order when a batch is unordered', async () => {
    const trip = await createTrackingFixture(app);

    await postPoints(app, trip.createPoint(5, 5 * SECOND_MS), trip.createPoint(6));

    const frames = [await trip.readLocationFrame(), await trip.readLocationFrame()];
    expect(frames).toMatchObject([{ distanceMi: 7.8 }, { distanceMi: 6.5 }]);
  });

  it('can be exactly 60 s in the future', async () => {
    const trip = await createTrackingFixture(app);

    await postPoints(app, trip.createPoint(5, 60 * SECOND_MS));

    expect(await trip.getGuideLocation()).toMatchObject({ distanceMi: 6.5 });
  });

  it('moves a guide who has no trip', async () => {
    const guide = await createGuideFixture(app);
    const position = { lat: 38, lon: -105 };

    await postPoints(app, { guideId: guide.id, ...position, speedMps: 0, at: app.clock.now() });

    expect(await getGuidePosition(guide.id)).toEqual(position);
  });
});

describe.each([
  ['older than the last one', -1, {}],
  ['more than 60 s in the future', 60 * SECOND_MS + 1, {}],
  ['at (0, 0)', SECOND_MS, { lat: 0, lon: 0 }],
])('a point that is %s', (_description, offsetMs, overrides) => {
  it('is not sent to the socket', async () => {
    const trip = await createTrackingFixture(app);
    await postPoints(app, trip.createPoint(6));
    await trip.readLocationFrame();

    await postPoints(otherInstance, trip.createPoint(9, offsetMs, overrides));
    await postPoints(app, trip.createPoint(5, 5 * SECOND_MS));

    expect(await trip.readLocationFrame()).toMatchObject({ distanceMi: 6.5 });
  });

  it('does not move the guide', async () => {
    const trip = await createTrackingFixture(app);
    const { lat, lon } = trip.createPoint(6);
    await postPoints(app, trip.createPoint(6));

    await postPoints(otherInstance, trip.createPoint(9, offsetMs, overrides));

    expect(await getGuidePosition(trip.guide.id)).toEqual({ lat, lon });
  });
});

describe('POST /partner/locations', () => {
  it('sends no second frame for a retried request', async () => {
    const trip = await createTrackingFixture(app);
    await postPoints(app, trip.createPoint(6));
    await trip.readLocationFrame();

    await postPoints(app, trip.createPoint(6), trip.createPoint(5, 5 * SECOND_MS));

    expect(await trip.readLocationFrame()).toMatchObject({ distanceMi: 6.5 });
  });

  it('drops a point that is older than the last one before acceptance', async () => {
    const trip = await createTripFixture(app);
    const point = { guideId: trip.guide.id, lon: trip.guide.lon, speedMps: 0 };
    await postPoints(app, { ...point, lat: 37.7, at: '2027-01-09T17:59:55Z' });
    await trip.advanceTo('accepted');

    await postPoints(app, { ...point, lat: 37.8, at: '2027-01-09T17:59:50Z' });

    expect((await trip.getTrip()).guideLocation).toMatchObject({ lat: 37.7 });
  });

  it('keeps the other points of a batch that names an unknown guide', async () => {
    const trip = await createTrackingFixture(app);

    await postPoints(app, trip.createPoint(6, 0, { guideId: 'unknown' }), trip.createPoint(5));

    expect(await trip.getGuideLocation()).toMatchObject({ distanceMi: 6.5 });
  });

  it.each([
    [0, 400],
    [1000, 204],
    [1001, 400],
  ])('answers %i points with %i', async (pointCount, expectedStatus) => {
    const trip = await createTrackingFixture(app);
    const points = Array.from({ length: pointCount }, (_, index) => trip.createPoint(5, index));

    expect((await postPoints(app, ...points)).status).toBe(expectedStatus);
  });

  it('publishes every point of a batch that is large enough to be partitioned', async () => {
    const trips = [await createTrackingFixture(app), await createTrackingFixture(app)];
    const offsetsMs = Array.from({ length: 500 }, (_, index) => index);

    await postPoints(
      app,
      ...trips.flatMap((trip) => offsetsMs.map((offsetMs) => trip.createPoint(5, offsetMs))),
    );

    for (const trip of trips) {
      for (const offsetMs of offsetsMs) {
        expect((await trip.readLocationFrame()).at).toBe(trip.createPoint(5, offsetMs).at);
      }
    }
  });

  it('ends at the newest points when two instances get the same guides in opposite order', async () => {
    const trips = [];
    for (let index = 0; index < 6; index++) {
      trips.push(await createTrackingFixture(app));
    }

    for (let offsetMs = 0; offsetMs < 40; offsetMs += 2) {
      const responses = await Promise.all([
        postPoints(app, ...trips.map((trip) => trip.createPoint(5, offsetMs + 1))),
        postPoints(
          otherInstance,
          ...trips.toReversed().map((trip) => trip.createPoint(6, offsetMs)),
        ),
      ]);
      expect(responses).toMatchObject([{ status: 204 }, { status: 204 }]);
    }

    for (const trip of trips) {
      expect(await trip.getGuideLocation()).toMatchObject({ distanceMi: 6.5 });
    }
  });
});

describe("the guide's location and route", () => {
  const UNTRACKED = { guideLocation: null, routeGeometry: null };

  it('are hidden before acceptance', async () => {
    const trip = await createTripFixture(app);
    const { id: guideId, lat, lon } = trip.guide;

    await postPoints(app, { guideId, lat, lon, speedMps: 5, at: app.clock.now() });

    expect(await trip.getTrip()).toMatchObject(UNTRACKED);
  });

  it('are hidden after the trip ends', async () => {
    const trip = await createTrackingFixture(app);
    await trip.advanceTo('completed');

    await postPoints(app, trip.createPoint(1));

    expect(await trip.getTrip()).toMatchObject(UNTRACKED);
  });

  it('are deleted when the trip ends', async () => {
    const trip = await createTrackingFixture(app);

    await trip.advanceTo('completed');

    for (const table of ['tripTracking', 'tripRoutes'] as const) {
      const query = app.db.selectFrom(table).select('tripId').where('tripId', '=', trip.id);
      expect(await query.execute()).toEqual([]);
    }
  });

  it("are the next guide's after a withdrawal", async () => {
    const trip = await createTrackingFixture(app);
    const nextGuide = await createGuideFixture(app, { distanceMi: 0.1 });
    await app.requestAsPartner('POST', `/partner/trips/${trip.id}/decline`);
    await trip.advanceTo('accepted');

    await postPoints(app, trip.createPoint(9), trip.createPoint(5, 1, { guideId: nextGuide.id }));

    expect(await trip.readLocationFrame()).toMatchObject({ distanceMi: 6.5 });
  });
});

it("stores a guide's point while their acceptance searches for a route", async () => {
  const trip = await createTripFixture(app);
  const blocker = await app.db.startTransaction().execute();
  await sql`LOCK road_edges`.execute(blocker);
  const acceptance = trip.advanceTo('accepted');
  onTestFinished(async () => {
    await blocker.rollback().execute();
    await acceptance;
  });
  await waitForBlockedConnection(app.db);

  await postPoints(app, { guideId: trip.guide.id, ...TRAILHEAD, at: app.clock.now() });

  expect(await getGuidePosition(trip.guide.id)).toEqual(TRAILHEAD);
});

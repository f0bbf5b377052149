import { addMilliseconds } from '../../src/clock.js';
import { getPositionNorthOfTrailhead } from '../support/guideFixture.js';
import type { TestApp } from '../support/testApp.js';
import { openExplorerSocket } from '../support/testSocket.js';
import { createTripFixture } from '../support/tripFixture.js';

/** Creates a trip whose guide is en route, ten miles north of the place, and opens its socket. */
export async function createTrackingFixture(app: TestApp) {
  const trip = await createTripFixture(app, {
    status: 'guide_en_route',
    guide: { distanceMi: 10 },
  });
  const socket = await openExplorerSocket(app, trip.user);
  return {
    ...trip,
    socket,
    /** Describes a point `distanceMi` north of the place, timed `offsetMs` from now. */
    createPoint: (distanceMi: number, offsetMs = 0, overrides: object = {}) => ({
      guideId: trip.guide.id,
      ...getPositionNorthOfTrailhead(distanceMi),
      speedMps: 20,
      at: addMilliseconds(app.clock.now(), offsetMs).toISOString(),
      ...overrides,
    }),
    readLocationFrame: () => socket.readFrame('guide.location'),
    getGuideLocation: async () => (await trip.getTrip()).guideLocation,
  };
}

export function postPoints(instance: Pick<TestApp, 'requestAsPartner'>, ...points: object[]) {
  return instance.requestAsPartner('POST', '/partner/locations', { points });
}

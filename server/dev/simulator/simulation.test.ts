import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../../src/clock.js';
import { calculateDistanceM } from '../../src/modules/routing/distance.js';
import type { TripStatus } from '../../src/modules/trips/status.js';
import { replaceRoads } from '../../test/routing/roadFixture.js';
import { getPositionNorthOfTrailhead, TRAILHEAD } from '../../test/support/guideFixture.js';
import { setUpTripScenario, type TripClient } from '../../test/trips/tripScenario.js';
import { createGuideSimulator } from './guideSimulator.js';
import { createPartnerClient } from './partnerClient.js';
import { Simulation } from './simulation.js';

const { app, advanceTime, createGuide, createTripInStatus, getInstantIn, requestTrip } =
  await setUpTripScenario();

const HOME = getPositionNorthOfTrailhead(1);

let simulation: Simulation;

function restartSimulation() {
  simulation = new Simulation(
    createPartnerClient(app.url, app.dependencies.partnerApiKey),
    app.clock,
  );
}

beforeEach(async () => {
  restartSimulation();
  await replaceRoads(app.db, []);
});

async function simulateFor(durationMs: number, stepMs = 5 * SECOND_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await advanceTime(stepMs);
    await simulation.runStep();
  }
}

async function getGuidePosition() {
  const { lat, lon } = (await app.requestAsPartner('GET', '/partner/guides/maya')).body;
  return { lat, lon };
}

async function getGuideLocation(trip: TripClient) {
  return (await trip.getState()).guideLocation!;
}

it('completes the trip of a guide one mile away within five minutes', async () => {
  const trip = await createTripInStatus('matching');

  await simulateFor(5 * MINUTE_MS);

  expect(await trip.getState()).toMatchObject({ status: 'completed', fareCents: 1500 });
});

it('sends one point every 5 seconds', async () => {
  const trip = await createTripInStatus('guide_en_route');
  const expectedTimes = [0, 5, 10].map((seconds) => getInstantIn(seconds * SECOND_MS));

  const pointTimes = new Set();
  for (let second = 0; second < 12; second++) {
    await simulateFor(SECOND_MS, SECOND_MS);
    pointTimes.add((await getGuideLocation(trip)).at);
  }

  expect([...pointTimes]).toEqual(expectedTimes);
});

it('follows the road at the speed that it reports', async () => {
  const start = { ...HOME, lon: HOME.lon + 0.02 };
  await replaceRoads(app.db, [{ points: [start, HOME, TRAILHEAD] }]);
  await createGuide(start);
  const trip = await requestTrip();
  await trip.advanceTo('guide_en_route');

  await simulateFor(30 * SECOND_MS);

  const location = await getGuideLocation(trip);
  expect(location.lat).toBeCloseTo(start.lat, 5);
  expect(calculateDistanceM(start, location)).toBeCloseTo(30 * location.speedMps, 0);
});

it('continues a drive after a restart', async () => {
  const trip = await createTripInStatus('guide_en_route');
  await simulateFor(30 * SECOND_MS);
  const locationBeforeRestart = await getGuideLocation(trip);

  restartSimulation();
  await simulateFor(5 * SECOND_MS);

  expect((await getGuideLocation(trip)).etaSeconds).toBe(locationBeforeRestart.etaSeconds - 5);
});

it('returns the guide home after a trip that began before a restart', async () => {
  const trip = await createTripInStatus('guide_en_route');
  await simulation.advanceTrip(trip.id);
  expect(await getGuidePosition()).toEqual(TRAILHEAD);

  restartSimulation();
  await simulateFor(2 * MINUTE_MS, 20 * SECOND_MS);

  expect(await getGuidePosition()).toEqual(HOME);
});

it('returns the guide home after the explorer cancels', async () => {
  const trip = await createTripInStatus('guide_en_route');
  await simulateFor(10 * SECOND_MS);

  await trip.cancel();
  await simulateFor(5 * SECOND_MS);

  expect(await getGuidePosition()).toEqual(HOME);
});

it('waits for the scheduled start after arriving early', async () => {
  await createGuide();
  const trip = await requestTrip({ scheduledFor: getInstantIn(60 * MINUTE_MS) });
  await advanceTime(30 * MINUTE_MS);

  await simulateFor(10 * MINUTE_MS, 30 * SECOND_MS);

  expect((await trip.getState()).status).toBe('arrived');
});

it('sends no point and does not arrive while paused', async () => {
  const trip = await createTripInStatus('guide_en_route');
  const guideLocation = await getGuideLocation(trip);

  simulation.isPaused = true;
  await simulateFor(5 * MINUTE_MS, MINUTE_MS);

  expect(await trip.getState()).toMatchObject({ status: 'guide_en_route', guideLocation });
});

it('replies once to a message, across a restart', async () => {
  const trip = await createTripInStatus('guide_en_route');
  await app.request('POST', `/trips/${trip.id}/messages`, {
    token: trip.token,
    body: { clientId: randomUUID(), body: 'Where do I park?' },
  });

  await simulateFor(10 * SECOND_MS);
  restartSimulation();
  await simulateFor(10 * SECOND_MS);

  const replies = await app.db
    .selectFrom('messages')
    .select('body')
    .where('senderRole', '=', 'guide')
    .execute();
  expect(replies).toEqual([{ body: expect.stringContaining('main lot') }]);
});

describe('createGuideSimulator', () => {
  it('accepts an offer by itself when on', async ({ onTestFinished }) => {
    const trip = await createTripInStatus('matching');
    const simulator = createGuideSimulator(app.dependencies);
    onTestFinished(simulator.stop);

    simulator.start(app.url, 'on');
    app.clock.advance(4 * SECOND_MS);

    await vi.waitFor(
      async () => expect((await trip.getState()).status).toBe('accepted'),
      30 * SECOND_MS,
    );
  });

  it('moves a trip one status for each advance-trip request when off', async () => {
    const trip = await createTripInStatus('matching');
    const simulator = createGuideSimulator(app.dependencies);
    simulator.start(app.url, 'off');

    const statuses: TripStatus[] = [];
    for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
      await simulator.router.request('/dev/simulator/advance-trip', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ tripId: trip.id }),
      });
      statuses.push((await trip.getState()).status);
    }

    expect(statuses).toEqual(['accepted', 'guide_en_route', 'arrived', 'in_progress', 'completed']);
  });
});

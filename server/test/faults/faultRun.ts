import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import type { BackingServices } from '../../bench/support/backingServices.js';
import { DevClock } from '../../dev/devClock.js';
import { createDevTables } from '../../dev/devTables.js';
import { MINUTE_MS, SECOND_MS } from '../../src/clock.js';
import type { Database } from '../../src/db/database.js';
import { TERMINAL_STATUSES } from '../../src/modules/trips/status.js';
import { createGuideInput } from '../support/guideFixture.js';
import { createPlaceFixture } from '../support/placeFixtures.js';
import { createUserFixture } from '../support/userFixture.js';
import { startCluster } from './cluster.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { RetryingClient } from './retryingClient.js';
import { type Acknowledgments, driveTrip, tripPlanArbitrary } from './tripDriver.js';

const CLOCK_STEP_INTERVAL_MS = 250;
/** With this step an offer expires in about 4 s of real time. */
const ROUND_CLOCK_STEP_MS = 3.5 * SECOND_MS;
const ROUND_INTERVAL_MS = 20 * MINUTE_MS;
/** Below 1, so that trips compete for guides. */
const GUIDES_PER_TRIP = 0.7;
const PROCESSOR_TIMEOUTS_PER_TRIP = 0.2;
const SETTLE_TIMEOUT_MS = 2 * MINUTE_MS;

interface FaultRunOptions {
  roundCount: number;
  tripsPerRound: number;
  seed: number;
}

async function startSystem(services: BackingServices) {
  const clock = new DevClock(await createDevTables(services.db));
  const proxy = await startDatabaseProxy(services.environment.DATABASE_URL!);
  const cluster = await startCluster({ ...services.environment, DATABASE_URL: proxy.url });
  const client = new RetryingClient(cluster.getNextUrl);
  const acknowledgments: Acknowledgments = {
    messageClientIds: [],
    alertClientIds: [],
    tippedTripIds: [],
  };
  const sigtermExitCodes: (number | null)[] = [];
  const deferredSteps: (() => Promise<void>)[] = [];
  return {
    ...services,
    clock,
    proxy,
    cluster,
    client,
    acknowledgments,
    deferredSteps,
    sigtermExitCodes,
  };
}

type System = Awaited<ReturnType<typeof startSystem>>;

/** Each round injects the next of these. */
const FAULTS: ((system: System) => Promise<unknown> | void)[] = [
  ({ cluster }) => cluster.restartInstance(0, 'SIGKILL'),
  ({ proxy }) => proxy.cutConnections(),
  ({ cluster }) => Promise.all([0, 1].map((index) => cluster.restartInstance(index, 'SIGKILL'))),
  ({ proxy }) => proxy.simulateOutage(2 * SECOND_MS),
  async ({ cluster, sigtermExitCodes }) =>
    sigtermExitCodes.push(await cluster.restartInstance(1, 'SIGTERM')),
];

/** Creates a place with its own guides, out of reach of the other rounds. */
async function createRoundPlace({ db, client }: System, roundIndex: number, guideCount: number) {
  const position = { lat: 35 + (roundIndex % 10), lon: -112 + Math.floor(roundIndex / 10) };
  for (let index = 1; index <= guideCount; index++) {
    const guide = createGuideInput({
      ...position,
      lat: position.lat + index / 100,
      baseRateCents: 3000 + 137 * index,
    });
    await client.requestAsPartner('PUT', `/guides/${guide.id}`, guide);
  }
  return createPlaceFixture(db, position);
}

function runDeferredSteps({ deferredSteps }: System) {
  return Promise.all(deferredSteps.splice(0).map((runStep) => runStep()));
}

/** Drives simultaneous trips, and interrupts them with a fault and a cut of every socket. */
async function runRound(
  system: System,
  roundIndex: number,
  { tripsPerRound, seed }: FaultRunOptions,
) {
  const { client, clock, processor } = system;
  const roundArbitrary = fc.record({
    plans: fc.array(tripPlanArbitrary, { minLength: tripsPerRound, maxLength: tripsPerRound }),
    writeCount: fc.integer({ min: 1, max: 6 * tripsPerRound }),
    frameCount: fc.integer({ min: 1, max: tripsPerRound }),
  });
  const [round] = fc.sample(fc.noBias(roundArbitrary), { seed: seed + roundIndex, numRuns: 1 });
  const { plans, writeCount, frameCount } = round!;

  const place = await createRoundPlace(system, roundIndex, tripsPerRound * GUIDES_PER_TRIP);
  for (let index = 0; index < tripsPerRound * PROCESSOR_TIMEOUTS_PER_TRIP; index++) {
    await processor.store.enqueueChargeOutcome('timeout');
  }

  const trips = Promise.all([
    runDeferredSteps(system),
    ...plans.map(async (plan) => {
      const { token } = await createUserFixture(system);
      await driveTrip({ ...system, place, token }, plan);
    }),
  ]);
  async function injectFault() {
    await Promise.race([client.waitForTraffic('write', writeCount), trips]);
    // The pending offers expire during the fault.
    await Promise.all([FAULTS[roundIndex % FAULTS.length]!(system), clock.advanceTime(MINUTE_MS)]);
  }
  await Promise.all([
    injectFault(),
    client.waitForTraffic('frame', frameCount).then(() => client.cutSockets()),
  ]);
  while (!(await Promise.race([trips, sleep(CLOCK_STEP_INTERVAL_MS)]))) {
    await clock.advanceTime(ROUND_CLOCK_STEP_MS);
  }
}

export function listUnfinishedTrips(db: Database) {
  return db
    .selectFrom('trips')
    .select(['id', 'status'])
    .where('status', 'not in', TERMINAL_STATUSES)
    .execute();
}

export function listUnsettledCharges(db: Database) {
  return db
    .selectFrom('charges')
    .select(['tripId', 'status'])
    .where('status', '!=', 'succeeded')
    .execute();
}

/** Moves the clock through the remaining deadlines, and leaves the work to the instances. */
async function waitUntilSettled({ db, clock }: System) {
  const deadlineMs = performance.now() + SETTLE_TIMEOUT_MS;
  const countOpenRows = async () =>
    (await listUnfinishedTrips(db)).length + (await listUnsettledCharges(db)).length;
  while ((await countOpenRows()) > 0 && performance.now() < deadlineMs) {
    await clock.advanceTime(5 * MINUTE_MS);
    await sleep(CLOCK_STEP_INTERVAL_MS);
  }
}

export async function runTripsUnderFaults(services: BackingServices, options: FaultRunOptions) {
  const system = await startSystem(services);
  const { clock, client, cluster, proxy, acknowledgments, sigtermExitCodes } = system;
  try {
    for (let roundIndex = 0; roundIndex < options.roundCount; roundIndex++) {
      await runRound(system, roundIndex, options);
      await clock.advanceTime(ROUND_INTERVAL_MS);
      await sleep(CLOCK_STEP_INTERVAL_MS);
    }
    await runDeferredSteps(system);
    await waitUntilSettled(system);
  } finally {
    await cluster.stop();
    proxy.stop();
  }
  const { retryCount, internalErrors } = client;
  const captures = await services.processor.store.listCaptures();
  return { ...acknowledgments, captures, retryCount, internalErrors, sigtermExitCodes };
}

import { beforeAll, expect, it } from 'vitest';

import { runWithFakeServices } from '../../bench/support/backingServices.js';
import { MINUTE_MS } from '../../src/clock.js';
import { calculateFare } from '../../src/modules/trips/fare.js';
import type { TripStatus } from '../../src/modules/trips/status.js';
import { setUpTestDatabase } from '../support/testDatabase.js';
import {
  findDoubleBookings,
  findIllegalChanges,
  listStatusChanges,
  recordStatusChanges,
} from '../trips/statusHistory.js';
import { listUnfinishedTrips, listUnsettledCharges, runTripsUnderFaults } from './faultRun.js';
import { TIP_CENTS } from './tripDriver.js';

// `npm run test:faults` selects the mode `full`.
const { roundCount, tripsPerRound } =
  process.env.MODE === 'full'
    ? { roundCount: 40, tripsPerRound: 25 }
    : { roundCount: 5, tripsPerRound: 10 };
const seed = Number(process.env.FAULT_SEED ?? 1);

const { db, databaseUrl } = await setUpTestDatabase();
let run: Awaited<ReturnType<typeof runTripsUnderFaults>>;

beforeAll(
  async () => {
    await recordStatusChanges(db);
    run = await runWithFakeServices(db, databaseUrl, (services) =>
      runTripsUnderFaults(services, { roundCount, tripsPerRound, seed }),
    );
    console.log({
      seed,
      completedCount: (await listTrips('completed')).length,
      cancelledCount: (await listTrips('cancelled')).length,
      noMatchCount: (await listTrips('no_match')).length,
      captureCount: run.captures.length,
      messageCount: run.messageClientIds.length,
      alertCount: run.alertClientIds.length,
      retryCount: run.retryCount,
    });
  },
  roundCount * 2 * MINUTE_MS,
);

function listTrips(status: TripStatus) {
  return db.selectFrom('trips').selectAll().where('status', '=', status).execute();
}

function describeCaptures(kind: string) {
  const captures = run.captures.filter((capture) => capture.kind === kind);
  return captures.map(({ tripId, amountCents }) => `${tripId} ${amountCents}`).sort();
}

it('completes most trips although faults interrupt requests and charges', async () => {
  const retriedCharges = await db
    .selectFrom('charges')
    .select('id')
    .where('attemptCount', '>', 1)
    .execute();

  expect(run.retryCount).toBeGreaterThan(roundCount);
  expect(retriedCharges.length).toBeGreaterThan(roundCount);
  expect((await listTrips('completed')).length).toBeGreaterThan((roundCount * tripsPerRound) / 2);
});

it('creates one trip for each request', async () => {
  expect(await db.selectFrom('trips').select('id').execute()).toHaveLength(
    roundCount * tripsPerRound,
  );
});

it('double-books no guide', async () => {
  expect(findDoubleBookings(await listStatusChanges(db))).toEqual([]);
});

it('makes no illegal transition', async () => {
  expect(findIllegalChanges(await listStatusChanges(db))).toEqual([]);
});

it('leaves no trip unfinished', async () => {
  expect(await listUnfinishedTrips(db)).toEqual([]);
});

it('leaves no offer pending', async () => {
  expect(
    await db.selectFrom('offers').selectAll().where('status', '=', 'pending').execute(),
  ).toEqual([]);
});

it('leaves no guide marked as on a trip', async () => {
  expect(await db.selectFrom('guides').select('id').where('isOnTrip', '=', true).execute()).toEqual(
    [],
  );
});

it('settles every charge', async () => {
  expect(await listUnsettledCharges(db)).toEqual([]);
});

it('captures one fare of the right amount for each completed trip', async () => {
  const expectedCaptures = (await listTrips('completed')).map((trip) => {
    const { totalCents } = calculateFare({
      durationMs: Number(trip.endedAt) - Number(trip.startedAt),
      hourlyRateCents: trip.hourlyRateCents!,
      groupSize: trip.groupSize,
    });
    return `${trip.id} ${totalCents}`;
  });

  expect(describeCaptures('fare')).toEqual(expectedCaptures.sort());
});

it('captures each cancellation fee once', async () => {
  const trips = (await listTrips('cancelled')).filter((trip) => trip.cancelFeeCents);

  expect(trips).not.toEqual([]);
  expect(describeCaptures('cancel_fee')).toEqual(
    trips.map((trip) => `${trip.id} ${trip.cancelFeeCents}`).sort(),
  );
});

it('captures each acknowledged tip once', () => {
  expect(describeCaptures('tip')).toEqual(
    run.tippedTripIds.map((id) => `${id} ${TIP_CENTS}`).sort(),
  );
});

it('stores each acknowledged message once', async () => {
  const messages = await db
    .selectFrom('messages')
    .select('clientId')
    .where('senderRole', '!=', 'system')
    .execute();

  expect(messages.map((message) => message.clientId).sort()).toEqual(run.messageClientIds.sort());
});

it('stores each acknowledged alert once', async () => {
  const alerts = await db.selectFrom('emergencyAlerts').select('clientId').execute();

  expect(alerts.map((alert) => alert.clientId).sort()).toEqual(run.alertClientIds.sort());
});

it('answers no request with 500', () => {
  expect(run.internalErrors).toEqual([]);
});

it('exits with code 0 after SIGTERM', () => {
  expect(new Set(run.sigtermExitCodes)).toEqual(new Set([0]));
});

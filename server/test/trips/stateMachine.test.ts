import fc from 'fast-check';
import { expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/clock.js';
import {
  findIllegalChanges,
  LEGAL_NEXT_STATUSES,
  listStatusChanges,
  recordStatusChanges,
} from './statusHistory.js';
import { setUpTripScenario, type TripClient } from './tripScenario.js';

const { app, advanceTime, createGuide, getInstantIn, requestTrip, resetScenario, respondToOffer } =
  await setUpTripScenario();
await recordStatusChanges(app.db);

/** Responds whatever the offer's status is, as a delayed or repeated request would. */
async function respondAsGuide(guideId: string, action: 'accept' | 'decline') {
  const offer = await app.db
    .selectFrom('offers')
    .select('id')
    .where('guideId', '=', guideId)
    .executeTakeFirst();
  return offer && respondToOffer(offer.id, action);
}

const EVENTS: Record<string, (trip: TripClient) => Promise<{ status: number } | void>> = {
  acceptAsFirstGuide: () => respondAsGuide('first', 'accept'),
  acceptAsSecondGuide: () => respondAsGuide('second', 'accept'),
  declineAsFirstGuide: () => respondAsGuide('first', 'decline'),
  withdraw: (trip) => trip.withdrawGuide(),
  depart: (trip) => trip.reportStatus('guide_en_route'),
  arrive: (trip) => trip.reportStatus('arrived'),
  start: (trip) => trip.reportStatus('in_progress'),
  complete: (trip) => trip.reportStatus('completed'),
  end: (trip) => trip.end(),
  cancel: (trip) => trip.cancel(1500),
  advance61Seconds: () => advanceTime(61 * SECOND_MS),
  advance30Minutes: () => advanceTime(30 * MINUTE_MS),
  advance60Minutes: () => advanceTime(HOUR_MS),
  runJobs: () => app.runJobs(),
};

const INITIAL_STATUSES = [
  'scheduled',
  'matching',
  'accepted',
  'guide_en_route',
  'arrived',
  'in_progress',
] as const;

/** The events of one step run simultaneously. */
const stepArbitrary = fc.uniqueArray(fc.constantFrom(...Object.keys(EVENTS)), {
  minLength: 1,
  maxLength: 3,
});

async function createTrip(status: (typeof INITIAL_STATUSES)[number]) {
  await resetScenario();
  await createGuide({ id: 'first', distanceMi: 1 });
  await createGuide({ id: 'second', distanceMi: 2 });
  if (status === 'scheduled') {
    return requestTrip({ scheduledFor: getInstantIn(HOUR_MS) });
  }
  const trip = await requestTrip();
  await trip.advanceTo(status);
  return trip;
}

async function expectOneCaptureOfAmountDue(trip: TripClient) {
  await app.runJobs();
  const { fareCents, cancelFeeCents } = await trip.getState();
  const amountCents = fareCents ?? cancelFeeCents;
  expect(await app.processor.store.listCaptures(trip.id)).toMatchObject(
    amountCents ? [{ amountCents }] : [],
  );
}

async function expectEveryLegalTransitionReached() {
  const changes = await listStatusChanges(app.db);
  for (const [status, nextStatuses] of Object.entries(LEGAL_NEXT_STATUSES)) {
    const changesFromStatus = changes.filter((change) => change.fromStatus === status);
    expect(new Set(changesFromStatus.map((change) => change.toStatus)), status).toEqual(
      new Set(nextStatuses),
    );
  }
}

it(
  'makes no illegal transition and no second charge for any sequence of events',
  { timeout: 10 * MINUTE_MS },
  async () => {
    const property = fc.asyncProperty(
      fc.constantFrom(...INITIAL_STATUSES),
      fc.array(stepArbitrary, { minLength: 1, maxLength: 8 }),
      async (initialStatus, steps) => {
        const trip = await createTrip(initialStatus);

        for (const eventNames of steps) {
          const responses = await Promise.all(eventNames.map((name) => EVENTS[name]!(trip)));
          expect(responses.filter((response) => response && response.status >= 500)).toEqual([]);
        }

        await expectOneCaptureOfAmountDue(trip);
        expect(findIllegalChanges(await listStatusChanges(app.db))).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 20270109, numRuns: 150 });
    await expectEveryLegalTransitionReached();
  },
);

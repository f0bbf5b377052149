import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished, vi } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../../src/clock.js';
import { runJobsOnce } from '../../src/jobs.js';
import { createLogger } from '../../src/logger.js';
import type { Offer } from '../../src/modules/matching/schemas.js';
import { tripJobs } from '../../src/modules/trips/jobs.js';
import { setUpTripScenario } from '../trips/tripScenario.js';

const { app, createExplorer, createGuide, createTripInStatus, defaultForm, requestTrip } =
  await setUpTripScenario();

const POLL_OPTIONS = { timeout: 30 * SECOND_MS };

type Instance = Awaited<ReturnType<typeof app.startInstance>>;

async function startInstanceForTest() {
  const instance = await app.startInstance();
  onTestFinished(instance.stop);
  return instance;
}

/** Sends each pending offer's acceptance to every instance, and returns those that succeeded. */
async function acceptPendingOffers(instances: Instance[]) {
  const offers: Offer[] = (await app.requestAsPartner('GET', '/partner/offers')).body.items;
  const acceptances = offers.flatMap((offer) =>
    instances.map(async (instance) => {
      const { status } = await instance.requestAsPartner(
        'POST',
        `/partner/offers/${offer.id}/accept`,
      );
      expect([200, 409]).toContain(status);
      return status === 200 ? [offer] : [];
    }),
  );
  return (await Promise.all(acceptances)).flat();
}

it('gives 10 guides one trip each when two instances take 50 simultaneous requests', async () => {
  const instances = [await startInstanceForTest(), await startInstanceForTest()];
  await Promise.all(Array.from({ length: 10 }, () => createGuide()));
  const explorers = await Promise.all(Array.from({ length: 50 }, () => createExplorer()));

  const responses = Promise.all(
    explorers.map(({ token }, index) =>
      instances[index % 2]!.request('POST', '/trips', {
        token,
        body: { clientId: randomUUID(), ...defaultForm },
      }),
    ),
  );
  const acceptedOffers: Offer[] = [];
  await vi.waitUntil(async () => {
    acceptedOffers.push(...(await acceptPendingOffers(instances)));
    return acceptedOffers.length >= 10;
  }, POLL_OPTIONS);
  expect((await responses).map((response) => response.status)).toEqual(Array(50).fill(201));
  acceptedOffers.push(...(await acceptPendingOffers(instances)));

  expect(acceptedOffers).toHaveLength(10);
  expect(new Set(acceptedOffers.map((offer) => offer.guideId)).size).toBe(10);
  expect(new Set(acceptedOffers.map((offer) => offer.tripId)).size).toBe(10);
});

it.each([
  { deadline: 'offer', downtimeMs: 61 * SECOND_MS, expectedState: { offerIndex: 2 } },
  { deadline: 'matching', downtimeMs: 10 * MINUTE_MS, expectedState: { status: 'no_match' } },
])(
  'processes the $deadline deadline that passed during a restart',
  async ({ downtimeMs, expectedState }) => {
    await Promise.all([createGuide(), createGuide()]);
    const { token } = await createExplorer();
    const firstInstance = await app.startInstance();
    const { body: trip } = await firstInstance.request('POST', '/trips', {
      token,
      body: { clientId: randomUUID(), ...defaultForm },
    });

    await firstInstance.stop();
    app.clock.advance(downtimeMs);
    const secondInstance = await startInstanceForTest();

    const getTrip = async () =>
      (await secondInstance.request('GET', `/trips/${trip.id}`, { token })).body;
    await expect.poll(getTrip, POLL_OPTIONS).toMatchObject(expectedState);
  },
);

it('processes the other deadlines when the earliest one fails', async () => {
  const corruptTrip = await createTripInStatus('in_progress');
  await app.db.updateTable('trips').set({ nextDeadlineAt: app.clock.now() }).execute();
  const trip = await requestTrip();
  const logLines: string[] = [];
  const logger = createLogger('error', { write: (line) => logLines.push(line) });

  app.clock.advance(10 * MINUTE_MS);
  await runJobsOnce({ ...app.dependencies, logger }, tripJobs);

  expect((await trip.getState()).status).toBe('no_match');
  expect(logLines).toEqual([expect.stringContaining(corruptTrip.id)]);
});

import { expect, it } from 'vitest';

import { lockTrip } from '../../src/modules/trips/updates.js';
import { setUpTripScenario } from '../trips/tripScenario.js';

const { app, createTripInStatus } = await setUpTripScenario();

it('ends a trip that an unresponsive instance has left locked', async () => {
  const trip = await createTripInStatus('in_progress');

  const idleTransaction = app.db.transaction().execute(async (transaction) => {
    await lockTrip(transaction, trip.id);
    await trip.end();
  });

  await expect(idleTransaction).rejects.toThrow();
  expect((await trip.getState()).status).toBe('completed');
});

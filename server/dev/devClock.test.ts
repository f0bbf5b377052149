import { expect, it } from 'vitest';

import { HOUR_MS } from '../src/clock.js';
import { setUpTestDatabase } from '../test/support/testDatabase.js';
import { DevClock } from './devClock.js';
import { createDevTables } from './devTables.js';

const { db } = await setUpTestDatabase();

it('keeps the sum of its advances across a restart', async () => {
  const clock = new DevClock(await createDevTables(db));
  await clock.advanceTime(HOUR_MS);
  await clock.advanceTime(2 * HOUR_MS);

  const restartedClock = new DevClock(await createDevTables(db));
  await restartedClock.loadOffset();

  expect((restartedClock.now().getTime() - Date.now()) / HOUR_MS).toBeCloseTo(3);
});

import { expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { openExplorerSocket } from '../support/testSocket.js';
import { setUpTripScenario } from '../trips/tripScenario.js';

const { app, advanceTime, createExplorer, createGuide, getInstantIn, insertFareCharge } =
  await setUpTripScenario();

async function scheduleTripInOneHour() {
  const explorer = await createExplorer();
  const trip = await explorer.requestTrip({ scheduledFor: getInstantIn(HOUR_MS) });
  const socket = await openExplorerSocket(app, explorer);
  const readNotification = async () =>
    (await socket.readMatchingFrame((frame) => frame.notification?.tripId === trip.id))
      .notification;
  return { explorer, readNotification };
}

it("notifies of the cancellation of a blocked user's trip", async () => {
  const { explorer, readNotification } = await scheduleTripInOneHour();
  await insertFareCharge(explorer.id, 'failed');

  await advanceTime(30 * MINUTE_MS);

  expect(await readNotification()).toMatchObject({
    title: 'Scheduled trip cancelled',
    body: expect.stringContaining('Update your card'),
  });
});

it('notifies of the cancellation of a trip whose start passes during another trip', async () => {
  const { explorer, readNotification } = await scheduleTripInOneHour();
  await createGuide();
  await (await explorer.requestTrip()).advanceTo('in_progress');

  await advanceTime(HOUR_MS);

  expect(await readNotification()).toMatchObject({
    title: 'Scheduled trip cancelled',
    body: expect.stringContaining('start time passed'),
  });
});

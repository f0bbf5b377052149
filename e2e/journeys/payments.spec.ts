import { MINUTE_MS } from '../../server/src/clock.ts';
import { expect, test } from '../support/fixtures.ts';
import { advanceTrip, fetchTrip, listCapturedCents, openNewTrip } from '../support/tripSteps.ts';

function setNextChargeOutcome(server, outcome: 'decline' | 'timeout') {
  return server.request('POST', '/dev/next-charge-outcome', { body: { outcome } });
}

/** Completes a trip of 70 minutes at $60 an hour, while the explorer watches it. */
async function completeTrip(server, phone) {
  const { token, trip } = await openNewTrip(server, phone, 'in_progress');
  await server.advanceClock(70 * MINUTE_MS);
  await advanceTrip(server, trip.id, 'completed');
  return { token, tripId: trip.id };
}

test('a trip of 70 minutes at $60 an hour is charged $75.00 automatically', async ({
  phone,
  server,
}) => {
  const { token, tripId } = await completeTrip(server, phone);

  await expect(phone.getText(/^Paid$/)).toBeVisible();
  await expect(phone.getText('Charged to Visa 4242$75.00')).toBeVisible();
  expect((await fetchTrip(server, token, tripId)).chargeStatus).toBe('succeeded');
  expect(await listCapturedCents(server, tripId)).toEqual([7500]);
});

test('five stars with a 20% tip saves the rating and charges the tip', async ({
  page,
  phone,
  server,
}) => {
  const { token, tripId } = await completeTrip(server, phone);
  await expect(phone.getText(/^Paid$/)).toBeVisible();

  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('radio', { name: '20%' }).click();
  await phone.pressButton('Submit and tip $15.00');

  await expect(phone.getText('Tip, charged separately')).toBeVisible();
  expect((await fetchTrip(server, token, tripId)).rating).toMatchObject({ stars: 5 });
  expect(await listCapturedCents(server, tripId)).toEqual([7500, 1500]);
});

test('a declined charge blocks requests until a new card pays it', async ({ phone, server }) => {
  await setNextChargeOutcome(server, 'decline');
  const { tripId } = await completeTrip(server, phone);
  await expect(phone.getText(/^Declined$/)).toBeVisible();

  await phone.pressButton('Request again');
  await expect(phone.getText(/Update your card to request a guide/)).toBeVisible();
  await phone.pressButton('Update card');
  await phone.submitCard('5555 5555 5555 4444');

  await expect(phone.getButton('Request now')).toBeEnabled();
  await phone.pressButton('Back');
  await expect(phone.getText('Charged to Mastercard 4444')).toBeVisible();
  expect(await listCapturedCents(server, tripId)).toEqual([7500]);
});

test('a charge whose reply is lost succeeds by itself with one capture', async ({
  phone,
  server,
}) => {
  await setNextChargeOutcome(server, 'timeout');
  const { tripId } = await completeTrip(server, phone);

  await expect(phone.getText(/^Processing$/)).toBeVisible();

  await expect(phone.getText(/^Paid$/)).toBeVisible({ timeout: MINUTE_MS });
  expect(await listCapturedCents(server, tripId)).toEqual([7500]);
});

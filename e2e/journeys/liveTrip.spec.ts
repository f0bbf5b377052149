import { MINUTE_MS, SECOND_MS } from '../../server/src/clock.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  advanceServerTime,
  fetchTrip,
  listCapturedCents,
  openNewTrip,
  openTripBanner,
  sendGuidePoint,
} from '../support/tripSteps.ts';

async function setTripAge(server, phone, trip, ageMs: number) {
  const now = await server.advanceClock(0);
  await advanceServerTime(server, phone, Date.parse(trip.createdAt) + ageMs - now.getTime());
}

test('cancelling at 4:30 is free', async ({ phone, server }) => {
  const { token, trip } = await openNewTrip(server, phone, 'guide_en_route');
  await setTripAge(server, phone, trip, 4.5 * MINUTE_MS);

  await phone.pressButton(/^Cancel trip · free for 0:/);
  await phone.pressButton('Cancel for free');

  await expect(phone.getText('No charge')).toBeVisible();
  expect(await fetchTrip(server, token, trip.id)).toMatchObject({
    status: 'cancelled',
    cancelFeeCents: 0,
  });
});

test('cancelling at 5:01 shows the fee, and confirming charges it', async ({ phone, server }) => {
  const { token, trip } = await openNewTrip(server, phone, 'guide_en_route');
  await setTripAge(server, phone, trip, 5 * MINUTE_MS + SECOND_MS);

  await phone.pressButton('Cancel trip · $15.00 fee');
  await phone.pressButton('Cancel and pay $15.00');

  await expect(phone.getText('Charged to Visa 4242')).toBeVisible();
  expect(await fetchTrip(server, token, trip.id)).toMatchObject({
    status: 'cancelled',
    cancelFeeCents: 1500,
  });
  expect(await listCapturedCents(server, trip.id)).toEqual([1500]);
});

test('the marker, distance and ETA follow the feed until it stops', async ({
  page,
  phone,
  server,
}) => {
  const { token, trip } = await openNewTrip(server, phone, 'guide_en_route', {
    referralCode: 'PRIYA52',
  });
  const { coordinates } = (await fetchTrip(server, token, trip.id)).routeGeometry;
  const marker = page.getByRole('img', { name: 'Priya N. on the map' });

  for (const routeFraction of [0.3, 0.8]) {
    const previousBox = await marker.boundingBox();
    const [lon, lat] = coordinates[Math.floor(coordinates.length * routeFraction)];
    await server.advanceClock(5 * SECOND_MS);
    await sendGuidePoint(server, { guideId: 'priya-n', lat, lon, speedMps: 5 });

    const { distanceMi, etaSeconds } = (await fetchTrip(server, token, trip.id)).guideLocation;
    await expect(phone.getText(`${distanceMi.toFixed(1)} mi by road`)).toBeVisible();
    await expect(page.getByLabel(`Arrives in ${Math.round(etaSeconds / 60)} minute`)).toBeVisible();
    await expect.poll(() => marker.boundingBox()).not.toEqual(previousBox);
  }
  await expect(phone.getText('Location delayed')).toBeHidden();

  await advanceServerTime(server, phone, 60 * SECOND_MS);

  await expect(phone.getText('Location delayed')).toBeVisible();
});

test('a relaunch without signal restores the active trip', async ({ page, phone, server }) => {
  await openNewTrip(server, phone, 'guide_en_route');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('guide_en_route'));

  await phone.setOffline(true);
  await phone.restartApp();
  await openTripBanner(phone);

  await expect(phone.getText('Maya is on the way')).toBeVisible();
  await expect(phone.getText("You're offline")).toBeVisible();
});

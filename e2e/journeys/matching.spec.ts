import { expect, test } from '../support/fixtures.ts';
import { dropResponses } from '../support/networkFaults.ts';
import {
  advanceServerTime,
  advanceTrip,
  createTrip,
  fetchTrip,
  listOffers,
  openRequestForm,
  waitForOffer,
} from '../support/tripSteps.ts';
import { HOUR_MS, MINUTE_MS } from '../../server/src/clock.ts';

async function listTrips(server, token: string) {
  return (await server.request('GET', '/trips', { token })).items;
}

async function pickStart(page, phone, start: Date) {
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await phone.pressButton(/^Start/);
  // The Swedish locale formats as YYYY-MM-DD HH:mm:ss.
  const localTime = start.toLocaleString('sv-SE', { timeZone: 'America/Denver' });
  await page.getByLabel('Date and time').fill(localTime.replace(' ', 'T').slice(0, 16));
  await phone.pressButton('Confirm');
}

test('the referral guide gets the first offer, ahead of nearer guides', async ({
  page,
  phone,
  server,
}) => {
  await phone.signInAsNewExplorer();
  await openRequestForm(page, phone);

  await phone.fillField('Referral code', 'NOPE');
  await expect(phone.getText('Code not found')).toBeVisible();
  await expect(phone.getButton('Request now')).toBeDisabled();
  await phone.fillField('Referral code', ' priya52 ');
  await phone.pressButton('Request now');

  await expect(phone.getText(/Asking guide 1 of/)).toBeVisible();
  const offer = await waitForOffer(server);
  expect(offer.guideId).toBe('priya-n');

  await server.requestAsPartner('POST', `/offers/${offer.id}/decline`);
  await expect(phone.getText(/Asking guide 2 of/)).toBeVisible();
});

test('higher-tier guides get no offer until the explorer widens the tier', async ({
  page,
  phone,
  server,
}) => {
  await phone.signInAsNewExplorer();
  await openRequestForm(page, phone, 'Molasses Reef');
  await expect(phone.getText('No guides right now')).toBeVisible();

  await phone.pressButton('Request now');
  await expect(phone.getText('No guides qualify right now')).toBeVisible();
  expect(await listOffers(server)).toEqual([]);
  await server.advanceClock(10 * MINUTE_MS);
  await expect(phone.getText('No guide available')).toBeVisible();

  await phone.pressButton('Widen tier');
  await expect(phone.getText(/1 guide qualifies/)).toBeVisible();
  await phone.pressButton('Search again');

  await expect(phone.getText('Asking guide 1 of 1')).toBeVisible();
  expect((await waitForOffer(server)).guideId).toBe('isabel-q');
});

test('a request whose response is lost opens its one trip', async ({ page, phone, server }) => {
  const { token } = await phone.signInAsNewExplorer();
  await openRequestForm(page, phone);
  await phone.fillField('Notes for your guide', 'We have a dog.');
  await dropResponses(page, /^\/trips$/);

  await phone.getButton('Request now').dblclick();

  await expect(phone.getText(/^Searching within 25 miles/)).toBeVisible();
  expect(await listTrips(server, token)).toMatchObject([{ notes: 'We have a dog.' }]);
});

test('a start 73 hours ahead cannot be chosen', async ({ page, phone, server }) => {
  const { token } = await phone.signInAsNewExplorer();
  await openRequestForm(page, phone);
  const now = await server.advanceClock(0);

  await pickStart(page, phone, new Date(now.getTime() + 73 * HOUR_MS));
  await expect(phone.getText(/up to 72 hours ahead/)).toBeVisible();
  await phone.pressButton('Schedule trip');

  await expect(phone.getText('Upcoming trip')).toBeVisible();
  const [{ scheduledFor, createdAt }] = await listTrips(server, token);
  const leadHours = (Date.parse(scheduledFor) - Date.parse(createdAt)) / HOUR_MS;
  expect(leadHours).toBeGreaterThan(71.7);
  expect(leadHours).toBeLessThanOrEqual(72);
});

test('a scheduled trip starts matching 30 minutes before its start', async ({
  page,
  phone,
  server,
}) => {
  const { token } = await phone.signInAsNewExplorer();
  // The phone's clock is now a day behind the server's.
  const now = await advanceServerTime(server, phone, 24 * HOUR_MS);
  await openRequestForm(page, phone);
  await pickStart(page, phone, new Date(now.getTime() + 60 * HOUR_MS));
  await phone.pressButton('Schedule trip');
  await expect(phone.getText(/^Starts in (59|60) hr/)).toBeVisible();
  const [trip] = await listTrips(server, token);

  await server.advanceClock(
    Date.parse(trip.scheduledFor) - Date.parse(trip.serverTime) - 30 * MINUTE_MS,
  );

  await expect(phone.getText(/A fee applies once a guide accepts/)).toBeVisible();
  await advanceTrip(server, trip.id, 'guide_en_route');
  await expect(phone.getText('Maya is on the way')).toBeVisible();
});

test('an upcoming trip cancels free', async ({ phone, server }) => {
  const { token } = await phone.signInAsNewExplorer();
  const scheduledFor = new Date(Date.now() + 24 * HOUR_MS);
  const trip = await createTrip(server, token, { scheduledFor });
  await advanceServerTime(server, phone, HOUR_MS);
  await phone.openTab('Trips');

  await phone.pressButton(/Scheduled/);
  await phone.pressButton('Cancel trip · free');
  await phone.pressButton('Cancel for free');

  await expect(phone.getText('No charge')).toBeVisible();
  expect(await fetchTrip(server, token, trip.id)).toMatchObject({
    status: 'cancelled',
    cancelFeeCents: 0,
  });
});

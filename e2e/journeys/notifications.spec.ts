import { sendGuideMessage } from '../support/chatSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { advanceTrip, createTrip } from '../support/tripSteps.ts';

const MINUTE_MS = 60_000;
const SLOT_INTERVAL_MS = 15 * MINUTE_MS;

function getNotifications(phone) {
  return phone.systemEvents.getByRole('button', { name: /^Notification/ });
}

/** Waits for two polls, since the first may have started before the latest push was sent. */
async function waitForPushDelivery(page) {
  await page.waitForResponse(/\/dev\/push\//);
  await page.waitForResponse(/\/dev\/push\//);
}

async function scheduleTrip(phone, server) {
  const { token } = await phone.signInAsNewExplorer();
  const now = await server.advanceClock(0);
  const slotIndex = Math.ceil(now.getTime() / SLOT_INTERVAL_MS) + 12;
  const scheduledFor = new Date(slotIndex * SLOT_INTERVAL_MS);
  const trip = await createTrip(server, token, { scheduledFor });
  await expect(phone.systemEvents).toContainText('Reminder set');
  return { token, trip };
}

test('each event notifies once, except for the screen in view, and a tap opens it', async ({
  page,
  phone,
  server,
}) => {
  const { token } = await phone.signInAsNewExplorer();
  const permission = phone.controls.getByRole('combobox', { name: 'Notifications' });
  await expect(permission).toHaveValue('undetermined');
  const trip = await createTrip(server, token);
  await expect(permission).toHaveValue('granted');

  await advanceTrip(server, trip.id, 'guide_en_route');
  await getNotifications(phone).filter({ hasText: 'You have a guide' }).click();
  await expect(phone.getButton(/^Chat/)).toBeVisible();

  await advanceTrip(server, trip.id, 'arrived');
  await sendGuideMessage(server, trip.id, 'I’m by the sign');
  await expect(phone.getButton(/^Chat.*1 unread/)).toBeVisible();
  await getNotifications(phone).filter({ hasText: 'I’m by the sign' }).click();
  await expect(phone.getText('I’m by the sign')).toBeVisible();

  await sendGuideMessage(server, trip.id, 'Teal jacket');
  await expect(phone.getText('Teal jacket')).toBeVisible();
  await waitForPushDelivery(page);
  await expect(getNotifications(phone)).toHaveText([/You have a guide/, /I’m by the sign/]);
});

test('the reminder appears before a scheduled trip and opens it', async ({
  page,
  phone,
  server,
}) => {
  const { trip } = await scheduleTrip(phone, server);
  // Offline, the app cannot correct the reminder for the changed device clock.
  await phone.setOffline(true);

  await page.clock.setSystemTime(Date.parse(trip.scheduledFor) - 44 * MINUTE_MS);
  await getNotifications(phone).filter({ hasText: 'Your trip starts at' }).click();

  await expect(phone.getButton(/^Cancel trip/)).toBeVisible();
});

test('cancelling a scheduled trip after a restart removes its reminder', async ({
  phone,
  server,
}) => {
  const { token, trip } = await scheduleTrip(phone, server);
  await phone.restartApp();

  await server.request('POST', `/trips/${trip.id}/cancel`, {
    token,
    body: { expectedFeeCents: 0 },
  });

  await expect(phone.systemEvents).toContainText('Reminder removed');
});

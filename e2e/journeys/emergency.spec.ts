import { completeSosHold, startSosHold } from '../support/emergencySteps.ts';
import { expect, test } from '../support/fixtures.ts';

const PAST_SESSION_LIFETIME_MS = 91 * 24 * 3600_000;

async function listAlerts(server) {
  return (await server.requestAsPartner('GET', '/emergency-alerts')).items;
}

test('releasing SOS after 2 seconds does nothing', async ({ page, phone, server }) => {
  await phone.signInAsReturningExplorer();
  await phone.pressButton('SOS');
  await page.getByRole('button', { name: 'Hold to dial 911' }).hover();
  // A paused clock keeps a slow machine from stretching the hold past 3 s.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await startSosHold(page);
  await page.clock.runFor(100);
  await expect(phone.getText('Keep holding')).toBeVisible();
  await page.clock.runFor(1900);
  await page.mouse.up();
  await expect(phone.getText('Press and hold')).toBeVisible();
  await page.clock.runFor(2000);

  await expect(phone.systemEvents).not.toContainText('Dialer');
  expect(await listAlerts(server)).toEqual([]);
});

test('an offline alert is queued, sent on reconnection and acknowledged', async ({
  page,
  phone,
  server,
}) => {
  await phone.selectSetting('Location', 'granted');
  await phone.signInAsReturningExplorer();
  await phone.setOffline(true);
  await phone.pressButton('SOS');

  await completeSosHold(page);
  await expect(phone.getText('Alert queued')).toBeVisible();
  expect(await listAlerts(server)).toEqual([]);

  await phone.setOffline(false);
  await expect(phone.getText('Alert delivered')).toBeVisible();
  const alerts = await listAlerts(server);
  expect(alerts).toMatchObject([{ lat: 37.57, lon: -105.605, name: 'Alex Morgan' }]);

  await server.requestAsPartner('POST', `/emergency-alerts/${alerts[0].id}/acknowledge`);
  await expect(phone.getText('Alert acknowledged')).toBeVisible();
});

test('an alert without signal, position or a valid session arrives once after a restart', async ({
  page,
  phone,
  server,
}) => {
  await phone.selectSetting('Position', 'No GPS fix');
  await phone.signInAsReturningExplorer();
  await server.advanceClock(PAST_SESSION_LIFETIME_MS);
  await phone.restartApp();
  await expect(phone.getText('You’ve been signed out')).toBeVisible();
  await phone.setOffline(true);

  await phone.pressButton('SOS');
  await completeSosHold(page);
  await expect(phone.getText('Alert queued')).toBeVisible();
  await phone.restartApp();
  await phone.setOffline(false);

  await phone.pressButton('SOS');
  await expect(phone.getText('Alert delivered')).toBeVisible();
  expect(await listAlerts(server)).toMatchObject([{ lat: null, lon: null, name: 'Alex Morgan' }]);
});

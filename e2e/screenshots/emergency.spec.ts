import { completeSosHold } from '../support/emergencySteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { openNewTrip } from '../support/tripSteps.ts';

test('emergency', async ({ page, phone, screens }) => {
  await phone.selectSetting('Location', 'denied');
  await phone.signInAsReturningExplorer();
  await phone.pressButton('SOS');
  await screens.captureState('emergency-permission-denied');

  await phone.selectSetting('Location', 'granted');
  await screens.captureVariants('emergency');

  await phone.setOffline(true);
  await screens.captureState('emergency-offline');

  await completeSosHold(page);
  await screens.captureState('emergency-queued');

  await phone.setOffline(false);
  await expect(phone.getText('Alert delivered')).toBeVisible();
  await screens.captureVariants('emergency-delivered');
});

test('emergency during a trip, without a GPS fix', async ({ phone, screens, server }) => {
  await phone.selectSetting('Position', 'No GPS fix');
  await phone.selectSetting('Location', 'granted');
  await openNewTrip(server, phone, 'in_progress');
  await phone.pressButton('SOS');
  await expect(phone.getText(/^Your trip started at/)).toBeVisible();
  await screens.captureState('emergency-no-position');
});

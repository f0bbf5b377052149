import { openChat, sendExplorerMessage, sendGuideMessage } from '../support/chatSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { stallRequests } from '../support/networkFaults.ts';
import { advanceTrip, createTrip } from '../support/tripSteps.ts';

const LONG_TEXT = 'We parked past the second cattle guard, below the switchbacks. '.repeat(17);

test('chat', async ({ page, phone, screens, server }) => {
  test.slow();
  const { token } = await phone.signInAsNewExplorer();
  const restoreRequests = await stallRequests(page, /\/messages$/);
  const trip = await createTrip(server, token);
  await openChat(phone);
  await expect(phone.getButton('Retry')).toBeVisible();
  await screens.captureState('chat-error');

  await phone.pressButton('Retry');
  await screens.captureState('chat-loading');

  await restoreRequests();
  await expect(phone.getText('No messages yet')).toBeVisible();
  await screens.captureState('chat-empty');

  await advanceTrip(server, trip.id, 'guide_en_route');
  const greeting = 'Hi! Leaving now. The creek is icy, so I’m bringing spikes for both of you.';
  await sendGuideMessage(server, trip.id, greeting);
  await sendExplorerMessage(phone, 'Thank you! We’re in a gray wagon by the trail sign.');
  await expect(phone.getText(/· Sent$/)).toBeVisible();
  await sendGuideMessage(server, trip.id, 'Perfect, see you soon.');
  await expect(page.locator('.system-banner')).toHaveCSS('opacity', '0');
  await screens.captureVariants('chat');

  await phone.selectSetting('Notifications', 'denied');
  await screens.captureState('chat-permission-denied');
  await phone.selectSetting('Notifications', 'granted');

  await sendGuideMessage(server, trip.id, `${LONG_TEXT.slice(0, 300)} ${'W'.repeat(60)}`);
  await phone.fillField('Message', LONG_TEXT);
  await screens.captureVariants('chat-long-text');

  await phone.setOffline(true);
  await sendExplorerMessage(phone, 'Should we bring poles?');
  await screens.captureState('chat-offline');

  await phone.getText(/accepted your trip ·/).scrollIntoViewIfNeeded();
  await screens.captureState('chat-scrolled');
  await phone.pressButton('Go to the latest message');

  await phone.fillField('Message', 'I think I left my hat in your truck');
  await advanceTrip(server, trip.id, 'completed');
  await phone.setOffline(false);
  await expect(phone.getText('Not sent')).toBeVisible();
  await expect(phone.getText(/Your trip has ended ·/)).toBeVisible();
  await screens.captureVariants('chat-read-only');
});

import { expect, test } from '../support/fixtures.ts';
import { failRequests, stallRequests } from '../support/networkFaults.ts';

const LONG_TEXT_GUIDE = {
  name: 'Maximiliana Kealohilani Featherstonehaugh-Villaseñor',
  bio: 'I have guided on four continents, and I still like this valley best. '.repeat(8),
  tier: 3,
  activities: ['hiking', 'trail_running', 'mountain_biking', 'rock_climbing', 'nature_wildlife'],
  backgroundCheck: 'passed',
  referralCode: 'LONGTEXT',
  baseRateCents: 99_950,
  isAvailable: false,
  lat: 37.571,
  lon: -105.605,
};

test('guides nearby and guide profile', async ({ page, phone, server, screens }) => {
  const selectActivity = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await phone.selectSetting('Location', 'denied');
  await phone.signInAsReturningExplorer();
  await phone.openTab('Guides');
  await screens.captureState('guides-permission-denied');

  await phone.selectSetting('Location', 'granted');
  await expect(phone.getButton(/^Maya R\./)).toBeVisible();
  await screens.captureVariants('guides');

  await phone.pressButton(/^Maya R\./);
  await screens.captureVariants('guide-profile');

  await phone.setOffline(true);
  await screens.captureState('guide-profile-offline');
  await phone.pressButton('Back');
  await screens.captureState('guides-offline');
  await phone.setOffline(false);

  await server.requestAsPartner('PUT', '/guides/long-text', LONG_TEXT_GUIDE);
  await selectActivity('Hiking');
  await expect(phone.getButton(/^Maximiliana/)).toBeVisible();
  await screens.captureState('guides-long-text');
  await phone.pressButton(/^Maximiliana/);
  await screens.captureState('guide-profile-long-text');
  await phone.pressButton('Back');

  await phone.selectSetting('Position', 'New York');
  await selectActivity('All');
  await expect(phone.getText('No guides nearby')).toBeVisible();
  await screens.captureState('guides-empty');

  await stallRequests(page, /guides\/nearby/);
  await selectActivity('Walking');
  await screens.captureState('guides-loading');
  await failRequests(page, /guides\/nearby/);
  await selectActivity('Trail running');
  await screens.captureState('guides-error');
});

test('place picker', async ({ page, phone, screens }) => {
  await phone.selectSetting('Location', 'granted');
  await phone.signInAsReturningExplorer();
  await phone.openTab('Guides');
  await phone.pressButton(/^Maya R\./);
  await phone.pressButton('Request this guide');
  await expect(phone.getText('Lake Como Trailhead')).toBeVisible();
  await screens.captureVariants('place-picker');

  await phone.fillField('Search places', 'xqzzy');
  await expect(phone.getText('No places match')).toBeVisible();
  await screens.captureState('place-picker-empty');

  await stallRequests(page, /^\/places$/);
  await phone.fillField('Search places', 'Wonderwall Arch');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await screens.captureState('place-picker-loading');
  await expect(phone.getButton('Retry')).toBeVisible();
  await screens.captureState('place-picker-error');

  await phone.setOffline(true);
  await phone.fillField('Search places', 'zapata');
  await expect(phone.getText('Zapata Falls Campground')).toBeVisible();
  await screens.captureState('place-picker-offline');
});

test('uncached guide and place, and favorites', async ({ page, phone, screens }) => {
  async function captureFailedLoad(buttonName: RegExp, screenName: string) {
    await phone.pressButton(buttonName);
    await screens.captureState(`${screenName}-loading`);
    await expect(phone.getButton('Retry')).toBeVisible();
    await screens.captureState(`${screenName}-error`);
    await phone.pressButton('Back');
  }

  const stopStalling = await stallRequests(page, /^\/(guides\/|places\/|saved|favorites)/);
  await phone.signInAsReturningExplorer();
  await phone.openTab('Trips');
  await phone.pressButton(/^High Dune Trail/);
  await captureFailedLoad(/^Guide/, 'guide-profile');
  await captureFailedLoad(/(person|people)$/, 'place-detail');
  await stopStalling();

  await phone.restartApp();
  await phone.openTab('Saved');
  await page.getByRole('radio', { name: 'Guides' }).click();
  await expect(phone.getText('Maya R.')).toBeVisible();
  await screens.captureVariants('saved-guides');
});

import {
  openPlaceDetail,
  previewPlace,
  submitSearch,
  toggleChip,
  typeSearch,
} from '../support/finderSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { stallRequests } from '../support/networkFaults.ts';

const LONG_NAME =
  'Upper South Colony Lakes and Humboldt Peak Saddle Backcountry Camping and Stock Staging Area';

test('map', async ({ page, phone, screens }) => {
  await phone.signInAsReturningExplorer();
  await screens.captureState('map-location-prompt');

  await phone.pressButton('Use my location');
  await screens.captureState('map-empty');

  await phone.pressButton('Map help');
  await screens.captureState('map-help');
  await phone.pressButton('Got it');

  await toggleChip(page, 'Hiking');
  await expect(phone.getButton(/^Show list of/)).toBeVisible();
  await screens.captureVariants('map');

  await phone.pressButton(/^Show list of/);
  await expect(phone.getText('nearest first')).toBeVisible();
  await screens.captureVariants('place-list');
  await phone.pressButton('Show map');

  await typeSearch(page, 'zapata');
  await expect(phone.getText('Bureau of Land Management')).toBeVisible();
  await screens.captureState('map-suggestions');

  await previewPlace(page, 'Zapata Falls Trail');
  await screens.captureVariants('map-preview');

  await typeSearch(page, '');
  await expect(phone.getText('Recent searches')).toBeVisible();
  await screens.captureState('map-recent-searches');
});

test('finder states', async ({ page, phone, screens }) => {
  await phone.selectSetting('Location', 'denied');
  await phone.signInAsReturningExplorer();
  await screens.captureState('map-permission-denied');

  await phone.selectSetting('Position', 'Banff, Canada');
  await phone.selectSetting('Location', 'granted');
  await expect(phone.getText('Not available in this area')).toBeVisible();
  await screens.captureState('map-abroad');
  await phone.selectSetting('Position', 'Great Sand Dunes');

  await toggleChip(page, 'National Forests');
  await screens.captureState('map-land-filter');

  const stopStalling = await stallRequests(page, /^\/places$/);
  await phone.pressButton(/^Show list of/);
  await screens.captureState('place-list-loading');
  await expect(phone.getText('Weak signal')).toBeVisible();
  await screens.captureState('place-list-error');
  await stopStalling();

  await submitSearch(page, 'qqq');
  await expect(phone.getText('No places match')).toBeVisible();
  await screens.captureState('place-list-empty');

  await phone.setOffline(true);
  await phone.pressButton('Clear filters');
  await submitSearch(page, 'trail');
  await screens.captureState('place-list-offline');
  await phone.pressButton('Show map');
  await screens.captureState('map-offline');
});

test('place detail', async ({ page, phone, screens }) => {
  await phone.selectSetting('Location', 'granted');
  await phone.signInAsReturningExplorer();
  await openPlaceDetail(page, 'Zapata Falls Trail');
  await expect(phone.getText('guides nearby')).toBeVisible();
  await screens.captureVariants('place-detail');
  await phone.getText('Location').evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await screens.captureState('place-detail-scrolled');
  await phone.pressButton('Back');
  await expect(phone.getButton('Details')).toBeInViewport();

  await openPlaceDetail(page, 'Blanca Wetlands Trail');
  await phone.setOffline(true);
  await screens.captureState('place-detail-offline');
  await phone.setOffline(false);
  await phone.pressButton('Back');

  await page.route(/\/places\/\d+/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), name: LONG_NAME, photos: [] },
    });
  });
  await openPlaceDetail(page, 'San Luis Lake');
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await screens.captureState('place-detail-long-text');
});

test('saved', async ({ page, phone, screens }) => {
  const stopStalling = await stallRequests(page, /^\/saved$/);
  await phone.selectSetting('Location', 'granted');
  await phone.signInAsReturningExplorer();
  await phone.openTab('Saved');
  await screens.captureState('saved-loading');
  await expect(phone.getButton('Retry')).toBeVisible();
  await screens.captureState('saved-error');
  await stopStalling();

  await phone.pressButton('Retry');
  await expect(phone.getText('5 saved places')).toBeVisible();
  await screens.captureVariants('saved');

  await phone.setOffline(true);
  await screens.captureState('saved-offline');
  await phone.setOffline(false);

  for (let placeCount = 5; placeCount > 0; placeCount -= 1) {
    await expect(phone.getText(`${placeCount} saved place`)).toBeVisible();
    await phone.pressButton(/from Saved$/);
  }
  await expect(phone.getText('Nothing saved yet')).toBeVisible();
  await screens.captureState('saved-empty');
});

import { expect, test } from '../support/fixtures.ts';
import { failRequests, stallRequests } from '../support/networkFaults.ts';
import {
  openTripInProgress,
  reopenGallery,
  takeAndSavePhoto,
  takePhoto,
} from '../support/photoSteps.ts';
import { advanceTrip, SAMPLE_PLACE_NAME } from '../support/tripSteps.ts';

const TRIP_PHOTOS_PATH = /^\/trips\/.+\/photos$/;
const LONG_PLACE_NAME =
  'Puʻu o Kila Overlook on the Cañon del Rito de los Frijoles National Recreation Trail, North Entrance';

test('camera and photos', async ({ phone, server, screens }) => {
  test.slow();
  const { trip } = await openTripInProgress(phone, server);
  await phone.pressButton('Camera');
  await takePhoto(phone);
  await screens.captureVariants('camera-review');

  await phone.pressButton('Save to trip');
  for (let index = 0; index < 4; index += 1) {
    await takeAndSavePhoto(phone);
  }
  await expect(phone.getText(/^Saved to your trip/)).toBeHidden();
  await screens.captureVariants('camera');

  await phone.pressButton('Trip photos');
  await expect(phone.getText('All uploaded')).toBeVisible();
  await screens.captureVariants('gallery');

  await phone.pressButton('Photo 4, Uploaded');
  await expect(phone.getText('Photo 4 of 5')).toBeVisible();
  await screens.captureVariants('photo-viewer');

  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await phone.pressButton('Close');
  await advanceTrip(server, trip.id, 'completed');
  await expect(phone.getText('Trip summary')).toBeVisible();
  await phone.getButton('Photo 1, Uploaded').scrollIntoViewIfNeeded();
  await screens.captureState('trip-summary-photos');
});

test('camera and photos with failed transfers', async ({ page, phone, server, screens }) => {
  await openTripInProgress(phone, server);
  await phone.pressButton('Camera');
  await takeAndSavePhoto(phone);
  await phone.pressButton('Trip photos');
  await expect(phone.getText('All uploaded')).toBeVisible();
  await phone.pressButton('Camera');
  await phone.setOffline(true);
  await phone.pressButton('Switch to front camera');
  await screens.captureState('camera-offline');

  await takeAndSavePhoto(phone);
  await phone.pressButton('Trip photos');
  await expect(phone.getText(/^Saved to your trip/)).toBeHidden();
  await screens.captureState('gallery-offline');

  const problem = { userMessage: 'A trip can hold up to 1,000 photos.' };
  await page.route('**/photos', (route) => route.fulfill({ status: 409, json: problem }));
  await phone.setOffline(false);
  await expect(phone.getText('1 photo not uploaded')).toBeVisible();
  await expect(phone.getText(/^A photo couldn’t be uploaded/)).toBeHidden();
  await screens.captureState('gallery-refused');

  await phone.pressButton('Photo 1, Not uploaded');
  await screens.captureState('photo-viewer-refused');

  await page.evaluate(() => caches.delete('preview:photos'));
  await failRequests(page, /\/full$/);
  await phone.restartApp();
  await reopenGallery(phone);
  await phone.pressButton('Photo 2, Uploaded');
  await expect(phone.getText(/couldn’t download/)).toBeVisible();
  await screens.captureState('photo-viewer-error');
});

test('camera and photos without content', async ({ page, phone, server, screens }) => {
  const restoreFailedRequests = await failRequests(page, TRIP_PHOTOS_PATH);
  await phone.selectSetting('Camera', 'denied');
  await page.route('**/trips/*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(SAMPLE_PLACE_NAME, LONG_PLACE_NAME);
    await route.fulfill({ json: JSON.parse(body) });
  });
  await openTripInProgress(phone, server);
  await phone.pressButton('Camera');
  await screens.captureState('camera-permission-denied');

  await phone.selectSetting('Camera', 'granted');
  await phone.selectSetting('Camera hardware', 'absent');
  await screens.captureState('camera-absent');

  await phone.selectSetting('Camera hardware', 'failing');
  await screens.captureState('camera-error');

  await phone.selectSetting('Camera hardware', 'working');
  await phone.pressButton('Retry');
  await phone.pressButton('Flash off');
  await screens.captureState('camera-long-text');

  await phone.selectSetting('Photo library', 'denied');
  await takePhoto(phone);
  await screens.captureState('camera-review-permission-denied');

  await phone.pressButton('Retake');
  await phone.pressButton('Trip photos');
  await screens.captureState('gallery-error');

  await restoreFailedRequests();
  const restoreStalledRequests = await stallRequests(page, TRIP_PHOTOS_PATH);
  await phone.pressButton('Retry');
  await screens.captureState('gallery-loading');

  await restoreStalledRequests();
  await phone.restartApp();
  await reopenGallery(phone);
  await expect(phone.getText('No photos yet')).toBeVisible();
  await screens.captureState('gallery-empty');
});

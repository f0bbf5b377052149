import sharp, { type Region } from 'sharp';
import { expect, test } from '../support/fixtures.ts';
import {
  openTripInProgress,
  reopenGallery,
  takeAndSavePhoto,
  takePhoto,
} from '../support/photoSteps.ts';

const JPEG_TOLERANCE = 24;

async function listPhotos(server, { token, trip }) {
  return (await server.request('GET', `/trips/${trip.id}/photos`, { token })).items;
}

/** Counts the pixels of `color` in one region of the preview camera's 1200x1600 photo. */
async function countPixels(jpeg: ArrayBuffer, region: Region, color: number[]) {
  const samples = await sharp(jpeg).extract(region).raw().toBuffer();
  const hasColor = (offset: number) =>
    color.every((level, channel) => Math.abs(samples[offset + channel] - level) <= JPEG_TOLERANCE);
  return samples.filter((_, offset) => offset % color.length === 0 && hasColor(offset)).length;
}

test('a photo is shared in one tap and saved with the mark, place name and date', async ({
  phone,
  server,
}) => {
  const explorer = await openTripInProgress(phone, server);
  await phone.pressButton('Camera');
  await takePhoto(phone);

  await phone.pressButton('Share');
  await expect(phone.systemEvents).toContainText('Share sheet opened with a photo');

  await phone.pressButton('Save to trip');
  await expect(phone.systemEvents).toContainText('Photo added to the library');
  await expect.poll(() => listPhotos(server, explorer)).toHaveLength(1);

  const [photo] = await listPhotos(server, explorer);
  const headers = { Authorization: `Bearer ${explorer.token}` };
  const jpeg = await (await fetch(server.url + photo.url, { headers })).arrayBuffer();
  const markRegion = { left: 70, top: 1390, width: 110, height: 140 };
  const nameRegion = { left: 200, top: 1405, width: 700, height: 65 };
  const dateRegion = { left: 200, top: 1478, width: 300, height: 45 };
  expect(await countPixels(jpeg, markRegion, [0x40, 0xe0, 0xd0])).toBeGreaterThan(2000);
  expect(await countPixels(jpeg, nameRegion, [0xff, 0xff, 0xff])).toBeGreaterThan(4000);
  expect(await countPixels(jpeg, dateRegion, [0xd9, 0xf8, 0xf4])).toBeGreaterThan(1000);
});

test('a photo taken offline survives a restart and uploads once', async ({ phone, server }) => {
  const explorer = await openTripInProgress(phone, server);
  await phone.setOffline(true);
  await phone.pressButton('Camera');
  await takeAndSavePhoto(phone);

  await phone.restartApp();
  await reopenGallery(phone);
  await expect(phone.getText('1 photo waiting to upload')).toBeVisible();
  expect(await listPhotos(server, explorer)).toEqual([]);

  await phone.setOffline(false);
  await expect(phone.getText('All uploaded')).toBeVisible();
  expect(await listPhotos(server, explorer)).toHaveLength(1);
});

import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { MAX_UPLOAD_BYTES } from '../../src/middleware/bodyLimit.js';
import { MAX_PHOTOS_PER_TRIP } from '../../src/modules/photos/service.js';
import { createImage, listPhotoFiles, postPhoto } from '../support/photoFixture.js';
import { setUpTestApp } from '../support/testApp.js';
import { createTripFixture } from '../support/tripFixture.js';

const app = await setUpTestApp();
const completedTrip = await createTripFixture(app, { status: 'completed' });

async function uploadAndReadMetadata(bytes: Buffer, urlField = 'url') {
  const { body: photo } = await postPhoto(app, completedTrip, { bytes });
  const response = await app.request('GET', photo[urlField], { token: completedTrip.user.token });
  return sharp(response.body).metadata();
}

it('accepts an upload after the trip has ended', async () => {
  const response = await postPhoto(app, completedTrip);

  expect(response.body).toMatchObject({ tripId: completedTrip.id, width: 400, watermarked: true });
});

it('turns a 400x300 JPEG with EXIF orientation 6 into an upright 300x400', async () => {
  const bytes = await createImage(400, 300).withMetadata({ orientation: 6 }).toBuffer();

  expect(await uploadAndReadMetadata(bytes)).toMatchObject({ width: 300, height: 400 });
});

it.each(['url', 'thumbnailUrl'])('serves no GPS tags at %s', async (urlField) => {
  const bytes = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 37/1 17/1' } })
    .toBuffer();

  expect(await sharp(bytes).metadata()).toHaveProperty('exif');
  expect(await uploadAndReadMetadata(bytes, urlField)).not.toHaveProperty('exif');
});

it('fits the thumbnail within 480 pixels', async () => {
  const bytes = await createImage(1600, 1200).toBuffer();

  expect(await uploadAndReadMetadata(bytes, 'thumbnailUrl')).toMatchObject({
    width: 480,
    height: 360,
  });
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('not an image')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', (await createImage(1600, 1200).toBuffer()).subarray(0, 4000)],
])('refuses %s', async (_description, bytes) => {
  const response = await postPhoto(app, completedTrip, { bytes });

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_image' });
});

it('refuses more than 64 megapixels', async () => {
  const response = await postPhoto(app, completedTrip, {
    bytes: await createImage(8001, 8000).toBuffer(),
  });

  expect(response.body).toMatchObject({ status: 413, code: 'image_too_large' });
});

it('refuses more than 20 MB', async () => {
  const response = await postPhoto(app, completedTrip, { bytes: Buffer.alloc(MAX_UPLOAD_BYTES) });

  expect(response.body).toMatchObject({ status: 413, code: 'body_too_large' });
});

it('refuses a photo beyond the limit of a trip', async () => {
  const trip = await createTripFixture(app);
  const rows = Array.from({ length: MAX_PHOTOS_PER_TRIP }, () => ({
    id: randomUUID(),
    tripId: trip.id,
    clientId: randomUUID(),
    takenAt: app.clock.now(),
    watermarked: true,
    width: 400,
    height: 300,
  }));
  await app.db.insertInto('photos').values(rows).execute();

  const response = await postPhoto(app, trip);

  expect(response.body).toMatchObject({ status: 409, code: 'photo_limit_reached' });
});

it('stores one photo for simultaneous uploads with the same clientId', async () => {
  const trip = await createTripFixture(app);
  const clientId = randomUUID();

  const [first, second] = await Promise.all([
    postPhoto(app, trip, { clientId }),
    postPhoto(app, trip, { clientId }),
  ]);

  expect(second.body).toEqual(first.body);
  expect(await listPhotoFiles(app, trip.user.id)).toHaveLength(2);
});

it('pages through the photos, newest first', async () => {
  const trip = await createTripFixture(app);
  const { token } = trip.user;
  const newer = await postPhoto(app, trip, { takenAt: '2027-01-09T12:00:00-07:00' });
  const older = await postPhoto(app, trip, { takenAt: '2027-01-09T18:00:00Z' });
  const path = `/trips/${trip.id}/photos?limit=1`;

  const { body: firstPage } = await app.request('GET', path, { token });
  const { body: lastPage } = await app.request('GET', `${path}&cursor=${firstPage.nextCursor}`, {
    token,
  });

  expect(firstPage.items).toEqual([newer.body]);
  expect(lastPage).toEqual({ items: [older.body], nextCursor: null });
});

import { expect, it } from 'vitest';

import { postPhoto } from '../support/photoFixture.js';
import { setUpTestApp } from '../support/testApp.js';
import { createTripFixture } from '../support/tripFixture.js';

const app = await setUpTestApp();
const trip = await createTripFixture(app);

async function getCacheControl(path: string) {
  const { headers } = await app.request('GET', path, { token: trip.user.token });
  return headers.get('Cache-Control');
}

it('forbids caching of a trip', async () => {
  expect(await getCacheControl(`/trips/${trip.id}`)).toBe('no-store');
});

it("lets only the owner's phone cache a photo", async () => {
  const { body: photo } = await postPhoto(app, trip);

  expect(await getCacheControl(photo.url)).toBe('private, max-age=31536000, immutable');
});

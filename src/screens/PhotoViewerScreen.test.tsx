import { screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { pressButton } from '../../test/interactions';
import {
  createPhotoFixture,
  createPhotoRoutes,
  renderPhotoScreen,
  takeAndSavePhoto,
  UPLOAD_ROUTE,
} from '../../test/photoSteps';

const photos = [createPhotoFixture(1), createPhotoFixture(2)];

async function openNewestPhoto(options = {}) {
  const services = await renderPhotoScreen('TripGallery', { photos, ...options });
  await pressButton('Photo 1, Uploaded');
  return services;
}

async function openRefusedPhoto() {
  const userMessage = 'A trip can hold up to 1,000 photos.';
  const services = await renderPhotoScreen('Camera', {
    routes: { [UPLOAD_ROUTE]: createProblemResponse(409, { userMessage }) },
  });
  await takeAndSavePhoto();
  await pressButton('Trip photos');
  await pressButton('Photo 1, Not uploaded');
  return services;
}

it('downloads and shares the photo that was paged to', async () => {
  const { share } = await openNewestPhoto();

  await pressButton('Next photo');
  await pressButton('Share');

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  expect(share.shareImage).toHaveBeenCalledWith('file:///photos/user-1/client-1.full.jpg');
});

it('adds the photo to the library', async () => {
  const { photoLibrary } = await openNewestPhoto();

  await pressButton('Add to photo library');

  await screen.findByText('Added to your photo library.');
  expect(photoLibrary.savePhoto).toHaveBeenCalledWith('file:///photos/user-1/client-2.full.jpg');
});

it('offers only Share when the photo library is denied', async () => {
  const services = createFakeServices();
  services.photoLibrary.permission = 'denied';

  await openNewestPhoto({ services });

  await screen.findByText(/Photo library access is off/);
  expect(await screen.findByRole('button', { name: 'Share' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Add to photo library' })).toBeNull();
});

it('downloads the full photo on Retry after a failure', async () => {
  const { network } = await openNewestPhoto({
    routes: { 'GET /photos/photo-2/full': createProblemResponse(503) },
  });
  await screen.findByText(/couldn’t download the full photo/);
  Object.assign(network.routes, createPhotoRoutes(photos));

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeEnabled();
});

describe('a refused photo', () => {
  it("shows the server's reason and can still be shared", async () => {
    const { share } = await openRefusedPhoto();

    await pressButton('Share');

    expect(screen.getByText(/A trip can hold up to 1,000 photos/)).toBeOnTheScreen();
    expect(share.shareImage).toHaveBeenCalledTimes(1);
  });

  it('uploads on Retry', async () => {
    const { network } = await openRefusedPhoto();
    Object.assign(network.routes, createPhotoRoutes());

    await pressButton('Retry');

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const { photoFiles } = await openRefusedPhoto();

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(await screen.findByText('No photos left')).toBeOnTheScreen();
    expect(photoFiles.files.size).toBe(0);
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { createTripFixture } from '../../test/fixtures/tripFixture';
import { pressButton } from '../../test/interactions';
import {
  createPhotoFixture,
  createPhotoRoutes,
  LIST_ROUTE,
  renderPhotoScreen,
  takeAndSavePhoto,
  TRIP_PARAMS,
} from '../../test/photoSteps';
import { openScreen, restartApp } from '../../test/renderApp';
import { createTripRoutes } from '../../test/tripEvents';
import { buildUserKey } from '../offline/storageKeys';

it('offers the camera when the trip has no photos', async () => {
  await renderPhotoScreen('TripGallery');

  await pressButton('Take a photo');

  expect(await screen.findByTestId('cameraView')).toBeOnTheScreen();
});

it('offers no camera after the trip has ended', async () => {
  const routes = createTripRoutes(createTripFixture({ status: 'completed' }));

  await renderPhotoScreen('TripGallery', { routes });

  await screen.findByText('Zapata Falls Trail');
  await screen.findByText('No photos yet');
  expect(screen.queryByRole('button', { name: /Camera|Take a photo/ })).toBeNull();
});

it('lists the photos of every page', async () => {
  const listPage = ({ query }) =>
    query.has('cursor')
      ? { items: [createPhotoFixture(1)], nextCursor: null }
      : { items: [createPhotoFixture(2)], nextCursor: 'page-2' };

  await renderPhotoScreen('TripGallery', { routes: { [LIST_ROUTE]: listPage } });

  expect(await screen.findByText('2 photos')).toBeOnTheScreen();
});

it('downloads only the thumbnail, with the session token', async () => {
  const { network, photoFiles } = await renderPhotoScreen('TripGallery', {
    photos: [createPhotoFixture(1)],
  });

  await waitFor(() => expect(photoFiles.files.size).toBe(1));
  expect(network.requests.filter(({ route }) => route.startsWith('GET /photos'))).toMatchObject([
    { route: 'GET /photos/photo-1/thumbnail', token: 'session-token' },
  ]);
});

it('loads the photos on Retry after a failure', async () => {
  const { network } = await renderPhotoScreen('TripGallery', {
    routes: { [LIST_ROUTE]: createProblemResponse(500) },
  });
  await screen.findByText('Couldn’t load your photos');
  Object.assign(network.routes, createPhotoRoutes([createPhotoFixture(1)]));

  await pressButton('Retry');

  expect(await screen.findByText('1 photo')).toBeOnTheScreen();
});

it('shares an uploaded photo offline after a restart', async () => {
  const services = await renderPhotoScreen('Camera');
  await takeAndSavePhoto();
  await waitFor(async () =>
    expect(await services.storage.getItem(buildUserKey('user-1', 'queries'))).toContain('photo-1'),
  );
  await act(async () => services.network.setOnline(false));
  await restartApp(services);

  await openScreen('TripGallery', TRIP_PARAMS);
  await pressButton('Photo 1, Uploaded');
  await pressButton('Share');

  expect(services.share.shareImage).toHaveBeenCalledTimes(1);
});

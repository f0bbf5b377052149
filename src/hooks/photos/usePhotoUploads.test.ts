import { act, screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/fakes/createFakeNetwork';
import { createSessionFixture } from '../../../test/fixtures/userFixture';
import { pressButton } from '../../../test/interactions';
import {
  createPhotoRoutes,
  renderPhotoScreen,
  takeAndSavePhoto,
  takePhoto,
  UPLOAD_ROUTE,
} from '../../../test/photoSteps';
import { openScreen, restartApp } from '../../../test/renderApp';
import { advanceTime, enableFakeTimers } from '../../../test/fakeTimers';
import { loadSkia } from '../../../test/skia';
import { PHOTO_TRANSFER_TIMEOUT_MS } from '../../lib/photos';
import { getAlertQueue } from '../../offline/alertQueue';
import { endSession, startSession } from '../../stores/sessionStore';
import { MINUTE_MS, SECOND_MS } from '../../utils/duration';

const STALLED_ROUTES = { [UPLOAD_ROUTE]: () => new Promise(() => {}) };

beforeAll(loadSkia);
enableFakeTimers();

async function savePhotoOffline() {
  const services = await renderPhotoScreen('Camera');
  await screen.findByTestId('cameraView');
  await act(async () => services.network.setOnline(false));
  await takeAndSavePhoto();
  return services;
}

async function waitForUploads({ network }, expectedCount: number) {
  await waitFor(() => expect(network.listRequests(UPLOAD_ROUTE)).toHaveLength(expectedCount));
  return network.listRequests(UPLOAD_ROUTE);
}

it('uploads an offline photo on reconnection', async () => {
  const services = await savePhotoOffline();
  await pressButton('Trip photos');
  await screen.findByText('1 photo waiting to upload');

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('All uploaded')).toBeOnTheScreen();
});

it('uploads after a restart that has moved the app container', async () => {
  const services = await savePhotoOffline();
  services.photoFiles.rootUri = 'file:///new-container';

  await restartApp(services);
  await act(async () => services.network.setOnline(true));

  const [{ body }] = await waitForUploads(services, 1);
  expect(body.file).toBe(`file:///new-container/user-1/${body.clientId}.full.jpg`);
});

it('uploads a photo whose review was interrupted by a restart', async () => {
  const services = await renderPhotoScreen('Camera');
  await takePhoto();

  await restartApp(services);

  await waitForUploads(services, 1);
});

it('keeps uploading after the 8 s timeout of other requests', async () => {
  const services = await renderPhotoScreen('Camera', { routes: STALLED_ROUTES });
  await takeAndSavePhoto();
  await pressButton('Trip photos');

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Uploading 1 photo')).toBeOnTheScreen();
  expect(services.network.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it('repeats a timed-out upload with the same clientId', async () => {
  const services = await renderPhotoScreen('Camera', { routes: STALLED_ROUTES });
  await takeAndSavePhoto();

  await advanceTime(PHOTO_TRANSFER_TIMEOUT_MS + 5 * SECOND_MS);

  const [firstUpload, secondUpload] = await waitForUploads(services, 2);
  expect(secondUpload.body).toEqual(firstUpload.body);
});

it('aborts the upload for a queued emergency alert, and resumes after it', async () => {
  const routes = { ...STALLED_ROUTES, 'POST /emergency': createProblemResponse(503) };
  const services = await renderPhotoScreen('Camera', { routes });
  const alertQueue = getAlertQueue(services.storage);
  await takeAndSavePhoto();
  await pressButton('Trip photos');
  await waitForUploads(services, 1);

  await act(() => alertQueue.addItem({ clientId: 'alert-1', status: 'queued', position: null }));
  await advanceTime(MINUTE_MS);
  expect(screen.getByText('1 photo waiting to upload')).toBeOnTheScreen();
  expect(services.network.listRequests(UPLOAD_ROUTE)).toHaveLength(1);

  await act(() => alertQueue.removeItem('alert-1'));
  await waitForUploads(services, 2);
});

it('uploads the next photo when the file of an earlier one is missing', async () => {
  const services = await savePhotoOffline();
  services.photoFiles.files.clear();
  await takeAndSavePhoto();
  await pressButton('Trip photos');

  await act(async () => services.network.setOnline(true));

  await waitForUploads(services, 1);
  expect(await screen.findByText('1 photo not uploaded')).toBeOnTheScreen();
});

it('keeps a photo through an expired session and uploads it after the next sign-in', async () => {
  const routes = { [UPLOAD_ROUTE]: createProblemResponse(401) };
  const services = await renderPhotoScreen('Camera', { routes });
  await takeAndSavePhoto();
  await screen.findByRole('button', { name: 'Sign in' });
  Object.assign(services.network.routes, createPhotoRoutes());

  await act(async () => startSession(createSessionFixture({ token: 'new-token' })));

  const uploads = await waitForUploads(services, 2);
  expect(uploads[1].token).toBe('new-token');
});

it('warns about an unsent photo before sign-out', async () => {
  await savePhotoOffline();
  await openScreen('Tabs', { screen: 'Profile' });

  await pressButton('Sign out');

  expect(screen.getByText('You’ll lose 1 unsent photo.')).toBeOnTheScreen();
});

it("erases the user's files and queue when the session ends", async () => {
  const services = await renderPhotoScreen('Camera', { routes: STALLED_ROUTES });
  await takeAndSavePhoto();

  await act(async () => endSession());
  await advanceTime(MINUTE_MS);

  expect(services.photoFiles.files.size).toBe(0);
  expect((await services.storage.getAllKeys()).join()).not.toContain('photos');
});

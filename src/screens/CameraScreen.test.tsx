import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { pressButton } from '../../test/interactions';
import {
  createPhotoFixture,
  pressShutter,
  renderPhotoScreen,
  takeAndSavePhoto,
  takePhoto,
  UPLOAD_ROUTE,
} from '../../test/photoSteps';
import { getPhotoQueue, MAX_UNSENT_PHOTO_COUNT } from '../offline/photoQueue';

let services;

beforeEach(() => {
  services = createFakeServices();
});

function renderCamera() {
  return renderPhotoScreen('Camera', { services });
}

function listUploads() {
  return services.network.listRequests(UPLOAD_ROUTE);
}

describe('review', () => {
  it('shares the stored photo in one tap', async () => {
    await renderCamera();
    await takePhoto();

    await pressButton('Share');

    expect(services.share.shareImage).toHaveBeenCalledWith(expect.stringMatching(/\.full\.jpg$/));
  });

  it('says so when the share sheet cannot open', async () => {
    services.share.shareImage.mockRejectedValue(new Error('not_available'));
    await renderCamera();
    await takePhoto();

    await pressButton('Share');

    expect(await screen.findByText(/couldn’t open sharing/)).toBeOnTheScreen();
  });

  it('copies a photo to the library once on a double tap of Save', async () => {
    await renderCamera();
    await takePhoto();
    const saveButton = screen.getByRole('button', { name: 'Save to trip' });

    await act(async () => [saveButton, saveButton].forEach((button) => fireEvent.press(button)));

    expect(await screen.findByText('Saved to your trip and your photo library.')).toBeOnTheScreen();
    expect(services.photoLibrary.savePhoto).toHaveBeenCalledTimes(1);
  });

  it('keeps nothing of a photo that is retaken', async () => {
    await renderCamera();
    await takePhoto();

    await pressButton('Retake');

    await screen.findByRole('button', { name: 'Take photo' });
    expect(services.photoFiles.files.size).toBe(0);
    expect(services.photoLibrary.savePhoto).not.toHaveBeenCalled();
    expect(listUploads()).toEqual([]);
  });

  it('saves the photo when the screen closes', async () => {
    await renderCamera();
    await takePhoto();

    await pressButton('Close');

    await waitFor(() => expect(listUploads()).toHaveLength(1));
  });

  it('saves the photo when the screen closes before the review', async () => {
    const graphics = await services.loadGraphics();
    let resolveGraphics;
    services.loadGraphics = () => new Promise((resolve) => (resolveGraphics = resolve));
    await renderCamera();
    await pressShutter();

    await pressButton('Close');
    await act(async () => resolveGraphics(graphics));

    await waitFor(() => expect(listUploads()).toHaveLength(1));
  });

  it('uploads the photo although the library copy fails', async () => {
    services.photoLibrary.savePhoto.mockRejectedValue(new Error('E_UNABLE_TO_SAVE'));
    await renderCamera();

    await takeAndSavePhoto();

    expect(await screen.findByText(/couldn’t add it to your photo library/)).toBeOnTheScreen();
    await waitFor(() => expect(listUploads()).toHaveLength(1));
  });
});

describe('controls', () => {
  it('takes one photo on a double tap', async () => {
    await renderCamera();
    const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

    await act(async () => [shutter, shutter].forEach((button) => fireEvent.press(button)));

    await screen.findByText('Your photo');
    expect(services.camera.capturePhoto).toHaveBeenCalledTimes(1);
  });

  it('keeps the flash mode for the next photo', async () => {
    await renderCamera();
    await pressButton('Flash off');

    await takeAndSavePhoto();
    await takePhoto();

    expect(services.camera.capturePhoto.mock.calls).toEqual([['auto'], ['auto']]);
  });

  it('captures without flash on a front camera that has none', async () => {
    await renderCamera();
    await pressButton('Flash off');
    await pressButton('Switch to front camera');
    expect(screen.getByTestId('cameraView')).toHaveProp('lens', 'front');

    await takePhoto();

    expect(services.camera.capturePhoto).toHaveBeenCalledWith('off');
  });

  it('turns the camera off under another screen', async () => {
    await renderCamera();

    await pressButton('Trip photos');

    const cameraView = screen.getByTestId('cameraView', { includeHiddenElements: true });
    expect(cameraView).toHaveProp('isActive', false);
  });
});

describe('permissions', () => {
  it('explains a denied camera permission and opens Settings', async () => {
    services.camera.promptResult = 'denied';
    await renderCamera();

    await pressButton('Open Settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(services.links.openSettings).toHaveBeenCalled();
  });

  it('starts the camera once it is allowed in Settings', async () => {
    services.camera.permission = 'denied';
    await renderCamera();
    await screen.findByText('Camera access is off');

    await act(async () => focusManager.setFocused(false));
    services.camera.permission = 'granted';
    await act(async () => focusManager.setFocused(true));

    expect(await screen.findByTestId('cameraView')).toBeOnTheScreen();
  });

  it('shares but does not copy when the photo library is denied', async () => {
    services.photoLibrary.permission = 'denied';
    await renderCamera();
    await takePhoto();
    await screen.findByText(/Photo library access is off/);

    await pressButton('Share');
    await pressButton('Save to trip');

    await screen.findByText('Saved to your trip.');
    expect(services.share.shareImage).toHaveBeenCalled();
    expect(services.photoLibrary.savePhoto).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  it('says so when the device has no camera', async () => {
    services.camera.listCameras.mockResolvedValue([]);

    await renderCamera();

    expect(await screen.findByText('No camera found')).toBeOnTheScreen();
  });

  it('restarts a camera that has failed', async () => {
    await renderCamera();
    fireEvent(await screen.findByTestId('cameraView'), 'error', new Error('Camera is in use'));

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('allows another attempt after a photo could not be stored', async () => {
    jest.spyOn(services.photoFiles, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await renderCamera();
    await pressShutter();
    await screen.findByText(/couldn’t take that photo/);

    await pressShutter();

    expect(await screen.findByText('Your photo')).toBeOnTheScreen();
  });

  it('disables the shutter and says why when the queue is full', async () => {
    const photos = Array.from({ length: MAX_UNSENT_PHOTO_COUNT }, (_, index) =>
      createPhotoFixture(index, { status: 'refused' }),
    );
    await getPhotoQueue(services.storage, 'user-1').changeItems(() => photos);

    await renderCamera();

    expect(await screen.findByText(/500 photos are waiting to upload/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });
});

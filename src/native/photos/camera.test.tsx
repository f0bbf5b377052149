import { nativeModules, resolveEachPermission } from '../../../test/native/nativeModules';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import {
  cameraDeviceFactory,
  cameraFactory,
  cameraSession,
  photoOutput,
} from '../../../test/native/nitroModules';
import { createNativeCameraService } from './camera';
import { NativeCameraView } from './NativeCameraView';

const { RNPermissions: permissionModule, ReactNativeFs: fileModule } = nativeModules;

async function renderCameraView() {
  const props = {
    ref: createRef(),
    lens: 'back',
    isActive: true,
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativeCameraView {...props} />);
  await act(async () => {});
  return props;
}

it("requests the platform's camera permission", async () => {
  await createNativeCameraService().requestPermission();

  const requests = [permissionModule.request, permissionModule.requestMultiple];
  expect(requests.flatMap(({ mock }) => mock.calls.flat(2))).toEqual([
    `${Platform.OS}.permission.CAMERA`,
  ]);
});

it('reports a refused permission as denied', async () => {
  permissionModule.request.mockResolvedValueOnce('blocked');
  permissionModule.requestMultiple.mockImplementationOnce(resolveEachPermission('blocked'));

  expect(await createNativeCameraService().requestPermission()).toBe('denied');
});

it('lists each lens with its flash', async () => {
  expect(await createNativeCameraService().listCameras()).toEqual([
    { lens: 'back', hasFlash: true },
    { lens: 'front', hasFlash: false },
  ]);
});

it('omits a lens that the phone lacks', async () => {
  cameraDeviceFactory.getDefaultCamera.mockReturnValueOnce(undefined);

  expect(await createNativeCameraService().listCameras()).toEqual([
    { lens: 'front', hasFlash: false },
  ]);
});

it('asks for JPEG, because Skia cannot decode HEIC', async () => {
  await renderCameraView();

  expect(cameraFactory.createPhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
});

it('calls onReady when the session has started', async () => {
  const { onReady } = await renderCameraView();

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('reconfigures the session for another lens', async () => {
  const props = await renderCameraView();

  await screen.rerenderAsync(<NativeCameraView {...props} lens="front" />);

  expect(cameraSession.configure.mock.lastCall[0]).toMatchObject([{ input: 'front' }]);
});

it('stops the session while inactive', async () => {
  const props = await renderCameraView();
  cameraSession.stop.mockClear();

  await screen.rerenderAsync(<NativeCameraView {...props} isActive={false} />);

  expect(cameraSession.stop).toHaveBeenCalledTimes(1);
});

it('calls onError when the session cannot be configured', async () => {
  const error = new Error('Camera is in use');
  cameraSession.configure.mockRejectedValueOnce(error);

  const { onError } = await renderCameraView();

  expect(onError).toHaveBeenCalledWith(error);
});

it('captures with the given flash mode and resolves with the content of the file', async () => {
  const { ref } = await renderCameraView();
  fileModule.readFile.mockResolvedValueOnce('anBlZw==');

  expect(await ref.current.capturePhoto('auto')).toBe('anBlZw==');
  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'auto' }, {});
});

it('deletes the temporary file even when reading it fails', async () => {
  const { ref } = await renderCameraView();
  fileModule.readFile.mockRejectedValueOnce(new Error('EIO'));

  await expect(ref.current.capturePhoto('off')).rejects.toThrow('EIO');
  expect(fileModule.unlink).toHaveBeenCalledWith('/app/tmp/capture.jpg');
});

it('rejects when the capture is cancelled', async () => {
  const { ref } = await renderCameraView();
  photoOutput.capturePhotoToFile.mockRejectedValueOnce(new Error('Camera is closed'));

  await expect(ref.current.capturePhoto('off')).rejects.toThrow('Camera is closed');
});

/** Mocks the native objects that VisionCamera creates through Nitro. */
import { version } from 'react-native-nitro-modules/package.json';

function mockListenerMethod() {
  return jest.fn((_listener: (error?: Error) => void) => ({ remove: jest.fn() }));
}

export const cameraDeviceFactory = {
  cameraDevices: [],
  addOnCameraDevicesChangedListener: mockListenerMethod(),
  getDefaultCamera: jest.fn((position: string) => ({ position, hasFlash: position === 'back' })),
};

export const cameraSession = {
  configure: jest.fn(async (_connections: object[]) => [{ dispose: jest.fn() }]),
  start: jest.fn(async () => cameraSession.addOnStartedListener.mock.lastCall?.[0]()),
  stop: jest.fn(async () => {}),
  dispose: jest.fn(),
  addOnStartedListener: mockListenerMethod(),
  addOnErrorListener: mockListenerMethod(),
};

export const photoOutput = {
  capturePhotoToFile: jest.fn(async () => ({ filePath: '/app/tmp/capture.jpg' })),
};

export const cameraFactory = {
  createDeviceFactory: jest.fn(async () => cameraDeviceFactory),
  createCameraSession: async () => cameraSession,
  createPhotoOutput: jest.fn(() => photoOutput),
  createPreviewOutput: () => ({}),
  createZoomGestureController: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createOrientationManager: () => ({
    startOrientationUpdates: jest.fn(),
    stopOrientationUpdates: jest.fn(),
  }),
};

export function installNitro() {
  const createHybridObject = (name: string) => (name === 'CameraFactory' ? cameraFactory : {});
  Object.assign(globalThis, { NitroModulesProxy: { version, createHybridObject } });
}

import type { CameraInfo, PermissionService, PhotoServices } from '../../../src/services/photos';
import { requestDevicePermission, useDeviceStore, type PermissionName } from '../deviceStore';
import { recordSystemEvent } from '../systemEvents';
import { PreviewCameraView } from './PreviewCameraView';
import { previewPhotoFiles } from './previewPhotoFiles';

const CAMERAS: CameraInfo[] = [
  { lens: 'back', hasFlash: true },
  { lens: 'front', hasFlash: false },
];

function createPermissionService(name: PermissionName): PermissionService {
  return {
    checkPermission: async () => useDeviceStore.getState()[name],
    requestPermission: () => requestDevicePermission(name),
  };
}

export function createPreviewPhotoServices(): PhotoServices {
  return {
    camera: {
      ...createPermissionService('camera'),
      listCameras: async () =>
        useDeviceStore.getState().cameraHardware === 'absent' ? [] : CAMERAS,
      CameraView: PreviewCameraView,
    },
    photoLibrary: {
      ...createPermissionService('photoLibrary'),
      savePhoto: (fileUri) =>
        recordSystemEvent('Photo added to the library', () => window.open(fileUri)),
    },
    photoFiles: previewPhotoFiles,
    // CanvasKit is 8 MB of WebAssembly, so it loads with the first photo.
    loadGraphics: async () => (await import('./previewGraphics')).previewGraphics,
  };
}

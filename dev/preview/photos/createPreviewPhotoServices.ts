import type { CameraInfo, PhotoServices } from '../../../src/services/photos';
import { createPermissionService, useDeviceStore } from '../deviceStore';
import { recordSystemEvent } from '../systemEvents';
import { PreviewCameraView } from './PreviewCameraView';
import { previewPhotoFiles } from './previewPhotoFiles';

const CAMERAS: CameraInfo[] = [
  { lens: 'back', hasFlash: true },
  { lens: 'front', hasFlash: false },
];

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

import type { PhotoServices } from '../../services/photos';
import { createNativeCameraService } from './camera';
import { loadNativeGraphics } from './graphics';
import { nativePhotoFileService } from './photoFiles';
import { createNativePhotoLibraryService } from './photoLibrary';

export function createNativePhotoServices(): PhotoServices {
  return {
    camera: createNativeCameraService(),
    photoLibrary: createNativePhotoLibraryService(),
    photoFiles: nativePhotoFileService,
    loadGraphics: loadNativeGraphics,
  };
}

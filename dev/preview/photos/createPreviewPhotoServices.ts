import type { PhotoServices } from '../../../src/services/photos';

export function createPreviewPhotoServices(): PhotoServices {
  return {};
}

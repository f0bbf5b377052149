import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';
import type { PermissionService } from '../../services/common';
import type { PhotoLibraryService } from '../../services/photos';
import { createPermissionMethods } from '../permissions';

/** From Android 10 on, an app adds its own photos without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

function createLibraryPermission(): PermissionService {
  if (Platform.OS !== 'android') {
    return createPermissionMethods([PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY]);
  }
  if (Platform.Version < SCOPED_STORAGE_API_LEVEL) {
    return createPermissionMethods([PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE]);
  }
  return { checkPermission: async () => 'granted', requestPermission: async () => 'granted' };
}

/**
 * After a save on iOS, Camera Roll reads the new asset, which add-only access forbids. It then
 * rejects without an `NSError`, so the domain is React Native's. A failed save has that of Photos.
 */
function isReadBackError(error: unknown): boolean {
  const { code, domain } = error as { code?: string; domain?: string };
  return code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain';
}

export function createNativePhotoLibraryService(): PhotoLibraryService {
  return {
    ...createLibraryPermission(),
    async savePhoto(fileUri) {
      try {
        await CameraRoll.saveAsset(fileUri, { type: 'photo' });
      } catch (error) {
        if (!isReadBackError(error)) {
          throw error;
        }
      }
    },
  };
}

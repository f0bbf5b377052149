import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';
import { VisionCamera } from 'react-native-vision-camera';
import type { CameraLens, CameraService } from '../../services/photos';
import { createPermissionMethods } from '../permissions';
import { NativeCameraView } from './NativeCameraView';

const LENSES: CameraLens[] = ['back', 'front'];

export function createNativeCameraService(): CameraService {
  return {
    ...createPermissionMethods([
      Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    ]),
    async listCameras() {
      const deviceFactory = await VisionCamera.createDeviceFactory();
      return LENSES.flatMap((lens) => {
        const device = deviceFactory.getDefaultCamera(lens);
        return device ? [{ lens, hasFlash: device.hasFlash }] : [];
      });
    },
    CameraView: NativeCameraView,
  };
}

import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services/photos';

export function NativeCameraView({
  ref,
  lens,
  isActive,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    // iOS defaults to HEIC, which Skia cannot decode.
    containerFormat: 'jpeg',
    // The smallest common resolution above that of the watermarked photo.
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto(flashMode) {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      try {
        return await readFile(filePath, 'base64');
      } finally {
        await Promise.allSettled([unlink(filePath)]);
      }
    },
  }));

  return (
    <Camera
      device={lens}
      outputs={[photoOutput]}
      isActive={isActive}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

import { useState } from 'react';
import type { CameraInfo, CameraLens, FlashMode } from '../../services/photos';

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { off: 'auto', auto: 'on', on: 'off' };

export interface CameraSettings extends CameraInfo {
  flashMode: FlashMode;
  /** Absent on a phone with one camera. */
  otherLens: CameraLens | undefined;
  selectLens(lens: CameraLens): void;
  selectNextFlashMode(): void;
}

/** Returns null when `cameras` is empty. */
export function useCameraSettings(cameras: CameraInfo[]): CameraSettings | null {
  const [selectedLens, selectLens] = useState<CameraLens>('back');
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const camera = cameras.find(({ lens }) => lens === selectedLens) ?? cameras[0];
  if (!camera) {
    return null;
  }
  return {
    ...camera,
    // A capture fails if it asks for a flash that the camera lacks.
    flashMode: camera.hasFlash ? flashMode : 'off',
    otherLens: cameras.find(({ lens }) => lens !== camera.lens)?.lens,
    selectLens,
    selectNextFlashMode: () => setFlashMode(NEXT_FLASH_MODES[flashMode]),
  };
}

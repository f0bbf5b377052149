import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import alpineUrl from '../../../server/dev/sample/images/photos/alpine.jpg';
import autumnUrl from '../../../server/dev/sample/images/photos/autumn.jpg';
import cragUrl from '../../../server/dev/sample/images/photos/crag.jpg';
import creekUrl from '../../../server/dev/sample/images/photos/creek.jpg';
import rangeUrl from '../../../server/dev/sample/images/photos/range.jpg';
import sunsetUrl from '../../../server/dev/sample/images/photos/sunset.jpg';
import type { CameraViewProps, FlashMode } from '../../../src/services/photos';
import { useDeviceStore } from '../deviceStore';

const BACK_SCENE_URLS = [alpineUrl, rangeUrl, creekUrl, cragUrl, autumnUrl];
const PHOTO_SIZE = { width: 1200, height: 1600 };
const IMAGE_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

let captureCount = 0;

/** Returns the visible center of the landscape `scene` as a base64 JPEG. */
function encodeScene(scene: HTMLImageElement, flashMode: FlashMode): string {
  const canvas = Object.assign(document.createElement('canvas'), PHOTO_SIZE);
  const context = canvas.getContext('2d')!;
  const sceneWidth = (scene.naturalWidth * canvas.height) / scene.naturalHeight;
  context.filter = flashMode === 'on' ? 'brightness(1.2)' : 'none';
  context.drawImage(scene, (canvas.width - sceneWidth) / 2, 0, sceneWidth, canvas.height);
  return canvas.toDataURL('image/jpeg').split(',')[1]!;
}

/** Shows a sample landscape. The back lens moves on to another one after each photo. */
export function PreviewCameraView({ ref, lens, onReady, onError }: CameraViewProps): ReactElement {
  const sceneRef = useRef<HTMLImageElement>(null);
  const [backSceneUrl] = useState(BACK_SCENE_URLS[captureCount % BACK_SCENE_URLS.length]);
  const hardware = useDeviceStore((state) => state.cameraHardware);

  useEffect(() => {
    if (hardware !== 'working') {
      onError(new Error(`cameraHardware is ${hardware}`));
    }
  }, [hardware, onError]);

  useImperativeHandle(ref, () => ({
    async capturePhoto(flashMode) {
      const scene = sceneRef.current!;
      await scene.decode();
      captureCount += 1;
      return encodeScene(scene, flashMode);
    },
  }));

  const sceneUrl = lens === 'back' ? backSceneUrl : sunsetUrl;
  return <img ref={sceneRef} src={sceneUrl} alt="" onLoad={onReady} style={IMAGE_STYLE} />;
}

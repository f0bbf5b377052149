import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { loadGraphics, loadSkia } from '../skia';

const JPEG_FORMAT = 3;

/** `promptResult` is the user's answer to the system prompt. */
function createFakePermission() {
  const service = {
    permission: 'undetermined',
    promptResult: 'granted',
    checkPermission: async () => service.permission,
    requestPermission: jest.fn(async () => (service.permission = service.promptResult)),
  };
  return service;
}

async function createBlankJpeg() {
  const skia = await loadSkia();
  return skia.Surface.Make(60, 80).makeImageSnapshot().encodeToBase64(JPEG_FORMAT, 80);
}

function createFakeCamera() {
  const capturePhoto = jest.fn(createBlankJpeg);

  function CameraView({ ref, onReady, ...props }) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => onReady(), [onReady]);
    return <View testID="cameraView" {...props} />;
  }

  return Object.assign(createFakePermission(), {
    capturePhoto,
    CameraView,
    listCameras: jest.fn(async () => [
      { lens: 'back', hasFlash: true },
      { lens: 'front', hasFlash: false },
    ]),
  });
}

function createFakePhotoFiles() {
  const files = new Map<string, { byteCount: number; modifiedAtMs: number }>();
  const listPaths = (directory: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  const service = {
    files,
    rootUri: 'file:///photos',
    async writeFile(path: string, content: Blob | string) {
      files.set(path, { byteCount: new Blob([content]).size, modifiedAtMs: Date.now() });
      return service.findFileUri(path);
    },
    findFileUri: async (path: string) => (files.has(path) ? `${service.rootUri}/${path}` : null),
    /** The field's value is the URI, so that a test can tell which file was sent. */
    appendToForm: async (form, fieldName, fileUri) => form.append(fieldName, fileUri),
    listFiles: async (directory: string) =>
      listPaths(directory).map((path) => ({ path, ...files.get(path) })),
    deleteFile: async (path: string) => files.delete(path),
    deleteDirectory: async (directory: string) =>
      listPaths(directory).forEach((path) => files.delete(path)),
  };
  return service;
}

export function createFakePhotoServices() {
  return {
    camera: createFakeCamera(),
    photoLibrary: Object.assign(createFakePermission(), { savePhoto: jest.fn(async () => {}) }),
    photoFiles: createFakePhotoFiles(),
    loadGraphics,
  };
}

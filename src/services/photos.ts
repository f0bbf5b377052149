import type { Skia, SkTypeface } from '@shopify/react-native-skia';
import type { ComponentType, Ref } from 'react';
import type { PermissionService } from './common';

export type CameraLens = 'back' | 'front';

export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraInfo {
  lens: CameraLens;
  hasFlash: boolean;
}

export interface CameraHandle {
  /** Resolves with a base64 JPEG, which may have EXIF tags. */
  capturePhoto(flashMode: FlashMode): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  lens: CameraLens;
  isActive: boolean;
  /** Called once `capturePhoto` can succeed. */
  onReady(): void;
  onError(error: Error): void;
}

export interface CameraService extends PermissionService {
  /** Lists the back camera first. */
  listCameras(): Promise<CameraInfo[]>;
  /** Fills its parent with the live image. */
  CameraView: ComponentType<CameraViewProps>;
}

export interface PhotoLibraryService extends PermissionService {
  savePhoto(fileUri: string): Promise<void>;
}

export interface PhotoFileInfo {
  path: string;
  byteCount: number;
  modifiedAtMs: number;
}

/**
 * The app's private JPEG files. A path has the form `directory/name`. Store paths and never URIs,
 * because iOS moves the app's container on each update.
 */
export interface PhotoFileService {
  /** Writes a `Blob` or base64 text atomically, and resolves with the file's URI. */
  writeFile(path: string, content: Blob | string): Promise<string>;
  /** Resolves with null when the file does not exist. */
  findFileUri(path: string): Promise<string | null>;
  appendToForm(form: FormData, fieldName: string, fileUri: string): Promise<void>;
  listFiles(directory: string): Promise<PhotoFileInfo[]>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
}

export interface Graphics {
  /** The types of Skia's phone and WebAssembly builds disagree about `Recorder`. */
  skia: Omit<typeof Skia, 'Recorder'>;
  /** The title font. */
  typeface: SkTypeface;
}

export interface PhotoServices {
  camera: CameraService;
  photoLibrary: PhotoLibraryService;
  photoFiles: PhotoFileService;
  loadGraphics(): Promise<Graphics>;
}

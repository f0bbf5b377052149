import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFileService } from '../../services/photos';
import { deleteIfPresent } from '../files';
import { SHARE_DIRECTORY } from '../share';

function toAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/photos/${path}`;
}

function toFileUri(path: string): string {
  return `file://${toAbsolutePath(path)}`;
}

function readBlobAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const nativePhotoFileService: PhotoFileService = {
  async writeFile(path, content) {
    const base64 = typeof content === 'string' ? content : await readBlobAsBase64(content);
    const absolutePath = toAbsolutePath(path);
    const temporaryPath = `${absolutePath}.partial`;
    await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
    await writeFile(temporaryPath, base64, 'base64');
    await moveFile(temporaryPath, absolutePath);
    return toFileUri(path);
  },

  findFileUri: async (path) => ((await exists(toAbsolutePath(path))) ? toFileUri(path) : null),

  async appendToForm(form, fieldName, fileUri) {
    form.append(fieldName, { uri: fileUri, name: 'photo.jpg', type: 'image/jpeg' });
  },

  async listFiles(directory) {
    const absolutePath = toAbsolutePath(directory);
    const entries = (await exists(absolutePath)) ? await readDir(absolutePath) : [];
    return entries.map(({ name, size, mtime }) => ({
      path: `${directory}/${name}`,
      byteCount: size,
      modifiedAtMs: mtime?.getTime() ?? 0,
    }));
  },

  deleteFile: (path) => deleteIfPresent(toAbsolutePath(path)),

  async deleteDirectory(directory) {
    await deleteIfPresent(toAbsolutePath(directory));
    // On Android this holds a copy of the photo that was shared last.
    await deleteIfPresent(SHARE_DIRECTORY);
  },
};

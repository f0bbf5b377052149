import type { PhotoFileInfo, PhotoFileService } from '../../../src/services/photos';

const MODIFIED_AT_HEADER = 'X-Modified-At-Ms';

const objectUrlsByPath = new Map<string, string>();

/** Cache Storage holds binary files across reloads. */
function openCache(): Promise<Cache> {
  return caches.open('preview:photos');
}

async function findFileUri(path: string): Promise<string | null> {
  const response = await (await openCache()).match(`/${path}`);
  if (!response) {
    return null;
  }
  const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(await response.blob());
  objectUrlsByPath.set(path, objectUrl);
  return objectUrl;
}

async function listFiles(directory: string): Promise<PhotoFileInfo[]> {
  const cache = await openCache();
  const files = [];
  for (const request of await cache.keys()) {
    const path = new URL(request.url).pathname.slice(1);
    const response = await cache.match(request);
    if (response && path.startsWith(`${directory}/`)) {
      const modifiedAtMs = Number(response.headers.get(MODIFIED_AT_HEADER));
      files.push({ path, modifiedAtMs, byteCount: (await response.blob()).size });
    }
  }
  return files;
}

async function deleteFile(path: string): Promise<void> {
  await (await openCache()).delete(`/${path}`);
  URL.revokeObjectURL(objectUrlsByPath.get(path) ?? '');
  objectUrlsByPath.delete(path);
}

export const previewPhotoFiles: PhotoFileService = {
  findFileUri,
  listFiles,
  deleteFile,

  async writeFile(path, content) {
    const body =
      typeof content === 'string'
        ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0))
        : content;
    const headers = { 'Content-Type': 'image/jpeg', [MODIFIED_AT_HEADER]: String(Date.now()) };
    await (await openCache()).put(`/${path}`, new Response(body, { headers }));
    return (await findFileUri(path))!;
  },

  async appendToForm(form, fieldName, fileUri) {
    form.append(fieldName, await (await fetch(fileUri)).blob());
  },

  async deleteDirectory(directory) {
    await Promise.all((await listFiles(directory)).map(({ path }) => deleteFile(path)));
  },
};

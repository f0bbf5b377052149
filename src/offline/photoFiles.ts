import type { PhotoFileService } from '../services/photos';
import type { PhotoQueue } from './photoQueue';

/** The limit for files that can be downloaded again. */
export const MAX_CACHED_PHOTO_BYTE_COUNT = 150_000_000;

const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;

export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** Each user's files are in a directory named by `userId`. */
export function buildPhotoPath(userId: string, clientId: string, variant: PhotoVariant): string {
  return `${userId}/${clientId}.${variant}.jpg`;
}

export function listPhotoPaths(userId: string, clientId: string): string[] {
  return PHOTO_VARIANTS.map((variant) => buildPhotoPath(userId, clientId, variant));
}

/** Deletes the oldest files beyond `MAX_CACHED_PHOTO_BYTE_COUNT`, except those of unsent photos. */
export async function evictCachedPhotos(
  photoFiles: PhotoFileService,
  queue: PhotoQueue,
  userId: string,
): Promise<void> {
  const files = await photoFiles.listFiles(userId);
  await queue.waitForStorage();
  const unsentPaths = new Set(
    queue.getItems().flatMap(({ clientId }) => listPhotoPaths(userId, clientId)),
  );
  const newestFirst = files
    .filter(({ path }) => !unsentPaths.has(path))
    .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
  let totalByteCount = 0;
  for (const { path, byteCount } of newestFirst) {
    totalByteCount += byteCount;
    if (totalByteCount > MAX_CACHED_PHOTO_BYTE_COUNT) {
      await photoFiles.deleteFile(path);
    }
  }
}

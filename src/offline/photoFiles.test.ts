import { createFakePhotoServices } from '../../test/fakes/createFakePhotoServices';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { buildPhotoPath, evictCachedPhotos, MAX_CACHED_PHOTO_BYTE_COUNT } from './photoFiles';
import { getPhotoQueue } from './photoQueue';

const buildPath = (clientId: string) => buildPhotoPath('user-1', clientId, 'full');

/** Creates files from oldest to newest, of which two fill the cache. */
function createFiles(clientIds: string[]) {
  const { photoFiles } = createFakePhotoServices();
  const byteCount = MAX_CACHED_PHOTO_BYTE_COUNT / 2;
  clientIds.forEach((clientId, modifiedAtMs) =>
    photoFiles.files.set(buildPath(clientId), { byteCount, modifiedAtMs }),
  );
  return photoFiles;
}

it('evicts the oldest files beyond the limit', async () => {
  const photoFiles = createFiles(['oldest', 'older', 'newest']);

  await evictCachedPhotos(photoFiles, getPhotoQueue(createFakeStorage(), 'user-1'), 'user-1');

  expect([...photoFiles.files.keys()]).toEqual(['older', 'newest'].map(buildPath));
});

it.each(['draft', 'queued', 'refused'])('never evicts the file of a %s photo', async (status) => {
  const photoFiles = createFiles(['unsent', 'older', 'newest']);
  const queue = getPhotoQueue(createFakeStorage(), 'user-1');
  await queue.addItem({ clientId: 'unsent', status });

  await evictCachedPhotos(photoFiles, queue, 'user-1');

  expect(photoFiles.files.size).toBe(3);
});

import { listPhotoPaths } from '../../offline/photoFiles';
import { getPhotoQueue, type PhotoQueue } from '../../offline/photoQueue';
import { useServices } from '../../services/appServices';
import { useUser } from '../useUser';

export function usePhotoQueue(): PhotoQueue {
  return getPhotoQueue(useServices().storage, useUser().id);
}

/** The returned function never rejects. A file that it cannot delete is evicted later. */
export function useDeleteUnsentPhoto(): (clientId: string) => Promise<void> {
  const { photoFiles } = useServices();
  const queue = usePhotoQueue();
  const userId = useUser().id;
  return async (clientId) => {
    await Promise.allSettled([
      queue.removeItem(clientId),
      ...listPhotoPaths(userId, clientId).map((path) => photoFiles.deleteFile(path)),
    ]);
  };
}

import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { getErrorMessage, isPermanentError } from '../../lib/apiErrors';
import {
  PHOTO_TRANSFER_TIMEOUT_MS,
  TRIP_PHOTOS_KEY,
  uploadPhoto,
  type Photo,
} from '../../lib/photos';
import { showToast } from '../../lib/toast';
import { buildPhotoPath } from '../../offline/photoFiles';
import type { PhotoQueue, QueuedPhoto } from '../../offline/photoQueue';
import { PERSISTED_QUERY_OPTIONS } from '../../offline/queryPersistence';
import type { QueueSender } from '../../offline/queueDelivery';
import { useServices } from '../../services/appServices';
import { usePhotoUploadStore } from '../../stores/photoUploadStore';
import { useApi } from '../useApi';
import { useUser } from '../useUser';

function cacheUploadedPhoto(queryClient: QueryClient, photo: Photo): void {
  const queryKey = [...TRIP_PHOTOS_KEY, photo.tripId];
  queryClient.setQueryDefaults(TRIP_PHOTOS_KEY, PERSISTED_QUERY_OPTIONS);
  queryClient.setQueryData<Photo[]>(queryKey, (photos = []) => [
    photo,
    ...photos.filter(({ id }) => id !== photo.id),
  ]);
  // A list request that started before the upload ended would overwrite the cache without `photo`.
  void queryClient.invalidateQueries({ queryKey });
}

function markRefused(queue: PhotoQueue, clientId: string, refusalMessage: string): Promise<void> {
  showToast('A photo couldn’t be uploaded. Open your trip photos to see why.');
  return queue.updateItem(clientId, { status: 'refused', refusalMessage });
}

/** Returns null while `isPaused`. Pausing or unmounting also aborts the upload in progress. */
export function usePhotoSender(
  queue: PhotoQueue,
  isPaused: boolean,
): QueueSender<QueuedPhoto> | null {
  const api = useApi(PHOTO_TRANSFER_TIMEOUT_MS);
  const queryClient = useQueryClient();
  const { photoFiles } = useServices();
  const userId = useUser().id;
  const controllerRef = useRef<AbortController>(null);

  const sender = useMemo(() => {
    async function sendItem(photo: QueuedPhoto): Promise<void> {
      const { clientId } = photo;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const fileUri = await photoFiles.findFileUri(buildPhotoPath(userId, clientId, 'full'));
      if (!fileUri) {
        await markRefused(queue, clientId, 'Its file is no longer on this phone.');
        return;
      }
      usePhotoUploadStore.setState({ uploadingClientId: clientId });
      try {
        const uploadedPhoto = await uploadPhoto(api, photoFiles, { ...photo, fileUri }, signal);
        cacheUploadedPhoto(queryClient, uploadedPhoto);
        await queue.removeItem(clientId);
      } catch (error) {
        if (!isPermanentError(error)) {
          throw error;
        }
        await markRefused(queue, clientId, `${getErrorMessage(error)} It stays on this phone.`);
      } finally {
        usePhotoUploadStore.setState({ uploadingClientId: null });
      }
    }
    return { isPending: ({ status }: QueuedPhoto) => status === 'queued', sendItem };
  }, [api, queryClient, photoFiles, queue, userId]);

  useEffect(() => () => controllerRef.current?.abort(), [isPaused]);

  return isPaused ? null : sender;
}

import { useEffect } from 'react';
import { evictCachedPhotos } from '../../offline/photoFiles';
import { enqueueDrafts } from '../../offline/photoQueue';
import { useServices } from '../../services/appServices';
import { useHasQueuedAlert } from '../emergency/useAlerts';
import { useIsForeground } from '../useIsForeground';
import { useQueueDelivery } from '../useQueue';
import { useUser } from '../useUser';
import { usePhotoQueue } from './usePhotoQueue';
import { usePhotoSender } from './usePhotoSender';

/** Uploads the user's queued photos and bounds their cached files. Mount it once. */
export function usePhotoUploads(): void {
  const { photoFiles } = useServices();
  const userId = useUser().id;
  const queue = usePhotoQueue();
  const isForeground = useIsForeground();

  useQueueDelivery(queue, usePhotoSender(queue, useHasQueuedAlert()));

  useEffect(() => {
    void Promise.allSettled([enqueueDrafts(queue)]);
  }, [queue]);

  useEffect(() => {
    if (isForeground) {
      void Promise.allSettled([evictCachedPhotos(photoFiles, queue, userId)]);
    }
  }, [photoFiles, queue, userId, isForeground]);
}

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  fetchTripPhotos,
  TRIP_PHOTOS_KEY,
  type GalleryPhoto,
  type UploadStatus,
} from '../../lib/photos';
import type { QueuedPhoto } from '../../offline/photoQueue';
import { PERSISTED_QUERY_OPTIONS } from '../../offline/queryPersistence';
import { usePhotoUploadStore } from '../../stores/photoUploadStore';
import { useApi } from '../useApi';
import { useIsOnline } from '../useIsOnline';
import { useQueueItems } from '../useQueue';
import { usePhotoQueue } from './usePhotoQueue';

interface TripPhotos {
  data: GalleryPhoto[] | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

function getUploadStatus(photo: QueuedPhoto, uploadingClientId: string | null): UploadStatus {
  if (photo.status === 'refused') {
    return 'refused';
  }
  return photo.clientId === uploadingClientId ? 'uploading' : 'waiting';
}

/** Lists a trip's uploaded and unsent photos, newest first. Unsent ones need no request. */
export function useTripPhotos(tripId: string): TripPhotos {
  const api = useApi();
  const isOnline = useIsOnline();
  const queuedPhotos = useQueueItems(usePhotoQueue());
  const uploadingClientId = usePhotoUploadStore((state) =>
    isOnline ? state.uploadingClientId : null,
  );
  const {
    data: uploadedPhotos,
    error,
    isPaused,
    refetch,
  } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...TRIP_PHOTOS_KEY, tripId],
    queryFn: () => fetchTripPhotos(api, tripId),
  });

  const data = useMemo(() => {
    const photosByClientId = new Map<string, GalleryPhoto>();
    for (const photo of queuedPhotos) {
      if (photo.tripId === tripId && photo.status !== 'draft') {
        const uploadStatus = getUploadStatus(photo, uploadingClientId);
        photosByClientId.set(photo.clientId, { ...photo, uploadStatus });
      }
    }
    for (const photo of uploadedPhotos ?? []) {
      photosByClientId.set(photo.clientId, { ...photo, uploadStatus: 'uploaded' });
    }
    const photos = [...photosByClientId.values()].sort(
      (first, second) => Date.parse(second.takenAt) - Date.parse(first.takenAt),
    );
    return uploadedPhotos || photos.length > 0 ? photos : undefined;
  }, [tripId, queuedPhotos, uploadedPhotos, uploadingClientId]);

  return { data, error, isPaused, refetch };
}

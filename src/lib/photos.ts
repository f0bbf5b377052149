import type { PhotoVariant } from '../offline/photoFiles';
import type { QueuedPhoto } from '../offline/photoQueue';
import type { PhotoFileService } from '../services/photos';
import { MINUTE_MS } from '../utils/duration';
import { unwrapResponse, type ApiClient } from './apiClient';
import type { Schemas } from './apiTypes';

export type Photo = Schemas['Photo'];

export type UploadStatus = 'waiting' | 'uploading' | 'refused' | 'uploaded';

/** A photo of a trip's gallery, whether it is on the server or still in the queue. */
export interface GalleryPhoto {
  clientId: string;
  /** The server's ID, once the photo is uploaded. */
  id?: string;
  takenAt: string;
  uploadStatus: UploadStatus;
  refusalMessage?: string;
}

/** Lets the largest photo through at 30 kbit/s. */
export const PHOTO_TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

const PAGE_SIZE = 150;

export const TRIP_PHOTOS_KEY = ['tripPhotos'];

/** Fetches every page from `cursor` on. */
export async function fetchTripPhotos(
  api: ApiClient,
  tripId: string,
  cursor?: string,
): Promise<Photo[]> {
  const params = { path: { id: tripId }, query: { cursor, limit: PAGE_SIZE } };
  const { items, nextCursor } = await unwrapResponse(api.GET('/trips/{id}/photos', { params }));
  return nextCursor ? [...items, ...(await fetchTripPhotos(api, tripId, nextCursor))] : items;
}

export function downloadPhoto(
  api: ApiClient,
  path: { id: string; variant: PhotoVariant },
  signal: AbortSignal,
): Promise<Blob> {
  return unwrapResponse(
    api.GET('/photos/{id}/{variant}', { params: { path }, parseAs: 'blob', signal }),
  );
}

/** Repeating an upload returns the first photo with its `clientId`. */
export async function uploadPhoto(
  api: ApiClient,
  photoFiles: PhotoFileService,
  { clientId, tripId, takenAt, fileUri }: QueuedPhoto & { fileUri: string },
  signal: AbortSignal,
): Promise<Photo> {
  const form = new FormData();
  form.append('clientId', clientId);
  form.append('takenAt', takenAt);
  await photoFiles.appendToForm(form, 'file', fileUri);
  return unwrapResponse(
    api.POST('/trips/{id}/photos', {
      params: { path: { id: tripId } },
      body: { clientId, takenAt, file: fileUri },
      bodySerializer: () => form,
      signal,
    }),
  );
}

import { useQueueItems } from '../useQueue';
import { usePhotoQueue } from './usePhotoQueue';

/** Counts the photos that the server does not have, refused ones included. */
export function useUnsentPhotoCount(): number {
  return useQueueItems(usePhotoQueue()).length;
}

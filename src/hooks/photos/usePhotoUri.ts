import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { downloadPhoto, PHOTO_TRANSFER_TIMEOUT_MS, type GalleryPhoto } from '../../lib/photos';
import { buildPhotoPath, type PhotoVariant } from '../../offline/photoFiles';
import { useServices } from '../../services/appServices';
import { useApi } from '../useApi';
import { useUser } from '../useUser';

/** Returns the URI of a photo's local file, and first downloads the file if it is absent. */
export function usePhotoUri(
  { id, clientId }: GalleryPhoto,
  variant: PhotoVariant,
): UseQueryResult<string> {
  const api = useApi(PHOTO_TRANSFER_TIMEOUT_MS);
  const { photoFiles } = useServices();
  const path = buildPhotoPath(useUser().id, clientId, variant);
  return useQuery({
    queryKey: ['photoUri', path],
    async queryFn({ signal }) {
      const fileUri = await photoFiles.findFileUri(path);
      if (fileUri) {
        return fileUri;
      }
      if (!id) {
        throw new Error(`File ${path} of an unsent photo does not exist`);
      }
      return photoFiles.writeFile(path, await downloadPhoto(api, { id, variant }, signal));
    },
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    // A file that is no longer displayed may be evicted.
    gcTime: 0,
  });
}

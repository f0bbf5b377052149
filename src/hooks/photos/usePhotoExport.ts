import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '../../lib/toast';
import { useServices } from '../../services/appServices';
import { DEVICE_QUERY_OPTIONS, obtainPermission } from './permissions';

export type LibraryCopyResult = 'copied' | 'denied' | 'failed';

interface PhotoLibrary {
  isDenied: boolean;
  /** Asks for the permission if necessary. It never rejects. */
  copyPhoto(fileUri: string): Promise<LibraryCopyResult>;
}

export function usePhotoLibrary(): PhotoLibrary {
  const { photoLibrary } = useServices();
  const { data: permission, refetch } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['photoLibraryPermission'],
    queryFn: () => photoLibrary.checkPermission(),
  });
  return {
    isDenied: permission === 'denied',
    async copyPhoto(fileUri) {
      try {
        if (!(await obtainPermission(photoLibrary))) {
          void refetch();
          return 'denied';
        }
        await photoLibrary.savePhoto(fileUri);
        return 'copied';
      } catch {
        return 'failed';
      }
    },
  };
}

/** Opens the share sheet with the file at a URI. */
export function useSharePhoto(): UseMutationResult<void, Error, string> {
  const { share } = useServices();
  return useMutation({
    mutationFn: (fileUri) => share.shareImage(fileUri),
    onError: () => showToast('We couldn’t open sharing. Please try again.'),
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services/appServices';
import type { CameraInfo } from '../../services/photos';
import { DEVICE_QUERY_OPTIONS, obtainPermission } from './permissions';

interface CameraAccess {
  isGranted: boolean;
  cameras: CameraInfo[];
}

/** Asks for the camera permission if necessary, and lists the usable cameras. */
export function useCameraAccess(): UseQueryResult<CameraAccess> {
  const { camera } = useServices();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['cameraAccess'],
    async queryFn() {
      const isGranted = await obtainPermission(camera);
      return { isGranted, cameras: isGranted ? await camera.listCameras() : [] };
    },
  });
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { useCameraAccess } from '../../hooks/photos/useCameraAccess';
import { useServices } from '../../services/appServices';
import { StateMessage } from '../common/StateMessage';
import { CameraFailureMessage } from './CameraFailureMessage';
import { ViewfinderLayout } from './ViewfinderLayout';

interface CameraUnavailableProps {
  access: ReturnType<typeof useCameraAccess>;
}

/** Explains why `access` lists no camera. */
export function CameraUnavailable({ access }: CameraUnavailableProps): ReactElement {
  const navigation = useNavigation();
  const { links } = useServices();
  if (access.isError) {
    return <CameraFailureMessage onRetry={access.refetch} />;
  }
  if (!access.data) {
    return <ViewfinderLayout isStarting />;
  }
  return access.data.isGranted ? (
    <StateMessage
      icon="camera-off-outline"
      title="No camera found"
      message="This device has no camera that Trailhail can use."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  ) : (
    <StateMessage
      icon="camera-lock-outline"
      title="Camera access is off"
      message="Trailhail uses the camera only for your trip photos. Allow it in Settings to take one."
      action={{ label: 'Open Settings', onPress: links.openSettings }}
    />
  );
}

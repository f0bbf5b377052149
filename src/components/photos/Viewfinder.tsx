import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { CameraSettings } from '../../hooks/photos/useCameraSettings';
import type { useCreateDraft } from '../../hooks/photos/usePhotoDraft';
import { useUnsentPhotoCount } from '../../hooks/photos/useUnsentPhotoCount';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MAX_UNSENT_PHOTO_COUNT } from '../../offline/photoQueue';
import { useServices } from '../../services/appServices';
import type { CameraHandle } from '../../services/photos';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { CameraControls } from './CameraControls';
import { CameraFailureMessage } from './CameraFailureMessage';
import { ViewfinderLayout } from './ViewfinderLayout';

interface CaptureHintProps {
  isQueueFull: boolean;
  hasCaptureFailed: boolean;
}

function CaptureHint({ isQueueFull, hasCaptureFailed }: CaptureHintProps): ReactElement {
  const isOnline = useIsOnline();
  if (isQueueFull) {
    const message = `${MAX_UNSENT_PHOTO_COUNT} photos are waiting to upload. You can take more once some are sent.`;
    return <Notice tone="warning" message={message} />;
  }
  if (hasCaptureFailed) {
    const message =
      'We couldn’t take that photo. Check that your phone has free space and try again.';
    return <Notice tone="danger" message={message} />;
  }
  return (
    <AppText variant="detail" color="textMuted" align="center">
      {isOnline ? 'Stamped with the place and date' : 'Photos save now and upload later'}
    </AppText>
  );
}

interface ViewfinderProps {
  tripId: string;
  settings: CameraSettings;
  draftCreation: ReturnType<typeof useCreateDraft>;
}

export function Viewfinder({ tripId, settings, draftCreation }: ViewfinderProps): ReactElement {
  const { CameraView } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const isCapturingRef = useRef(false);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const markReady = useCallback(() => setStatus('ready'), []);
  const markFailed = useCallback(() => setStatus('failed'), []);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isQueueFull = useUnsentPhotoCount() >= MAX_UNSENT_PHOTO_COUNT;

  function takePhoto(): void {
    const camera = cameraRef.current;
    if (camera && !isCapturingRef.current) {
      isCapturingRef.current = true;
      draftCreation.mutate(() => camera.capturePhoto(settings.flashMode), {
        onError: () => (isCapturingRef.current = false),
      });
    }
  }

  if (status === 'failed') {
    return <CameraFailureMessage onRetry={() => setStatus('starting')} />;
  }
  return (
    <ViewfinderLayout
      isStarting={status === 'starting'}
      image={
        <CameraView
          ref={cameraRef}
          lens={settings.lens}
          isActive={isFocused && isForeground}
          onReady={markReady}
          onError={markFailed}
        />
      }
    >
      <CaptureHint isQueueFull={isQueueFull} hasCaptureFailed={draftCreation.isError} />
      <CameraControls
        tripId={tripId}
        settings={settings}
        canCapture={status === 'ready' && !isQueueFull}
        isCapturing={draftCreation.isPending}
        onCapture={takePhoto}
      />
    </ViewfinderLayout>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { CameraUnavailable } from '../components/photos/CameraUnavailable';
import { DarkScreen } from '../components/photos/DarkScreen';
import { FlashButton } from '../components/photos/FlashButton';
import { PhotoReview } from '../components/photos/PhotoReview';
import { Viewfinder } from '../components/photos/Viewfinder';
import { ViewfinderLayout } from '../components/photos/ViewfinderLayout';
import { useCameraAccess } from '../hooks/photos/useCameraAccess';
import { useCameraSettings } from '../hooks/photos/useCameraSettings';
import { useCreateDraft } from '../hooks/photos/usePhotoDraft';
import { useTrip } from '../hooks/trips/useTrip';
import type { Trip } from '../lib/trips';

function TripCamera({ trip }: { trip: Trip }): ReactElement {
  const access = useCameraAccess();
  const settings = useCameraSettings(access.data?.cameras ?? []);
  const draftCreation = useCreateDraft(trip);

  if (draftCreation.data) {
    return (
      <DarkScreen title="Your photo">
        <PhotoReview draft={draftCreation.data} onDecided={draftCreation.reset} />
      </DarkScreen>
    );
  }
  return (
    <DarkScreen
      title="Camera"
      subtitle={trip.place.name}
      headerTrailing={
        settings?.hasFlash && (
          <FlashButton flashMode={settings.flashMode} onPress={settings.selectNextFlashMode} />
        )
      }
    >
      {settings ? (
        <Viewfinder tripId={trip.id} settings={settings} draftCreation={draftCreation} />
      ) : (
        <CameraUnavailable access={access} />
      )}
    </DarkScreen>
  );
}

export function CameraScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const tripQuery = useTrip(route.params.tripId);
  if (tripQuery.data) {
    return <TripCamera trip={tripQuery.data} />;
  }
  return (
    <DarkScreen title="Camera">
      <QueryBoundary
        query={tripQuery}
        subject="your trip"
        skeleton={<ViewfinderLayout isStarting />}
      >
        {() => null}
      </QueryBoundary>
    </DarkScreen>
  );
}

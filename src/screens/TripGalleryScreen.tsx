import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../components/common/IconButton';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { Screen } from '../components/common/Screen';
import { StateMessage } from '../components/common/StateMessage';
import { PhotoGrid, PhotoGridSkeleton } from '../components/photos/PhotoGrid';
import { useTripPhotos } from '../hooks/photos/useTripPhotos';
import { useTrip } from '../hooks/trips/useTrip';
import { isTripEnded } from '../lib/tripStatus';

export function TripGalleryScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { tripId } = route.params;
  const navigation = useNavigation();
  const trip = useTrip(tripId).data;
  const photosQuery = useTripPhotos(tripId);
  // A photo taken after the trip would be stamped with a place that the explorer has left.
  const canTakePhoto = trip !== undefined && !isTripEnded(trip);
  const openCamera = (): void => navigation.navigate('Camera', { tripId }, { pop: true });
  return (
    <Screen
      title="Trip photos"
      subtitle={trip?.place.name}
      headerTrailing={
        canTakePhoto && (
          <IconButton icon="camera-outline" label="Camera" variant="primary" onPress={openCamera} />
        )
      }
    >
      <QueryBoundary query={photosQuery} subject="your photos" skeleton={<PhotoGridSkeleton />}>
        {(photos) =>
          photos.length > 0 ? (
            <PhotoGrid
              tripId={tripId}
              photos={photos}
              error={photosQuery.error}
              onRefresh={photosQuery.refetch}
            />
          ) : (
            <StateMessage
              icon="camera-outline"
              title="No photos yet"
              message="Photos you take on this trip are stamped with the place and date, and kept here."
              action={canTakePhoto ? { label: 'Take a photo', onPress: openCamera } : undefined}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../components/common/IconButton';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { Screen } from '../components/common/Screen';
import { ScreenBody } from '../components/common/ScreenBody';
import { StateMessage } from '../components/common/StateMessage';
import { PhotoGrid, PhotoGridSkeleton } from '../components/photos/PhotoGrid';
import { useTripPhotos } from '../hooks/photos/useTripPhotos';
import { useTrip } from '../hooks/trips/useTrip';

export function TripGalleryScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { tripId } = route.params;
  const navigation = useNavigation();
  const trip = useTrip(tripId).data;
  const photosQuery = useTripPhotos(tripId);
  const openCamera = (): void => navigation.navigate('Camera', { tripId }, { pop: true });
  return (
    <Screen
      title="Trip photos"
      subtitle={trip?.place.name}
      headerTrailing={
        <IconButton icon="camera-outline" label="Camera" variant="primary" onPress={openCamera} />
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
            <ScreenBody>
              <StateMessage
                icon="camera-outline"
                title="No photos yet"
                message="Photos you take on this trip are stamped with the place and date, and kept here."
                action={{ label: 'Take a photo', onPress: openCamera }}
              />
            </ScreenBody>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { StateMessage } from '../components/common/StateMessage';
import { DarkScreen } from '../components/photos/DarkScreen';
import { DeletePhotoButton } from '../components/photos/DeletePhotoButton';
import { PhotoActions } from '../components/photos/PhotoActions';
import { PhotoPager } from '../components/photos/PhotoPager';
import { useTripPhotos } from '../hooks/photos/useTripPhotos';
import { useTrip } from '../hooks/trips/useTrip';
import { getServerNow } from '../stores/serverClockStore';
import { formatDayAndTime } from '../utils/dateFormat';

export function PhotoViewerScreen({
  route,
}: StaticScreenProps<{ tripId: string; clientId: string }>): ReactElement {
  const navigation = useNavigation();
  const { width } = useSafeAreaFrame();
  const place = useTrip(route.params.tripId).data?.place;
  const { data: photos = [] } = useTripPhotos(route.params.tripId);
  const [selectedClientId, setSelectedClientId] = useState(route.params.clientId);
  const photo = photos.find(({ clientId }) => clientId === selectedClientId) ?? photos[0];

  if (!photo) {
    return (
      <DarkScreen title="Trip photos">
        <StateMessage
          icon="image-off-outline"
          title="No photos left"
          message="This trip has no photos to show."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </DarkScreen>
    );
  }
  return (
    <DarkScreen
      title={`Photo ${photos.indexOf(photo) + 1} of ${photos.length}`}
      subtitle={place && formatDayAndTime(new Date(photo.takenAt), place.timeZone, getServerNow())}
      headerTrailing={
        photo.uploadStatus === 'refused' && <DeletePhotoButton clientId={photo.clientId} />
      }
    >
      <PhotoPager
        // A new count or width moves the pages, so the pager starts again at the selected photo.
        key={`${photos.length}:${width}`}
        photos={photos}
        selectedPhoto={photo}
        onSelect={setSelectedClientId}
      />
      <PhotoActions photo={photo} />
    </DarkScreen>
  );
}

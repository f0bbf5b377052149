import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useActivityLabel } from '../../../hooks/useActivities';
import { getRepeatParams } from '../../../lib/tripDraft';
import { formatGroupSize } from '../../../lib/tripFormat';
import type { Trip } from '../../../lib/trips';
import { joinDetails } from '../../../utils/text';
import { RowCard } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { ChatHistoryRow } from '../ChatHistoryRow';

export function TripLinks({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const getActivityLabel = useActivityLabel();
  const { guide, place } = trip;
  return (
    <RowCard>
      <ListRow
        icon="map-marker-outline"
        label={place.name}
        description={joinDetails([
          getActivityLabel(trip.activity),
          formatGroupSize(trip.groupSize),
        ])}
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      />
      {guide && (
        <ListRow
          icon="account-outline"
          label="Guide"
          value={guide.name}
          onPress={() => navigation.navigate('GuideProfile', { guideId: guide.id })}
        />
      )}
      <ChatHistoryRow tripId={trip.id} />
      {!place.isRemoved && (
        <ListRow
          icon="replay"
          label="Request again"
          onPress={() => navigation.navigate('RequestTrip', getRepeatParams(trip))}
        />
      )}
    </RowCard>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { Screen } from '../components/common/Screen';
import { RequestForm } from '../components/trips/request/RequestForm';
import { TripSkeleton } from '../components/trips/TripSkeleton';
import { usePlace } from '../hooks/places/usePlace';
import type { TripDraftParams } from '../lib/tripDraft';

export function RequestTripScreen({ route }: StaticScreenProps<TripDraftParams>): ReactElement {
  const placeQuery = usePlace(route.params.placeId);
  return (
    <Screen isFooterDocked title="Request a guide">
      <QueryBoundary
        query={placeQuery}
        subject="this place"
        skeleton={<TripSkeleton blockHeights={[52, 40, 50, 110, 110, 64]} />}
      >
        {(place) => <RequestForm key={place.id} place={place} params={route.params} />}
      </QueryBoundary>
    </Screen>
  );
}

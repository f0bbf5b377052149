import type { ReactElement } from 'react';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { Screen } from '../components/common/Screen';
import { ScreenBody } from '../components/common/ScreenBody';
import { CardListSkeleton } from '../components/common/Skeleton';
import { TripList } from '../components/trips/TripList';
import { useTripList } from '../hooks/trips/useTripList';

export function TripsScreen(): ReactElement {
  const list = useTripList();
  const skeleton = (
    <ScreenBody>
      <CardListSkeleton imageSize={64} cardCount={5} />
    </ScreenBody>
  );
  return (
    <Screen title="Trips" backButton="none">
      <QueryBoundary query={list} subject="your trips" skeleton={skeleton}>
        {() => <TripList list={list} />}
      </QueryBoundary>
    </Screen>
  );
}

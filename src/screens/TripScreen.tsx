import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { QueryBoundary } from '../components/common/QueryBoundary';
import { Screen } from '../components/common/Screen';
import { LivePanel } from '../components/trips/live/LivePanel';
import { MatchingPanel } from '../components/trips/live/MatchingPanel';
import { NoMatchPanel } from '../components/trips/live/NoMatchPanel';
import { TripMapLayout } from '../components/trips/live/TripMapLayout';
import { TripSummary } from '../components/trips/summary/TripSummary';
import { TripSkeleton } from '../components/trips/TripSkeleton';
import { UpcomingTrip } from '../components/trips/UpcomingTrip';
import { useTrip } from '../hooks/trips/useTrip';
import { useIsForeground } from '../hooks/useIsForeground';
import type { Trip } from '../lib/trips';
import { isTripEnded } from '../lib/tripStatus';
import { unfollowTrip } from '../stores/activeTripStore';

function TripPanel({ trip }: { trip: Trip }): ReactElement {
  if (trip.status === 'no_match') {
    return <NoMatchPanel trip={trip} />;
  }
  return trip.guide ? <LivePanel trip={trip} /> : <MatchingPanel trip={trip} />;
}

function TripView({ trip }: { trip: Trip }): ReactElement {
  const isFocused = useIsFocused();
  const isOutcomeVisible = useIsForeground() && isFocused && isTripEnded(trip);
  useEffect(() => {
    if (isOutcomeVisible) {
      unfollowTrip(trip.id);
    }
  }, [isOutcomeVisible, trip.id]);

  switch (trip.status) {
    case 'scheduled':
      return <UpcomingTrip trip={trip} />;
    case 'completed':
    case 'cancelled':
      return <TripSummary trip={trip} />;
    default:
      return (
        <TripMapLayout trip={trip}>
          <TripPanel trip={trip} />
        </TripMapLayout>
      );
  }
}

/** Follows one trip through every status, so that a status change needs no navigation. */
export function TripScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const tripQuery = useTrip(route.params.tripId);
  if (tripQuery.data) {
    return <TripView key={tripQuery.data.id} trip={tripQuery.data} />;
  }
  return (
    <Screen title="Your trip">
      <QueryBoundary
        query={tripQuery}
        subject="this trip"
        skeleton={<TripSkeleton blockHeights={[150, 48, 64, 160]} />}
      >
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

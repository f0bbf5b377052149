import { QueryClient } from '@tanstack/react-query';
import { enableFakeTimers } from '../../../test/fakeTimers';
import { createTripFixture } from '../../../test/fixtures/tripFixture';
import { OPEN_TRIPS_QUERY_KEY, reconcileTrip, storeTrip } from './tripCache';

enableFakeTimers();

it('removes an ended trip from the open list when the past list reported it first', () => {
  const queryClient = new QueryClient();
  const completedTrip = createTripFixture({ status: 'completed' });
  storeTrip(queryClient, createTripFixture({ status: 'in_progress' }));
  reconcileTrip(queryClient, completedTrip);

  storeTrip(queryClient, completedTrip);

  expect(queryClient.getQueryData(OPEN_TRIPS_QUERY_KEY)).toEqual([]);
});

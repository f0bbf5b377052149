import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { cancelTrip, endTrip, type Trip } from '../../lib/trips';
import { useApi } from '../useApi';
import { buildTripQueryKey, storeTrip } from './tripCache';

function useTripMutation<Input>(
  tripId: string,
  sendRequest: (input: Input) => Promise<Trip>,
): UseMutationResult<Trip, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (trip) => storeTrip(queryClient, trip),
    onError() {
      // The request was refused for a newer status, or it succeeded and its response was lost.
      void queryClient.invalidateQueries({ queryKey: buildTripQueryKey(tripId) });
    },
  });
}

/** The mutation takes the fee that the explorer has seen. The server refuses to charge more. */
export function useCancelTrip(tripId: string): UseMutationResult<Trip, Error, number> {
  const api = useApi();
  return useTripMutation(tripId, (expectedFeeCents) => cancelTrip(api, tripId, expectedFeeCents));
}

export function useEndTrip(tripId: string): UseMutationResult<Trip, Error, void> {
  const api = useApi();
  return useTripMutation(tripId, () => endTrip(api, tripId));
}

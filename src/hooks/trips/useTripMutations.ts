import { useMutation, useQueryClient, type UseMutateFunction } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { getErrorMessage } from '../../lib/apiErrors';
import { showToast } from '../../lib/toast';
import { cancelTrip, endTrip, type Trip } from '../../lib/trips';
import { isTripEnded } from '../../lib/tripStatus';
import { useApi } from '../useApi';
import { buildTripQueryKey, findCachedTrip, storeTrip } from './tripCache';

/** A request that the explorer confirms in a `ConfirmSheet`. */
interface ConfirmedMutation<Input> {
  mutate: UseMutateFunction<Trip, Error, Input>;
  openSheet(): void;
  sheetProps: { isVisible: boolean; isLoading: boolean; error: Error | null; onClose(): void };
}

/** Shows `failureMessage` as a toast if the explorer or a new status has closed the sheet. */
function useConfirmedMutation<Input>(
  tripId: string,
  failureMessage: string,
  sendRequest: (input: Input) => Promise<Trip>,
): ConfirmedMutation<Input> {
  const queryClient = useQueryClient();
  const [isVisible, setIsVisible] = useState(false);
  const isVisibleRef = useRef(false);
  useEffect(() => {
    isVisibleRef.current = isVisible;
    return () => {
      isVisibleRef.current = false;
    };
  }, [isVisible]);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: sendRequest,
    onSuccess: (trip) => storeTrip(queryClient, trip),
    onError(requestError) {
      // The request was refused for a newer status, or it succeeded and its response was lost.
      void queryClient.invalidateQueries({ queryKey: buildTripQueryKey(tripId) });
      const trip = findCachedTrip(queryClient, tripId);
      if (!isVisibleRef.current && trip && !isTripEnded(trip)) {
        showToast(`${failureMessage} ${getErrorMessage(requestError)}`);
      }
    },
  });

  return {
    mutate,
    openSheet() {
      if (error) {
        reset();
      }
      setIsVisible(true);
    },
    sheetProps: { isVisible, isLoading: isPending, error, onClose: () => setIsVisible(false) },
  };
}

/** The mutation takes the fee that the explorer has seen. The server refuses to charge more. */
export function useCancelTrip(tripId: string): ConfirmedMutation<number> {
  const api = useApi();
  return useConfirmedMutation(tripId, 'Your trip isn’t cancelled yet.', (expectedFeeCents) =>
    cancelTrip(api, tripId, expectedFeeCents),
  );
}

export function useEndTrip(tripId: string): ConfirmedMutation<void> {
  const api = useApi();
  return useConfirmedMutation(tripId, 'Your trip hasn’t ended yet.', () => endTrip(api, tripId));
}

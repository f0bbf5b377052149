import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchTripEstimate, type TripEstimate, type TripEstimateRequest } from '../../lib/trips';
import { recordServerTime } from '../../stores/serverClockStore';
import { SECOND_MS } from '../../utils/duration';
import { readPosition, usePositionKey } from '../places/usePosition';
import { useApi } from '../useApi';

/** Guides come and go while the form is open. */
const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

/** Fails with `outside_service_area` when the device is abroad. */
export function useTripEstimate(request: TripEstimateRequest): UseQueryResult<TripEstimate> {
  const api = useApi();
  return useQuery({
    queryKey: ['tripEstimate', request, usePositionKey()],
    async queryFn() {
      const { lat, lon } = readPosition() ?? {};
      const estimate = await fetchTripEstimate(api, { ...request, lat, lon });
      recordServerTime(estimate.serverTime);
      return estimate;
    },
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
}

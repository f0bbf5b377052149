import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { createTrip, type TripRequest } from '../../lib/trips';
import { USER_QUERY_KEY } from '../account/useAccount';
import { readPosition } from '../places/usePosition';
import { useApi } from '../useApi';
import { OPEN_TRIPS_QUERY_KEY, storeTrip } from './tripCache';
import { useOpenTrips } from './useOpenTrips';

type TripFields = Omit<TripRequest, 'clientId' | 'lat' | 'lon'>;

interface TripCreation {
  sendRequest(fields: TripFields): Promise<void>;
  isCreated: boolean;
}

/** Creates at most one trip however often `sendRequest` is called, and opens it above the tabs. */
export function useTripCreation(): TripCreation {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [clientId] = useState(() => createUuid());
  const [confirmedTripId, setConfirmedTripId] = useState<string>();

  // When the response is lost, the trip still arrives by the socket or with the list.
  const { activeTrip, upcomingTrips = [] } = useOpenTrips().data ?? {};
  const tripId =
    confirmedTripId ??
    [activeTrip, ...upcomingTrips].find((trip) => trip?.clientId === clientId)?.id;

  useEffect(() => {
    if (tripId && isFocused) {
      navigation.dispatch((state) => {
        const routes = [
          ...state.routes.slice(0, 1),
          { key: tripId, name: 'Trip', params: { tripId } },
        ];
        return CommonActions.reset({ ...state, routes, index: 1 });
      });
    }
  }, [navigation, tripId, isFocused]);

  async function sendRequest(fields: TripFields): Promise<void> {
    const { lat, lon } = readPosition() ?? {};
    try {
      const trip = await createTrip(api, { ...fields, clientId, lat, lon });
      setConfirmedTripId(storeTrip(queryClient, trip).id);
    } catch (error) {
      // The cause can be a failed charge or another trip that this device has not heard of.
      void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: OPEN_TRIPS_QUERY_KEY });
      throw error;
    }
  }

  return { sendRequest, isCreated: tripId !== undefined };
}

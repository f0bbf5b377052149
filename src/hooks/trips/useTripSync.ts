import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { followTrip, setLocationFrame, useActiveTripStore } from '../../stores/activeTripStore';
import { recordServerTime, useServerClockStore } from '../../stores/serverClockStore';
import { useStorePersistence } from '../useStorePersistence';
import { refetchTrips, storeTrip } from './tripCache';
import { useActiveTrip } from './useActiveTrip';
import { useConnectListener, useFrameListener, useSocketConnection } from './useTripSocket';

/** Keeps the cached trips, the guide's location and the server's time current. Mount it once. */
export function useTripSync(): void {
  const queryClient = useQueryClient();
  const activeTripId = useActiveTrip()?.id;

  useStorePersistence(useServerClockStore, 'serverClock');
  useStorePersistence(useActiveTripStore, 'activeTrip');
  useSocketConnection();
  useConnectListener(() => refetchTrips(queryClient));

  useFrameListener((frame) => {
    recordServerTime(frame.serverTime);
    if (frame.type === 'trip.status') {
      storeTrip(queryClient, frame.trip);
    } else if (frame.type === 'guide.location') {
      setLocationFrame(frame);
    }
  });

  useEffect(() => {
    if (activeTripId) {
      followTrip(activeTripId);
    }
  }, [activeTripId]);
}

import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../services/common';
import { SECOND_MS } from '../utils/duration';

const MIN_MOVEMENT_M = 10;
const PROVIDER_RETRY_DELAY_MS = 5 * SECOND_MS;

type FixListener = (fix: GeolocationResponse) => void;

interface PositionWatcher {
  subscribe(listener: FixListener): Unsubscribe;
}

/**
 * Shares one native watch among all listeners. The library derives a watch ID from the number of
 * watches, so overlapping watches can get the same ID and clear each other.
 */
export function createPositionWatcher(): PositionWatcher {
  const listeners = new Set<FixListener>();
  let watchId: number | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function stopWatch(): void {
    clearTimeout(retryTimer);
    if (watchId !== undefined) {
      Geolocation.clearWatch(watchId);
      watchId = undefined;
    }
  }

  function startWatch({ enableHighAccuracy }: { enableHighAccuracy: boolean }): void {
    stopWatch();
    watchId = Geolocation.watchPosition(
      (fix) => listeners.forEach((listener) => listener(fix)),
      (error) => {
        // iOS keeps watching after an error. Android stops when it has no usable provider.
        if (Platform.OS !== 'android' || error.code !== error.POSITION_UNAVAILABLE) {
          return;
        }
        if (enableHighAccuracy) {
          // The approximate-location permission allows only the network provider.
          startWatch({ enableHighAccuracy: false });
        } else {
          scheduleRetry();
        }
      },
      { enableHighAccuracy, distanceFilter: MIN_MOVEMENT_M },
    );
  }

  /** Android sends no event when the user turns the phone's location setting back on. */
  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(
      () => startWatch({ enableHighAccuracy: true }),
      PROVIDER_RETRY_DELAY_MS,
    );
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      // A stationary phone reports a fix only when a watch starts, so each listener restarts it.
      startWatch({ enableHighAccuracy: true });
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopWatch();
        }
      };
    },
  };
}

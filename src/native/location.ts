import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';
import type { Unsubscribe } from '../services/common';
import type { DevicePosition, LocationService } from '../services/location';
import { MINUTE_MS, SECOND_MS } from '../utils/duration';
import { createPermissionMethods } from './permissions';
import { createPositionWatcher } from './positionWatcher';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const NETWORK_FIX_DELAY_MS = 3 * SECOND_MS;
const STALE_FIX_THRESHOLD_MS = 2 * MINUTE_MS;

function toDevicePosition({ coords, timestamp }: GeolocationResponse): DevicePosition {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    locatedAt: new Date(timestamp).toISOString(),
  };
}

/** iOS starts a watch with its cached fix, of any age. Android reports only new fixes. */
function isStale({ locatedAt }: DevicePosition): boolean {
  return Platform.OS === 'ios' && Date.now() - Date.parse(locatedAt) > STALE_FIX_THRESHOLD_MS;
}

/** Android's high-accuracy watch uses only GPS, which gets no fix indoors. iOS combines sources. */
function requestNetworkFix(onSuccess: (fix: GeolocationResponse) => void): void {
  if (Platform.OS === 'android') {
    // An error needs no handling, because the watch continues.
    Geolocation.getCurrentPosition(onSuccess, () => {}, {
      enableHighAccuracy: false,
      maximumAge: STALE_FIX_THRESHOLD_MS,
      timeout: FIX_TIMEOUT_MS,
    });
  }
}

export function createNativeLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  const watcher = createPositionWatcher();

  function watchPosition(onPosition: (position: DevicePosition) => void): Unsubscribe {
    let isAwaitingFirstFix = true;

    function reportFix(fix: GeolocationResponse): void {
      stopAwaitingFirstFix();
      onPosition(toDevicePosition(fix));
    }

    function reportNetworkFix(fix: GeolocationResponse): void {
      if (isAwaitingFirstFix) {
        reportFix(fix);
      }
    }

    function stopAwaitingFirstFix(): void {
      isAwaitingFirstFix = false;
      clearTimeout(networkFixTimer);
    }

    const networkFixTimer = setTimeout(
      () => requestNetworkFix(reportNetworkFix),
      NETWORK_FIX_DELAY_MS,
    );
    const unsubscribe = watcher.subscribe(reportFix);
    return () => {
      stopAwaitingFirstFix();
      unsubscribe();
    };
  }

  /** Uses the watch, because on iOS the library's getCurrentPosition ends a running watch. */
  function getCurrentPosition(): Promise<DevicePosition> {
    return new Promise((resolve, reject) => {
      const timeoutTimer = setTimeout(() => {
        unsubscribe();
        reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`));
      }, FIX_TIMEOUT_MS);
      const unsubscribe = watchPosition((position) => {
        if (!isStale(position)) {
          clearTimeout(timeoutTimer);
          unsubscribe();
          resolve(position);
        }
      });
    });
  }

  const permissionMethods = createPermissionMethods(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
  );
  return { ...permissionMethods, getCurrentPosition, watchPosition };
}

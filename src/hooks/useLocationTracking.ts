import { useCallback, useEffect } from 'react';
import { buildUserKey, readJson } from '../offline/storageKeys';
import { useServices } from '../services/appServices';
import type { DevicePosition } from '../services/location';
import { setLocationPermission, setPosition, useLocationStore } from '../stores/locationStore';
import { useIsForeground } from './useIsForeground';

/** Keeps the location store current while the app is in the foreground. Mount it once. */
export function useLocationTracking(userId: string): void {
  const { location, storage } = useServices();
  const isForeground = useIsForeground();
  const isGranted = useLocationStore(({ permission }) => permission === 'granted');
  const storageKey = buildUserKey(userId, 'lastKnownPosition');

  useEffect(() => {
    void readJson<DevicePosition>(storage, storageKey).then((storedPosition) =>
      useLocationStore.setState(({ position }) => ({
        lastKnownPosition: position ?? storedPosition,
      })),
    );
    return () => useLocationStore.setState(useLocationStore.getInitialState());
  }, [storage, storageKey]);

  useEffect(() => {
    if (isForeground) {
      void location.checkPermission().then(setLocationPermission);
    }
  }, [location, isForeground, storageKey]);

  useEffect(() => {
    if (!isForeground || !isGranted) {
      return undefined;
    }
    return location.watchPosition((position) => {
      setPosition(position);
      void storage.setItem(storageKey, JSON.stringify(position));
    });
  }, [location, storage, storageKey, isForeground, isGranted]);
}

/** Returns a function that shows the system prompt, or opens Settings after a denial. */
export function useEnableLocation(): () => Promise<void> {
  const { location, links } = useServices();
  return useCallback(async () => {
    if (useLocationStore.getState().permission === 'denied') {
      await links.openSettings();
    } else {
      setLocationPermission(await location.requestPermission());
    }
  }, [location, links]);
}

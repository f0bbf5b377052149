import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PermissionService, PermissionStatus, Unsubscribe } from '../../src/services/common';
import type { Coordinates } from '../../src/utils/coordinates';

export const SCREEN_SIZES = {
  '390x844': { width: 390, height: 844, topInset: 47, bottomInset: 34, cornerRadius: 40 },
  '320x568': { width: 320, height: 568, topInset: 20, bottomInset: 0, cornerRadius: 4 },
};

export const POSITIONS = {
  'Great Sand Dunes': { lat: 37.57, lon: -105.605 },
  'Rocky Mountain': { lat: 40.3665, lon: -105.561 },
  'New York': { lat: 40.7128, lon: -74.006 },
  'Banff, Canada': { lat: 51.1784, lon: -115.5708 },
  'No GPS fix': null,
} satisfies Record<string, Coordinates | null>;

export const CAMERA_HARDWARE_STATES = ['working', 'failing', 'absent'] as const;

type PermissionName = 'location' | 'camera' | 'photoLibrary' | 'notifications';

export interface DeviceState extends Record<PermissionName, PermissionStatus> {
  isOffline: boolean;
  isConnectionSlow: boolean;
  positionName: keyof typeof POSITIONS;
  screenSize: keyof typeof SCREEN_SIZES;
  cameraHardware: (typeof CAMERA_HARDWARE_STATES)[number];
}

/** The simulated phone's settings. They survive a reload, which simulates an app restart. */
export const useDeviceStore = create(
  persist(
    (): DeviceState => ({
      isOffline: false,
      isConnectionSlow: false,
      positionName: 'Great Sand Dunes',
      screenSize: '390x844',
      cameraHardware: 'working',
      location: 'undetermined',
      camera: 'undetermined',
      photoLibrary: 'undetermined',
      notifications: 'undetermined',
    }),
    { name: 'preview:device' },
  ),
);

/** Reports the current value of `key` and then each change. */
export function watchDeviceSetting<Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): Unsubscribe {
  listener(useDeviceStore.getState()[key]);
  return useDeviceStore.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}

/** Simulates a user who accepts the system prompt. */
async function requestDevicePermission(name: PermissionName): Promise<PermissionStatus> {
  if (useDeviceStore.getState()[name] === 'undetermined') {
    useDeviceStore.setState({ [name]: 'granted' });
  }
  return useDeviceStore.getState()[name];
}

export function createPermissionService(name: PermissionName): PermissionService {
  return {
    checkPermission: async () => useDeviceStore.getState()[name],
    requestPermission: () => requestDevicePermission(name),
  };
}

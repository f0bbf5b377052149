import { create } from 'zustand';
import type { PermissionStatus } from '../services/common';
import type { DevicePosition } from '../services/location';

interface LocationState {
  /** Null until the first check has answered. */
  permission: PermissionStatus | null;
  /** The latest fix since launch. Null without permission. */
  position: DevicePosition | null;
  /** The latest fix of any launch, which an emergency alert falls back to. */
  lastKnownPosition: DevicePosition | null;
}

export const useLocationStore = create<LocationState>(() => ({
  permission: null,
  position: null,
  lastKnownPosition: null,
}));

export function setPosition(position: DevicePosition): void {
  useLocationStore.setState({ position, lastKnownPosition: position });
}

export function setLocationPermission(permission: PermissionStatus): void {
  useLocationStore.setState(({ position }) => ({
    permission,
    position: permission === 'granted' ? position : null,
  }));
}

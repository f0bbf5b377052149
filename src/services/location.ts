import type { Coordinates } from '../utils/coordinates';
import type { PermissionService, Unsubscribe } from './common';

export interface DevicePosition extends Coordinates {
  accuracyM: number;
  /** ISO 8601 instant of the GPS fix. */
  locatedAt: string;
}

export interface LocationService extends PermissionService {
  /** Resolves with a recent fix, and rejects when none arrives before the adapter's timeout. */
  getCurrentPosition(): Promise<DevicePosition>;
  /** Reports the first fix and then each movement. Requires a granted permission. */
  watchPosition(onPosition: (position: DevicePosition) => void): Unsubscribe;
}

import type { DevicePosition, LocationService } from '../../../src/services/location';
import {
  createPermissionService,
  POSITIONS,
  useDeviceStore,
  watchDeviceSetting,
} from '../deviceStore';

function readPosition(): DevicePosition | null {
  const { location, positionName } = useDeviceStore.getState();
  const coordinates = location === 'granted' ? POSITIONS[positionName] : null;
  return coordinates && { ...coordinates, accuracyM: 9, locatedAt: new Date().toISOString() };
}

export const previewLocation: LocationService = {
  ...createPermissionService('location'),
  async getCurrentPosition() {
    const position = readPosition();
    if (!position) {
      throw new Error('The simulated device has no position');
    }
    return position;
  },
  watchPosition: (onPosition) =>
    watchDeviceSetting('positionName', () => {
      const position = readPosition();
      if (position) {
        onPosition(position);
      }
    }),
};

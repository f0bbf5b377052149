import { View } from 'react-native';
import { createFakeMapService } from './createFakeMapService';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotificationServices } from './createFakeNotificationServices';
import { createFakePhotoServices } from './createFakePhotoServices';
import { createFakeStorage } from './createFakeStorage';

function createFakeLocation() {
  const listeners = new Set<(position: object) => void>();
  const location = {
    permission: 'undetermined',
    position: null as object | null,
    reportPosition(position: object) {
      location.position = position;
      listeners.forEach((listener) => listener(position));
    },
    checkPermission: async () => location.permission,
    requestPermission: jest.fn(async () => (location.permission = 'granted')),
    getCurrentPosition: async () => location.position ?? Promise.reject(new Error('No position')),
    watchPosition(listener: (position: object) => void) {
      if (location.position) {
        listener(location.position);
      }
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return location;
}

const createResolvingMock = () => jest.fn(async () => {});

/** The two views expose their callbacks to `fireEvent`, as in `fireEvent(view, 'confirm', value)`. */
export function createFakeServices() {
  return {
    apiUrl: 'https://api.trailhail.test',
    network: createFakeNetwork(),
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    location: createFakeLocation(),
    map: createFakeMapService(),
    links: {
      openDialer: createResolvingMock(),
      openDirections: createResolvingMock(),
      openSettings: createResolvingMock(),
    },
    share: { shareText: createResolvingMock(), shareImage: createResolvingMock() },
    ...createFakeNotificationServices(),
    applyColorScheme: jest.fn(),
    DateTimePicker: (props) => props.isVisible && <View testID="dateTimePicker" {...props} />,
    CardFormView: (props) => <View testID="cardForm" {...props} />,
    ...createFakePhotoServices(),
  };
}

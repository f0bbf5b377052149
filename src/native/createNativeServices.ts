import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import type { AppServices } from '../services/appServices';
import { nativeLinkService } from './links';
import { createNativeLocationService } from './location';
import { createNativeMapService } from './map/createNativeMapService';
import { NativeCardFormView } from './NativeCardFormView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNativeNetworkService } from './network';
import { createNativeNotificationService } from './notifications';
import { createNativePhotoServices } from './photos/createNativePhotoServices';
import { nativeSecureStorage } from './secureStorage';
import { nativeShareService } from './share';

/** Call once, from an entry point: Notifee needs its background handler before any component. */
export function createNativeServices(configuredApiUrl: string): AppServices {
  const apiUrl = configuredApiUrl.replace(/\/$/, '');
  return {
    apiUrl,
    network: createNativeNetworkService(apiUrl),
    storage: createAsyncStorage('trailhail'),
    secureStorage: nativeSecureStorage,
    location: createNativeLocationService(),
    map: createNativeMapService(),
    links: nativeLinkService,
    share: nativeShareService,
    notifications: createNativeNotificationService(),
    applyColorScheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    DateTimePicker: NativeDateTimePicker,
    CardFormView: NativeCardFormView,
    ...createNativePhotoServices(),
  };
}

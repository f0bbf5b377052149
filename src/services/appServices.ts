import { createContext, useContext, type ComponentType } from 'react';
import type { ThemePreference } from '../styles/theme';
import type { CardFormViewProps } from './cardForm';
import type { DateTimePickerProps } from './dateTimePicker';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapService } from './mapView';
import type { NetworkService } from './network';
import type { NotificationService, PushGateway } from './notifications';
import type { PhotoServices } from './photos';
import type { ShareService } from './share';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Every capability that needs a phone. An entry point constructs them and passes them to `App`. */
export interface AppServices extends PhotoServices {
  /** Address of the server, without a trailing slash. */
  apiUrl: string;
  network: NetworkService;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  location: LocationService;
  map: MapService;
  links: LinkService;
  share: ShareService;
  notifications: NotificationService;
  /** Absent in a release, which has no push vendor. */
  pushGateway?: PushGateway;
  /** Makes the system's pickers and keyboards follow the app's theme. */
  applyColorScheme(preference: ThemePreference): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  CardFormView: ComponentType<CardFormViewProps>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

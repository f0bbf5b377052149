import type { AppServices } from '../../src/services/appServices';
import { apiUrl } from './apiUrl';
import { createPreviewMapService } from './map/createPreviewMapService';
import { createPreviewPhotoServices } from './photos/createPreviewPhotoServices';
import { PreviewCardFormView } from './services/PreviewCardFormView';
import { PreviewDateTimePicker } from './services/PreviewDateTimePicker';
import { previewLocation } from './services/previewLocation';
import { previewNetwork } from './services/previewNetwork';
import { createPreviewNotificationServices } from './services/previewNotifications';
import { createPreviewStorage } from './services/previewStorage';
import { recordSystemEvent } from './systemEvents';

export function createPreviewServices(): AppServices {
  return {
    apiUrl,
    network: previewNetwork,
    storage: createPreviewStorage('storage:'),
    secureStorage: createPreviewStorage('keystore:'),
    location: previewLocation,
    map: createPreviewMapService(),
    links: {
      // A real `tel:` link would open the computer's phone app.
      openDialer: (phoneNumber) => recordSystemEvent(`Dialer opened with ${phoneNumber}`),
      openDirections: ({ name, lat, lon }) =>
        recordSystemEvent(`Maps opened with directions to ${name} (${lat}, ${lon})`),
      openSettings: () => recordSystemEvent('Settings opened'),
    },
    share: {
      shareText: (text) => recordSystemEvent(`Share sheet opened with: ${text}`),
      shareImage: (fileUri) =>
        recordSystemEvent('Share sheet opened with a photo', () => window.open(fileUri)),
    },
    applyColorScheme(preference) {
      document.documentElement.style.colorScheme = preference === 'system' ? '' : preference;
    },
    DateTimePicker: PreviewDateTimePicker,
    CardFormView: PreviewCardFormView,
    ...createPreviewNotificationServices(),
    ...createPreviewPhotoServices(),
  };
}

import { Linking, Platform } from 'react-native';
import type { Destination, LinkService } from '../services/links';

function buildDirectionsUrl({ lat, lon, name }: Destination): string {
  const point = `${lat},${lon}`;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${point}&dirflg=d`;
  }
  // Parentheses delimit the label, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${point}?q=${point}(${label})`;
}

export const nativeLinkService: LinkService = {
  async openDialer(phoneNumber) {
    // canOpenURL is not called first: it can return false on a phone that dials.
    await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },

  async openDirections(destination) {
    await Linking.openURL(buildDirectionsUrl(destination));
  },

  openSettings: () => Linking.openSettings(),
};

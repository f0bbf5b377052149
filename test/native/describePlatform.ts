import { Platform } from 'react-native';

/** Jest runs each native test file once per platform. This defines tests for one of those runs. */
export function describePlatform(platform: 'android' | 'ios', defineTests: () => void) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}

import { NativeModules, Platform } from 'react-native';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|0\.0\.0\.0)(?=[:/]|$)/;

/**
 * Android reaches the computer's loopback through `adb reverse`. An iPhone has no equivalent, so
 * it uses the host that served the bundle. A bundle that is embedded in the app has a file URL.
 */
function getDevelopmentHost(): string {
  if (Platform.OS === 'android') {
    return 'localhost';
  }
  const scriptUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  return /^http:\/\/([^:/]+)/.exec(scriptUrl)?.[1] ?? 'localhost';
}

/** Replaces the loopback host in `url` with the computer's address as the phone sees it. */
export function resolveDevelopmentUrl(url: string): string {
  return url.replace(LOOPBACK_ORIGIN_PATTERN, `http://${getDevelopmentHost()}`);
}

import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../services/network';

export function createNativeNetworkService(apiUrl: string): NetworkService {
  // Android reports reachability itself. iOS polls this URL, which defaults to a third party's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // An error status means that the server is failing, not that the phone is offline.
    reachabilityTest: () => Promise.resolve(true),
  });

  return {
    fetch: (request, init) => fetch(request, init),
    WebSocket,
    watchConnectivity: (onChange) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Each value is null until it is known, which must not block requests.
        onChange(isConnected !== false && isInternetReachable !== false);
      }),
  };
}

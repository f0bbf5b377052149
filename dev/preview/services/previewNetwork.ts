import type { NetworkService } from '../../../src/services/network';
import { useDeviceStore, watchDeviceSetting } from '../deviceStore';

const SLOW_CONNECTION_LATENCY_MS = 2500;

const openSockets = new Set<WebSocket>();

/** The app then reconnects and refetches, which also gives it the server's current time. */
export function closeSockets(): void {
  openSockets.forEach((socket) => socket.close());
}

class PreviewWebSocket extends WebSocket {
  constructor(url: string, protocols?: string | string[]) {
    super(url, protocols);
    openSockets.add(this);
    this.addEventListener('close', () => openSockets.delete(this));
    if (useDeviceStore.getState().isOffline) {
      this.close();
    }
  }
}

watchDeviceSetting('isOffline', closeSockets);

export const previewNetwork: NetworkService = {
  WebSocket: PreviewWebSocket,
  async fetch(request, init) {
    if (useDeviceStore.getState().isConnectionSlow) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_CONNECTION_LATENCY_MS));
    }
    if (useDeviceStore.getState().isOffline) {
      throw new TypeError('Network request failed');
    }
    return fetch(request, init);
  },
  watchConnectivity: (onChange) =>
    watchDeviceSetting('isOffline', (isOffline) => onChange(!isOffline)),
};

import type { Unsubscribe } from './common';

export interface NetworkService {
  fetch(request: Request, init?: RequestInit): Promise<Response>;
  WebSocket: new (url: string, protocols?: string | string[]) => WebSocket;
  /** Reports the current connectivity and then each change. */
  watchConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe;
}

import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { tripSocket, type ServerFrame } from '../../lib/tripSocket';
import { useServices } from '../../services/appServices';
import { expireSession, useSessionStore } from '../../stores/sessionStore';
import { useIsOnline } from '../useIsOnline';

export function useIsSocketConnected(): boolean {
  return useSyncExternalStore(tripSocket.onConnectionChange, tripSocket.isConnected);
}

export function useFrameListener(listener: (frame: ServerFrame) => void): void {
  const handleFrame = useEffectEvent(listener);
  useEffect(() => tripSocket.onFrame((frame) => handleFrame(frame)), []);
}

/** Calls `listener` after each connect, which is when missed events must be refetched. */
export function useConnectListener(listener: () => void): void {
  const handleConnect = useEffectEvent(listener);
  useEffect(
    () =>
      tripSocket.onConnectionChange((isConnected) => {
        if (isConnected) {
          handleConnect();
        }
      }),
    [],
  );
}

/** Keeps the socket connected while the device is online. Mount it once. */
export function useSocketConnection(): void {
  const { apiUrl, network } = useServices();
  const token = useSessionStore(({ session }) => session?.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) {
      return undefined;
    }
    const options = { apiUrl, token, WebSocket: network.WebSocket, onTokenRefused: expireSession };
    tripSocket.connect(options);
    // A suspended app's connection can be dead although it still reports as open.
    const unsubscribeFocus = focusManager.subscribe((isForeground) => {
      if (isForeground) {
        tripSocket.connect(options);
      }
    });
    return () => {
      unsubscribeFocus();
      tripSocket.disconnect();
    };
  }, [apiUrl, network, token, isOnline]);
}

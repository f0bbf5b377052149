import ReconnectingWebSocket from 'partysocket/ws';
import type { Unsubscribe } from '../services/common';
import type { NetworkService } from '../services/network';
import { SECOND_MS } from '../utils/duration';
import { REQUEST_TIMEOUT_MS } from './apiClient';
import type { Schemas } from './apiTypes';

export type ServerFrame = Schemas['ServerFrame'];
type ClientFrame = Schemas['ClientFrame'];

export const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = 0.5 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 10 * SECOND_MS;
const TOKEN_REFUSED_CLOSE_CODE = 4401;

interface ConnectionOptions {
  apiUrl: string;
  token: string;
  WebSocket: NetworkService['WebSocket'];
  onTokenRefused(): void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** Receives the events of all the user's trips. Listeners outlive each connection. */
export class TripSocket {
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
  private readonly connectionListeners = new Set<(isConnected: boolean) => void>();
  private socket: ReconnectingWebSocket | null = null;
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private replyTimer?: ReturnType<typeof setTimeout>;
  private isOpen = false;

  readonly isConnected = (): boolean => this.isOpen;

  readonly onFrame = (listener: (frame: ServerFrame) => void): Unsubscribe =>
    addListener(this.frameListeners, listener);

  /** Events are lost while disconnected, so a listener refetches its data on each connect. */
  readonly onConnectionChange = (listener: (isConnected: boolean) => void): Unsubscribe =>
    addListener(this.connectionListeners, listener);

  /** Returns false, and discards `frame`, while disconnected. */
  sendFrame(frame: ClientFrame): boolean {
    return this.socket?.send(JSON.stringify(frame)) ?? false;
  }

  /** Replaces any current connection at once, and then reconnects with backoff until `disconnect`. */
  connect({ apiUrl, token, WebSocket, onTokenRefused }: ConnectionOptions): void {
    this.disconnect();
    // Spreads out the clients that one server restart disconnects together.
    const jitterFactor = 1 + Math.random();
    const socket = new ReconnectingWebSocket(
      `${apiUrl.replace(/^http/, 'ws')}/ws`,
      ['bearer', token],
      {
        WebSocket,
        connectionTimeout: REQUEST_TIMEOUT_MS,
        minReconnectionDelay: MIN_RECONNECT_DELAY_MS * jitterFactor,
        maxReconnectionDelay: MAX_RECONNECT_DELAY_MS * jitterFactor,
        reconnectionDelayGrowFactor: 2,
        maxEnqueuedMessages: 0,
        shouldReconnectOnClose: ({ code }) => code !== TOKEN_REFUSED_CLOSE_CODE,
      },
    );
    socket.onopen = () => {
      this.heartbeatTimer = setInterval(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
      // The reply carries the server's time.
      this.sendPing();
      this.setIsOpen(true);
    };
    socket.onmessage = ({ data }) => {
      clearTimeout(this.replyTimer);
      const frame: ServerFrame = JSON.parse(data);
      this.frameListeners.forEach((listener) => listener(frame));
    };
    socket.onclose = ({ code }) => {
      this.handleClose();
      if (code === TOKEN_REFUSED_CLOSE_CODE) {
        onTokenRefused();
      }
    };
    this.socket = socket;
  }

  disconnect(): void {
    if (this.socket) {
      // A socket that is already closing reports it later, possibly after the next one has opened.
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    this.handleClose();
  }

  /** The platforms report a dead connection late or never, so an unanswered ping ends it. */
  private sendPing(): void {
    clearTimeout(this.replyTimer);
    this.replyTimer = setTimeout(() => this.socket?.reconnect(), REQUEST_TIMEOUT_MS);
    this.sendFrame({ type: 'ping' });
  }

  private handleClose(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.replyTimer);
    this.setIsOpen(false);
  }

  private setIsOpen(isOpen: boolean): void {
    if (isOpen !== this.isOpen) {
      this.isOpen = isOpen;
      this.connectionListeners.forEach((listener) => listener(isOpen));
    }
  }
}

/** The app's one socket. `useTripSync` connects it. */
export const tripSocket = new TripSocket();

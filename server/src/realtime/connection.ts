import type { WebSocket } from 'ws';

import { type Clock, SECOND_MS } from '../clock.js';
import type { ValidToken } from '../modules/auth/tokens.js';
import type { OutgoingFrame } from './frameSchemas.js';

export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;
export const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;

const CLOSE_CODES = {
  shutdown: 1001,
  unavailable: 1013,
  unauthorized: 4401,
  rate_limited: 4429,
};

/** One open socket. */
export class Connection {
  private isAwaitingPong = false;

  constructor(
    private readonly socket: WebSocket,
    /** The explorer's session token, or null on the partner socket. */
    readonly token: ValidToken | null,
    private readonly clock: Clock,
  ) {
    const heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    socket.on('close', () => clearInterval(heartbeatTimer));
    socket.on('pong', () => {
      this.isAwaitingPong = false;
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: OutgoingFrame): void {
    // A client that does not read would otherwise fill this instance's memory.
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
    } else {
      this.socket.send(JSON.stringify({ serverTime: this.clock.now().toISOString(), ...frame }));
    }
  }

  close(reason: keyof typeof CLOSE_CODES): void {
    this.socket.close(CLOSE_CODES[reason], reason);
    // A phone without signal never completes the closing handshake.
    setTimeout(() => this.socket.terminate(), CLOSE_TIMEOUT_MS).unref();
  }

  private sendHeartbeat(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate();
    } else if (this.token && this.token.expiresAt <= this.clock.now()) {
      this.close('unauthorized');
    } else {
      this.isAwaitingPong = true;
      this.socket.ping();
    }
  }
}

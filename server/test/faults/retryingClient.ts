import assert from 'node:assert';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { DEV_PARTNER_API_KEY } from '../../dev/credentials.js';
import { MINUTE_MS } from '../../src/clock.js';
import { createRequester } from '../support/request.js';

const RETRY_DELAY_MS = 100;
const RETRY_TIMEOUT_MS = 2 * MINUTE_MS;

/** Behaves like the app and a partner's tools: repeats a request until it gets a final answer. */
export class RetryingClient {
  retryCount = 0;
  /** The requests that got 500. An outage must give 503. */
  readonly internalErrors: string[] = [];

  private readonly sockets = new Set<WebSocket>();
  private readonly events = new EventEmitter();

  constructor(private readonly getNextUrl: () => string) {}

  request(token: string, method: string, path: string, body?: unknown) {
    return this.retry(async () => {
      if (method !== 'GET') {
        this.events.emit('write');
      }
      const response = await createRequester(this.getNextUrl())(method, path, { token, body });
      if (response.status === 500) {
        this.internalErrors.push(`${method} ${path}`);
      }
      assert(response.status < 500, `${method} ${path} answered ${response.status}`);
      return response;
    });
  }

  requestAsPartner(method: string, path: string, body?: unknown) {
    return this.request(DEV_PARTNER_API_KEY, method, `/partner${path}`, body);
  }

  /** Sends a chat frame over a socket. Returns false when the server refuses the message. */
  sendChatFrame(token: string, frame: object): Promise<boolean> {
    return this.retry(async () => {
      const socket = new WebSocket(`${this.getNextUrl()}/ws`, ['bearer', token]);
      this.sockets.add(socket);
      return new Promise<boolean>((resolve, reject) => {
        socket.on('open', () => {
          socket.send(JSON.stringify({ type: 'chat.send', ...frame }), () =>
            this.events.emit('frame'),
          );
        });
        socket.on('message', (data) => {
          const { type } = JSON.parse(data.toString());
          if (type === 'chat.ack' || type === 'error') {
            resolve(type === 'chat.ack');
          }
        });
        socket.on('error', reject);
        socket.on('close', (code) => reject(new Error(`socket closed with code ${code}`)));
      });
    });
  }

  cutSockets() {
    this.sockets.forEach((socket) => socket.terminate());
    this.sockets.clear();
  }

  /** Resolves as the `count`th POST request or chat frame from now is sent. */
  async waitForTraffic(type: 'write' | 'frame', count: number) {
    for (let index = 0; index < count; index++) {
      await once(this.events, type);
    }
  }

  private async retry<Result>(attempt: () => Promise<Result>): Promise<Result> {
    const deadlineMs = performance.now() + RETRY_TIMEOUT_MS;
    for (;;) {
      try {
        return await attempt();
      } catch (error) {
        if (performance.now() > deadlineMs) {
          throw error;
        }
        this.retryCount++;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }
}

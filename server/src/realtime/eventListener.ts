import { setInterval, setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import { SECOND_MS } from '../clock.js';
import type { Dependencies } from '../dependencies.js';
import { EVENT_CHANNEL, type RealtimeEvent } from './events.js';

export const LISTENER_APPLICATION_NAME = 'trailhail-listener';
const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 5 * SECOND_MS;
const DATABASE_TIMEOUT_MS = 10 * SECOND_MS;

interface EventHandlers {
  onEvent(event: RealtimeEvent): void;
  /** The events from now until the reconnection are lost. */
  onDisconnect(): void;
}

/** Holds the instance's LISTEN connection, and reconnects when it fails. */
export class EventListener {
  isListening = false;
  private readonly stopController = new AbortController();
  private completion = Promise.resolve();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly handlers: EventHandlers,
  ) {}

  /** Resolves once the first connection listens. */
  start(): Promise<void> {
    return new Promise((resolve) => {
      this.completion = this.listenUntilStopped(resolve);
    });
  }

  stop(): Promise<void> {
    this.isListening = false;
    this.stopController.abort();
    return this.completion;
  }

  private async listenUntilStopped(onListening: () => void): Promise<void> {
    const { signal } = this.stopController;
    while (!signal.aborted) {
      try {
        await this.listenUntilFailure(onListening);
      } catch (error) {
        if (!signal.aborted) {
          this.dependencies.logger.warn({ err: error }, 'LISTEN connection failed');
          this.handlers.onDisconnect();
          await sleep(RECONNECT_DELAY_MS);
        }
      }
    }
  }

  private async listenUntilFailure(onListening: () => void): Promise<void> {
    const client = new pg.Client({
      connectionString: this.dependencies.databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    const failureController = new AbortController();
    const signal = AbortSignal.any([failureController.signal, this.stopController.signal]);
    client.on('error', (error) => failureController.abort(error));
    client.on('notification', ({ payload = '' }) => this.handlers.onEvent(JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
      this.isListening = true;
      onListening();
      // A network partition reports no error on an idle connection, so a query has to detect it.
      for await (const probe of setInterval(PROBE_INTERVAL_MS, 'SELECT 1', { signal })) {
        await client.query(probe);
      }
    } finally {
      this.isListening = false;
      await client.end();
    }
  }
}

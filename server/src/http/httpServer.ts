import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';

import { serve } from '@hono/node-server';

import { SetupError } from '../cli/runCommand.js';
import { SECOND_MS } from '../clock.js';

/** Longer than a proxy's usual 60 s, so that the proxy never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75 * SECOND_MS;
const DRAIN_TIMEOUT_MS = 15 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;
const LOOPBACK_BY_WILDCARD: Record<string, string> = { '0.0.0.0': '127.0.0.1', '::': '::1' };

export interface RunningServer {
  /** The address at which this machine reaches the server. */
  url: string;
  /** Refuses new connections and resolves when the work in progress has finished. */
  stop(): Promise<void>;
}

function formatLocalUrl({ address, port }: AddressInfo): string {
  const host = LOOPBACK_BY_WILDCARD[address] ?? address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

async function drainServer(server: Server): Promise<void> {
  // `close` alone waits for each busy keep-alive connection to time out.
  server.prependListener('request', (_request, response: ServerResponse) => {
    response.setHeader('Connection', 'close');
  });
  const idleCheckTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheckTimer);
  clearTimeout(drainTimer);
}

export async function startHttpServer(
  options: Parameters<typeof serve>[0],
): Promise<RunningServer> {
  const server = serve(options) as Server;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening').catch((error: Error) => {
    throw new SetupError(`Cannot ${error.message}. Choose another HOST or PORT.`);
  });
  return {
    url: formatLocalUrl(server.address() as AddressInfo),
    stop: () => drainServer(server),
  };
}

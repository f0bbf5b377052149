import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';

import { createApp } from './app.js';
import type { Dependencies } from './dependencies.js';
import type { Router } from './http/router.js';
import { allJobs } from './jobs.js';
import { createRealtime } from './realtime/realtime.js';
import { type Job, startWorker } from './worker.js';

export interface ServerOptions {
  host: string;
  port: number;
  jobs?: Job[];
  entryPointRouter?: Router;
}

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in progress. The caller closes the database. */
  stop(): Promise<void>;
}

/** Starts one instance: HTTP, WebSockets and the worker. */
export async function startServer(
  dependencies: Dependencies,
  { host, port, jobs = allJobs, entryPointRouter }: ServerOptions,
): Promise<RunningServer> {
  const realtime = createRealtime(dependencies);
  await realtime.start();
  const server = serve({
    fetch: createApp(dependencies, realtime, entryPointRouter).fetch,
    hostname: host,
    port,
    websocket: { server: realtime.webSocketServer },
  });
  await once(server, 'listening');
  const worker = startWorker(jobs, dependencies);

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      await Promise.all([once(server, 'close'), realtime.stop(), worker.stop()]);
    },
  };
}

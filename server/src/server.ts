import { createApp } from './app.js';
import type { Dependencies } from './dependencies.js';
import { type RunningServer, startHttpServer } from './http/httpServer.js';
import type { Router } from './http/router.js';
import { allJobs } from './jobs.js';
import { createRealtime } from './realtime/realtime.js';
import { type Job, startWorker } from './worker.js';

interface ServerOptions {
  host: string;
  port: number;
  jobs?: Job[];
  entryPointRouter?: Router;
}

/** Starts one instance: HTTP, WebSockets and the worker. The caller closes the database. */
export async function startServer(
  dependencies: Dependencies,
  { host, port, jobs = allJobs, entryPointRouter }: ServerOptions,
): Promise<RunningServer> {
  const realtime = createRealtime(dependencies);
  await realtime.start();
  const httpServer = await startHttpServer({
    fetch: createApp(dependencies, realtime, entryPointRouter).fetch,
    hostname: host,
    port,
    websocket: { server: realtime.webSocketServer },
  });
  const worker = startWorker(jobs, dependencies);

  return {
    url: httpServer.url,
    async stop() {
      await Promise.all([httpServer.stop(), realtime.stop(), worker.stop()]);
    },
  };
}

import { afterAll } from 'vitest';

import { DEV_PARTNER_API_KEY } from '../../dev/credentials.js';
import type { Dependencies } from '../../src/dependencies.js';
import { allJobs, runJobsOnce } from '../../src/jobs.js';
import { createLogger } from '../../src/logger.js';
import { type RunningServer, startServer } from '../../src/server.js';
import { createFakeClock } from './fakeClock.js';
import { createRequester } from './request.js';
import { setUpTestDatabase } from './testDatabase.js';

/**
 * Starts an instance on its own database, with a fake clock and no worker: the test calls
 * `runJobs`. Call it at the top level of a test file, which stops everything when it ends.
 */
export async function setUpTestApp(overrides: Partial<Dependencies> = {}) {
  const { db, databaseUrl } = await setUpTestDatabase();
  const clock = createFakeClock();
  const dependencies: Dependencies = {
    db,
    databaseUrl,
    clock,
    logger: createLogger('error'),
    partnerApiKey: DEV_PARTNER_API_KEY,
    ...overrides,
  };

  const runningServers = new Set<RunningServer>();
  afterAll(() => Promise.all([...runningServers].map((server) => server.stop())));

  /** Starts another instance on the same database. Its worker polls `jobs`. */
  async function startInstance(jobs = allJobs, instanceOverrides: Partial<Dependencies> = {}) {
    const server = await startServer(
      { ...dependencies, ...instanceOverrides },
      { host: '127.0.0.1', port: 0, jobs },
    );
    runningServers.add(server);
    const request = createRequester(server.url);
    return {
      url: server.url,
      request,
      requestAsPartner: (method: string, path: string, body?: unknown) =>
        request(method, path, { token: dependencies.partnerApiKey, body }),
      async stop() {
        runningServers.delete(server);
        await server.stop();
      },
    };
  }

  return {
    ...(await startInstance([])),
    db,
    clock,
    dependencies,
    startInstance,
    runJobs: () => runJobsOnce(dependencies),
  };
}

export type TestApp = Awaited<ReturnType<typeof setUpTestApp>>;

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from 'vitest';

import { devConfigSchema } from '../../dev/config.js';
import { startFakeServices } from '../../dev/fakeServices.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { RunningServer } from '../../src/http/httpServer.js';
import { allJobs, runJobsOnce } from '../../src/jobs.js';
import { startServer } from '../../src/server.js';
import { createFakeClock } from './fakeClock.js';
import { createRequester } from './request.js';
import { setUpTestDatabase } from './testDatabase.js';

/**
 * Starts an instance on its own database, with a fake clock and no worker: the test calls
 * `runJobs`. Call it at the top level of a test file, which stops everything when it ends.
 */
export async function setUpTestApp(overrides: Partial<Dependencies> = {}) {
  const { db, databaseUrl } = await setUpTestDatabase();
  const photoDirectory = await mkdtemp(join(tmpdir(), 'trailhail-photos-'));
  const config = devConfigSchema.parse({
    DATABASE_URL: databaseUrl,
    PORT: 0,
    LOG_LEVEL: 'error',
    PHOTO_DIRECTORY: photoDirectory,
  });
  const fakeServices = await startFakeServices(config, db);
  const clock = createFakeClock();
  const dependencies: Dependencies = { ...fakeServices.dependencies, clock, ...overrides };

  const runningServers = new Set<RunningServer>();
  afterAll(async () => {
    await Promise.all([...runningServers].map((server) => server.stop()));
    await fakeServices.stop();
    await rm(photoDirectory, { recursive: true });
  });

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
    photoDirectory,
    processor: fakeServices.processor,
    mailServer: fakeServices.mailServer,
    startInstance,
    runJobs: () => runJobsOnce(dependencies),
  };
}

export type TestApp = Awaited<ReturnType<typeof setUpTestApp>>;

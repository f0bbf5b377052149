import { DevClock } from '../../dev/devClock.js';
import { createDevTables } from '../../dev/devTables.js';
import { waitForShutdownSignal } from '../../src/cli/signals.js';
import { readConfig, serverConfigSchema } from '../../src/config.js';
import { connectDatabase } from '../../src/db/database.js';
import { createDependencies } from '../../src/dependencies.js';
import { allJobs } from '../../src/jobs.js';
import { startServer } from '../../src/server.js';

// A production instance, except that the fault test can move its clock.

const config = readConfig(serverConfigSchema);
const db = await connectDatabase(config.DATABASE_URL);
const clock = new DevClock(await createDevTables(db));
await clock.loadOffset();
const dependencies = { ...createDependencies(config, db), clock };
const server = await startServer(dependencies, {
  host: config.HOST,
  port: config.PORT,
  jobs: [...allJobs, { name: 'loadClockOffset', intervalMs: 100, run: () => clock.loadOffset() }],
});
const shutdownSignal = waitForShutdownSignal();
dependencies.logger.info({ url: server.url }, 'listening');

await shutdownSignal;
await server.stop();
await db.destroy();

import { runCommand } from '../src/cli/runCommand.js';
import { waitForShutdownSignal } from '../src/cli/signals.js';
import { readConfig } from '../src/config.js';
import { connectDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { allJobs } from '../src/jobs.js';
import { startServer } from '../src/server.js';
import { devConfigSchema } from './config.js';
import { createDatabaseIfAbsent } from './databaseAdmin.js';
import { DevClock } from './devClock.js';
import { createDevRouter } from './devRoutes.js';
import { createDevTables } from './devTables.js';
import { createEntryPointRouter } from './entryPointRouter.js';
import { FakePushGateway } from './fakePushGateway.js';
import { startFakeServices } from './fakeServices.js';
import { loadSampleData } from './sample/loadSampleData.js';
import { sampleImageRouter } from './sample/routes.js';
import { createGuideSimulator } from './simulator/guideSimulator.js';

await runCommand(async () => {
  const config = readConfig(devConfigSchema);
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const db = await connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  await migrateDatabase(db);

  const clock = new DevClock(await createDevTables(db));
  await clock.loadOffset();
  // Another instance on the same database may advance the clock.
  const clockJob = { name: 'loadClockOffset', intervalMs: 250, run: () => clock.loadOffset() };

  const fakeServices = await startFakeServices(config, db);
  const pushGateway = new FakePushGateway();
  const dependencies = { ...fakeServices.dependencies, clock, pushGateway };
  const simulator = createGuideSimulator(dependencies);

  await loadSampleData(dependencies);
  const server = await startServer(dependencies, {
    host: config.HOST,
    port: config.PORT,
    jobs: [...allJobs, clockJob],
    entryPointRouter: createEntryPointRouter([
      createDevRouter(clock, fakeServices),
      pushGateway.router,
      simulator.router,
      sampleImageRouter,
    ]),
  });
  simulator.start(server.url, config.GUIDE_SIMULATOR);
  console.log(`Trailhail API: ${server.url} (sent mail: ${server.url}/dev/mail)`);

  await waitForShutdownSignal();
  await simulator.stop();
  await server.stop();
  await fakeServices.stop();
  await db.destroy();
});

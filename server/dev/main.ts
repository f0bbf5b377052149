import { cors } from 'hono/cors';

import { runCommand } from '../src/cli/runCommand.js';
import { systemClock } from '../src/clock.js';
import { readConfig } from '../src/config.js';
import { connectDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import type { Dependencies } from '../src/dependencies.js';
import { createRouter } from '../src/http/router.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { devConfigSchema } from './config.js';
import { createDatabaseIfAbsent } from './databaseAdmin.js';
import { FakePushGateway } from './fakePushGateway.js';
import { loadSampleData } from './sample/loadSampleData.js';
import { sampleImageRouter } from './sample/routes.js';
import { createGuideSimulator } from './simulator/guideSimulator.js';

await runCommand(async () => {
  const config = readConfig(devConfigSchema);
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const db = await connectDatabase(config.DATABASE_URL);
  await migrateDatabase(db);

  const pushGateway = new FakePushGateway();
  const dependencies: Dependencies = {
    db,
    databaseUrl: config.DATABASE_URL,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    partnerApiKey: config.PARTNER_API_KEY,
    pushGateway,
  };
  const simulator = createGuideSimulator(dependencies);

  const entryPointRouter = createRouter();
  entryPointRouter.use(cors());
  for (const router of [pushGateway.router, simulator.router, sampleImageRouter]) {
    entryPointRouter.route('/', router);
  }

  const server = await startServer(dependencies, {
    host: config.HOST,
    port: config.PORT,
    entryPointRouter,
  });
  await loadSampleData(dependencies, server.url);
  if (config.GUIDE_SIMULATOR === 'on') {
    await simulator.start(server.url);
  }
  console.log(`Trailhail API: ${server.url}`);
});

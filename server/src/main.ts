import { runCommand } from './cli/runCommand.js';
import { waitForShutdownSignal } from './cli/signals.js';
import { readConfig, serverConfigSchema } from './config.js';
import { connectDatabase } from './db/database.js';
import { assertDatabaseMigrated } from './db/migrate.js';
import { createDependencies } from './dependencies.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = readConfig(serverConfigSchema);
  const db = await connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  await assertDatabaseMigrated(db);
  const dependencies = createDependencies(config, db);
  const server = await startServer(dependencies, { host: config.HOST, port: config.PORT });
  const shutdownSignal = waitForShutdownSignal();
  dependencies.logger.info({ url: server.url }, 'listening');

  dependencies.logger.info({ signal: await shutdownSignal }, 'draining');
  await server.stop();
  await db.destroy();
});

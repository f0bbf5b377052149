import { runCommand } from './cli/runCommand.js';
import { systemClock } from './clock.js';
import { readConfig, serverConfigSchema } from './config.js';
import { connectDatabase } from './db/database.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = readConfig(serverConfigSchema);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer(
    {
      db: await connectDatabase(config.DATABASE_URL),
      databaseUrl: config.DATABASE_URL,
      clock: systemClock,
      logger,
      partnerApiKey: config.PARTNER_API_KEY,
    },
    { host: config.HOST, port: config.PORT },
  );
  logger.info({ url: server.url }, 'listening');
});

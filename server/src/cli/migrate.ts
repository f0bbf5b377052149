import { databaseConfigSchema, readConfig } from '../config.js';
import { connectDatabase } from '../db/database.js';
import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const db = await connectDatabase(readConfig(databaseConfigSchema).DATABASE_URL);
  const migrationNames = await migrateDatabase(db);
  await db.destroy();
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});

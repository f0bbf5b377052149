import path from 'node:path';

import { SingleBar } from 'cli-progress';

import { systemClock } from '../clock.js';
import { databaseConfigSchema, readConfig } from '../config.js';
import { connectDatabase, type Database } from '../db/database.js';
import { assertDatabaseMigrated } from '../db/migrate.js';
import { ImportError } from '../modules/catalog/importError.js';
import { importManifest } from '../modules/catalog/service.js';
import { formatSummary, type ImportSummary } from '../modules/catalog/summary.js';
import { runCommand, SetupError } from './runCommand.js';

const USAGE = 'Usage: npm run import --prefix server -- [--force] <manifest>...';

async function importWithProgressBar(
  db: Database,
  manifestPath: string,
  force: boolean,
): Promise<ImportSummary> {
  const progressBar = new SingleBar({
    format: '{manifestName} [{bar}] {percentage}% {phase}, {duration_formatted}',
    barsize: 24,
    clearOnComplete: true,
  });
  progressBar.start(1, 0, { manifestName: path.basename(manifestPath), phase: 'starting' });
  try {
    return await importManifest({ db, clock: systemClock }, manifestPath, {
      force,
      onProgress: ({ phase, readFraction }) => progressBar.update(readFraction, { phase }),
    });
  } finally {
    progressBar.stop();
  }
}

await runCommand(async () => {
  const args = process.argv.slice(2);
  const force = args.includes('--force');
  const manifestPaths = args.filter((arg) => arg !== '--force');
  if (manifestPaths.length === 0 || manifestPaths.some((arg) => arg.startsWith('-'))) {
    throw new SetupError(USAGE);
  }
  // npm runs scripts in the package's directory and records the caller's in INIT_CWD.
  const callerDirectory = process.env.INIT_CWD ?? process.cwd();
  const db = await connectDatabase(readConfig(databaseConfigSchema).DATABASE_URL);
  await assertDatabaseMigrated(db);

  for (const manifestPath of manifestPaths) {
    try {
      const absolutePath = path.resolve(callerDirectory, manifestPath);
      console.log(formatSummary(await importWithProgressBar(db, absolutePath, force)));
    } catch (error) {
      console.error(
        `${manifestPath} failed:`,
        error instanceof ImportError ? error.message : error,
      );
      process.exitCode = 1;
    }
  }
  await db.destroy();
});

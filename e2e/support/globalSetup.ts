import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';
import { dropDatabase } from '../../server/dev/databaseAdmin.ts';
import { createDatabaseUrl, startServerProcess } from './serverProcess.ts';

const VITE_OPTIONS = {
  configFile: fileURLToPath(new URL('../../dev/preview/vite.config.mts', import.meta.url)),
  logLevel: 'error',
} as const;

/** Starts the server once, which migrates the database and loads the sample data. */
async function createTemplateDatabase() {
  const databaseUrl = createDatabaseUrl();
  const server = await startServerProcess({ databaseUrl, hasSimulator: false });
  await server.stop();
  return databaseUrl;
}

export default async function setUpSuite() {
  const [templateUrl] = await Promise.all([createTemplateDatabase(), build(VITE_OPTIONS)]);
  const previewServer = await preview({ ...VITE_OPTIONS, preview: { port: 0 } });
  process.env.E2E_TEMPLATE_DATABASE_URL = templateUrl;
  process.env.E2E_PREVIEW_URL = previewServer.resolvedUrls?.local[0];
  return async () => {
    await previewServer.close();
    await dropDatabase(templateUrl);
  };
}

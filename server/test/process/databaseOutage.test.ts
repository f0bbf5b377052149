import { sql } from 'kysely';
import { afterAll, afterEach, expect, it } from 'vitest';

import { getDatabaseName, replaceDatabaseName } from '../../dev/databaseAdmin.js';
import { createDatabase } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { completeTrip } from '../payments/paymentScenario.js';
import { setUpTestApp } from '../support/testApp.js';

const POLL_OPTIONS = { timeout: 20_000 };

const app = await setUpTestApp({ logger: createLogger('silent') });
const databaseName = getDatabaseName(app.dependencies.databaseUrl);
const adminDb = createDatabase(replaceDatabaseName(app.dependencies.databaseUrl, 'postgres'));

async function startOutage() {
  await sql`ALTER DATABASE ${sql.id(databaseName)} ALLOW_CONNECTIONS false`.execute(adminDb);
  await sql`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = ${databaseName}
  `.execute(adminDb);
}

async function endOutage() {
  await sql`ALTER DATABASE ${sql.id(databaseName)} ALLOW_CONNECTIONS true`.execute(adminDb);
}

afterEach(endOutage);
afterAll(() => adminDb.destroy());

it('returns 503 while the database is unavailable', async () => {
  await startOutage();

  const response = await app.request('GET', '/health');

  expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
});

it('serves requests when the database returns', async () => {
  await startOutage();
  await endOutage();

  expect((await app.request('GET', '/health')).status).toBe(200);
});

it('resumes its jobs when the database returns', async () => {
  const logLines: string[] = [];
  const logger = createLogger('error', { write: (line) => logLines.push(line) });
  await app.startInstance(undefined, { logger });
  await startOutage();
  await expect.poll(() => logLines.join(), POLL_OPTIONS).toContain('sendDueCharges');

  await endOutage();
  const trip = await completeTrip(app);

  await expect.poll(trip.getTrip, POLL_OPTIONS).toMatchObject({ chargeStatus: 'succeeded' });
});

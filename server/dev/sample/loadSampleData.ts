import { sql } from 'kysely';

import type { Database } from '../../src/db/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import { startServer } from '../../src/server.js';
import { createApiClient } from '../apiClient.js';
import { createTestAccounts } from './accounts.js';
import { importCatalog } from './catalog.js';
import { ManualClock, type SampleContext } from './context.js';
import guides from './guides.json' with { type: 'json' };
import testLogins from './testLogins.json' with { type: 'json' };

/** Deletes the accounts and guides of an interrupted load. Its imports are repeatable. */
async function deletePartialLoad(db: Database): Promise<void> {
  const emails = testLogins.map((login) => login.email);
  const guideIds = guides.map((guide) => guide.id);
  const userIds = db.selectFrom('users').select('id').where('email', 'in', emails);
  const tripIds = db.selectFrom('trips').select('id').where('userId', 'in', userIds);
  await db.deleteFrom('charges').where('tripId', 'in', tripIds).execute();
  await db.deleteFrom('users').where('id', 'in', userIds).execute();
  await db.deleteFrom('guides').where('id', 'in', guideIds).execute();
}

async function createGuides({ partnerClient }: SampleContext): Promise<void> {
  for (const { id, ...guide } of guides) {
    await partnerClient.send('PUT', `/guides/${id}`, guide);
  }
}

/** Uses a private instance that has a manual clock, runs no jobs and sends no push. */
async function createSampleData(dependencies: Dependencies, loadedAt: Date): Promise<void> {
  const clock = new ManualClock(loadedAt);
  const privateDependencies = { ...dependencies, clock, pushGateway: undefined };
  const server = await startServer(privateDependencies, { host: '127.0.0.1', port: 0, jobs: [] });
  const context: SampleContext = {
    ...privateDependencies,
    loadedAt,
    apiUrl: server.url,
    partnerClient: createApiClient(`${server.url}/partner`, dependencies.partnerApiKey),
  };
  try {
    await importCatalog(context);
    await createGuides(context);
    await createTestAccounts(context);
  } finally {
    await server.stop();
  }
}

/**
 * Loads the sample unless `dev.sample_loads` records a complete load. Call it before the server
 * starts: a worker on the current time would expire the offers of the past trips.
 */
export async function loadSampleData(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  // The transaction covers only the record and the lock, for which a second instance waits.
  await db.transaction().execute(async (transaction) => {
    await sql`
      SET LOCAL idle_in_transaction_session_timeout = 0;
      SELECT pg_advisory_xact_lock(hashtext('sample data'));
      CREATE TABLE IF NOT EXISTS dev.sample_loads (loaded_at timestamptz NOT NULL);
    `.execute(transaction);
    const { rows } = await sql`SELECT loaded_at FROM dev.sample_loads`.execute(transaction);
    if (rows.length > 0) {
      return;
    }
    const loadedAt = clock.now();
    await deletePartialLoad(db);
    await createSampleData(dependencies, loadedAt);
    await sql`INSERT INTO dev.sample_loads VALUES (${loadedAt})`.execute(transaction);
  });
}

import { sql } from 'kysely';
import { expect } from 'vitest';

import type { Database } from '../../src/db/database.js';

/** Resolves when one connection to the test's database is waiting for a lock. */
export async function waitForBlockedConnection(db: Database) {
  const query = sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `;
  await expect
    .poll(async () => (await query.execute(db)).rows, { timeout: 30_000 })
    .toHaveLength(1);
}

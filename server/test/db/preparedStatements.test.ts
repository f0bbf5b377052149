import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { createDatabase } from '../../src/db/database.js';
import { PREPARED } from '../../src/db/preparedStatements.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { databaseUrl } = await setUpTestDatabase();

function createSingleConnectionDatabase() {
  const db = createDatabase(databaseUrl, 1);
  onTestFinished(() => db.destroy());
  return db;
}

it('prepares a marked statement once, and no other statement', async () => {
  const db = createSingleConnectionDatabase();

  for (const value of [1, 2]) {
    await sql`SELECT ${value}::integer AS marked ${PREPARED}`.execute(db);
    await sql`SELECT ${value}::integer AS unmarked`.execute(db);
  }

  const { rows } = await sql`SELECT statement FROM pg_prepared_statements`.execute(db);
  expect(rows).toEqual([{ statement: expect.stringContaining('AS marked') }]);
});

it('recovers after one failure when a migration adds a result column', async () => {
  const db = createSingleConnectionDatabase();
  const query = db.selectFrom('offers').selectAll().modifyEnd(PREPARED);
  await query.execute();

  await sql`ALTER TABLE offers ADD COLUMN added_column text`.execute(db);

  await expect(query.execute()).rejects.toThrow('cached plan must not change result type');
  expect(await query.execute()).toEqual([]);
});

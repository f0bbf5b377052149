import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { createDatabase } from '../../src/db/database.js';
import { type Placeholders, prepareQuery } from '../../src/db/preparedQuery.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { databaseUrl } = await setUpTestDatabase();

const sumQuery = prepareQuery(
  (_db, values: Placeholders<Record<string, number>>) =>
    sql`SELECT 0 + ${sql.join(Object.values(values), sql` + `)} AS value_sum`,
);
const offersQuery = prepareQuery((db) => db.selectFrom('offers').selectAll());

function createSingleConnectionDatabase() {
  const db = createDatabase(databaseUrl, 1);
  onTestFinished(() => db.destroy());
  return db;
}

it('prepares its statement once, and no other statement', async () => {
  const db = createSingleConnectionDatabase();

  for (const value of [1, 2]) {
    await sumQuery.execute(db, { first: value });
    await sql`SELECT ${value}::integer AS unprepared`.execute(db);
  }

  const { rows } = await sql`SELECT statement FROM pg_prepared_statements`.execute(db);
  expect(rows).toEqual([{ statement: expect.stringContaining('AS value_sum') }]);
});

it('binds the values of each call', async () => {
  const db = createSingleConnectionDatabase();
  await sumQuery.execute(db, { first: 1 });

  expect(await sumQuery.execute(db, { first: 2 })).toEqual([{ valueSum: 2 }]);
});

it('builds another statement for other keys', async () => {
  const db = createSingleConnectionDatabase();
  await sumQuery.execute(db, { first: 1 });

  expect(await sumQuery.execute(db, { first: 1, second: 2 })).toEqual([{ valueSum: 3 }]);
});

it('recovers after one failure when a migration adds a result column', async () => {
  const db = createSingleConnectionDatabase();
  await offersQuery.execute(db, {});

  await sql`ALTER TABLE offers ADD COLUMN added_column text`.execute(db);

  await expect(offersQuery.execute(db, {})).rejects.toThrow(
    'cached plan must not change result type',
  );
  expect(await offersQuery.execute(db, {})).toEqual([]);
});

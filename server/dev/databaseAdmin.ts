import { type RawBuilder, sql } from 'kysely';

import { connectDatabase } from '../src/db/database.js';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the maintenance database of the same server and returns its row count. */
async function runAdminStatement(
  databaseUrl: string,
  statement: RawBuilder<unknown>,
): Promise<number> {
  const db = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return (await statement.execute(db.withoutPlugins())).rows.length;
  } finally {
    await db.destroy();
  }
}

export async function createDatabaseIfAbsent(
  databaseUrl: string,
  templateName = 'template1',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rowCount = await runAdminStatement(
    databaseUrl,
    sql`SELECT 1 FROM pg_database WHERE datname = ${name}`,
  );
  if (rowCount === 0) {
    await runAdminStatement(
      databaseUrl,
      sql`CREATE DATABASE ${sql.id(name)} TEMPLATE ${sql.id(templateName)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runAdminStatement(databaseUrl, sql`DROP DATABASE IF EXISTS ${sql.id(name)} WITH (FORCE)`);
}

import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { type Migration, Migrator, sql } from 'kysely';
import pg from 'pg';

import { SetupError } from '../cli/runCommand.js';
import type { Database } from './database.js';
import { REQUIRED_EXTENSIONS } from './extensions.js';

const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

// Kysely's FileMigrationProvider imports from inside node_modules, where Vitest cannot load TypeScript.
async function loadMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames.filter((name) => /\.[jt]s$/.test(name))) {
    const fileUrl = new URL(fileName, MIGRATION_DIRECTORY);
    migrations[path.parse(fileName).name] = await import(fileUrl.href);
  }
  return migrations;
}

export function createMigrator(db: Database): Migrator {
  return new Migrator({
    db,
    provider: { getMigrations: loadMigrations },
    allowUnorderedMigrations: true,
  });
}

async function assertExtensionsAvailable(db: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`SELECT name FROM pg_available_extensions`.execute(
    db,
  );
  const missingNames = REQUIRED_EXTENSIONS.filter((name) => !rows.some((row) => row.name === name));
  if (missingNames.length > 0) {
    throw new SetupError(
      `Install these extensions on the PostgreSQL server at DATABASE_URL: ${missingNames.join(', ')}.`,
    );
  }
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(db: Database): Promise<string[]> {
  await assertExtensionsAvailable(db);
  const { error, results = [] } = await createMigrator(db).migrateToLatest();
  if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
    throw new SetupError(`Cannot migrate (${error.message}). Name a superuser in DATABASE_URL.`);
  }
  if (error) {
    throw error;
  }
  return results.map((result) => result.migrationName);
}

export async function assertDatabaseMigrated(db: Database): Promise<void> {
  const migrations = await createMigrator(db).getMigrations();
  if (migrations.some((migration) => !migration.executedAt)) {
    throw new SetupError(
      'The database has pending migrations. Run `npm run migrate --prefix server`.',
    );
  }
}

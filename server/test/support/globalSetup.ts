import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.js';
import { databaseConfigSchema, readConfig } from '../../src/config.js';
import { createDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database per run, which each test file then clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateUrl = replaceDatabaseName(
    readConfig(databaseConfigSchema).DATABASE_URL,
    `trailhail_test_${randomBytes(4).toString('hex')}`,
  );
  await createDatabaseIfAbsent(templateUrl);
  const db = createDatabase(templateUrl);
  try {
    await migrateDatabase(db);
  } catch (error) {
    await dropDatabase(templateUrl);
    throw error;
  } finally {
    await db.destroy();
  }
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}

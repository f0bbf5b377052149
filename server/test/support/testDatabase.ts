import { randomBytes } from 'node:crypto';

import { afterAll, inject } from 'vitest';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.js';
import { createDatabase } from '../../src/db/database.js';

/** Clones the migrated template. Call it at the top level of a test file, which then drops it. */
export async function setUpTestDatabase() {
  const templateUrl = inject('templateDatabaseUrl');
  const templateName = getDatabaseName(templateUrl);
  const databaseUrl = replaceDatabaseName(
    templateUrl,
    `${templateName}_${randomBytes(4).toString('hex')}`,
  );
  await createDatabaseIfAbsent(databaseUrl, templateName);
  const db = createDatabase(databaseUrl);

  afterAll(async () => {
    await db.destroy();
    await dropDatabase(databaseUrl);
  });
  return { db, databaseUrl };
}

import { type Kysely, sql } from 'kysely';

import { REQUIRED_EXTENSIONS } from '../src/db/extensions.js';

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const extension of REQUIRED_EXTENSIONS) {
    await sql`CREATE EXTENSION IF NOT EXISTS ${sql.id(extension)}`.execute(db);
  }
}

import { sql } from 'kysely';

import type { Database } from '../../src/db/database.js';

/** Returns the names of the tables in which any column contains one of `values`. */
export async function findTablesContaining(db: Database, values: string[]) {
  const tableNames = [];
  for (const { schema = 'public', name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.id(schema, name)} AS table_row, unnest(${values}::text[]) AS search_text
      WHERE strpos(table_row::text, search_text) > 0
      LIMIT 1
    `.execute(db);
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

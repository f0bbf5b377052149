import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { PrefixDictionary } from './nameRules.js';

/** Returns the entries of those `prefixes` that start a word in the name of some place. */
export async function readPrefixDictionary(
  db: Database,
  prefixes: string[],
): Promise<PrefixDictionary> {
  const entries = await db
    .selectFrom('placePrefixCounts')
    .selectAll()
    .where('prefix', '=', sql<string>`ANY(${prefixes})`)
    .where('prefixCount', '>', 0)
    .execute();
  return new Map(entries.map((entry) => [entry.prefix, entry]));
}

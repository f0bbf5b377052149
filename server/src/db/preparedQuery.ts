import { type CompiledQuery, type RawBuilder, sql } from 'kysely';

import type { Database } from './database.js';
import { registerStatement } from './preparingPool.js';

/** A statement parameter for each key of `Values`. */
export type Placeholders<Values> = { [Key in keyof Values]: RawBuilder<Values[Key]> };

interface PreparedQuery<Values, Row> {
  execute(db: Database, values: Values): Promise<Row[]>;
  executeTakeFirst(db: Database, values: Values): Promise<Row | undefined>;
}

class Placeholder {
  constructor(readonly key: string) {}
}

/**
 * Defines a frequent statement, which Kysely builds once and each connection parses once for each
 * set of keys in `values`. PostgreSQL may reuse its plan, so the best plan must not depend on the
 * values. Call it at the top level of a module.
 */
export function prepareQuery<Values extends object, Row>(
  buildQuery: (
    db: Database,
    placeholders: Placeholders<Values>,
  ) => { compile(db: Database): CompiledQuery<Row> },
): PreparedQuery<Values, Row> {
  const queriesByKeys = new Map<string, CompiledQuery<Row>>();

  function compileQuery(db: Database, keys: string[]): CompiledQuery<Row> {
    const placeholders = keys.map((key) => [key, sql.val(new Placeholder(key))]);
    const query = buildQuery(db, Object.fromEntries(placeholders)).compile(db);
    registerStatement(query.sql);
    queriesByKeys.set(keys.join(), query);
    return query;
  }

  async function execute(db: Database, values: Values): Promise<Row[]> {
    const keys = Object.keys(values);
    const query = queriesByKeys.get(keys.join()) ?? compileQuery(db, keys);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.key as keyof Values] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  }

  return { execute, executeTakeFirst: async (db, values) => (await execute(db, values))[0] };
}

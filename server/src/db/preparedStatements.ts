import { type PostgresPool, type PostgresPoolClient, type RawBuilder, sql } from 'kysely';
import type pg from 'pg';

const PREPARED_COMMENT = '/* prepared */';
const RESULT_TYPE_CHANGED_SQLSTATE = '0A000';

/**
 * Ends a frequent statement that each connection parses once, and whose plan PostgreSQL may reuse.
 * The statement must inline no varying value, because a connection keeps every distinct text.
 */
export const PREPARED = sql.raw(PREPARED_COMMENT);

/** Hides the length of `values` from PostgreSQL, which plans again for every short array. */
export function createArrayParameter<Value>(
  values: Value[],
  elementType: 'bigint' | 'text' | 'uuid',
): RawBuilder<Value[]> {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql`(SELECT ${values}::${arrayType})::${arrayType}`;
}

const statementNamesByText = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!text.trimEnd().endsWith(PREPARED_COMMENT)) {
    return undefined;
  }
  const name = statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return name;
}

function createPreparingClient(client: pg.PoolClient): PostgresPoolClient {
  let hasStaleStatement = false;

  async function query(text: string, values: unknown[]): Promise<unknown> {
    try {
      return await client.query({ name: getStatementName(text), text, values });
    } catch (error) {
      // After a migration changes the columns of a result, only a new connection recovers.
      hasStaleStatement ||= (error as pg.DatabaseError).code === RESULT_TYPE_CHANGED_SQLSTATE;
      throw error;
    }
  }

  return {
    // Kysely's type has a second overload for cursors, which this server does not configure.
    query: query as typeof query & PostgresPoolClient['query'],
    release: (shouldDestroy) => client.release(shouldDestroy || hasStaleStatement),
  };
}

/** pg prepares a statement that has a name, which Kysely has no way to pass. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => createPreparingClient(await pool.connect()),
    end: () => pool.end(),
  };
}

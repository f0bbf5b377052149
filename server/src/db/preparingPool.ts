import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const RESULT_TYPE_CHANGED_SQLSTATE = '0A000';

const statementNamesByText = new Map<string, string>();

/** Makes each connection prepare the statement `text` on its first use. */
export function registerStatement(text: string): void {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
  }
}

function createPreparingClient(client: pg.PoolClient): PostgresPoolClient {
  let hasStaleStatement = false;

  async function query(text: string, values: unknown[]): Promise<unknown> {
    try {
      return await client.query({ name: statementNamesByText.get(text), text, values });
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

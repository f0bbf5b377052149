import { CamelCasePlugin, Kysely, PostgresDialect, sql, type Transaction } from 'kysely';
import pg from 'pg';

import { SetupError } from '../cli/runCommand.js';
import { SECOND_MS } from '../clock.js';
import { createPreparingPool } from './preparingPool.js';
import type { Tables } from './tables.js';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

export const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;
/** Releases the locks of an instance that loses power or its network, which TCP detects hours later. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND_MS;

const typeParsers = new pg.TypeOverrides();
// A calendar date stays a string, because a Date would shift it by the process's time zone.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);

// pg emits 'error' for a lost connection, which ends the process unless it has a listener.
// The affected query rejects by itself, and the pool replaces the connection.
function ignoreConnectionError(): void {}

export function createDatabase(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    // A new connection has no prepared statements or cached catalog, so idle ones stay open.
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // JIT compilation and parallel workers cost more than they save on short PostGIS queries.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
    types: typeParsers,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Creates the pool and verifies that PostgreSQL accepts a connection. */
export async function connectDatabase(databaseUrl: string, poolSize?: number): Promise<Database> {
  const db = createDatabase(databaseUrl, poolSize);
  try {
    await sql`SELECT 1`.execute(db);
    return db;
  } catch (error) {
    await db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or correct DATABASE_URL.`,
      { cause: error },
    );
  }
}

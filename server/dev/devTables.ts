import { type Generated, type Kysely, sql } from 'kysely';

import type { Database } from '../src/db/database.js';
import type { Tables } from '../src/db/tables.js';
import type {
  CardSetupResult,
  ChargeRequest,
  ChargeResult,
} from '../src/gateways/paymentGateway.js';

export type ChargeOutcome = 'decline' | 'timeout';

type DevTables = {
  'dev.clockAdvances': { advanceMs: number };
  'dev.cardSetups': { id: string; result: CardSetupResult };
  'dev.charges': ChargeRequest & { id: Generated<number>; status: ChargeResult['status'] };
  'dev.chargeOutcomes': { id: Generated<number>; outcome: ChargeOutcome };
  'dev.detachedCards': { paymentMethodId: string };
};

export type DevDatabase = Kysely<Tables & DevTables>;

/** Keeps the state of the fakes in a schema of its own, so that it survives a restart. */
export async function createDevTables(db: Database): Promise<DevDatabase> {
  await sql`
    -- IF NOT EXISTS does not protect against an instance that starts at the same time.
    SELECT pg_advisory_xact_lock(hashtext('dev tables'));
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.clock_advances (advance_ms bigint NOT NULL);
    CREATE TABLE IF NOT EXISTS dev.card_setups (id text PRIMARY KEY, result jsonb NOT NULL);
    CREATE TABLE IF NOT EXISTS dev.charges (
      id serial,
      idempotency_key text PRIMARY KEY,
      payment_method_id text NOT NULL,
      amount_cents integer NOT NULL,
      trip_id text NOT NULL,
      kind text NOT NULL,
      status text NOT NULL
    );
    CREATE TABLE IF NOT EXISTS dev.charge_outcomes (id serial PRIMARY KEY, outcome text NOT NULL);
    CREATE TABLE IF NOT EXISTS dev.detached_cards (payment_method_id text PRIMARY KEY);
  `.execute(db);
  return db.withTables<DevTables>();
}

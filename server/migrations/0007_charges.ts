import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE charges (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid REFERENCES users ON DELETE SET NULL,
      -- Not a foreign key: a charge record outlives the trips of a deleted account.
      trip_id uuid NOT NULL,
      kind text NOT NULL CHECK (kind IN ('fare', 'cancel_fee', 'tip')),
      client_id text,
      amount_cents integer NOT NULL CHECK (amount_cents > 0),
      status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
      is_superseded boolean NOT NULL DEFAULT false CHECK (status = 'failed' OR NOT is_superseded),
      is_final_attempt boolean NOT NULL DEFAULT false,
      payment_method_id text NOT NULL,
      card_brand text NOT NULL,
      card_last4 text NOT NULL,
      decline_message text,
      attempt_count integer NOT NULL DEFAULT 0,
      next_attempt_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (trip_id, client_id)
    );
    CREATE UNIQUE INDEX charges_one_current_per_trip_and_kind
      ON charges (trip_id, kind) WHERE NOT is_superseded;
    CREATE INDEX charges_user_id_status_index ON charges (user_id, status);
    CREATE INDEX charges_due_index ON charges (next_attempt_at) WHERE status = 'pending';

    CREATE TABLE card_setups (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      processor_setup_id text NOT NULL,
      is_confirmed boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX card_setups_user_id_index ON card_setups (user_id);

    CREATE TABLE card_detachments (
      payment_method_id text PRIMARY KEY,
      next_attempt_at timestamptz NOT NULL
    );
  `.execute(db);
}

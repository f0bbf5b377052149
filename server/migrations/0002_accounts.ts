import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      password_hash text NOT NULL,
      name text,
      phone text,
      birth_date date,
      tier smallint NOT NULL DEFAULT 1 CHECK (tier BETWEEN 1 AND 3),
      payment_method_id text,
      card_brand text,
      card_last4 text,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE auth_tokens (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      token_hash bytea NOT NULL UNIQUE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('session', 'emergency')),
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX auth_tokens_user_id_index ON auth_tokens (user_id);
    CREATE INDEX auth_tokens_expires_at_index ON auth_tokens (expires_at);

    CREATE TABLE password_resets (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      code_hash text,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL,
      next_send_at timestamptz
    );

    -- rate-limiter-flexible defines these columns and their order.
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `.execute(db);
}

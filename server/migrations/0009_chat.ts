import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE messages (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
      sequence integer NOT NULL,
      sender_role text NOT NULL CHECK (sender_role IN ('explorer', 'guide', 'system')),
      client_id text NOT NULL,
      body text NOT NULL,
      sent_at timestamptz NOT NULL,
      UNIQUE (trip_id, sequence),
      UNIQUE (trip_id, client_id, sender_role)
    );
  `.execute(db);
}

import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- trip_id has no foreign key, so that storing an alert never waits for a lock on the trip.
    CREATE TABLE emergency_alerts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid REFERENCES users ON DELETE SET NULL,
      client_id text NOT NULL,
      name text,
      phone text,
      trip_id uuid,
      lat double precision,
      lon double precision,
      accuracy_m double precision,
      located_at timestamptz,
      created_at timestamptz NOT NULL,
      delivered_at timestamptz NOT NULL,
      acknowledged_at timestamptz,
      UNIQUE (user_id, client_id)
    );
    CREATE INDEX emergency_alerts_unacknowledged_index ON emergency_alerts (delivered_at, id)
      WHERE acknowledged_at IS NULL;
  `.execute(db);
}

import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE push_claims (
      trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
      notification_id text NOT NULL,
      PRIMARY KEY (trip_id, notification_id)
    );
  `.execute(db);
}

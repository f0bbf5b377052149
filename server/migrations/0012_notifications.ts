import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE push_claims (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      notification_id text NOT NULL,
      PRIMARY KEY (user_id, notification_id)
    );
  `.execute(db);
}

import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE photos (
      id uuid PRIMARY KEY,
      trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
      client_id text NOT NULL,
      taken_at timestamptz NOT NULL,
      watermarked boolean NOT NULL,
      width integer NOT NULL,
      height integer NOT NULL,
      UNIQUE (trip_id, client_id)
    );

    CREATE TABLE photo_deletions (
      user_id uuid PRIMARY KEY,
      next_attempt_at timestamptz NOT NULL
    );
  `.execute(db);
}

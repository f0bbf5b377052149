import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE guides (
      id text PRIMARY KEY,
      name text NOT NULL,
      bio text NOT NULL,
      photo_url text,
      tier smallint NOT NULL CHECK (tier BETWEEN 1 AND 3),
      activities text[] NOT NULL,
      background_check text NOT NULL CHECK (background_check IN ('pending', 'passed', 'failed')),
      referral_code text NOT NULL CONSTRAINT guides_referral_code_key UNIQUE,
      base_rate_cents integer NOT NULL CHECK (base_rate_cents > 0),
      is_available boolean NOT NULL,
      rating double precision NOT NULL DEFAULT 0,
      rating_count integer NOT NULL DEFAULT 0,
      lat double precision,
      lon double precision,
      located_at timestamptz,
      location geography(Point, 4326)
        GENERATED ALWAYS AS (ST_SetSRID(ST_MakePoint(lon, lat), 4326)::geography) STORED,
      CHECK ((lat IS NULL) = (lon IS NULL))
    );

    CREATE INDEX guides_location_index ON guides USING gist (location);
    -- The planner overrates ST_DWithin, and a parallel worker takes longer to start than the scan.
    ALTER TABLE guides SET (parallel_workers = 0);

    CREATE TABLE favorites (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      guide_id text NOT NULL REFERENCES guides,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, guide_id)
    );
  `.execute(db);
}

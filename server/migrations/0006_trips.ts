import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE trips (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      client_id text NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      version integer NOT NULL DEFAULT 1,
      status text NOT NULL CHECK (status IN (
        'scheduled', 'requested', 'matching', 'accepted', 'guide_en_route', 'arrived',
        'in_progress', 'completed', 'cancelled', 'no_match'
      )),

      place_id bigint NOT NULL REFERENCES places,
      place_lat double precision NOT NULL,
      place_lon double precision NOT NULL,
      place_location geography GENERATED ALWAYS AS (ST_MakePoint(place_lon, place_lat)) STORED,
      activity text NOT NULL,
      group_size smallint NOT NULL CHECK (group_size BETWEEN 1 AND 8),
      scheduled_for timestamptz,
      referral_code text,
      referral_guide_id text REFERENCES guides,
      requested_guide_id text REFERENCES guides,
      accept_higher_tier boolean NOT NULL DEFAULT false,
      max_rate_cents integer,
      notes text,

      matching_expires_at timestamptz,
      offer_count integer NOT NULL DEFAULT 0,
      offer_expires_at timestamptz,
      eligible_guide_count integer NOT NULL DEFAULT 0,
      next_retry_at timestamptz,
      next_deadline_at timestamptz,

      guide_id text REFERENCES guides,
      hourly_rate_cents integer,
      has_guide_withdrawn boolean NOT NULL DEFAULT false,
      fare_cents integer,
      cancel_fee_cents integer,
      cancel_reason text,

      created_at timestamptz NOT NULL,
      planned_start_at timestamptz GENERATED ALWAYS AS (coalesce(scheduled_for, created_at)) STORED,
      accepted_at timestamptz,
      departed_at timestamptz,
      arrived_at timestamptz,
      started_at timestamptz,
      ended_at timestamptz,
      cancelled_at timestamptz,

      UNIQUE (user_id, client_id),
      CHECK (accept_higher_tier = (max_rate_cents IS NOT NULL))
    );
    CREATE UNIQUE INDEX trips_one_active_per_user ON trips (user_id) WHERE status IN (
      'requested', 'matching', 'accepted', 'guide_en_route', 'arrived', 'in_progress'
    );
    CREATE UNIQUE INDEX trips_one_active_per_guide ON trips (guide_id)
      WHERE status IN ('accepted', 'guide_en_route', 'arrived', 'in_progress');
    CREATE INDEX trips_history_index ON trips (user_id, planned_start_at, id);
    CREATE INDEX trips_due_index ON trips (next_deadline_at, created_at)
      WHERE next_deadline_at IS NOT NULL;
    CREATE INDEX trips_retry_index ON trips (next_retry_at) WHERE next_retry_at IS NOT NULL;
    CREATE INDEX trips_without_offer_index ON trips USING gist (place_location)
      WHERE status = 'matching' AND offer_expires_at IS NULL;

    CREATE TABLE offers (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
      guide_id text NOT NULL REFERENCES guides,
      status text NOT NULL
        CHECK (status IN ('pending', 'accepted', 'declined', 'expired', 'revoked')),
      created_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL,
      UNIQUE (trip_id, guide_id)
    );
    CREATE UNIQUE INDEX offers_one_pending_per_guide ON offers (guide_id) WHERE status = 'pending';
    CREATE UNIQUE INDEX offers_one_pending_per_trip ON offers (trip_id) WHERE status = 'pending';

    CREATE TABLE ratings (
      trip_id uuid PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
      stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
      comment text,
      created_at timestamptz NOT NULL
    );
  `.execute(db);
}

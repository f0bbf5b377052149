import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE trip_routes (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
      geometry json NOT NULL,
      distance_m double precision NOT NULL,
      drive_seconds double precision NOT NULL,
      is_distance_estimated boolean NOT NULL
    );
    CREATE INDEX trip_routes_trip_id_index ON trip_routes (trip_id);

    -- Every point rewrites its row. Free space in the page keeps that update out of the indexes.
    CREATE TABLE trip_tracking (
      trip_id uuid PRIMARY KEY,
      user_id uuid NOT NULL,
      guide_id text NOT NULL UNIQUE,
      route_id uuid NOT NULL UNIQUE REFERENCES trip_routes ON DELETE CASCADE,
      guide_location json NOT NULL,
      speed_history json NOT NULL,
      is_off_route boolean NOT NULL DEFAULT false,
      next_reroute_at timestamptz
    ) WITH (fillfactor = 40);
    CREATE INDEX trip_tracking_reroute_index ON trip_tracking (next_reroute_at) WHERE is_off_route;
  `.execute(db);
}

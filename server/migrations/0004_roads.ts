import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TYPE road_class AS ENUM ('highway', 'primary', 'secondary', 'local', 'track');

    CREATE TABLE roads (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      source text NOT NULL,
      name text,
      road_class road_class NOT NULL,
      direction text NOT NULL CHECK (direction IN ('both', 'forward', 'backward')),
      speed_mph real NOT NULL CHECK (speed_mph > 0),
      geometry geometry(MultiLineString, 4326) NOT NULL
    );
    CREATE INDEX ON roads (source);
    CREATE INDEX ON roads USING gist (geometry);

    -- The routing graph: every road, split at its junctions. rebuildRoadGraph derives it from roads.
    CREATE TABLE road_edges (
      id bigint PRIMARY KEY,
      start_vertex_id bigint NOT NULL,
      end_vertex_id bigint NOT NULL,
      -- No route exists between edges of different connected components.
      component_id bigint NOT NULL,
      road_class road_class NOT NULL,
      -- A one-way edge is drivable only from its start vertex to its end vertex.
      is_one_way boolean NOT NULL,
      drive_seconds double precision NOT NULL,
      geometry geometry(LineString, 4326) NOT NULL
    );
    CREATE INDEX ON road_edges USING gist (geometry);
    CREATE INDEX ON road_edges USING gist (geometry) WHERE road_class IN ('highway', 'primary');
    CREATE INDEX ON road_edges USING gist (geometry) WHERE road_class = 'secondary';

    -- ST_ClosestPoint is planar, so longitude is scaled to the length of a degree of latitude.
    CREATE FUNCTION find_closest_point(line geometry, origin geometry) RETURNS geometry
    IMMUTABLE PARALLEL SAFE
    RETURN ST_Scale(
      ST_ClosestPoint(
        ST_Scale(line, cosd(ST_Y(origin)), 1),
        ST_Scale(origin, cosd(ST_Y(origin)), 1)
      ),
      1 / cosd(ST_Y(origin)),
      1
    );
  `.execute(db);
}

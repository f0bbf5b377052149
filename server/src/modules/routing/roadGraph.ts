import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database.js';
import { convertMphToMps } from './distance.js';
import { createBoundingBoxSql } from './geometrySql.js';

/** Agency lines that meet on the ground can end about 10 m apart in the file. */
const JUNCTION_TOLERANCE_M = 12;
/** Junctions in the same cell of this size, about 1 cm, are one vertex. */
const VERTEX_GRID_DEGREES = 1e-7;

/** Nodes the roads of all sources together and replaces `road_edges`. Readers are not blocked. */
export async function rebuildRoadGraph(transaction: DatabaseTransaction): Promise<void> {
  await createLineTable(transaction);
  await createJunctionTable(transaction);
  await createEdgeTable(transaction);
  await sql`
    DELETE FROM road_edges;
    INSERT INTO road_edges
      (id, start_vertex_id, end_vertex_id, component_id, road_class, is_one_way, drive_seconds, geometry)
    SELECT id, start_vertex_id, end_vertex_id, component, road_class, is_one_way,
      ST_Length(geometry::geography) / (speed_mph * ${sql.lit(convertMphToMps(1))}), geometry
    FROM graph_edges
    JOIN pgr_connectedComponents(
      'SELECT id, start_vertex_id AS source, end_vertex_id AS target, 1 AS cost FROM graph_edges'
    ) ON node = start_vertex_id
    ORDER BY road_class, geometry;
    DROP TABLE graph_lines, graph_gaps, graph_junctions, graph_edges;
    ANALYZE roads, road_edges;
  `.execute(transaction);
}

/** Lists each road's lines in driving direction, plus a connector across each gap at a line's end. */
async function createLineTable(transaction: DatabaseTransaction): Promise<void> {
  await sql`
    CREATE TEMP TABLE graph_lines AS
    SELECT row_number() OVER () AS id, road_class, speed_mph, direction <> 'both' AS is_one_way,
      CASE direction WHEN 'backward' THEN ST_Reverse(part.geom) ELSE part.geom END AS geometry
    FROM roads, ST_Dump(geometry) AS part;
    CREATE INDEX ON graph_lines USING gist (geometry);
    ANALYZE graph_lines;

    CREATE TEMP TABLE graph_gaps AS
    SELECT end_point, other.id AS other_line_id, other_point, line.speed_mph,
      greatest(line.road_class, other.road_class) AS road_class
    FROM graph_lines AS line
    CROSS JOIN LATERAL (
      VALUES (ST_StartPoint(line.geometry)), (ST_EndPoint(line.geometry))
    ) AS line_ends (end_point)
    JOIN graph_lines AS other ON other.id <> line.id
      AND other.geometry && ${createBoundingBoxSql(sql`end_point`, JUNCTION_TOLERANCE_M)}
      -- Lines that share an end point get the same vertex without a connector.
      AND NOT (end_point IN (ST_StartPoint(other.geometry), ST_EndPoint(other.geometry)))
    CROSS JOIN LATERAL find_closest_point(other.geometry, end_point) AS other_point
    WHERE ST_DistanceSphere(end_point, other_point) <= ${sql.lit(JUNCTION_TOLERANCE_M)};

    INSERT INTO graph_lines
    SELECT -row_number() OVER (), road_class, speed_mph, false, ST_MakeLine(end_point, other_point)
    FROM graph_gaps;
  `.execute(transaction);
}

/** Lists the points at which each line is split: its ends, its connectors and its crossings. */
async function createJunctionTable(transaction: DatabaseTransaction): Promise<void> {
  await sql`
    CREATE TEMP TABLE graph_junctions AS
    WITH interior_points AS (
      SELECT other_line_id AS line_id, other_point AS point FROM graph_gaps
      UNION ALL
      SELECT unnest(ARRAY[line.id, other.id]), crossing.geom
      FROM graph_lines AS line
      JOIN graph_lines AS other ON line.id < other.id AND line.geometry && other.geometry
      CROSS JOIN LATERAL ST_Dump(ST_Intersection(line.geometry, other.geometry)) AS crossing
      -- Connectors have negative IDs.
      WHERE line.id > 0 AND ST_Dimension(crossing.geom) = 0
    )
    SELECT id AS line_id, 0 AS fraction, ST_StartPoint(geometry) AS point FROM graph_lines
    UNION ALL
    SELECT id, 1, ST_EndPoint(geometry) FROM graph_lines
    UNION ALL
    SELECT id, ST_LineLocatePoint(geometry, point), point
    FROM interior_points JOIN graph_lines ON id = line_id;
    ANALYZE graph_junctions;
  `.execute(transaction);
}

/** Makes an edge of each stretch of a line between two consecutive junctions. */
async function createEdgeTable(transaction: DatabaseTransaction): Promise<void> {
  await sql`
    CREATE TEMP TABLE graph_edges AS
    WITH vertices AS (
      SELECT line_id, fraction, point,
        dense_rank() OVER (
          ORDER BY round(ST_X(point) / ${sql.lit(VERTEX_GRID_DEGREES)}),
            round(ST_Y(point) / ${sql.lit(VERTEX_GRID_DEGREES)})
        ) AS vertex_id
      FROM graph_junctions
    ), stretches AS (
      SELECT line_id,
        vertex_id AS start_vertex_id, lead(vertex_id) OVER along_line AS end_vertex_id,
        fraction AS start_fraction, lead(fraction) OVER along_line AS end_fraction,
        point AS start_point, lead(point) OVER along_line AS end_point
      FROM vertices
      WINDOW along_line AS (PARTITION BY line_id ORDER BY fraction, vertex_id)
    )
    SELECT row_number() OVER () AS id, start_vertex_id, end_vertex_id,
      road_class, speed_mph, is_one_way,
      ST_RemoveRepeatedPoints(ST_MakeLine(
        ARRAY[start_point, ST_LineSubstring(geometry, start_fraction, end_fraction), end_point]
      )) AS geometry
    FROM stretches JOIN graph_lines ON graph_lines.id = line_id
    -- A stretch between equal vertices is a repeated junction, unless it is a loop.
    WHERE start_vertex_id <> end_vertex_id
      OR (end_fraction - start_fraction) * ST_Length(geometry) > ${sql.lit(2 * VERTEX_GRID_DEGREES)};
    ANALYZE graph_edges;
  `.execute(transaction);
}

import type { LineString } from 'geojson';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { type Placeholders, prepareQuery } from '../../db/preparedQuery.js';
import { type Coordinates, METERS_PER_MILE } from './distance.js';
import { createBoundingBoxSql, createPointSql } from './geometrySql.js';

const MAX_SNAP_DISTANCE_M = METERS_PER_MILE;
const SNAP_CANDIDATE_COUNT = 16;
/** Within `nearRadiusM` of a route's end, a tier's roads usually reach the tier above. */
const ROAD_TIERS = [
  { hasClass: sql`road_class = 'highway'`, nearRadiusM: 40_000 },
  { hasClass: sql`road_class = 'primary'`, nearRadiusM: 40_000 },
  { hasClass: sql`road_class = 'secondary'`, nearRadiusM: 15_000 },
  { hasClass: sql`road_class IN ('local', 'track')`, nearRadiusM: 5000 },
];
// Stored vertices and edges have positive IDs.
const ORIGIN_VERTEX_ID = -1;
const DESTINATION_VERTEX_ID = -2;
const FIRST_PARTIAL_EDGE_ID = -10;

/** A point on an edge, `distanceM` from the position that was snapped to it. */
interface SnapPoint extends Coordinates {
  edgeId: number;
  startVertexId: number;
  endVertexId: number;
  fraction: number;
  distanceM: number;
}

export interface SnapPoints {
  origin: SnapPoint;
  destination: SnapPoint;
}

interface SearchLimits {
  marginM: number;
  maxEdgeCount: number;
}

export interface RoadPath {
  geometry: LineString;
  distanceM: number;
  driveSeconds: number;
}

const snapPointsQuery = prepareQuery(
  (
    _db,
    ends: Placeholders<{ fromLat: number; fromLon: number; toLat: number; toLon: number }>,
  ) => sql<SnapPoints>`
    WITH origins AS MATERIALIZED (${createSnapCandidatesSql(ends.fromLat, ends.fromLon)}),
      destinations AS MATERIALIZED (${createSnapCandidatesSql(ends.toLat, ends.toLon)})
    SELECT origins.snap_point AS origin, destinations.snap_point AS destination
    FROM origins JOIN destinations USING (component_id)
    ORDER BY origins.distance_m + destinations.distance_m
    LIMIT 1
  `,
);

/** Finds the nearest points of two connected edges, which passes over an isolated parking loop. */
export function findSnapPoints(
  db: Database,
  from: Coordinates,
  to: Coordinates,
): Promise<SnapPoints | undefined> {
  const ends = { fromLat: from.lat, fromLon: from.lon, toLat: to.lat, toLon: to.lon };
  return snapPointsQuery.executeTakeFirst(db, ends);
}

function createSnapCandidatesSql(
  lat: RawBuilder<number>,
  lon: RawBuilder<number>,
): RawBuilder<unknown> {
  const point = sql`ST_Point(${lon}, ${lat}, 4326)`;
  return sql`
    SELECT component_id, distance_m, json_build_object(
      'edgeId', id, 'startVertexId', start_vertex_id, 'endVertexId', end_vertex_id,
      'fraction', round(ST_LineLocatePoint(geometry, closest_point)::numeric, 9),
      'lat', ST_Y(closest_point), 'lon', ST_X(closest_point), 'distanceM', distance_m
    ) AS snap_point
    FROM (
      SELECT * FROM road_edges
      WHERE geometry && ${createBoundingBoxSql(point, MAX_SNAP_DISTANCE_M)}
      ORDER BY geometry <-> ${point}
      LIMIT ${sql.lit(SNAP_CANDIDATE_COUNT)}
    ) AS nearby_edges,
      find_closest_point(geometry, ${point}) AS closest_point,
      ST_Distance(closest_point::geography, ${point}::geography) AS distance_m
    WHERE distance_m <= ${MAX_SNAP_DISTANCE_M}
  `;
}

/** Finds the quickest path between the snap points among the edges that `limits` admits. */
export async function findRoadPath(
  db: Database,
  snapPoints: SnapPoints,
  limits: SearchLimits,
): Promise<RoadPath | undefined> {
  const partialEdges = createPartialEdgesSql(snapPoints);
  const graphQuery = createGraphSql(snapPoints, limits).compile(db).sql;
  const { rows } = await sql<RoadPath>`
    WITH path AS (
      SELECT sum(cost) AS drive_seconds, ST_MakeLine(
        CASE node WHEN start_vertex_id THEN geometry ELSE ST_Reverse(geometry) END ORDER BY seq
      ) AS line
      FROM pgr_dijkstra(${graphQuery}, ${ORIGIN_VERTEX_ID}::bigint, ${DESTINATION_VERTEX_ID}::bigint)
      CROSS JOIN LATERAL (
        SELECT start_vertex_id, geometry FROM road_edges WHERE id = edge
        UNION ALL
        SELECT start_vertex_id, geometry FROM (${partialEdges}) AS partial_edges WHERE id = edge
        LIMIT 1
      ) AS path_edge
    )
    SELECT ST_AsGeoJSON(ST_Simplify(line, 0.00001, true), 6)::json AS geometry,
      ST_Length(line::geography) AS distance_m, drive_seconds
    FROM path
    WHERE line IS NOT NULL
  `.execute(db);
  return rows[0];
}

/**
 * Selects the edges near either end, then the rest of the bounding box from major to minor roads,
 * so that `maxEdgeCount` drops the edges that a route is least likely to use.
 */
function createGraphSql(
  snapPoints: SnapPoints,
  { marginM, maxEdgeCount }: SearchLimits,
): RawBuilder<unknown> {
  const origin = createPointSql(snapPoints.origin);
  const destination = createPointSql(snapPoints.destination);
  const searchBox = createBoundingBoxSql(sql`ST_MakeLine(${origin}, ${destination})`, marginM);
  const tiers = ROAD_TIERS.map(({ hasClass, nearRadiusM }) => {
    const isNear = sql`(
      geometry && ${createBoundingBoxSql(origin, nearRadiusM)}
      OR geometry && ${createBoundingBoxSql(destination, nearRadiusM)}
    )`;
    return {
      nearEdges: sql`road_edges WHERE ${hasClass} AND ${isNear}`,
      farEdges: sql`road_edges WHERE ${hasClass} AND geometry && ${searchBox} AND NOT ${isNear}`,
    };
  });

  const edgeSets = [
    sql`(${createPartialEdgesSql(snapPoints)}) AS partial_edges`,
    ...tiers.map((tier) => tier.nearEdges),
    ...tiers.map((tier) => tier.farEdges),
  ];
  const selects = edgeSets.map(
    (edgeSet) => sql`
      SELECT id, start_vertex_id AS source, end_vertex_id AS target, drive_seconds AS cost,
        CASE WHEN is_one_way THEN -1 ELSE drive_seconds END AS reverse_cost
      FROM ${edgeSet}
    `,
  );
  return sql`${sql.join(selects, sql` UNION ALL `)} LIMIT ${sql.lit(maxEdgeCount)}`;
}

/** Splits the snapped edges at the snap points, which become vertices for this one search. */
function createPartialEdgesSql(snapPoints: SnapPoints): RawBuilder<unknown> {
  const origin = { ...snapPoints.origin, vertexId: ORIGIN_VERTEX_ID };
  const destination = { ...snapPoints.destination, vertexId: DESTINATION_VERTEX_ID };
  const parts = [origin, destination].flatMap((point) => [
    [point.edgeId, point.startVertexId, point.vertexId, 0, point.fraction],
    [point.edgeId, point.vertexId, point.endVertexId, point.fraction, 1],
  ]);
  if (origin.edgeId === destination.edgeId) {
    const [first, second] =
      origin.fraction <= destination.fraction ? [origin, destination] : [destination, origin];
    parts.push([first.edgeId, first.vertexId, second.vertexId, first.fraction, second.fraction]);
  }
  const partRows = parts.map((part, index) => {
    const literals = [FIRST_PARTIAL_EDGE_ID - index, ...part].map((value) => sql.lit(value));
    return sql`(${sql.join(literals)})`;
  });
  return sql`
    SELECT parts.id::bigint, parts.start_vertex_id::bigint, parts.end_vertex_id::bigint,
      -- An empty part is two-way, so that a snap point at a junction reaches all of its roads.
      is_one_way AND start_fraction < end_fraction AS is_one_way,
      drive_seconds * (end_fraction - start_fraction) AS drive_seconds,
      ST_LineSubstring(geometry, start_fraction, end_fraction) AS geometry
    FROM (VALUES ${sql.join(partRows)})
      AS parts (id, edge_id, start_vertex_id, end_vertex_id, start_fraction, end_fraction)
    JOIN road_edges ON road_edges.id = edge_id
  `;
}

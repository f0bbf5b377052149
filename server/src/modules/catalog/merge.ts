import { type RawBuilder, sql } from 'kysely';

import { createBoundingBoxSql } from '../routing/geometrySql.js';
import type { ImportContext } from './importContext.js';
import { ImportError } from './importError.js';
import type { MergeCounts } from './summary.js';

const MAX_DELETED_PERCENT = 20;
/** How far a row may move between imports and still be matched by name and position. */
const MAX_MOVE_DISTANCE_M = 250;

interface MergeTarget {
  table: 'places' | 'landUnits';
  /** Tells apart rows of equal name and position. */
  categoryColumn: 'kind' | 'type';
  /** The columns that `imported_rows` supplies, besides `source_id`. */
  columns: string[];
}

/** Makes the source's rows in `target.table` equal to the temporary table `imported_rows`. */
export async function mergeImportedRows(
  context: ImportContext,
  target: MergeTarget,
): Promise<MergeCounts> {
  const { transaction, manifest, now } = context;
  const table = sql.table(target.table);
  const columns = listColumns(target.columns);
  const importedColumns = listColumns(target.columns, 'imported.');
  context.onProgress({ phase: 'merging and indexing', readFraction: 1 });

  const importedCount = await countRows(context, sql`imported_rows`);
  const storedCount = await countRows(
    context,
    sql`${table} WHERE source = ${manifest.source} AND deleted_at IS NULL`,
  );
  await createUnmatchedTables(context, target);
  await matchByNameAndPosition(context, target);
  const deletedCount = await countRows(context, sql`missing_rows WHERE deleted_at IS NULL`);
  assertDeletionAllowed(context, deletedCount, storedCount);

  await sql`
    UPDATE ${table} SET deleted_at = ${now}
    WHERE id IN (SELECT id FROM missing_rows WHERE deleted_at IS NULL)
  `.execute(transaction);
  const update = await sql`
    UPDATE ${table} AS stored SET (${columns}, deleted_at) = (${importedColumns}, NULL)
    FROM imported_rows AS imported
    WHERE stored.source = ${manifest.source} AND stored.source_id = imported.source_id
      AND (${listColumns(target.columns, 'stored.')}, stored.deleted_at)
        IS DISTINCT FROM (${importedColumns}, NULL)
  `.execute(transaction);
  // Geometries sort along a Hilbert curve, so neighbors share table pages.
  const insert = await sql`
    INSERT INTO ${table} (source, source_id, ${columns})
    SELECT ${manifest.source}, source_id, ${columns} FROM new_rows ORDER BY geometry
  `.execute(transaction);

  const insertedCount = Number(insert.numAffectedRows);
  const updatedCount = Number(update.numAffectedRows);
  const unchangedCount = importedCount - insertedCount - updatedCount;
  return { insertedCount, updatedCount, unchangedCount, deletedCount };
}

export function assertDeletionAllowed(
  { manifest, force }: ImportContext,
  deletedCount: number,
  storedCount: number,
): void {
  if (!force && deletedCount * 100 > storedCount * MAX_DELETED_PERCENT) {
    throw new ImportError(
      `the import would delete ${deletedCount} of the ${storedCount} rows of source ` +
        `"${manifest.source}", over ${MAX_DELETED_PERCENT}%; pass --force if the file is complete`,
    );
  }
}

function listColumns(columns: string[], prefix = ''): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(prefix + column)));
}

export async function countRows(
  { transaction }: ImportContext,
  from: RawBuilder<unknown>,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`SELECT count(*) FROM ${from}`.execute(transaction);
  return rows[0]?.count ?? 0;
}

/** Compares by `source_id`: `new_rows` are only in the file, and `missing_rows` only stored. */
async function createUnmatchedTables(
  { transaction, manifest }: ImportContext,
  { table, categoryColumn }: MergeTarget,
): Promise<void> {
  const storedRows = sql`(SELECT * FROM ${sql.table(table)} WHERE source = ${manifest.source})`;
  await sql`
    CREATE TEMP TABLE new_rows ON COMMIT DROP AS
    SELECT * FROM imported_rows AS imported
    WHERE NOT EXISTS (SELECT FROM ${storedRows} AS stored WHERE source_id = imported.source_id)
  `.execute(transaction);
  await sql`
    CREATE TEMP TABLE missing_rows ON COMMIT DROP AS
    SELECT id, name, ${sql.ref(categoryColumn)} AS category, geometry, deleted_at
    FROM ${storedRows} AS stored
    WHERE NOT EXISTS (SELECT FROM imported_rows WHERE source_id = stored.source_id)
  `.execute(transaction);
  await sql`
    CREATE INDEX ON missing_rows USING gist (geometry);
    ANALYZE new_rows, missing_rows;
  `.execute(transaction);
}

/** Gives a missing row the `source_id` of a new row of its name, if each is the other's nearest. */
async function matchByNameAndPosition(
  { transaction }: ImportContext,
  { table, categoryColumn }: MergeTarget,
): Promise<void> {
  await sql`
    WITH candidates AS (
      SELECT missing.id, added.source_id,
        missing.category <> added.${sql.ref(categoryColumn)} AS is_other_category,
        missing.deleted_at IS NOT NULL AS is_deleted,
        ST_Centroid(missing.geometry) <-> ST_Centroid(added.geometry) AS distance
      FROM new_rows AS added
      CROSS JOIN LATERAL (
        SELECT * FROM missing_rows
        WHERE geometry && ${createBoundingBoxSql(sql`added.geometry`, MAX_MOVE_DISTANCE_M)}
        -- Prevents a join on the name, which is quadratic in the rows that share a common name.
        OFFSET 0
      ) AS missing
      WHERE EXISTS (SELECT FROM missing_rows) AND lower(missing.name) = lower(added.name)
    ), ranked_candidates AS (
      SELECT id, source_id,
        row_number() OVER (ORDER BY is_deleted, is_other_category, distance, id, source_id) AS rank
      FROM candidates
    ), matches AS (
      (SELECT DISTINCT ON (id) id, source_id FROM ranked_candidates ORDER BY id, rank)
      INTERSECT
      (SELECT DISTINCT ON (source_id) id, source_id FROM ranked_candidates ORDER BY source_id, rank)
    ), matched_new_rows AS (
      DELETE FROM new_rows WHERE source_id IN (SELECT source_id FROM matches)
    ), matched_missing_rows AS (
      DELETE FROM missing_rows WHERE id IN (SELECT id FROM matches)
    )
    UPDATE ${sql.table(table)} AS stored SET source_id = matches.source_id
    FROM matches WHERE stored.id = matches.id
  `.execute(transaction);
}

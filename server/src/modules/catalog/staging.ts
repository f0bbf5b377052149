import { Readable } from 'node:stream';

import { type RawBuilder, sql } from 'kysely';
import type { z } from 'zod';

import type { Coordinates } from '../routing/distance.js';
import { findSrid, type Geometry, listCoordinates, reprojectRows } from './geometry.js';
import type { ImportContext } from './importContext.js';
import { ImportError } from './importError.js';
import { createRowParser, type ParsedRow, type RowFormat } from './rowParser.js';
import { formatRowGroups } from './summary.js';
import { formatValue } from './text.js';
import { isInUnitedStates } from './unitedStates.js';

/** A batch is bounded by its coordinates, because one polygon can outweigh thousands of points. */
const BATCH_COORDINATE_COUNT = 5000;

interface StagingFormat<Schema extends z.ZodObject> extends RowFormat<Schema> {
  /** The column definitions of `staged_rows`, besides `row_number` and `source_id`. */
  columns: RawBuilder<unknown>;
  /** Returns the values of `columns`. `usPosition` is the geometry's first position in the US. */
  createRecord(fields: z.output<Schema>, geometry: Geometry, usPosition: Coordinates): object;
}

/** Streams the file into the temporary table `staged_rows` and returns the number of rows read. */
export async function stageRows<Schema extends z.ZodObject>(
  context: ImportContext,
  format: StagingFormat<Schema>,
): Promise<number> {
  const { transaction, manifest, sourceFile, onProgress } = context;
  const parseRow = createRowParser(context, format);
  const srid = await findSrid(transaction, manifest.crs ?? sourceFile.declaredCrs);
  await sql`
    CREATE TEMP TABLE staged_rows (row_number integer, source_id text, ${format.columns})
    ON COMMIT DROP
  `.execute(transaction);

  const rows = sourceFile.readRows((readFraction) =>
    onProgress({ phase: 'reading', readFraction }),
  );
  let rowCount = 0;
  async function* readBatches(): AsyncGenerator<ParsedRow<z.output<Schema>>[]> {
    const batch: ParsedRow<z.output<Schema>>[] = [];
    let coordinateCount = 0;
    for await (const row of rows) {
      rowCount += 1;
      const parsedRow = parseRow(row);
      if (parsedRow) {
        batch.push(parsedRow);
        coordinateCount += listCoordinates(parsedRow.geometry).length;
      }
      if (coordinateCount >= BATCH_COORDINATE_COUNT) {
        coordinateCount = 0;
        yield batch.splice(0);
      }
    }
    yield batch;
  }

  // The stream reads ahead, so the next batch is parsed while PostgreSQL inserts this one.
  for await (const batch of Readable.from(readBatches())) {
    await insertRows(context, format, await reprojectRows(transaction, batch, srid));
  }

  onProgress({ phase: 'validating', readFraction: 1 });
  await sql`ANALYZE staged_rows`.execute(transaction);
  await assertRowsStaged(context, rowCount);
  await assertUniqueSourceIds(context);
  return rowCount;
}

async function insertRows<Schema extends z.ZodObject>(
  { transaction, skippedRows }: ImportContext,
  { createRecord }: StagingFormat<Schema>,
  rows: ParsedRow<z.output<Schema>>[],
): Promise<void> {
  const records: object[] = [];
  for (const { rowNumber, fields, geometry } of rows) {
    const coordinates = listCoordinates(geometry);
    const invalidPosition = coordinates.find(isOutOfRange);
    if (invalidPosition) {
      const reason = 'position out of range (lat and lon are swapped, or "crs" is not declared)';
      skippedRows.addRow(reason, rowNumber, [fields.name, invalidPosition]);
      continue;
    }
    const usPosition = coordinates.find(isInUnitedStates);
    if (!usPosition) {
      skippedRows.addRow('position outside the US', rowNumber, [fields.name, coordinates[0]]);
      continue;
    }
    const record = createRecord(fields, geometry, usPosition);
    records.push({ row_number: rowNumber, source_id: fields.sourceId, ...record });
  }
  await sql`
    INSERT INTO staged_rows
    SELECT * FROM json_populate_recordset(NULL::staged_rows, ${JSON.stringify(records)})
  `.execute(transaction);
}

function isOutOfRange({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) > 90 || Math.abs(lon) > 180;
}

/** An empty file with `force` retires a source. Any other import without rows is a mistake. */
async function assertRowsStaged(
  { transaction, force, skippedRows }: ImportContext,
  rowCount: number,
): Promise<void> {
  if (rowCount === 0 && !force) {
    throw new ImportError('the file has no rows; pass --force to delete every row of the source');
  }
  const { rows } = await sql`SELECT 1 FROM staged_rows LIMIT 1`.execute(transaction);
  if (rowCount > 0 && rows.length === 0) {
    throw new ImportError(
      ['every row was skipped:', ...formatRowGroups('skipped', skippedRows.groups)].join('\n'),
    );
  }
}

async function assertUniqueSourceIds({
  transaction,
  manifest,
  sourceFile,
}: ImportContext): Promise<void> {
  const { rows } = await sql<{ sourceId: string; firstNumber: number; lastNumber: number }>`
    SELECT source_id COLLATE "C", min(row_number) AS first_number, max(row_number) AS last_number
    FROM staged_rows
    WHERE source_id IS NOT NULL
    GROUP BY 1
    HAVING count(*) > 1
    ORDER BY first_number
    LIMIT 1
  `.execute(transaction);
  const [duplicate] = rows;
  if (duplicate) {
    throw new ImportError(
      `sourceId column ${formatValue(manifest.columnMappings.sourceId)} is not unique: ` +
        `${sourceFile.rowUnit}s ${duplicate.firstNumber} and ${duplicate.lastNumber} ` +
        `have the duplicate value ${formatValue(duplicate.sourceId)}`,
    );
  }
}

import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { ImportContext, ImportProgress } from './importContext.js';
import { importLandUnits } from './landUnitImport.js';
import { readManifest } from './manifest.js';
import { importPlaces } from './placeImport.js';
import { openSourceFile } from './readers/openSourceFile.js';
import { importRoads } from './roadImport.js';
import { type ImportSummary, RowCounter } from './summary.js';

const PLACE_TABLES = ['places', 'place_cell_counts', 'place_prefix_counts', 'place_facets'];

const ENTITY_IMPORTS = {
  places: { importRows: importPlaces, changedTables: PLACE_TABLES },
  'land-units': { importRows: importLandUnits, changedTables: ['land_units', ...PLACE_TABLES] },
  roads: { importRows: importRoads, changedTables: ['roads', 'road_edges'] },
};

export interface ImportOptions {
  /** Allows deleting over 20% of the source. */
  force?: boolean;
  onProgress?: (progress: ImportProgress) => void;
}

/**
 * Imports one manifest in one transaction, so readers see the previous catalog until it commits.
 * Throws an `ImportError` for a defect in the manifest or its file.
 */
export async function importManifest(
  { db, clock }: Pick<Dependencies, 'db' | 'clock'>,
  manifestPath: string,
  { force = false, onProgress = (): void => {} }: ImportOptions = {},
): Promise<ImportSummary> {
  onProgress({ phase: 'opening', readFraction: 0 });
  const manifest = await readManifest(manifestPath);
  const sourceFile = await openSourceFile(manifest);
  const { source, entityType, decimalSeparator } = manifest;
  const { importRows, changedTables } = ENTITY_IMPORTS[entityType];
  const context: Omit<ImportContext, 'transaction'> = {
    manifest,
    sourceFile,
    decimalSeparators: decimalSeparator ? [decimalSeparator] : sourceFile.decimalSeparators,
    now: clock.now(),
    force,
    skippedRows: new RowCounter(sourceFile.rowUnit),
    adjustedRows: new RowCounter(sourceFile.rowUnit),
    onProgress,
  };

  onProgress({ phase: 'waiting for the import lock', readFraction: 0 });
  const counts = await db.transaction().execute(async (transaction) => {
    await prepareTransaction(transaction);
    return importRows({ ...context, transaction });
  });

  // Search depends on current planner statistics and on index-only scans.
  onProgress({ phase: 'vacuuming', readFraction: 1 });
  await sql`VACUUM (ANALYZE) ${sql.join(changedTables.map(sql.table))}`.execute(db);

  return {
    source,
    entityType,
    ...counts,
    skippedRows: context.skippedRows.groups,
    adjustedRows: context.adjustedRows.groups,
  };
}

/** Imports run one at a time, because each reads what the others write. */
async function prepareTransaction(transaction: DatabaseTransaction): Promise<void> {
  await sql`
    SET LOCAL statement_timeout = 0;
    SET LOCAL idle_in_transaction_session_timeout = 0;
    SET LOCAL work_mem = '128MB';
    SELECT pg_advisory_xact_lock(hashtext('catalog_import'));
  `.execute(transaction);
}

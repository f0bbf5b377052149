import type { DatabaseTransaction } from '../../db/database.js';
import type { Manifest } from './manifest.js';
import type { DecimalSeparator } from './numberParser.js';
import type { SourceFile } from './readers/sourceFile.js';
import type { RowCounter } from './summary.js';

export interface ImportProgress {
  phase: string;
  /** How much of the file has been read, from 0 to 1. */
  readFraction: number;
}

/** The state that the steps of one manifest's import share. */
export interface ImportContext {
  transaction: DatabaseTransaction;
  manifest: Manifest;
  sourceFile: SourceFile;
  decimalSeparators: DecimalSeparator[];
  now: Date;
  force: boolean;
  skippedRows: RowCounter;
  adjustedRows: RowCounter;
  onProgress(progress: ImportProgress): void;
}

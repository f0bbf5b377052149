import type { DecimalSeparator } from '../numberParser.js';
import type { ReadProgressListener } from './textFile.js';

export interface SourceRow {
  /** The 1-based row, line or feature number in the file. */
  rowNumber: number;
  /** The unparsed value of each mapped column, by entity field. */
  values: Record<string, unknown>;
  /** An unvalidated GeoJSON geometry in the file's coordinate system. */
  geometry: unknown;
}

export interface SourceFile {
  /** What `rowNumber` counts, for messages. */
  rowUnit: 'row' | 'line' | 'feature';
  declaredCrs: string | null;
  /** The decimal separators that numbers given as text may use in this format. */
  decimalSeparators: DecimalSeparator[];
  readRows(onProgress: ReadProgressListener): AsyncIterable<SourceRow>;
}

import { Readable } from 'node:stream';

import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';

import { ImportError } from '../importError.js';
import type { Manifest } from '../manifest.js';
import { normalizeKey, normalizeValue } from '../text.js';
import { assertColumnsExist, findColumnName } from './columns.js';
import type { SourceFile, SourceRow } from './sourceFile.js';
import { readTextChunks, type ReadProgressListener } from './textFile.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  // Title rows differ in length. assertCellCount checks the data rows.
  relax_column_count: true,
  // Bounds the memory that an unclosed quote can consume.
  max_record_size: 10_000_000,
  trim: true,
} satisfies Options;

interface CsvHeader {
  delimiter: string;
  rowNumber: number;
  columnNames: string[];
}

export async function openCsvFile(manifest: Manifest): Promise<SourceFile> {
  if (manifest.entityType !== 'places') {
    throw new ImportError(
      `a CSV file has only Point geometry; ${manifest.entityType} need GeoJSON`,
    );
  }
  if (!manifest.columnMappings.lat || !manifest.columnMappings.lon) {
    throw new ImportError('a CSV file needs columnMappings.lat and columnMappings.lon');
  }
  const header = await findHeader(manifest);
  return {
    rowUnit: 'row',
    declaredCrs: null,
    // Spreadsheets switch to another delimiter in locales that have a decimal comma.
    decimalSeparators: header.delimiter === ',' ? ['.'] : ['.', ','],
    readRows: (onProgress) => readCsvRows(manifest, header, onProgress),
  };
}

/** The header is the first row that, under any delimiter, has the most mapped columns. */
async function findHeader({ file, columnMappings }: Manifest): Promise<CsvHeader> {
  const mappedKeys = Object.values(columnMappings).map(normalizeKey);
  const countMappedColumns = ({ columnNames }: CsvHeader): number =>
    mappedKeys.filter((key) => columnNames.map(normalizeKey).includes(key)).length;

  const firstChunk = await readFirstChunk(file);
  const [header] = DELIMITERS.flatMap((delimiter) =>
    parseSync(firstChunk, {
      ...PARSER_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      // The chunk may end inside a quoted cell, and most delimiters that are tried are wrong.
      relax_quotes: true,
      skip_records_with_error: true,
    }).map((columnNames, index) => ({ delimiter, rowNumber: index + 1, columnNames })),
  ).sort(
    (a, b) =>
      countMappedColumns(b) - countMappedColumns(a) || b.columnNames.length - a.columnNames.length,
  );
  if (!header) {
    throw new ImportError(`${file} has no header row`);
  }
  assertColumnsExist(header.columnNames, columnMappings);
  return header;
}

async function readFirstChunk(filePath: string): Promise<string> {
  for await (const chunk of readTextChunks(filePath)) {
    return chunk;
  }
  return '';
}

async function* readCsvRows(
  { file, columnMappings }: Manifest,
  { delimiter, rowNumber: headerRowNumber, columnNames }: CsvHeader,
  onProgress: ReadProgressListener,
): AsyncGenerator<SourceRow> {
  const fieldIndexes = Object.entries(columnMappings).map(([field, mappedName]) => {
    const columnName = findColumnName(columnNames, mappedName);
    return { field, index: columnNames.findIndex((name) => name === columnName) };
  });
  const records: AsyncIterable<string[]> = Readable.from(readTextChunks(file, onProgress)).compose(
    parse({ ...PARSER_OPTIONS, delimiter }),
  );

  let rowNumber = 0;
  try {
    for await (const cells of records) {
      rowNumber += 1;
      const isEmptyOrHeader = cells.every((cell, index) => !cell || cell === columnNames[index]);
      if (rowNumber <= headerRowNumber || isEmptyOrHeader) {
        continue;
      }
      assertCellCount(cells, columnNames, rowNumber);
      const values: Record<string, unknown> = {};
      for (const { field, index } of fieldIndexes) {
        values[field] = cells[index];
      }
      const coordinates = [normalizeValue(values.lon), normalizeValue(values.lat)];
      const geometry = coordinates.includes(null) ? null : { type: 'Point', coordinates };
      yield { rowNumber, values, geometry };
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new ImportError(`${file} is truncated or is not valid CSV: ${error.message}`)
      : error;
  }
}

/** Only unnamed trailing columns may be absent, and only empty cells may be surplus. */
function assertCellCount(cells: string[], columnNames: string[], rowNumber: number): void {
  if (
    columnNames.slice(cells.length).some(Boolean) ||
    cells.slice(columnNames.length).some(Boolean)
  ) {
    const cause =
      cells.length < columnNames.length
        ? 'the row is truncated or is not data'
        : 'a value contains an unquoted delimiter';
    throw new ImportError(
      `row ${rowNumber} has ${cells.length} of ${columnNames.length} columns; ${cause}`,
    );
  }
}

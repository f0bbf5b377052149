import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';

import { JSONParser, TokenizerError, TokenParserError } from '@streamparser/json';
import { z } from 'zod';

import { ImportError } from '../importError.js';
import type { Manifest } from '../manifest.js';
import { formatValue } from '../text.js';
import { assertColumnsExist, findColumnName } from './columns.js';
import type { SourceFile, SourceRow } from './sourceFile.js';
import { parseJson, readTextChunks, type ReadProgressListener } from './textFile.js';

/** Prefixes each line of an RFC 8142 GeoJSON text sequence. */
const RECORD_SEPARATOR = '\u001e';

const COLLECTION_MEMBER_PATHS = [
  '$.type',
  '$.crs',
  // ArcGIS sets one of these on an export that holds only the first page of a layer.
  '$.exceededTransferLimit',
  '$.properties.exceededTransferLimit',
];

const featureSchema = z.object({
  type: z.literal('Feature'),
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

const crsNameSchema = z.union([
  z.object({ properties: z.object({ name: z.string() }) }).transform((crs) => crs.properties.name),
  z
    .object({ properties: z.object({ code: z.coerce.number() }) })
    .transform((crs) => `EPSG:${crs.properties.code}`),
  z.null(),
]);

interface NumberedValue {
  rowNumber: number;
  key?: string | number;
  value: unknown;
}

export async function openGeoJsonFile({ file, columnMappings }: Manifest): Promise<SourceFile> {
  return {
    rowUnit: 'feature',
    declaredCrs: await readCollectionCrs(file),
    decimalSeparators: ['.'],
    readRows: (onProgress) =>
      readFeatureRows(readJsonValues(file, ['$.features.*'], onProgress), columnMappings),
  };
}

export function openGeoJsonLinesFile({ file, columnMappings }: Manifest): SourceFile {
  return {
    rowUnit: 'line',
    declaredCrs: null,
    decimalSeparators: ['.'],
    readRows: (onProgress) => readFeatureRows(readJsonLines(file, onProgress), columnMappings),
  };
}

/** Validates the collection's own members in a separate pass, because they may follow its features. */
async function readCollectionCrs(filePath: string): Promise<string | null> {
  let crsName: string | null = null;
  let type: unknown;
  for await (const { key, value } of readJsonValues(filePath, COLLECTION_MEMBER_PATHS)) {
    if (key === 'crs') {
      crsName = crsNameSchema.catch(JSON.stringify(value)).parse(value);
    } else if (key === 'type') {
      type = value;
      assertFeatureCollection(filePath, type);
    } else if (value === true) {
      throw new ImportError(`${filePath} is truncated: the server that exported it set ${key}`);
    }
  }
  assertFeatureCollection(filePath, type);
  return crsName;
}

function assertFeatureCollection(filePath: string, type: unknown): void {
  if (type !== 'FeatureCollection') {
    throw new ImportError(
      `${filePath} must have the type "FeatureCollection", received ${formatValue(type)}; ` +
        'a file with one Feature per line needs the extension .ndjson',
    );
  }
}

async function* readJsonValues(
  filePath: string,
  jsonPaths: string[],
  onProgress?: ReadProgressListener,
): AsyncGenerator<NumberedValue> {
  const parser = new JSONParser({ paths: jsonPaths, keepStack: false });
  const parsedValues: NumberedValue[] = [];
  let rowNumber = 0;
  parser.onValue = ({ key, value }): void => {
    rowNumber += 1;
    parsedValues.push({ rowNumber, key, value });
  };

  try {
    for await (const chunk of readTextChunks(filePath, onProgress)) {
      parser.write(chunk);
      yield* parsedValues.splice(0);
    }
  } catch (error) {
    // The values before a syntax error are valid, and may reveal a more specific cause.
    yield* parsedValues;
    throw error instanceof TokenizerError || error instanceof TokenParserError
      ? new ImportError(`${filePath} is truncated or is not valid JSON: ${error.message}`)
      : error;
  }
  if (!parser.isEnded) {
    throw new ImportError(`${filePath} is truncated: it ends before the JSON document does`);
  }
}

async function* readJsonLines(
  filePath: string,
  onProgress: ReadProgressListener,
): AsyncGenerator<NumberedValue> {
  const input = Readable.from(readTextChunks(filePath, onProgress));
  let rowNumber = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    rowNumber += 1;
    const json = line.replace(RECORD_SEPARATOR, '').trim();
    if (json) {
      yield { rowNumber, value: parseJson(json, `line ${rowNumber}`) };
    }
  }
}

/** A feature may omit a property, so a column is missing only when no feature has it. */
async function* readFeatureRows(
  features: AsyncIterable<NumberedValue>,
  columnMappings: Record<string, string>,
): AsyncGenerator<SourceRow> {
  const allColumnNames = new Set<string>();
  let featureCount = 0;
  for await (const { rowNumber, value } of features) {
    const feature = featureSchema.safeParse(value).data;
    if (!feature) {
      throw new ImportError(`record ${rowNumber} is not a GeoJSON Feature: ${formatValue(value)}`);
    }
    const properties = feature.properties ?? {};
    if (feature.id !== undefined) {
      properties.id ??= feature.id;
    }
    const columnNames = Object.keys(properties);
    columnNames.forEach((name) => allColumnNames.add(name));

    const values: Record<string, unknown> = {};
    for (const [field, mappedName] of Object.entries(columnMappings)) {
      const columnName = findColumnName(columnNames, mappedName);
      values[field] = columnName === undefined ? null : properties[columnName];
    }
    featureCount += 1;
    yield { rowNumber, values, geometry: feature.geometry };
  }
  if (featureCount > 0) {
    assertColumnsExist([...allColumnNames], columnMappings);
  }
}

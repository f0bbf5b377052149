import type { z } from 'zod';

import { type Geometry, parseGeometry } from './geometry.js';
import type { ImportContext } from './importContext.js';
import { ImportError } from './importError.js';
import { ENTITY_FIELDS, type Manifest } from './manifest.js';
import type { SourceRow } from './readers/sourceFile.js';
import { formatValue } from './text.js';
import { createValueResolver, normalizeFieldValue } from './valueResolver.js';

export interface RowFormat<Schema extends z.ZodObject> {
  fieldsSchema: Schema;
  getGeometryTypes(fields: z.output<Schema>): string[];
}

export interface ParsedRow<Fields> {
  rowNumber: number;
  fields: Fields;
  geometry: Geometry;
}

/** Creates the function that validates a row. It counts a skipped row and returns undefined. */
export function createRowParser<Schema extends z.ZodObject>(
  { manifest, sourceFile, skippedRows, adjustedRows }: ImportContext,
  { fieldsSchema, getGeometryTypes }: RowFormat<Schema>,
): (row: SourceRow) => ParsedRow<z.output<Schema>> | undefined {
  assertManifestValues(manifest, fieldsSchema);
  const resolveValues = createValueResolver(manifest);
  const requiredFields: string[] = ENTITY_FIELDS[manifest.entityType].required;

  function parseRow(row: SourceRow): ParsedRow<z.output<Schema>> | undefined {
    const { rowNumber } = row;
    const { values, unmappedFields } = resolveValues(row.values);
    const missingField = requiredFields.find((field) => values[field] === undefined);
    if (missingField) {
      skippedRows.addRow(`no ${missingField}`, rowNumber, [values.name, row.values[missingField]]);
      return undefined;
    }

    const fields = parseFields(fieldsSchema, values);
    const geometry = parseGeometry(row.geometry, getGeometryTypes(fields));
    if (!geometry) {
      const reason = row.geometry ? 'unreadable coordinates' : 'no position';
      skippedRows.addRow(reason, rowNumber, [values.name, row.geometry]);
      return undefined;
    }

    for (const field of unmappedFields) {
      adjustedRows.addRow(`unmapped ${field}`, rowNumber, [values.name, row.values[field]]);
    }
    return { rowNumber, fields, geometry };
  }

  return (row) => prefixImportError(`${sourceFile.rowUnit} ${row.rowNumber}`, () => parseRow(row));
}

/** Validates every default and mapping target, including those that no row of this file uses. */
function assertManifestValues({ defaults, valueMappings }: Manifest, schema: z.ZodObject): void {
  function assertValue(section: string, field: string, value: unknown): void {
    const values = { [field]: normalizeFieldValue(field, value) };
    prefixImportError(section, () => parseFields(schema.partial(), values));
  }

  for (const [field, value] of Object.entries(defaults)) {
    assertValue('defaults', field, value);
  }
  for (const [field, mapping] of Object.entries(valueMappings)) {
    Object.values(mapping).forEach((value) => assertValue('valueMappings', field, value));
  }
}

function parseFields<Schema extends z.ZodObject>(
  schema: Schema,
  values: Record<string, unknown>,
): z.output<Schema> {
  const result = schema.safeParse(values);
  if (!result.success) {
    const messages = result.error.issues.map(({ path, message }) => {
      const field = String(path[0]);
      return `${field} ${formatValue(values[field])} is invalid (${message})`;
    });
    throw new ImportError(messages.join('; '));
  }
  return result.data;
}

function prefixImportError<Result>(prefix: string, operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw error instanceof ImportError ? new ImportError(`${prefix}: ${error.message}`) : error;
  }
}

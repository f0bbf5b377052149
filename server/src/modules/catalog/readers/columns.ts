import { ImportError } from '../importError.js';
import { normalizeKey } from '../text.js';

/** Prefers an exact match, then ignores case and spacing. Throws when the match is ambiguous. */
export function findColumnName(columnNames: string[], expectedName: string): string | undefined {
  const exactMatches = columnNames.filter((name) => name === expectedName);
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : columnNames.filter((name) => normalizeKey(name) === normalizeKey(expectedName));
  if (matches.length > 1) {
    throw new ImportError(`column "${expectedName}" occurs ${matches.length} times; rename one`);
  }
  return matches[0];
}

export function assertColumnsExist(
  columnNames: string[],
  columnMappings: Record<string, string>,
): void {
  const columnKeys = new Set(columnNames.map(normalizeKey));
  for (const [field, columnName] of Object.entries(columnMappings)) {
    if (!columnKeys.has(normalizeKey(columnName))) {
      throw new ImportError(
        `column "${columnName}" of columnMappings.${field} is missing; ` +
          `the file's columns are ${JSON.stringify(columnNames)}`,
      );
    }
  }
}

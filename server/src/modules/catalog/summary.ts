import type { Manifest } from './manifest.js';
import { formatValue } from './text.js';

const MAX_EXAMPLE_COUNT = 3;

interface RowGroup {
  rowCount: number;
  examples: string[];
}

export interface MergeCounts {
  insertedCount: number;
  updatedCount: number;
  unchangedCount: number;
  deletedCount: number;
}

export interface ImportCounts extends MergeCounts {
  /** The number of rows in the file. */
  rowCount: number;
}

export interface ImportSummary extends ImportCounts, Pick<Manifest, 'source' | 'entityType'> {
  /** The rows that were not imported, by reason. */
  skippedRows: Record<string, RowGroup>;
  /** The rows that were imported with a correction, by reason. */
  adjustedRows: Record<string, RowGroup>;
}

/** Counts rows by reason and keeps the first few of each reason as examples. */
export class RowCounter {
  readonly groups: Record<string, RowGroup> = {};

  constructor(private readonly rowUnit: string) {}

  addRow(reason: string, rowNumber: number, exampleValues: unknown[]): void {
    const group = (this.groups[reason] ??= { rowCount: 0, examples: [] });
    group.rowCount += 1;
    if (group.examples.length < MAX_EXAMPLE_COUNT) {
      const details = [...new Set(exampleValues)].filter(Boolean).map(formatValue);
      group.examples.push([this.rowUnit, rowNumber, ...details].join(' '));
    }
  }

  addNamedRows(reason: string, rows: NamedRow[]): void {
    for (const { rowNumber, name } of rows) {
      this.addRow(reason, rowNumber, [name]);
    }
  }
}

export interface NamedRow {
  rowNumber: number;
  name: string;
}

export function formatSummary(summary: ImportSummary): string {
  const counts = [
    `${formatCount(summary.insertedCount)} inserted`,
    `${formatCount(summary.updatedCount)} updated`,
    `${formatCount(summary.unchangedCount)} unchanged`,
    `${formatCount(summary.deletedCount)} deleted`,
  ];
  return [
    `${summary.source} (${summary.entityType}): ${formatCount(summary.rowCount)} read, ${counts.join(', ')}`,
    ...formatRowGroups('skipped', summary.skippedRows),
    ...formatRowGroups('adjusted', summary.adjustedRows),
  ].join('\n');
}

export function formatRowGroups(label: string, groups: Record<string, RowGroup>): string[] {
  return Object.entries(groups).flatMap(([reason, { rowCount, examples }]) => [
    `  ${formatCount(rowCount)} ${label}: ${reason}`,
    ...examples.map((example) => `    ${example}`),
  ]);
}

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

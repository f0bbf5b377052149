import { isExists } from 'date-fns/isExists';

/** Inserts the slashes of MM/DD/YYYY, which a number pad lacks, and keeps typed separators. */
export function formatBirthDateInput(text: string): string {
  const isoParts = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text.trim());
  if (isoParts) {
    const [, year, month, day] = isoParts;
    return `${month}/${day}/${year}`;
  }
  return text
    .trim()
    .replace(/[-. ]/g, '/')
    .replace(/^(\d{2})(\d)/, '$1/$2')
    .replace(/^(\d{1,2}\/\d{2})(\d)/, '$1/$2');
}

/** Converts M/D/YYYY to `YYYY-MM-DD`, or returns null when `text` is not an existing date. */
export function parseBirthDate(text: string): string | null {
  const [, month, day, year] = /^(\d{1,2})\/(\d{1,2})\/(\d{4})$/.exec(text) ?? [];
  if (!month || !day || !year || !isExists(Number(year), Number(month) - 1, Number(day))) {
    return null;
  }
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

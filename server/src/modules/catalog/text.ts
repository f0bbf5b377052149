/** What spreadsheets and GIS exports write in place of an absent value. */
const NULL_MARKERS = new Set([
  '',
  '-',
  'N/A',
  'n/a',
  '#N/A',
  'NA',
  'NaN',
  'NULL',
  'null',
  '<Null>',
]);

const NORMALIZED_ASCII_PATTERN = /^[!-~]+(?: [!-~]+)*$/;

/** Composes accents, drops zero-width characters and collapses whitespace and control characters. */
function normalizeText(text: string): string {
  if (NORMALIZED_ASCII_PATTERN.test(text)) {
    return text;
  }
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\ufeff\p{Surrogate}]/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
}

/** Makes "Water Access", "water-access." and "WATER_ACCESS" equal. */
export function normalizeKey(text: string): string {
  return normalizeText(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/\.$/, '')
    .replace(/(?<=.)[ _-]+/g, '_');
}

/** Normalizes text, and returns null for an absent value, blank text or an empty array. */
export function normalizeValue(value: unknown): unknown {
  if (typeof value === 'string') {
    const text = normalizeText(value);
    return NULL_MARKERS.has(text) ? null : text;
  }
  return Array.isArray(value) && value.length === 0 ? null : (value ?? null);
}

/** Quotes a value for a message, truncated to 80 characters. */
export function formatValue(value: unknown): string {
  const json = JSON.stringify(value ?? null);
  return json.length > 80 ? `${json.slice(0, 80)}…` : json;
}

import type { PlaceKind } from '../places/tables.js';

const KIND_LABELS: Record<PlaceKind, string> = {
  trail: 'Trail',
  trailhead: 'Trailhead',
  water_access: 'Water Access',
  campsite: 'Campsite',
  overlook: 'Overlook',
};

const MINOR_WORDS = new Set(['AND', 'AT', 'IN', 'OF', 'ON', 'THE', 'TO']);
const ABBREVIATIONS = new Set(['CR', 'DR', 'FT', 'JR', 'LK', 'MT', 'MTN', 'PT', 'RD', 'ST']);
/** A route number, such as "CO-150" or a leading "OR 126", counts as one word. */
const WORD_PATTERN = /(?:^[A-Z]{2} |[A-Z]{2}-)\d+|[\p{L}\d][\p{L}\d'’]*/gu;
/** A code, a word without vowels (BLM), a Roman numeral or a common acronym. */
const UPPERCASE_WORD_PATTERN =
  /\d|^([^AEIOUY]+|[IVX]+|ADA|ATV|KOA|NE|NRA|OHV|SE|US|USFS|WMA|YMCA)$/;

/** Converts a name written in capitals to title case. A short one, such as "NCAR", is an acronym. */
export function formatName(name: string): string {
  if (/\p{Ll}/u.test(name) || name.length <= 4) {
    return name;
  }
  return name.replace(WORD_PATTERN, (word: string, offset: number) => {
    if (offset > 0 && MINOR_WORDS.has(word)) {
      return word.toLowerCase();
    }
    if (UPPERCASE_WORD_PATTERN.test(word) && !ABBREVIATIONS.has(word)) {
      return word;
    }
    return word
      .toLowerCase()
      .replace(/(?<=^|^ʻ|^mc|^o['’])\p{Ll}/gu, (letter) => letter.toUpperCase());
  });
}

/** Agencies name many sites by a code alone, so "4Q7" becomes "Campsite 4Q7". */
export function formatPlaceName(name: string, kind: PlaceKind): string {
  const isCode = /\d|^\p{L}$/u.test(name) && !/\p{L}{3}/u.test(name);
  return isCode ? `${KIND_LABELS[kind]} ${name}` : formatName(name);
}

export type DecimalSeparator = '.' | ',';

const NUMBER_FORMATS = {
  '.': {
    pattern: /^[+-]?(\d*|[1-9]\d{0,2}([, ]\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
    groupSeparator: /[, ]/g,
  },
  ',': {
    pattern: /^[+-]?(\d*|[1-9]\d{0,2}([. ]\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
    groupSeparator: /[. ]/g,
  },
};

/**
 * Returns every distinct number that `text` denotes under `decimalSeparators`: none when it is not
 * a number, and two when it is ambiguous ("1,234" is 1234 or 1.234).
 */
export function parseNumberCandidates(
  text: string,
  decimalSeparators: DecimalSeparator[],
): number[] {
  const candidates = decimalSeparators
    .map((separator) => NUMBER_FORMATS[separator])
    .filter(({ pattern }) => pattern.test(text))
    .map(({ groupSeparator }) => Number(text.replace(groupSeparator, '').replace(',', '.')))
    .filter(Number.isFinite);
  return [...new Set(candidates)];
}

/** A coordinate has no digit groups, so a comma in it is always the decimal separator. */
export function parseCoordinate(text: string): number | null {
  const decimalText = text
    .normalize('NFKC')
    .replace('\u2212', '-')
    .replace(',', '.')
    .replace(/ ?°$/, '');
  return /^[+-]?\d+(\.\d*)?(e[+-]?\d+)?$/i.test(decimalText) ? Number(decimalText) : null;
}

const MIN_TIP_CENTS = 100;
const MAX_TIP_CENTS = 50_000;

/** Some regions' decimal keypads have a comma instead of a point. */
const AMOUNT_PATTERN = /^\$?\s*(\d+)(?:[.,](\d{0,2}))?$/;

/** Parses dollars such as "12", "$12.50" or "12,5". Returns null unless it is $1 to $500. */
export function parseTipCents(text: string): number | null {
  const [, dollars, cents = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? [];
  if (dollars === undefined) {
    return null;
  }
  const amountCents = Number(dollars) * 100 + Number(cents.padEnd(2, '0'));
  return amountCents >= MIN_TIP_CENTS && amountCents <= MAX_TIP_CENTS ? amountCents : null;
}

const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Formats as "$82.50" or "$60.00". */
export function formatCents(amountCents: number): string {
  return currencyFormat.format(amountCents / 100);
}

/** Formats as "$82.50" or "$60". */
export function formatCompactCents(amountCents: number): string {
  return formatCents(amountCents).replace(/\.00$/, '');
}

/** Formats as "$60/hr". */
export function formatHourlyRate(rateCents: number): string {
  return `${formatCompactCents(rateCents)}/hr`;
}

interface CardSummary {
  cardBrand: string | null;
  cardLast4: string | null;
}

/** Formats as "Visa 4242", or returns null without a card. */
export function formatCard({ cardBrand, cardLast4 }: CardSummary): string | null {
  return cardLast4 && `${cardBrand ?? 'Card'} ${cardLast4}`;
}

import { randomUUID } from 'node:crypto';

import cardValidator from 'card-validator';
import { z } from 'zod';

import type { CardSetupResult } from '../../src/gateways/paymentGateway.js';
import { DECLINED_RESULT } from './processorStore.js';

export const APPROVED_CARD_NUMBER = '4242 4242 4242 4242';
export const DECLINED_CARD_NUMBER = '4000 0000 0000 0002';
const MAX_EXPIRY_YEARS_AHEAD = 99;

const fieldSchema = z.string().trim().catch('');
export const cardFormSchema = z.object({
  cardNumber: fieldSchema,
  expiry: fieldSchema,
  cvc: fieldSchema,
});

export type CardForm = z.infer<typeof cardFormSchema>;
export type CardFormErrors = Partial<CardForm>;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function validateCardForm({ cardNumber, expiry, cvc }: CardForm): CardFormErrors {
  const errors: CardFormErrors = {};
  if (!cardValidator.number(cardNumber).isValid) {
    errors.cardNumber = 'Check the number on your card.';
  }
  if (!cardValidator.expirationDate(expiry, MAX_EXPIRY_YEARS_AHEAD).isValid) {
    errors.expiry = 'Enter a future date as MM/YY.';
  }
  if (!cardValidator.cvv(cvc, [3, 4]).isValid) {
    errors.cvc = 'Enter the 3 or 4 digits.';
  }
  return errors;
}

export function authorizeCard(cardNumber: string): CardSetupResult {
  const digits = extractDigits(cardNumber);
  if (digits === extractDigits(DECLINED_CARD_NUMBER)) {
    return DECLINED_RESULT;
  }
  return {
    status: 'succeeded',
    paymentMethodId: `pm_${randomUUID()}`,
    cardBrand: cardValidator.number(digits).card?.niceType ?? 'Card',
    cardLast4: digits.slice(-4),
  };
}

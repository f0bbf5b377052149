import { randomUUID } from 'node:crypto';

import { APPROVED_CARD_NUMBER } from '../../dev/cardProcessor/cardValidation.js';
import type { Requester } from './request.js';

export const TEST_PASSWORD = 'correct horse battery';

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates an account through the API, for tests that need a real password. */
export async function signUpUser({ request }: { request: Requester }, password = TEST_PASSWORD) {
  const email = createUniqueEmail();
  const { body } = await request('POST', '/auth/signup', { body: { email, password } });
  return {
    email,
    password,
    id: body.user.id,
    token: body.token,
    emergencyToken: body.emergencyToken,
  };
}

export async function submitCardForm(formUrl: string, fields: Record<string, string> = {}) {
  const response = await fetch(formUrl, {
    method: 'POST',
    body: new URLSearchParams({
      cardNumber: APPROVED_CARD_NUMBER,
      expiry: '12/45',
      cvc: '123',
      ...fields,
    }),
  });
  return { url: response.url, html: await response.text() };
}

/** Opens, submits and confirms a card setup, and returns its ID with the confirmation's response. */
export async function addCard(
  { request }: { request: Requester },
  token: string,
  cardNumber = APPROVED_CARD_NUMBER,
) {
  const { body: setup } = await request('POST', '/me/card-setups', { token });
  await submitCardForm(setup.formUrl, { cardNumber });
  const response = await request('POST', `/me/card-setups/${setup.id}/confirm`, { token });
  return { ...response, setupId: setup.id };
}

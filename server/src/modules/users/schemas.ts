import { z } from '@hono/zod-openapi';
import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';

import { createTextSchema, instantSchema, tierSchema } from '../../http/schemas.js';

const EARLIEST_BIRTH_DATE = '1900-01-01';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The library accepts 310-XXXX without an area code, because Canadian businesses use that form. */
function isCompletePhoneNumber(phoneNumber: PhoneNumber): boolean {
  return phoneNumber.countryCallingCode === '1'
    ? phoneNumber.nationalNumber.length === 10
    : phoneNumber.isPossible();
}

const phoneSchema = createTextSchema({ max: 40 })
  .openapi({
    description: 'In any usual notation; US unless it has a country code.',
    example: '(719) 555-0142',
  })
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text, 'US');
    if (phoneNumber && isCompletePhoneNumber(phoneNumber)) {
      return phoneNumber.number;
    }
    context.addIssue({
      code: 'custom',
      message: 'must be a phone number with an area code',
      params: { userMessage: 'Enter your phone number with its area code.' },
    });
    return z.NEVER;
  });

export const userSchema = z
  .object({
    id: z.uuid(),
    authSubject: z.string().describe('Equal to `id`, since this server does its own sign-in.'),
    email: z.string(),
    name: z.string().nullable(),
    phone: z.string().nullable().describe('E.164.'),
    birthDate: z.iso.date().nullable(),
    tier: tierSchema,
    paymentMethodId: z.string().nullable(),
    cardBrand: z.string().nullable().describe('A display name, such as Visa.'),
    cardLast4: z.string().nullable(),
    isPaymentBlocked: z
      .boolean()
      .describe('A declined fare or fee blocks requests until the card is updated.'),
    createdAt: instantSchema,
  })
  .openapi('User');

export const profileUpdateSchema = z
  .object({
    name: createTextSchema({ max: 100 }),
    phone: phoneSchema,
    birthDate: z.iso.date().refine((date) => date >= EARLIEST_BIRTH_DATE, {
      error: `must be ${EARLIEST_BIRTH_DATE} or later`,
      params: { userMessage: 'Check the year you were born.' },
    }),
    timeZone: z.string().refine(isTimeZone, 'must be an IANA time zone').openapi({
      description: "Sets today's date for the age check. UTC by default.",
      example: 'America/Denver',
    }),
  })
  .partial()
  .openapi('ProfileUpdate');

export const userTierSchema = z.object({ id: z.uuid(), tier: tierSchema }).openapi('UserTier');

export type User = z.infer<typeof userSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

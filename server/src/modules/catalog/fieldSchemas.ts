import { z } from 'zod';

import { type DecimalSeparator, parseNumberCandidates } from './numberParser.js';
import { normalizeKey } from './text.js';

const MAX_TEXT_LENGTH = 200;

export const textSchema = z.preprocess(
  (value) => (typeof value === 'number' ? String(value) : value),
  z.string().max(MAX_TEXT_LENGTH),
);

export const booleanSchema = z.coerce.string().pipe(z.stringbool());

/** Accepts only dates that start with the year, because 01/02/2027 is ambiguous. Drops a time. */
export const dateSchema = z.coerce
  .string()
  .transform((text) => text.replace(/[T ]\d\d:.*/, '').replaceAll('/', '-'))
  .pipe(z.iso.date('expected a date as YYYY-MM-DD'));

export function createEnumSchema<Key extends string>(keys: readonly Key[]): z.ZodType<Key> {
  return z.coerce.string().transform(normalizeKey).pipe(z.enum(keys));
}

/** Accepts a number, or text that denotes exactly one number that `rangeSchema` allows. */
export function createNumberSchema(
  rangeSchema: z.ZodNumber,
  decimalSeparators: DecimalSeparator[],
): z.ZodType<number> {
  return z.preprocess((value, context) => {
    if (typeof value !== 'string') {
      return value;
    }
    const candidates = parseNumberCandidates(value, decimalSeparators);
    const allowedCandidates = candidates.filter((number) => rangeSchema.safeParse(number).success);
    if (allowedCandidates.length > 1) {
      context.addIssue(
        `ambiguous between ${allowedCandidates.join(' and ')}; set "decimalSeparator" in the manifest`,
      );
    }
    return allowedCandidates[0] ?? candidates[0] ?? value;
  }, rangeSchema);
}

import { z } from '@hono/zod-openapi';

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return text.isWellFormed() && !text.includes('\0');
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Trimmed text whose length is counted in code points. */
export function createTextSchema({ min = 1, max }: { min?: number; max: number }): z.ZodString {
  return z
    .string()
    .trim()
    .refine(isStorableText, 'must not contain NUL or a lone surrogate')
    .refine((text) => countCodePoints(text) >= min, `must have at least ${min} code points`)
    .refine((text) => countCodePoints(text) <= max, {
      error: `must have at most ${max} code points`,
      params: { userMessage: `Use at most ${max.toLocaleString('en-US')} characters.` },
    })
    .openapi({ minLength: min, maxLength: max });
}

/** Lowercased, so that it compares equal to the value that PostgreSQL returns. */
export const uuidSchema = z.guid().toLowerCase().openapi({ format: 'uuid' });

export const uuidParamsSchema = z.object({ id: uuidSchema });

/** An instant in a response. `c.json` serializes a `Date` to it. */
export const instantSchema = z.iso.datetime();

/** An instant in a request, with any UTC offset, parsed to a `Date`. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine(
    (instant) => instant.getUTCFullYear() >= 1900 && instant.getUTCFullYear() <= 9999,
    'year must be between 1900 and 9999',
  );

/** PostgreSQL raises an underflow error when it squares a value such as 1e-300. */
function roundNearZero(degrees: number): number {
  return Math.abs(degrees) < 1e-12 ? 0 : degrees;
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(roundNearZero);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(roundNearZero);
export const tierSchema = z.int().min(1).max(3);

/** A number in a query string or path. Unlike `z.coerce`, it does not read blank text as 0. */
export function createNumericParamSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

export const latitudeParamSchema = createNumericParamSchema(latitudeSchema);
export const longitudeParamSchema = createNumericParamSchema(longitudeSchema);

/** An idempotency key that the client chooses. It need not be a UUID, and keeps its letter case. */
export const clientIdSchema = createTextSchema({ max: 100 });

/** Fits an `integer` column. `z.int32()` would be documented as `number` in the OpenAPI file. */
export const nonNegativeIntegerSchema = z.int().min(0).max(2_147_483_647);

/** Refuses `//host` and `/\host`, which a URL parser resolves to another server. */
export const photoUrlSchema = createTextSchema({ max: 2000 }).regex(
  /^(https:\/\/|\/)[^/\\\s]/,
  'must be an https URL or a path on this server',
);

/** Like `schema.default`, which does not apply to null. */
export function createDefaultedSchema<Value>(
  schema: z.ZodType<Value>,
  defaultValue: Value,
): z.ZodType<Value> {
  return schema
    .nullish()
    .transform((value) => value ?? defaultValue)
    .meta({ default: defaultValue });
}
